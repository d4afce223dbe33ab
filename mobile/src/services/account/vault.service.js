import { AppError } from '../AppError.js';

// These describe the tablet or the screens, and outlast a member's data.
const LASTING_SLICES = ['connection', 'content'];

/** A member's database, files and keys as one whole, with the work that runs on them. */
export function createVault(services) {
  const { adapters, state, db, keychain, api, settings, serverClock, workers } = services;

  async function openWith({ databaseKey }) {
    await db.open(databaseKey);
    await settings.load();
    await serverClock.load();
    for (const worker of workers) await worker.load();
  }

  async function stopWork() {
    await Promise.all([...workers.map((worker) => worker.stop()), api.cancelRenewal()]);
  }

  async function close() {
    await stopWork();
    await db.close();
  }

  function forgetLiveState() {
    for (const [name, slice] of Object.entries(state)) {
      if (!LASTING_SLICES.includes(name)) slice.reset();
    }
    state.connection.set({ isMobileDataAllowed: false });
    state.account.set({ status: 'signedOut' });
  }

  return {
    exists: () => adapters.database.exists(),
    create: async () => openWith(await keychain.createKeys()),
    close,
    stopWork,

    async open() {
      const keys = await keychain.readKeys();
      if (!keys) throw new AppError('store_key_gone');
      await openWith(keys);
    },

    startWork() {
      for (const worker of workers) worker.start();
    },

    /** The database goes first: a launch that finds none erases whatever else is left. */
    async erase() {
      await close();
      await adapters.database.remove();
      await keychain.clear();
      await adapters.files.removeAll();
      forgetLiveState();
    },
  };
}
