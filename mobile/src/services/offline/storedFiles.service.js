import pLimit from 'p-limit';
import { inBatches } from '../../db/batches.js';
import {
  deleteFiles,
  listStoredFiles,
  listUnnamedFiles,
  listWronglyKeptFiles,
  markEncryption,
  markFilesLost,
  markFileStored,
  readFileUse,
  readStoredFile,
} from '../../db/files.js';
import { folderOf, HEX_DIGITS, pathOf, SCRATCH_FOLDER, scratchPath } from './paths.js';
import { sealFile, unsealFile } from './sealing.js';

const FILES_PER_STEP = 100;

/**
 * Keeps the papers on the disk and their rows in step. A file is complete and in place before its
 * row says so; whatever else a kill leaves behind is a stray, and is removed.
 */
export function createStoredFiles({ adapters, db, keychain, searchIndex, reportProblem }) {
  const { files, crypto } = adapters;
  const inTurn = pLimit(1);

  async function moveIntoPlace(source, file) {
    await files.makeFolder(folderOf(file.checksum[0]));
    await files.remove(pathOf(file));
    await files.move(source, pathOf(file));
  }

  /** Writes `file` from `source`, which holds it in the other form: plain or encrypted. */
  async function convertInto(source, file, key) {
    const converted = scratchPath(crypto);
    const convert = file.isEncrypted ? sealFile : unsealFile;
    try {
      await convert(adapters, { checksum: file.checksum, from: source, to: converted, key });
      await moveIntoPlace(converted, file);
    } finally {
      await files.remove(converted);
    }
  }

  const readKey = async () => (await keychain.readKeys()).fileKey;

  async function add({ checksum, sizeBytes }, source, pages) {
    const { isNamed, isSecret, replacesAnother } = await db.read(readFileUse, checksum);
    if (!isNamed) return { replacesAnother: false };

    await searchIndex.addFile(checksum, pages);
    const file = { checksum, isEncrypted: isSecret };
    if (isSecret) await convertInto(source, file, await readKey());
    else await moveIntoPlace(source, file);
    const pageSizes = pages.map((page) => [page.width, page.height]);
    await db.write(markFileStored, { ...file, sizeBytes, pageSizes });
    return { replacesAnother };
  }

  async function removeFromDisk(checksum) {
    for (const isEncrypted of [false, true]) await files.remove(pathOf({ checksum, isEncrypted }));
  }

  async function forget(checksum) {
    await db.write(markFilesLost, [checksum]);
    await removeFromDisk(checksum);
  }

  async function removeUnnamed() {
    for (const checksums of inBatches(await db.read(listUnnamedFiles), FILES_PER_STEP)) {
      await db.write(deleteFiles, checksums);
      for (const checksum of checksums) await removeFromDisk(checksum);
    }
  }

  async function switchEncryption(file) {
    const switched = { checksum: file.checksum, isEncrypted: !file.isEncrypted };
    const key = await readKey();
    try {
      await convertInto(pathOf(file), switched, key);
    } catch (error) {
      // A paper that cannot be encrypted, as on a full disk, must not stay readable.
      if (await isOnDisk(file)) reportProblem(error);
      await forget(file.checksum);
      return;
    }
    await db.write(markEncryption, switched);
    await files.remove(pathOf(file));
  }

  const isOnDisk = async (file) => (await files.sizeOf(pathOf(file))) !== null;

  async function findOnDisk(checksum) {
    const file = await db.read(readStoredFile, checksum);
    return file && (await isOnDisk(file)) ? file : null;
  }

  async function checkFolder(digit) {
    const folder = folderOf(digit);
    await files.makeFolder(folder);
    const found = new Set((await files.list(folder)).map((name) => `${folder}/${name}`));
    const expected = await db.read(listStoredFiles, digit);

    const missing = expected.filter((file) => !found.has(pathOf(file)));
    if (missing.length > 0) {
      await db.write(
        markFilesLost,
        missing.map((file) => file.checksum),
      );
    }
    for (const file of expected) found.delete(pathOf(file));
    for (const stray of found) await files.remove(stray);
  }

  return {
    readKey,

    /** The folder itself stays, since a full disk might not let it be made again. */
    async load() {
      await files.makeFolder(SCRATCH_FOLDER);
      for (const name of await files.list(SCRATCH_FOLDER)) {
        await files.remove(`${SCRATCH_FOLDER}/${name}`);
      }
    },

    /** Takes a verified download with its pages. Only then is the paper ready. */
    add: (file, source, pages) => inTurn(add, file, source, pages),

    forget: (checksum) => inTurn(forget, checksum),

    /** `{ checksum, isEncrypted }`, or null. A file that has gone missing is forgotten. */
    async find(checksum) {
      // Reading never waits its turn. But a file is also away for a moment while it is encrypted.
      const lookAgain = async () => {
        const file = await findOnDisk(checksum);
        if (!file && (await db.read(readStoredFile, checksum))) await forget(checksum);
        return file;
      };
      return (await findOnDisk(checksum)) ?? inTurn(lookAgain);
    },

    /** Removes the files that no document names, and encrypts those that a non-public one names. */
    tidy: () =>
      inTurn(async () => {
        await removeUnnamed();
        for (const file of await db.read(listWronglyKeptFiles)) await switchEncryption(file);
      }),

    /** Forgets files that have gone missing, so that they are fetched again, and removes strays. */
    checkAgainstDisk: () =>
      inTurn(async () => {
        for (const digit of HEX_DIGITS) await checkFolder(digit);
      }),
  };
}
