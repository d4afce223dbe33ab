import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { checkSize, MEGABYTE } from './limits.js';
import { UnreadablePdf } from './UnreadablePdf.js';

// Readers put up with stray bytes before a PDF's start and after its end.
const HEAD_BYTES = 1024;
const TAIL_BYTES = MEGABYTE;

// PDFium would quietly show what is left, or the version before the last edit.
function isCutShort(tail) {
  const lastEnd = Math.max(tail.lastIndexOf('%%EOF'), tail.lastIndexOf('startxref'));
  return lastEnd === -1 || tail.includes(' 0 obj', lastEnd);
}

/** The checks that are quick however large the file is. */
export async function checkPdfFile(path) {
  const { size } = await stat(path);
  if (size === 0) throw new UnreadablePdf('is empty');
  checkSize(size);

  const head = await buffer(createReadStream(path, { end: HEAD_BYTES }));
  if (!head.includes('%PDF-')) throw new UnreadablePdf('is not a PDF');

  const tail = await buffer(createReadStream(path, { start: Math.max(0, size - TAIL_BYTES) }));
  if (isCutShort(tail)) throw new UnreadablePdf('is cut short: its end is missing');
}
