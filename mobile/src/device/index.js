import { createServerPush } from '../services/push/serverPush.service.js';
import { PageView } from './PageView.js';
import { WebPage } from './WebPage.js';
import { appState } from './appState.js';
import { runInBackground } from './backgroundTask.js';
import { biometrics } from './biometrics.js';
import { clock } from './clock.js';
import { crypto } from './crypto.js';
import { database } from './database.js';
import { files } from './files.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { screen } from './screen.js';
import { secrets } from './secrets.js';
import { system } from './system.js';

/** All that the app needs from a tablet. No other code imports the libraries behind these. */
export const TABLET_ADAPTERS = {
  allowsHttp: false,
  appState,
  biometrics,
  clock,
  createPushService: createServerPush,
  crypto,
  database,
  files,
  network,
  notifications,
  runInBackground,
  screen,
  secrets,
  system,
  PageView,
  WebPage,
};
