import { isHeldForWifi, isOnline } from '../services/account/connection.service.js';

export const selectIsOnline = (state) => isOnline(state.connection);
export const selectIsHeldForWifi = (state) => isHeldForWifi(state.connection, state.settings);
