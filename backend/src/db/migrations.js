import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { changeCounter } from './schema.js';

const MIGRATIONS = {
  migrationsFolder: path.join(import.meta.dirname, '../../migrations'),
  migrationsTable: 'migrations',
};
const COUNTER_ID = 1;

export async function migrateDatabase(db) {
  await migrate(db, MIGRATIONS);
  await db
    .insert(changeCounter)
    .ignore()
    .values({ id: COUNTER_ID, lastNumber: 0, epoch: randomUUID() });
}

async function readAppliedVersion(db) {
  try {
    const [[{ version }]] = await db.execute(
      sql`select max(created_at) as version from ${sql.identifier(MIGRATIONS.migrationsTable)}`,
    );
    const hasCounter = (await db.$count(changeCounter)) > 0;
    return hasCounter ? Number(version) : 0;
  } catch (error) {
    if (error.cause?.code === 'ER_NO_SUCH_TABLE') return 0;
    throw error;
  }
}

/** The version that the database has, and the one that this release needs. */
export async function readSchemaVersions(db) {
  return {
    applied: await readAppliedVersion(db),
    needed: readMigrationFiles(MIGRATIONS).at(-1).folderMillis,
  };
}
