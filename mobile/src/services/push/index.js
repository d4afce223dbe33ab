import { createAnnouncer } from './announcer.service.js';
import { createPushWorker } from './pushWorker.js';

/** How news reaches a member who is not looking for it. */
export function createPushServices(services) {
  const { adapters, state, connection, sync, downloads } = services;
  const pushService = adapters.createPushService(services);
  const { announceNewsOf } = createAnnouncer(services, pushService);

  async function launchAndSync(session) {
    await session.launch();
    if (state.account.get().status !== 'signedIn') return false;
    // The app may have slept through a change of network.
    await connection.follow();
    const outcome = await sync.run();
    await downloads.whenIdle();
    return outcome === 'done';
  }

  return {
    pushWorker: createPushWorker(services, pushService, () => announceNewsOf(sync.run)),
    push: {
      /** `granted`, `denied` or `undetermined`. */
      permissionState: () => pushService.permissionState(),

      /** The work of the system's background task. Says whether it synced. */
      syncInBackground: (session) => announceNewsOf(() => launchAndSync(session)),
    },
  };
}
