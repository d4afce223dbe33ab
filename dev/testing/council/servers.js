import { createApp } from '@margenda/backend/src/app.js';
import { createConnection } from 'mysql2/promise';
import { openFakeServer } from '../../fake-server/openFakeServer.js';
import { openTestStore } from '../openTestStore.js';

/** Keeps writers out meanwhile, as stopping the server for a restore would. */
async function whileLocked(connection, work) {
  await connection.beginTransaction();
  await connection.query('select * from change_counter for update');
  await work();
  await connection.commit();
}

/** Returns a function that puts all rows back as they are now. */
async function snapshotDatabase(connection) {
  const [tables] = await connection.query('show tables');
  const saved = [];
  await whileLocked(connection, async () => {
    for (const [table] of tables) {
      const [rows] = await connection.query('select * from ??', [table]);
      saved.push({ table, rows });
    }
  });

  return () =>
    whileLocked(connection, async () => {
      for (const { table, rows } of saved) {
        await connection.query('delete from ??', [table]);
        if (rows.length > 0) await connection.query('insert into ?? values ?', [table, rows]);
      }
    });
}

async function openReal() {
  const { store, files, filesDir, databaseUrl, close } = await openTestStore();
  const connection = await createConnection({
    uri: databaseUrl,
    dateStrings: true,
    rowsAsArray: true,
  });
  return {
    store,
    files,
    filesDir,
    createApp: (options) => createApp({ store, files, ...options }),
    snapshot: () => snapshotDatabase(connection),
    close: () => connection.end().finally(close),
  };
}

async function openFake() {
  const server = await openFakeServer();
  return { ...server, snapshot: server.store.snapshot };
}

export const SERVERS = { real: openReal, fake: openFake };
