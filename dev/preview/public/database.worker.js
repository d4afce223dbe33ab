// SQLite on the browser's private file system, which only a worker may use. It is not encrypted.
// Metro cannot bundle SQLite, so the browser loads this file and its imports as they are.
/* eslint import/no-unresolved: off -- vendor/ is filled when the preview starts. */
import { expose } from './vendor/comlink/comlink.mjs';
import loadSqlite from './vendor/sqlite/sqlite3.mjs';

const FILE = '/margenda.db';

// SQLite warns that it cannot install another kind of storage, which the preview does not use.
globalThis.sqlite3ApiConfig = { warn: console.debug };

const installing = loadSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs());
let connection = null;

const bindings = (values) => (values.length > 0 ? values : undefined);

expose({
  exists: async () => (await installing).getFileNames().includes(FILE),
  remove: async () => (await installing).unlink(FILE),

  sizeBytes: () =>
    connection?.selectValue(
      'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
    ) ?? 0,

  async open() {
    const { OpfsSAHPoolDb } = await installing;
    connection = new OpfsSAHPoolDb(FILE);
    // Without shared memory, a write-ahead log needs the file to itself.
    connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  },

  exec(script) {
    connection.exec(script);
  },

  run(statement, values) {
    connection.exec(statement, { bind: bindings(values) });
    return { changes: connection.changes() };
  },

  all: (statement, values) => connection.selectObjects(statement, bindings(values)),

  close() {
    connection.close();
    connection = null;
  },
});
