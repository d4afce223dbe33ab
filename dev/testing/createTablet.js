import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRuntime } from '@margenda/mobile/src/runtime.js';
import { OFFLINE, WIFI } from '../stand-ins/network.js';
import { createFakePush } from '../stand-ins/push.js';
import { createNodeAdapters } from './stand-ins/index.js';

export const PASSWORD = 'correct horse battery';

const tablets = new Set();

/**
 * A tablet with the app's real services on real SQLite and real files.
 * `tablet.services` and `tablet.state` are those of the app that runs now; `adapters` replaces
 * some of the stand-ins.
 */
export function createTablet({
  platform = process.env.EXPO_OS,
  language = 'en-GB',
  adapters,
} = {}) {
  const disk = { folder: mkdtempSync(path.join(tmpdir(), 'margenda-tablet-')), freeBytes: 64e9 };
  const push = createFakePush();

  const tablet = {
    disk,
    push,
    adapters: { ...createNodeAdapters({ disk, platform, language, push }), ...adapters },
    runtime: null,

    async launch(adaptersOfThisRun = tablet.adapters) {
      const runtime = createRuntime(adaptersOfThisRun);
      Object.assign(tablet, { runtime, services: runtime.services, state: runtime.state });
      await tablet.services.session.launch();
    },

    async quit() {
      await tablet.runtime?.services.session.close();
      tablet.adapters.clock.cancelAll();
      tablet.runtime = null;
    },

    async restart() {
      await tablet.quit();
      await tablet.launch();
    },

    signIn: (council, username, password = PASSWORD) =>
      tablet.services.session.signIn({ address: council.url, username, password }),

    goOffline: () => tablet.adapters.network.set(OFFLINE),
    goOnline: () => tablet.adapters.network.set(WIFI),

    /** The rows of one SQL statement. */
    rows: (statement, values) => tablet.services.db.read((sql) => sql.all(statement, values)),
  };
  tablets.add(tablet);
  return tablet;
}

/** Quits and deletes every tablet. The app's Jest projects do this after each test. */
export async function discardTablets() {
  for (const tablet of tablets) {
    tablets.delete(tablet);
    await tablet.quit();
    rmSync(tablet.disk.folder, { recursive: true, force: true });
  }
}
