import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { runInBackground } from './backgroundTask.js';
import { notifications } from './notifications.js';

// The calls that fetch a push token are missing on purpose: using one fails these tests.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('the permission is %s when the system says %j', async (expected, answer) => {
  getPermissionsAsync.mockResolvedValue(answer);

  expect(await notifications.permissionState()).toBe(expected);
});

test('the member is asked for alerts only', async () => {
  await notifications.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true } });
});

test('a notification shows at once, on the named channel, in place of the one before', async () => {
  await notifications.prepare('News');
  await notifications.show({ title: 'Title', body: 'Body' });

  const [channelId, channel] = setNotificationChannelAsync.mock.lastCall;
  expect(channel.name).toBe('News');
  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'news',
    content: { title: 'Title', body: 'Body' },
    trigger: { channelId },
  });
});

test('a notification during a meeting makes no sound', async () => {
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
  });
});

test('the background sync is asked for every quarter of an hour', async () => {
  await runInBackground(jest.fn());

  const [name] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('the system learns whether the background sync succeeded (%s)', async (hasSynced, result) => {
  await runInBackground(async () => hasSynced);

  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(result);
});
