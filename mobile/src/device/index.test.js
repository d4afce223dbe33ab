import { createServerPush } from '../services/push/serverPush.service.js';
import { TABLET_ADAPTERS } from './index.js';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-webview', () => ({}));

test('a release connects only over https', () => {
  expect(TABLET_ADAPTERS.allowsHttp).toBe(false);
});

test('a release gets its push messages from the council’s server', () => {
  expect(TABLET_ADAPTERS.createPushService).toBe(createServerPush);
});
