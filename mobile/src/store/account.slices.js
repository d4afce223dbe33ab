import { DEFAULT_SETTINGS } from '../config/settings.js';
import { createLiveSlice } from './liveSlice.js';

export const ACCOUNT_SLICES = [
  createLiveSlice('account', {
    // launching, signedOut, signedIn, refused (the data is kept) or storeFailed
    status: 'launching',
    serverUrl: null,
    serverVersion: null,
    username: null,
    memberId: null,
    memberName: null,
    groupId: null,
    groupName: null,
  }),

  createLiveSlice('lock', { isLocked: false }),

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
