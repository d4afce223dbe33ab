import { closeSync, openSync } from 'node:fs';
import { describePage } from './describePage.js';
import { checkPageCount, checkTextLength } from './limits.js';
import { startPdfium } from './pdfium.js';
import { UnreadablePdf } from './UnreadablePdf.js';

let pdfium = null;

function readRange(document, { first, count }) {
  const { pageCount } = document;
  if (pageCount === 0) throw new UnreadablePdf('has no pages');
  checkPageCount(pageCount);

  const pages = [];
  let textLength = 0;
  for (let index = first; index < Math.min(first + count, pageCount); index += 1) {
    const page = describePage(document.readPage(index));
    textLength += page.text.length;
    checkTextLength(textLength);
    pages.push(page);
  }
  return { pageCount, pages };
}

function readOpenFile(descriptor, range) {
  const document = pdfium.open(descriptor);
  try {
    return readRange(document, range);
  } finally {
    document.close();
  }
}

/** A refusal is returned and not thrown, because an error loses its class between threads. */
export default async function readPages({ path, ...range }) {
  pdfium ??= await startPdfium();
  const descriptor = openSync(path);
  try {
    return readOpenFile(descriptor, range);
  } catch (error) {
    if (error instanceof UnreadablePdf) return { refusal: error.message };
    // PDFium's memory cannot be trusted after a crash, so the next file gets a new one.
    pdfium = null;
    if (error instanceof WebAssembly.RuntimeError) return { refusal: 'is too complex to read' };
    throw error;
  } finally {
    closeSync(descriptor);
  }
}
