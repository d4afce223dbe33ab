import { drizzle } from 'drizzle-orm/mysql2';
import { createPool } from 'mysql2/promise';
import pLimit from 'p-limit';
import { counterActions } from '../rules/counter.js';
import { answerQueries } from './answer.queries.js';
import { councilQueries } from './council.queries.js';
import { feedQueries } from './feed.queries.js';
import { importQueries } from './import.queries.js';
import { memberQueries, prepareFindSession } from './member.queries.js';
import { migrateDatabase, readSchemaVersions } from './migrations.js';
import { noteQueries } from './note.queries.js';
import { withPublishingLock } from './publishingLock.js';
import { changeCounter } from './schema.js';

const queriesOn = (db) => ({
  ...answerQueries(db),
  ...councilQueries(db),
  ...feedQueries(db),
  ...importQueries(db),
  ...memberQueries(db),
  ...noteQueries(db),
});

function openPool(databaseUrl) {
  // `trace` would capture a stack for every query, which slows down small requests.
  const pool = createPool({ uri: databaseUrl, trace: false });
  // A server's own mode might cut values short, or ignore the backslashes that the driver escapes with.
  pool.on('connection', (connection) => {
    connection.query("set session sql_mode = 'TRADITIONAL'", (error) => {
      if (error) connection.destroy();
    });
  });
  return pool;
}

/** All that the services know of the database. */
export function openStore(databaseUrl) {
  const pool = openPool(databaseUrl);
  const db = drizzle({ client: pool, casing: 'snake_case' });
  // Writers queue here, so that those behind a long publication leave connections for readers.
  const oneAtATime = pLimit(1);

  async function writeWithCounter(transaction, work) {
    const [counter] = await transaction.select().from(changeCounter).for('update');
    const result = await work({ ...queriesOn(transaction), ...counterActions(counter) });
    await transaction.update(changeCounter).set(counter);
    return result;
  }

  return {
    ...queriesOn(db),
    findSession: prepareFindSession(db),

    /** All queries of `work` see the database as it was at one moment. */
    read: (work) =>
      db.transaction((transaction) => work(queriesOn(transaction)), {
        isolationLevel: 'repeatable read',
      }),

    /** Runs `work` as one transaction and as the only writer, across all server processes. */
    write: (work) =>
      oneAtATime(() => db.transaction((transaction) => writeWithCounter(transaction, work))),

    withPublishingLock: (work, options) => withPublishingLock(pool, work, options),
    migrate: () => migrateDatabase(db),
    readSchemaVersions: () => readSchemaVersions(db),
    close: () => pool.end(),
  };
}
