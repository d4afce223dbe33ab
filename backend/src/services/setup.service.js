import { SetupError } from '../errors.js';

/** Refuses a database whose tables are not the ones that this release works with. */
export async function assertMigrated(store) {
  const { applied, needed } = await store.readSchemaVersions();
  if (applied < needed) {
    throw new SetupError('The database needs migrating. Run: npm run admin -- migrate');
  }
  if (applied > needed) {
    throw new SetupError('The database was migrated by a later release. Run that release.');
  }
}

/** With the wrong folder the server would look healthy, and every download would fail. */
export async function assertHoldsPapers(store, files) {
  const documents = await store.listDocuments();
  if (documents.length === 0) return;
  for (const { checksum } of documents) {
    if (await files.has(checksum)) return;
  }
  throw new SetupError(
    'FILES_DIR holds none of the published papers. Give the folder they are in.',
  );
}
