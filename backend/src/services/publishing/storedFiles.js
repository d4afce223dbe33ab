import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { checkPdfFile } from '../pdf/checkPdfFile.js';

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

async function unlessStored(context, path, takeNewFile) {
  await checkPdfFile(path);
  const checksum = await checksumOf(path);
  return (await findStoredFile(context, checksum)) ?? takeNewFile(checksum);
}

/** Describes a PDF as `findStoredFile` does, or throws `UnreadablePdf`. Stores nothing. */
export const examineFile = (context, path) =>
  unlessStored(context, path, async (checksum) =>
    describeFile(path, { checksum, ...(await context.pdfReader.read(path)) }),
  );

/** Like `examineFile`, but keeps the PDF and its pages. Only for the holder of the lock. */
export const storeFile = (context, path) =>
  unlessStored(context, path, async () => {
    const { files, pdfReader } = context;
    const temporary = { pdf: await files.temporaryPath(), pages: await files.temporaryPath() };

    // Everything is taken from the copy, in case someone saves over the original meanwhile.
    await pipeline(createReadStream(path), createWriteStream(temporary.pdf));
    const checksum = await checksumOf(temporary.pdf);
    const contents = { checksum, ...(await pdfReader.read(temporary.pdf)) };

    await writeFile(temporary.pages, JSON.stringify(contents));
    await files.add(checksum, temporary);
    return describeFile(files.pdfPath(checksum), contents);
  });
