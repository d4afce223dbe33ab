import { isHeldForWifi, isOnline } from '../services/account/connection.service.js';

export const selectIsLocked = (state) => state.lock.isLocked && state.account.status === 'signedIn';

export const selectIsOnline = (state) => isOnline(state.connection);
export const selectIsHeldForWifi = (state) => isHeldForWifi(state.connection, state.settings);

/** Why nothing is sent or fetched at the moment: offline, heldForWifi, unreachable, or null. */
export function selectObstacle(state) {
  if (!state.connection.isConnected) return 'offline';
  if (selectIsHeldForWifi(state)) return 'heldForWifi';
  return state.connection.isReachable ? null : 'unreachable';
}
