import { fileURLToPath } from 'node:url';
import { createApp } from '@margenda/backend/src/app.js';
import { readSettings } from '@margenda/backend/src/config/settings.js';
import { openStore } from '@margenda/backend/src/db/store.js';
import { SetupError } from '@margenda/backend/src/errors.js';
import { openFilesFolder } from '@margenda/backend/src/files/filesFolder.js';
import { createDatabase, devDatabaseUrl } from '../database.js';

const DEFAULT_FILES_DIR = fileURLToPath(new URL('../.data/files', import.meta.url));

const quoteForShell = (text) => `'${text.replaceAll("'", "'\\''")}'`;

async function reachDatabase() {
  try {
    await createDatabase(devDatabaseUrl());
  } catch (error) {
    throw new SetupError(
      `The database cannot be reached (${error.code}). Start MySQL or MariaDB and set DATABASE_URL, ` +
        'such as mysql://user:password@127.0.0.1:3306/margenda_dev, ' +
        'or run `npm run dev:fake`, which needs no database.',
    );
  }
  return devDatabaseUrl();
}

function adminLine({ databaseUrl, filesDir }) {
  const shown = new URL(databaseUrl);
  shown.password &&= 'PASSWORD';
  const settings = `DATABASE_URL=${quoteForShell(shown.href)} FILES_DIR=${quoteForShell(filesDir)}`;
  return `${settings} npm run admin -- publish <folder>`;
}

/** The real server on the dev database, which is created and migrated if need be. */
export async function openDevServer() {
  // .env is not read: it may name a real council's database, which must never get test logins.
  const settings = readSettings(['databaseUrl', 'filesDir'], {
    DATABASE_URL: await reachDatabase(),
    FILES_DIR: process.env.FILES_DIR?.trim() || DEFAULT_FILES_DIR,
  });
  const store = openStore(settings.databaseUrl);
  const files = openFilesFolder(settings.filesDir);
  try {
    await store.migrate();
  } catch (error) {
    await store.close();
    throw error;
  }
  return {
    store,
    files,
    createApp: (options) => createApp({ store, files, ...options }),
    close: store.close,
    advice: `To publish your own papers, or run any other admin command:\n  ${adminLine(settings)}`,
  };
}
