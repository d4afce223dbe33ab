/** Why the app may not use the network: offline, heldForWifi, or null. */
export function hindranceOf({ isConnected, isMobileData, isMobileDataAllowed }, { wifiOnly }) {
  if (!isConnected) return 'offline';
  return isMobileData && wifiOnly && !isMobileDataAllowed ? 'heldForWifi' : null;
}

/** Follows the tablet's network, and says whether the member lets the app use it. */
export function createConnection({ adapters: { network }, state }) {
  const hindrance = () => hindranceOf(state.connection.get(), state.settings.get());
  let stopFollowing = null;

  return {
    async follow() {
      stopFollowing?.();
      stopFollowing = network.subscribe(state.connection.set);
      state.connection.set(await network.current());
    },

    stopFollowing: () => stopFollowing?.(),

    hindrance,
    mayUseNetwork: () => hindrance() === null,

    allowMobileDataOnce: () => state.connection.set({ isMobileDataAllowed: true }),
    endMobileDataOnce: () => state.connection.set({ isMobileDataAllowed: false }),
  };
}
