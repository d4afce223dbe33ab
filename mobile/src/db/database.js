import pLimit from 'p-limit';
import { migrate } from './migrate.js';

// auto_vacuum takes effect only before the first table; without it, purged space never comes back.
export const CONNECTION_SETTINGS = `
  PRAGMA auto_vacuum = INCREMENTAL;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;
  PRAGMA foreign_keys = ON;`;

/** What the query functions in this folder take as their first argument. */
function statementsOn(connection) {
  return {
    exec: (script) => connection.exec(script),
    run: (statement, values = []) => connection.run(statement, values),
    all: (statement, values = []) => connection.all(statement, values),
    get: async (statement, values = []) => (await connection.all(statement, values))[0] ?? null,
  };
}

async function inTransaction(sql, work) {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    await rollBack(sql);
    throw error;
  }
}

async function rollBack(sql) {
  try {
    await sql.exec('ROLLBACK');
  } catch (error) {
    // After a full disk, SQLite has already rolled back by itself.
    if (!error.message.includes('no transaction is active')) throw error;
  }
}

async function prepare(sql) {
  await sql.exec(CONNECTION_SETTINGS);
  await inTransaction(sql, () => migrate(sql));
}

/**
 * The one connection, behind one queue: native calls run on several threads, and a statement
 * from elsewhere would otherwise join an open transaction.
 */
export function createDatabase({ database, onChange }) {
  const queue = pLimit(1);
  let connection = null;

  function withStatements(work) {
    return queue(() => {
      if (!connection) throw new Error('The database is not open.');
      return work(statementsOn(connection));
    });
  }

  return {
    isOpen: () => connection !== null,

    open: (key) =>
      queue(async () => {
        const opened = await database.open(key);
        try {
          await prepare(statementsOn(opened));
        } catch (error) {
          await opened.close();
          throw error;
        }
        connection = opened;
      }),

    close: () =>
      queue(async () => {
        const closing = connection;
        connection = null;
        await closing?.close();
      }),

    /** For work that writes often, and tells the screens once for many writes. */
    announceChange: onChange,

    /** Runs `query(sql, ...args)` with no other statement in between. */
    read: (query, ...args) => withStatements((sql) => query(sql, ...args)),

    /**
     * Runs `work(sql, ...args)` as one transaction.
     * Work that changes what screens list calls `sql.markChanged()`, and they read again.
     */
    write: (work, ...args) =>
      withStatements(async (statements) => {
        let hasChanged = false;
        const markChanged = () => {
          hasChanged = true;
        };
        const sql = { ...statements, markChanged };
        const result = await inTransaction(sql, () => work(sql, ...args));
        if (hasChanged) onChange();
        return result;
      }),
  };
}
