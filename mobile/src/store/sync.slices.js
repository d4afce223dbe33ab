import { createLiveSlice } from './liveSlice.js';

export const SYNC_SLICES = [
  createLiveSlice('sync', {
    isRunning: false,
    // The server's time, in milliseconds, at the last complete sync. Null until the first one ends.
    lastSyncedAt: null,
    // How the last run ended: done, cancelled, offline, heldForWifi, unreachable or failed.
    outcome: null,
    // How far the run is, from 0 to 1.
    progress: 0,
    // What the first sync has brought so far.
    meetingCount: 0,
    itemCount: 0,
    documentCount: 0,
    documentBytes: 0,
  }),

  createLiveSlice('downloads', {
    doneCount: 0,
    totalCount: 0,
    doneBytes: 0,
    totalBytes: 0,
    failedCount: 0,
    isLowOnSpace: false,
    // The first sync ran on mobile data, and its papers wait for the member's choice.
    isAwaitingConsent: false,
  }),

  createLiveSlice('uploads', {
    pendingNotes: 0,
    pendingAnswers: 0,
    refusedNotes: 0,
    // Answers that expired or were refused, until the member has taken note.
    failedAnswers: 0,
  }),
];
