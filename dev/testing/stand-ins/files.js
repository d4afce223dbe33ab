import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Real files in `disk.folder`. `disk.freeBytes` is the free space that they report. */
export function createFilesStandIn(disk) {
  const resolve = (relative) => path.join(disk.folder, 'files', relative);

  return {
    uriOf: (file) => `file://${resolve(file)}`,
    freeBytes: async () => disk.freeBytes,
    makeFolder: (folder) => fs.promises.mkdir(resolve(folder), { recursive: true }),
    list: (folder) => fs.promises.readdir(resolve(folder)),
    sizeOf: async (file) => fs.statSync(resolve(file), { throwIfNoEntry: false })?.size ?? null,
    remove: (file) => fs.promises.rm(resolve(file), { recursive: true, force: true }),
    removeAll: () => fs.promises.rm(resolve(''), { recursive: true, force: true }),

    async move(from, to) {
      if (fs.existsSync(resolve(to))) throw new Error(`${to} already exists.`);
      await fs.promises.rename(resolve(from), resolve(to));
    },

    async sha256(file) {
      const hash = createHash('sha256');
      for await (const piece of fs.createReadStream(resolve(file))) hash.update(piece);
      return hash.digest('hex');
    },

    async openForReading(file) {
      const handle = await fs.promises.open(resolve(file), 'r');
      return {
        async read(length) {
          const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },

    async openForWriting(file) {
      const handle = await fs.promises.open(resolve(file), 'wx');
      return { write: (bytes) => handle.write(bytes), close: () => handle.close() };
    },

    async download({ url, headers, to, signal, onProgress }) {
      const request = http.get(url, { headers, signal });
      const [response] = await once(request, 'response');
      request.on('error', (error) => response.destroy(error));
      if (response.statusCode >= 300) {
        response.resume();
        throw Object.assign(new Error(`HTTP ${response.statusCode}`), {
          status: response.statusCode,
        });
      }
      let bytesWritten = 0;
      const saving = pipeline(response, fs.createWriteStream(resolve(to)));
      response.on('data', (piece) => onProgress((bytesWritten += piece.length)));
      await saving;
    },
  };
}
