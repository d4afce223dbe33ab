import { Directory, File, FileMode } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import pLimit from 'p-limit';
import blobUtil from 'react-native-blob-util';
import { downloadTo } from './download.js';
import { createOutsideBackups, pathOf, privateFolder } from './privateFolder.js';

const root = () => privateFolder('files');
const fileAt = (path) => new File(root(), path);
const folderAt = (path) => new Directory(root(), path);

// Android leaves a hashed file open until it is garbage collected.
const oneAtATime = pLimit(1);

// Unlike delete(), this does not hold up JavaScript while thousands of papers go.
const removeEntry = ({ uri }) => deleteAsync(uri, { idempotent: true });

export const files = {
  uriOf: (path) => fileAt(path).uri,
  // Unlike Paths.availableDiskSpace, this counts the space that iOS frees on demand.
  freeBytes: () => getFreeDiskStorageAsync(),
  list: async (path) =>
    folderAt(path)
      .list()
      .map((entry) => entry.name),
  remove: (path) => removeEntry(fileAt(path)),
  removeAll: () => removeEntry(root()),
  move: (from, to) => fileAt(from).move(fileAt(to)),
  sha256: (path) => oneAtATime(() => blobUtil.fs.hash(pathOf(fileAt(path)), 'sha256')),
  download: ({ to, ...request }) => downloadTo(fileAt(to), request),

  async makeFolder(path) {
    await createOutsideBackups(root());
    folderAt(path).create({ intermediates: true, idempotent: true });
  },

  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  async openForReading(path) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    return { read: async (length) => handle.readBytes(length), close: async () => handle.close() };
  },

  async openForWriting(path) {
    const file = fileAt(path);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
};
