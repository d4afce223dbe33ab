import { hindranceOf } from '../services/account/connection.service.js';

export const selectIsLocked = (state) => state.lock.isLocked && state.account.status === 'signedIn';

/** Why nothing is sent or fetched at the moment: offline, heldForWifi, unreachable, or null. */
export function selectObstacle(state) {
  const hindrance = hindranceOf(state.connection, state.settings);
  return hindrance ?? (state.connection.isReachable ? null : 'unreachable');
}

export const selectIsHeldForWifi = (state) => selectObstacle(state) === 'heldForWifi';
