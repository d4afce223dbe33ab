// A non-public file is encrypted in pieces, since the tablet's cipher cannot stream.
import { AppError } from '../AppError.js';

const PIECE_BYTES = 1024 * 1024;
const NONCE_AND_TAG_BYTES = 28;

/** Ties a piece to its place, so that pieces cannot be swapped or cut off unnoticed. */
const labelOf = (checksum, index, isLast) =>
  new TextEncoder().encode(`${checksum}:${index}:${isLast}`);

async function withHandle(opening, work) {
  const handle = await opening;
  try {
    await work(handle);
  } finally {
    await handle.close();
  }
}

async function convertFile(files, { checksum, from, to, key, signal }, pieceBytes, convert) {
  const pieceCount = Math.max(1, Math.ceil((await files.sizeOf(from)) / pieceBytes));
  await withHandle(files.openForReading(from), (source) =>
    withHandle(files.openForWriting(to), async (target) => {
      for (let index = 0; index < pieceCount; index += 1) {
        if (signal?.aborted) throw new AppError('cancelled');
        const label = labelOf(checksum, index, index === pieceCount - 1);
        await target.write(await convert(await source.read(pieceBytes), key, label));
      }
    }),
  );
}

/** `job` is `{ checksum, from, to, key, signal }`. */
export function sealFile({ files, crypto }, job) {
  return convertFile(files, job, PIECE_BYTES, crypto.encrypt);
}

export function unsealFile({ files, crypto }, job) {
  return convertFile(files, job, PIECE_BYTES + NONCE_AND_TAG_BYTES, crypto.decrypt);
}
