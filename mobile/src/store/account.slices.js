import { DEFAULT_SETTINGS } from '../config/settings.js';
import { createLiveSlice } from './liveSlice.js';

export const ACCOUNT_SLICES = [
  createLiveSlice('account', {
    // launching, signedOut, signedIn, refused (the data is kept), signingOut or storeFailed
    status: 'launching',
    // Why the store cannot be opened: { code, message }.
    failure: null,
    serverUrl: null,
    serverVersion: null,
    username: null,
    memberId: null,
    memberName: null,
    groupId: null,
    groupName: null,
  }),

  createLiveSlice('lock', {
    isLocked: false,
    // The app is in the background.
    isAway: false,
    // Until the next password may be tried.
    waitSeconds: 0,
  }),

  createLiveSlice('settings', DEFAULT_SETTINGS),

  createLiveSlice('connection', {
    isConnected: false,
    isMobileData: false,
    // Whether the council's server answered the last call.
    isReachable: true,
    // "Use mobile data this once".
    isMobileDataAllowed: false,
  }),
];
