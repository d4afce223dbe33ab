import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createOutsideBackups, deleteIfThere, pathOf, privateFolder } from './privateFolder.js';

const NAME = 'margenda.db';
const folder = () => privateFolder('database');

const OPTIONS = {
  // Otherwise a second open would be handed the connection that is already unlocked.
  useNewConnection: true,
  // The default frees the search index's own statements twice, which kills the app.
  finalizeUnusedStatementsBeforeClosing: false,
};

async function unlock(connection, key) {
  await connection.execAsync(`PRAGMA key = "x'${key}'"`);
  // Plain SQLite would ignore the key and store everything unencrypted.
  if (!(await connection.getFirstAsync('PRAGMA cipher_version'))) {
    throw new Error('This build of Margenda lacks SQLCipher and cannot encrypt its data.');
  }
  // A wrong key shows only at the first read.
  await connection.getFirstAsync('SELECT count(*) FROM sqlite_master');
}

export const database = {
  exists: async () => new File(folder(), NAME).exists,
  sizeBytes: async () => (folder().exists ? folder().size : 0),

  async remove() {
    // The database goes before its log: alone, it would open as it was some time ago.
    deleteIfThere(new File(folder(), NAME));
    deleteIfThere(folder());
  },

  async open(key) {
    await createOutsideBackups(folder());
    const connection = await openDatabaseAsync(NAME, OPTIONS, pathOf(folder()));
    try {
      await unlock(connection, key);
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    return {
      exec: (script) => connection.execAsync(script),
      run: (statement, values) => connection.runAsync(statement, values),
      all: (statement, values) => connection.getAllAsync(statement, values),
      close: () => connection.closeAsync(),
    };
  },
};
