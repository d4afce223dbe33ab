import '@expo/metro-runtime';
import { startApp } from '@margenda/mobile/startApp.js';
import { createBiometricsStandIn } from '../stand-ins/biometrics.js';
import { createFakePush } from '../stand-ins/push.js';
import { createClockStandIn } from '../testing/stand-ins/clock.js';
import { PageView } from './stand-ins/PageView.js';
import { WebPage } from './stand-ins/WebPage.js';
import { appState, network, notifications, screen, secrets, system } from './stand-ins/browser.js';
import { crypto } from './stand-ins/crypto.js';
import { database } from './stand-ins/database.js';
import { disk, files } from './stand-ins/files.js';
import { setTextScale } from './stand-ins/textScale.js';
import './stand-ins/touch.js';

const biometrics = createBiometricsStandIn();
const clock = createClockStandIn();
const push = createFakePush();

const { services, state } = startApp({
  allowsHttp: true,
  appState,
  biometrics,
  clock,
  createPushService: () => push,
  crypto,
  database,
  files,
  network,
  notifications,
  // A closed tab runs nothing.
  async runInBackground() {},
  screen,
  secrets,
  system,
  PageView,
  WebPage,
});

/**
 * Switches for the browser's console and for tests. A reload resets all but the text size.
 *
 *   margenda.biometrics.answer = 'cancelled'    // or 'success' or 'failed'
 *   margenda.biometrics.isEnrolled = false
 *   margenda.network.set({ isConnected: true, isMobileData: true })
 *   margenda.disk.freeBytes = 100e6
 *   margenda.push.emit()
 *   margenda.push.permission = 'denied'
 *   margenda.appState.set('background')
 *   margenda.clock.advance(15 * 60_000)
 *   margenda.setTextScale(2)
 *
 * `margenda.services` and `margenda.state` are those of the running app.
 */
globalThis.margenda = {
  appState,
  biometrics,
  clock,
  disk,
  network,
  push,
  setTextScale,
  services,
  state,
};
