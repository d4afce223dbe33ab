// Local notifications only. Asking this library for a push token would contact Expo or Google.
import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

const CHANNEL = 'news';

// No sound while the app is open: the member may be sitting in a meeting.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notifications = {
  /** Gives the notifications the name under which Android's settings list them. */
  prepare: (name) =>
    setNotificationChannelAsync(CHANNEL, {
      name,
      importance: AndroidImportance.DEFAULT,
      sound: null,
    }),

  async permissionState() {
    // The status is of no use: Android can call it denied before anyone was asked.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  requestPermission: () => requestPermissionsAsync({ ios: { allowAlert: true } }),

  /** Replaces the one before, so that they never pile up. */
  show: ({ title, body }) =>
    scheduleNotificationAsync({
      identifier: CHANNEL,
      content: { title, body },
      trigger: { channelId: CHANNEL },
    }),
};
