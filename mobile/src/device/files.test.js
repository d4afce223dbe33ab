// expo-file-system runs here as it is, on the in-memory native side that it ships for tests.
import { File, Paths } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import { files } from './files.js';

jest.mock('expo-file-system/legacy', () => ({
  deleteAsync: jest.fn(),
  getFreeDiskStorageAsync: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { hash: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const ROOT_URI = Paths.join(Paths.document, 'files');
const ROOT_PATH = ROOT_URI.replace('file://', '');

beforeEach(() => jest.clearAllMocks());

async function write(path, ...pieces) {
  await files.makeFolder(path.split('/').slice(0, -1).join('/'));
  const file = await files.openForWriting(path);
  for (const piece of pieces) await file.write(Uint8Array.from(piece));
  await file.close();
}

test('a file written in pieces is read back in pieces', async () => {
  await write('papers/a/one', [1, 2], [3]);

  const file = await files.openForReading('papers/a/one');
  expect([...(await file.read(2))]).toEqual([1, 2]);
  expect([...(await file.read(2))]).toEqual([3]);
  await file.close();
});

test('a moved file is found under its new name only', async () => {
  await write('moving/part', [1, 2, 3]);

  await files.move('moving/part', 'moving/whole');

  expect(await files.list('moving')).toEqual(['whole']);
  expect(await files.sizeOf('moving/whole')).toBe(3);
  expect(await files.sizeOf('moving/part')).toBeNull();
});

test('an iPad keeps the papers out of its backups', async () => {
  await files.makeFolder('papers/b');

  const excluded = blobUtil.ios.excludeFromBackupKey.mock.calls.flat();
  expect(excluded).toEqual(
    Platform.OS === 'ios' ? [expect.stringMatching(`^${ROOT_PATH}/?$`)] : [],
  );
});

test('removing what is already gone is no fault', async () => {
  await files.remove('scratch');
  await files.removeAll();

  expect(deleteAsync.mock.calls).toEqual([
    [`${ROOT_URI}/scratch`, { idempotent: true }],
    [expect.stringMatching(`^${ROOT_URI}/?$`), { idempotent: true }],
  ]);
});

test('free space includes what the system can clear', async () => {
  getFreeDiskStorageAsync.mockResolvedValue(7e9);

  expect(await files.freeBytes()).toBe(7e9);
});

test('files are hashed natively, by path, one at a time', async () => {
  blobUtil.fs.hash.mockImplementation(async () => {
    await new Promise(setImmediate);
    return `${blobUtil.fs.hash.mock.calls.length} started`;
  });

  const results = await Promise.all([files.sha256('a.pdf'), files.sha256('b.pdf')]);

  expect(results).toEqual(['1 started', '2 started']);
  expect(blobUtil.fs.hash).toHaveBeenCalledWith(`${ROOT_PATH}/a.pdf`, 'sha256');
});

describe('a download', () => {
  const REQUEST = { url: 'https://council.example/file', headers: { Authorization: 'Bearer t' } };

  function startDownload(downloadAsync) {
    const task = { downloadAsync, release: jest.fn() };
    jest.spyOn(File, 'createDownloadTask').mockReturnValue(task);
    const controller = new AbortController();
    const onProgress = jest.fn();
    const done = files.download({ ...REQUEST, to: 'part', signal: controller.signal, onProgress });
    return { done, controller, onProgress };
  }

  test('runs in the foreground with the session, and reports its bytes', async () => {
    const { done, controller, onProgress } = startDownload(async () => ({}));
    const [url, file, options] = File.createDownloadTask.mock.lastCall;
    options.onProgress({ bytesWritten: 5, totalBytes: -1 });
    await done;

    expect([url, file.uri]).toEqual([REQUEST.url, files.uriOf('part')]);
    expect(options).toMatchObject({ headers: REQUEST.headers, sessionType: 'foreground' });
    expect(options.signal).toBe(controller.signal);
    expect(onProgress).toHaveBeenCalledWith(5);
  });

  test.each(['HTTP 401', 'server returned HTTP 401'])(
    'that is refused with "%s" tells the status',
    async (text) => {
      const { done } = startDownload(() =>
        Promise.reject(new Error(`Unable to download: ${text}`)),
      );

      await expect(done).rejects.toMatchObject({ status: 401 });
    },
  );

  test('ends when it is cancelled, even if the library never answers', async () => {
    const { done, controller } = startDownload(() => new Promise(() => {}));

    controller.abort();

    await expect(done).rejects.toThrow('cancelled');
  });
});
