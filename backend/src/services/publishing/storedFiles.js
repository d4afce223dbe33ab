import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { checkPdfFile } from '../pdf/checkPdfFile.js';

// The database lists the files that it has stored, and only those are ever removed. So a trial
// database that shares the folder by mistake does not take the real papers for unused ones.
const OWN_FILES = 'stored files';
const claim = (store, checksum) => store.rememberImport(OWN_FILES, checksum, true);

async function checksumOf(path) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

async function describeFile(path, { checksum, pages }) {
  const { size } = await stat(path);
  const hasText = pages.some((page) => page.text !== '');
  return { checksum, sizeBytes: size, pageCount: pages.length, hasText };
}

/** Gives `{ checksum, sizeBytes, pageCount, hasText }`, or null if there is no such file. */
export async function findStoredFile({ files }, checksum) {
  if (!(await files.has(checksum))) return null;
  const contents = JSON.parse(await readFile(files.pagesPath(checksum), 'utf8'));
  return describeFile(files.pdfPath(checksum), contents);
}

async function lookUp(context, path) {
  await checkPdfFile(path);
  const checksum = await checksumOf(path);
  return { checksum, stored: await findStoredFile(context, checksum) };
}

/** Describes a PDF as `findStoredFile` does, or throws `UnreadablePdf`. Stores nothing. */
export async function examineFile(context, path) {
  const { checksum, stored } = await lookUp(context, path);
  return stored ?? describeFile(path, { checksum, ...(await context.pdfReader.read(path)) });
}

async function storeNewFile({ store, files, pdfReader }, path) {
  const temporary = { pdf: await files.temporaryPath(), pages: await files.temporaryPath() };

  // Everything is taken from the copy, in case someone saves over the original meanwhile.
  await pipeline(createReadStream(path), createWriteStream(temporary.pdf));
  const checksum = await checksumOf(temporary.pdf);
  const contents = { checksum, ...(await pdfReader.read(temporary.pdf)) };
  await writeFile(temporary.pages, JSON.stringify(contents));

  await claim(store, checksum);
  await files.add(checksum, temporary);
  return describeFile(files.pdfPath(checksum), contents);
}

/** Like `examineFile`, but keeps the PDF and its pages. Only for the holder of the lock. */
export async function storeFile(context, path) {
  const { checksum, stored } = await lookUp(context, path);
  if (!stored) return storeNewFile(context, path);

  // After a restore the folder can hold files that the database has not heard of.
  await claim(context.store, checksum);
  return stored;
}

/** Only for the holder of the lock. */
export async function removeUnusedFiles({ store, files }) {
  const used = new Set((await store.listDocuments()).map(({ checksum }) => checksum));
  const own = [...(await store.recallImport(OWN_FILES)).keys()];
  const unused = own.filter((checksum) => !used.has(checksum));
  await files.remove(unused);
  await store.forgetImport(OWN_FILES, unused);
}
