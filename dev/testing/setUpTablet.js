import 'react-native-gesture-handler/jestSetup.js';
import { cleanup, configure } from '@testing-library/react-native';
import { discardTablets } from './createTablet.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for a real server and a real database, on machines that may be busy.
configure({ asyncUtilTimeout: 20_000 });

afterEach(async () => {
  cleanup();
  await discardTablets();
});
