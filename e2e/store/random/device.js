import { createTablet } from '@margenda/dev/testing/createTablet.js';
import { settle } from '@margenda/dev/testing/inspectTablet.js';
import { launchKillable } from '@margenda/dev/testing/launchKillable.js';

/** A member's tablet that is offline between the steps, so that a seed plays out the same again. */
export async function startDevice(server, username, platform) {
  const tablet = createTablet({ platform });
  let app = await launchKillable(tablet);
  await tablet.signIn(server, username);
  tablet.goOffline();
  await settle(tablet);

  return {
    tablet,
    username,
    interrupt: (work, afterCalls, action) => app.interrupt(work, afterCalls, action),

    /** Reconnecting starts the sync. */
    async connect() {
      tablet.goOnline();
      await settle(tablet);
      tablet.goOffline();
    },

    async killDuring(work, afterCalls) {
      await app.killDuring(work, afterCalls);
      tablet.goOffline();
      app = await launchKillable(tablet);
      await settle(tablet);
    },
  };
}
