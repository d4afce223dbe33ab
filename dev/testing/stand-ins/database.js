import { existsSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3-multiple-ciphers';

/** iOS binds every number as REAL, and Android whole numbers as INTEGER. */
function bindAs(platform, value) {
  if (typeof value === 'string' || value === null) return value;
  if (value === undefined) return null;
  if (typeof value === 'boolean') return bindAs(platform, Number(value));
  if (typeof value !== 'number') throw new Error(`A tablet cannot bind ${JSON.stringify(value)}.`);
  return platform === 'android' && Number.isInteger(value) ? BigInt(value) : value;
}

/** Answers on a later turn, as a native call does, and with an Error of this realm. */
const asNativeCall =
  (call) =>
  async (...args) => {
    await nextTurn();
    try {
      return call(...args);
    } catch (error) {
      throw new Error(error.message);
    }
  };

export function openEncrypted(file, key) {
  const sqlite = new Sqlite(file);
  sqlite.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${key}'";`);
  return sqlite;
}

/** Real SQLite in SQLCipher's format, in `disk.folder`. */
export function createDatabaseStandIn(disk, platform) {
  const file = () => path.join(disk.folder, 'margenda.db');
  const allFiles = () => ['', '-wal', '-shm'].map((suffix) => file() + suffix).filter(existsSync);

  // This library takes numbered parameters, such as ?1, only by name.
  function bind(statement, values) {
    const bound = values.map((value) => bindAs(platform, value));
    if (!/\?\d/.test(statement)) return bound;
    return Object.fromEntries(bound.map((value, index) => [index + 1, value]));
  }

  return {
    exists: async () => existsSync(file()),
    sizeBytes: async () => allFiles().reduce((sum, each) => sum + statSync(each).size, 0),
    remove: async () => allFiles().forEach((each) => rmSync(each)),

    open: asNativeCall((key) => {
      const sqlite = openEncrypted(file(), key);
      return {
        exec: asNativeCall((script) => {
          sqlite.exec(script);
        }),
        run: asNativeCall((statement, values) =>
          sqlite.prepare(statement).run(bind(statement, values)),
        ),
        all: asNativeCall((statement, values) =>
          sqlite.prepare(statement).all(bind(statement, values)),
        ),
        close: asNativeCall(() => {
          sqlite.close();
        }),
      };
    }),
  };
}
