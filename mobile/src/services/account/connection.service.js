export function isOnline(connection) {
  return connection.isConnected && connection.isReachable;
}

export function isHeldForWifi(connection, settings) {
  return (
    connection.isConnected &&
    connection.isMobileData &&
    settings.wifiOnly &&
    !connection.isMobileDataAllowed
  );
}

/** Follows the tablet's network, and says whether the member lets the app use it. */
export function createConnection({ adapters: { network }, state }) {
  let stopFollowing = null;

  return {
    async follow() {
      stopFollowing?.();
      stopFollowing = network.subscribe(state.connection.set);
      state.connection.set(await network.current());
    },

    stopFollowing: () => stopFollowing?.(),

    mayUseNetwork() {
      const connection = state.connection.get();
      return connection.isConnected && !isHeldForWifi(connection, state.settings.get());
    },

    allowMobileDataOnce: () => state.connection.set({ isMobileDataAllowed: true }),
    endMobileDataOnce: () => state.connection.set({ isMobileDataAllowed: false }),
  };
}
