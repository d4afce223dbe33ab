import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { appState } from './appState.js';
import { clock } from './clock.js';
import { network } from './network.js';
import { screen } from './screen.js';
import { system } from './system.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-AT' }] }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const appStateListeners = new Set();

function moveAppTo(state) {
  AppState.currentState = state;
  for (const listener of [...appStateListeners]) listener(state);
}

beforeEach(() => {
  appStateListeners.clear();
  moveAppTo('active');
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('the network', () => {
  test('is never tested by calling a third party', () => {
    expect(NetInfo.configure).toHaveBeenCalledTimes(1);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    ['Wi-Fi', { type: 'wifi', isConnected: true, isInternetReachable: false }, true, false],
    ['mobile data', { type: 'cellular', isConnected: true }, true, true],
    [
      'a phone’s hotspot',
      { type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } },
      true,
      true,
    ],
    ['flight mode', { type: 'none', isConnected: false, details: null }, false, false],
    ['an unknown line', { type: 'unknown', isConnected: null, details: null }, true, false],
  ])('is recognised on %s', async (_name, reported, isConnected, isMobileData) => {
    NetInfo.refresh.mockResolvedValue(reported);

    expect(await network.current()).toEqual({ isConnected, isMobileData });
  });

  test('is followed as it changes', () => {
    const listener = jest.fn();
    network.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ type: 'none', isConnected: false });

    expect(listener).toHaveBeenCalledWith({ isConnected: false, isMobileData: false });
  });

  test('is looked at afresh when the member returns to the app', () => {
    network.subscribe(jest.fn());
    NetInfo.refresh.mockClear();

    moveAppTo('background');
    moveAppTo('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('the screen', () => {
  test('stays on until the same reason lets it sleep', async () => {
    await screen.keepAwake('reading');
    await screen.allowSleep('reading');

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('reading');
    expect(deactivateKeepAwake).toHaveBeenCalledWith('reading');
  });

  test('is left alone by a background sync until the app is shown', async () => {
    moveAppTo('background');
    const keeping = screen.keepAwake('downloads');
    await new Promise(setImmediate);
    expect(activateKeepAwakeAsync).not.toHaveBeenCalledWith('downloads');

    moveAppTo('active');
    await keeping;
    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('downloads');
  });

  test('is hidden in the app switcher, for each window that the app is given', async () => {
    await screen.hideInAppSwitcher();
    await screen.hideInAppSwitcher();

    const blurs = enableAppSwitcherProtectionAsync.mock.calls.flat();
    const keyCount = new Set(preventScreenCaptureAsync.mock.calls.flat()).size;
    expect({ blurs, keyCount }).toEqual(
      Platform.select({ ios: { blurs: [1, 1], keyCount: 0 }, android: { blurs: [], keyCount: 2 } }),
    );
  });
});

test('an app whose state is not known yet does not count as open', () => {
  moveAppTo('unknown');

  expect(appState.current()).toBe('background');
});

test('the version and the languages are the tablet’s', () => {
  expect([system.appVersion, system.languages()]).toEqual(['1.2.3', ['de-AT']]);
});

test('links and the settings are opened by the system', async () => {
  await system.openUrl('https://town.example');
  await system.openSettings();

  expect(openURL).toHaveBeenCalledWith('https://town.example');
  expect(openSettings).toHaveBeenCalled();
});

describe('the clock', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('runs a timer unless it was cancelled', () => {
    const fired = [];
    clock.after(1000, () => fired.push('kept'));
    const cancel = clock.after(1000, () => fired.push('cancelled'));

    cancel();
    jest.advanceTimersByTime(1000);

    expect(fired).toEqual(['kept']);
  });

  test('has an uptime that setting the date does not move', () => {
    const before = clock.uptime();

    jest.setSystemTime(0);

    expect([clock.now(), clock.uptime()]).toEqual([0, before]);
  });
});
