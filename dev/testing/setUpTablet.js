import 'react-native-gesture-handler/jestSetup.js';
import { cleanup, configure } from '@testing-library/react-native';
import { Dimensions, Platform, ReactNativeVersion } from 'react-native';
import { discardTablets } from './createTablet.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `margenda://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

// Real services change the screens at times of their own, which no act() can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The presets report version 1000, on which the drawer takes a path that no tablet does.
Platform.constants.reactNativeVersion = ReactNativeVersion;

Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });

// Screens wait for a real server and a real database, on machines that may be busy.
configure({ asyncUtilTimeout: 20_000 });

afterEach(async () => {
  cleanup();
  await discardTablets();
});
