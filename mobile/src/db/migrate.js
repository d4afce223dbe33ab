import { FIRST_SCHEMA } from './migrations/001/index.js';

// A released migration is never edited: a change to the schema is a new entry at the end.
const MIGRATIONS = [FIRST_SCHEMA];

export async function migrate(sql) {
  const { user_version: version } = await sql.get('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error('The stored data was written by a newer version of Margenda.');
  }
  for (let next = version; next < MIGRATIONS.length; next += 1) {
    await sql.exec(`${MIGRATIONS[next]} PRAGMA user_version = ${next + 1};`);
  }
}
