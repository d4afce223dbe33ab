// Files on the browser's private file system.
const ROOT = 'files';
const URI_PREFIX = 'opfs:///';

export const disk = { freeBytes: 64e9 };

const namesIn = (path) => [ROOT, ...path.split('/').filter(Boolean)];

async function folderAt(names, options) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, options);
  return folder;
}

async function locate(path, options) {
  const names = namesIn(path);
  return { folder: await folderAt(names.slice(0, -1), options), name: names.at(-1) };
}

async function handleOf(path, options) {
  const { folder, name } = await locate(path, options);
  return folder.getFileHandle(name, options);
}

const contentOf = async (path) => (await handleOf(path)).getFile();
const writerTo = async (path) => (await handleOf(path, { create: true })).createWritable();

async function unlessMissing(work) {
  try {
    return await work();
  } catch (error) {
    if (error.name !== 'NotFoundError') throw error;
    return null;
  }
}

const remove = (path) =>
  unlessMissing(async () => {
    const { folder, name } = await locate(path);
    await folder.removeEntry(name, { recursive: true });
  });

function countBytes(onProgress) {
  let count = 0;
  return new TransformStream({
    transform(piece, controller) {
      count += piece.length;
      onProgress(count);
      controller.enqueue(piece);
    },
  });
}

export const fileAt = (uri) => contentOf(uri.slice(URI_PREFIX.length));

export const files = {
  uriOf: (path) => URI_PREFIX + path,
  freeBytes: async () => disk.freeBytes,
  makeFolder: (path) => folderAt(namesIn(path), { create: true }),
  list: async (path) => Array.fromAsync((await folderAt(namesIn(path))).keys()),
  sizeOf: (path) => unlessMissing(async () => (await contentOf(path)).size),
  remove,
  removeAll: () => remove(''),
  openForWriting: writerTo,

  async move(from, to) {
    const { folder, name } = await locate(to);
    await (await handleOf(from)).move(folder, name);
  },

  async sha256(path) {
    const hash = await crypto.subtle.digest('SHA-256', await (await contentOf(path)).arrayBuffer());
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },

  async openForReading(path) {
    let unread = await contentOf(path);
    return {
      async read(length) {
        const piece = unread.slice(0, length);
        unread = unread.slice(length);
        return new Uint8Array(await piece.arrayBuffer());
      },
      async close() {
        unread = null;
      },
    };
  },

  async download({ url, headers, to, signal, onProgress }) {
    const { ok, status, body } = await fetch(url, { headers, signal });
    if (!ok) throw Object.assign(new Error(`HTTP ${status}`), { status });
    await body.pipeThrough(countBytes(onProgress)).pipeTo(await writerTo(to));
  },
};
