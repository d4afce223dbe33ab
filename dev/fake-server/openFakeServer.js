import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp } from '@margenda/backend/src/app.js';
import { openFilesFolder } from '@margenda/backend/src/files/filesFolder.js';
import { createMemoryStore } from './memoryStore.js';

// Short, so that the app's silent sign-in is exercised in everyday development.
const SESSION_LIFETIME_MS = 5 * 60_000;

/** A server that needs no database: the real routes and rules on arrays, gone after `close`. */
export async function openFakeServer() {
  const store = createMemoryStore();
  const filesDir = await mkdtemp(path.join(tmpdir(), 'margenda-fake-'));
  const files = openFilesFolder(filesDir);
  return {
    store,
    files,
    filesDir,
    createApp: (options) =>
      createApp({ store, files, sessionLifetimeMs: SESSION_LIFETIME_MS, ...options }),
    close: () => rm(filesDir, { recursive: true, force: true }),
  };
}
