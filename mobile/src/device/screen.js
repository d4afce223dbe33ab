import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { appState } from './appState.js';

let windowCount = 0;

/** Android refuses calls about the screen while the app has no window, as in a background sync. */
function whenShown() {
  if (appState.current() !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const stop = appState.subscribe((state) => {
      if (state === 'background') return;
      stop();
      resolve();
    });
  });
}

export const screen = {
  keepAwake: (tag) => whenShown().then(() => activateKeepAwakeAsync(tag)),
  allowSleep: (tag) => whenShown().then(() => deactivateKeepAwake(tag)),

  hideInAppSwitcher() {
    if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(1);
    // Android can give a running app a new window, and the library acts only once for each key.
    windowCount += 1;
    return preventScreenCaptureAsync(`window-${windowCount}`);
  },
};
