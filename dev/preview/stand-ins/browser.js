// The adapters that a browser provides in a line or two each.
import appConfig from '@margenda/mobile/app.json';
import { OFFLINE, WIFI } from '../../stand-ins/network.js';
import { createSwitchable } from '../../stand-ins/switchable.js';

export const network = createSwitchable(navigator.onLine ? WIFI : OFFLINE);
window.addEventListener('online', () => network.set(WIFI));
window.addEventListener('offline', () => network.set(OFFLINE));

export const appState = createSwitchable('active');
document.addEventListener('visibilitychange', () => {
  appState.set(document.hidden ? 'background' : 'active');
});

export const secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};

export const system = {
  appVersion: appConfig.expo.version,
  languages: () => [...navigator.languages],
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSettings: async () => console.info('A tablet would open its settings now.'),
};

export const notifications = {
  show: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
};

// A browser tab neither sleeps nor appears in an app switcher.
export const screen = {
  async keepAwake() {},
  async allowSleep() {},
  async hideInAppSwitcher() {},
};
