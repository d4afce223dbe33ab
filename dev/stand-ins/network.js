import { createSwitchable } from './switchable.js';

export const WIFI = { isConnected: true, isMobileData: false };
export const MOBILE_DATA = { isConnected: true, isMobileData: true };
export const OFFLINE = { isConnected: false, isMobileData: false };

export const createNetworkStandIn = () => createSwitchable(WIFI);
