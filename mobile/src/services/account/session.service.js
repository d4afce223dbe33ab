/** Opens the store at launch and at sign-in. */
export function createSession(services) {
  const { state, db, keychain, account, settings, connection, api, serverClock, workers } =
    services;
  let launching = null;

  async function openStore(keys) {
    await db.open(keys.databaseKey);
    await settings.load();
    await serverClock.load();
    for (const worker of workers) await worker.load();
  }

  function startWork() {
    for (const worker of workers) worker.start();
  }

  async function launch() {
    await connection.follow();
    const keys = await keychain.readKeys();
    if (keys) await openStore(keys);
    state.account.set((keys && (await account.read())) ?? { status: 'signedOut' });
    if (state.account.get().status === 'signedIn') startWork();
  }

  return {
    launch: () => (launching ??= launch()),

    /** Stops all work and closes the store. */
    async close() {
      await Promise.all(workers.map((worker) => worker.stop()));
      await db.close();
    },

    async signIn({ address, username, password }) {
      const { sessionToken, tokenExpiry, ...member } = await api.logIn(address, {
        username,
        password,
      });
      if (!db.isOpen()) await openStore(await keychain.createKeys());
      await keychain.writeCredentials({ username, password });
      await keychain.writeToken(sessionToken);
      await account.update({ ...member, serverUrl: address, username, status: 'signedIn' });
      startWork();
    },
  };
}
