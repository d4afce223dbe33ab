import { readSettings } from '../config/settings.js';
import { openStore } from '../db/store.js';
import { openFilesFolder } from '../files/filesFolder.js';
import { createPdfReader } from '../services/pdf/pdfReader.js';
import { assertMigrated } from '../services/setup.service.js';

export async function withUncheckedStore(work) {
  const store = openStore(readSettings(['databaseUrl']).databaseUrl);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

export const withStore = (work) =>
  withUncheckedStore(async (store) => {
    await assertMigrated(store);
    return work(store);
  });

/** Runs `work` with the context that publishing needs. */
export async function withPublishingContext(work) {
  const files = openFilesFolder(readSettings(['databaseUrl', 'filesDir']).filesDir);
  const pdfReader = createPdfReader();
  try {
    return await withStore((store) => work({ store, files, pdfReader, now: Date.now }));
  } finally {
    await pdfReader.close();
  }
}
