import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import { database } from './database.js';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const KEY = 'ab'.repeat(32);
const FOLDER = expect.stringMatching(/^\/.*\/database\/?$/);
let connection;

beforeEach(async () => {
  jest.clearAllMocks();
  connection = {
    execAsync: jest.fn(),
    runAsync: jest.fn(async () => ({ changes: 1 })),
    getAllAsync: jest.fn(async () => [{ id: 'a' }]),
    getFirstAsync: jest.fn(async () => ({ cipher_version: '4.7.0' })),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(connection);
  await database.remove();
});

function writeFiles(...names) {
  const folder = new Directory(Paths.document, 'database');
  folder.create();
  for (const name of names) new File(folder, name).write('12345');
}

test('the database opens on a connection of its own that is safe to close', async () => {
  await database.open(KEY);

  const options = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false };
  expect(openDatabaseAsync).toHaveBeenCalledWith('margenda.db', options, FOLDER);
});

test('the key is sent before anything is read', async () => {
  await database.open(KEY);

  expect(connection.execAsync.mock.calls).toEqual([[`PRAGMA key = "x'${KEY}'"`]]);
  const [firstRead] = connection.getFirstAsync.mock.invocationCallOrder;
  expect(connection.execAsync.mock.invocationCallOrder[0]).toBeLessThan(firstRead);
});

test('a build that cannot encrypt stores nothing', async () => {
  connection.getFirstAsync.mockResolvedValueOnce(null);

  await expect(database.open(KEY)).rejects.toThrow('lacks SQLCipher');
  expect(connection.closeAsync).toHaveBeenCalled();
});

test('a wrong key fails the opening and leaves no connection behind', async () => {
  connection.getFirstAsync
    .mockResolvedValueOnce({})
    .mockRejectedValueOnce(new Error('file is not a database'));

  await expect(database.open(KEY)).rejects.toThrow('file is not a database');
  expect(connection.closeAsync).toHaveBeenCalled();
});

test('statements reach the library with their values', async () => {
  const sql = await database.open(KEY);

  expect(await sql.run('DELETE', ['a'])).toEqual({ changes: 1 });
  expect(await sql.all('SELECT', [2])).toEqual([{ id: 'a' }]);
  expect(connection.runAsync).toHaveBeenCalledWith('DELETE', ['a']);
  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT', [2]);
});

test('an iPad keeps the database out of its backups', async () => {
  await database.open(KEY);

  expect(blobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[FOLDER]] : [],
  );
});

test('the storage figure counts the log too', async () => {
  writeFiles('margenda.db', 'margenda.db-wal');

  expect(await database.exists()).toBe(true);
  expect(await database.sizeBytes()).toBe(10);
});

test('signing out removes the database with its log', async () => {
  writeFiles('margenda.db', 'margenda.db-wal', 'margenda.db-shm');

  await database.remove();

  expect(await database.exists()).toBe(false);
  expect(await database.sizeBytes()).toBe(0);
});
