import { createBiometricsStandIn } from '../../stand-ins/biometrics.js';
import { createNetworkStandIn } from '../../stand-ins/network.js';
import { createSwitchable } from '../../stand-ins/switchable.js';
import { createClockStandIn } from './clock.js';
import { cryptoStandIn } from './crypto.js';
import { createDatabaseStandIn } from './database.js';
import { createFilesStandIn } from './files.js';
import { createSecretsStandIn } from './secrets.js';

function createScreenStandIn() {
  const standIn = {
    keptAwakeBy: new Set(),
    isHiddenInAppSwitcher: false,
    keepAwake: async (tag) => standIn.keptAwakeBy.add(tag),
    allowSleep: async (tag) => standIn.keptAwakeBy.delete(tag),
    async hideInAppSwitcher() {
      standIn.isHiddenInAppSwitcher = true;
    },
  };
  return standIn;
}

function createSystemStandIn(language) {
  const opened = [];
  return {
    opened,
    appVersion: '1.0.0',
    languages: () => [language],
    openUrl: async (url) => opened.push(url),
    openSettings: async () => opened.push('settings'),
  };
}

function createNotificationsStandIn() {
  const shown = [];
  return { shown, show: async (notification) => shown.push(notification) };
}

/** The app's adapters for Node, apart from those that draw. */
export function createNodeAdapters({ disk, platform, language, push }) {
  return {
    allowsHttp: true,
    appState: createSwitchable('active'),
    biometrics: createBiometricsStandIn(),
    clock: createClockStandIn(),
    createPushService: () => push,
    crypto: cryptoStandIn,
    database: createDatabaseStandIn(disk, platform),
    files: createFilesStandIn(disk),
    network: createNetworkStandIn(),
    notifications: createNotificationsStandIn(),
    screen: createScreenStandIn(),
    secrets: createSecretsStandIn(),
    system: createSystemStandIn(language),
  };
}
