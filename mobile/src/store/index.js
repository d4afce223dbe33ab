import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { ACCOUNT_SLICES } from './account.slices.js';
import { createLiveSlice, handleOn } from './liveSlice.js';
import { SYNC_SLICES } from './sync.slices.js';

const SLICES = [
  // Rises with each transaction that changed what screens list.
  createLiveSlice('content', { version: 0 }),
  // An unexpected failure in work that no screen was waiting for.
  createLiveSlice('problem', { message: null }),
  ...ACCOUNT_SLICES,
  ...SYNC_SLICES,
];

/** The Redux store for the screens, and `state`, a handle on each slice, for the services. */
export function createStore() {
  const store = configureStore({ reducer: combineSlices(...SLICES), devTools: false });
  const state = Object.fromEntries(SLICES.map((slice) => [slice.name, handleOn(store, slice)]));
  return { store, state };
}
