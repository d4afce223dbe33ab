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
