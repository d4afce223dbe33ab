import { fileAt } from './files.js';

const PDF_JS = '/vendor/pdfjs';
const PIECE_BYTES = 1024 * 1024;
// The next page or thumbnail usually wants the same file.
const KEEP_OPEN_MS = 5000;

async function loadPdfJs() {
  const pdfJs = await import(/* @metro-ignore */ `${PDF_JS}/pdf.min.mjs`);
  pdfJs.GlobalWorkerOptions.workerSrc = `${PDF_JS}/pdf.worker.min.mjs`;
  return { pdfJs, worker: new pdfJs.PDFWorker({ verbosity: pdfJs.VerbosityLevel.ERRORS }) };
}

const loading = loadPdfJs();
const openFiles = new Map();

function openDocument(file, { pdfJs, worker }) {
  // Only the pieces that a page needs are read, as on a tablet.
  const range = new pdfJs.PDFDataRangeTransport(file.size, null);
  range.requestDataRange = async (start, end) => {
    range.onDataRange(start, new Uint8Array(await file.slice(start, end).arrayBuffer()));
  };
  return pdfJs.getDocument({
    range,
    worker,
    rangeChunkSize: PIECE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    verbosity: pdfJs.VerbosityLevel.ERRORS,
    cMapUrl: `${PDF_JS}/cmaps/`,
    iccUrl: `${PDF_JS}/iccs/`,
    standardFontDataUrl: `${PDF_JS}/standard_fonts/`,
    wasmUrl: `${PDF_JS}/wasm/`,
  });
}

function release(key) {
  const entry = openFiles.get(key);
  entry.users -= 1;
  if (entry.users > 0) return;
  openFiles.delete(key);
  entry.task.destroy();
}

/** Runs `work(document)` on a stored PDF, which is opened once for all who draw from it. */
export async function withDocument(uri, work) {
  const [file, library] = await Promise.all([fileAt(uri), loading]);
  const key = `${uri} ${file.lastModified}`;
  if (!openFiles.has(key)) openFiles.set(key, { task: openDocument(file, library), users: 0 });
  const entry = openFiles.get(key);
  entry.users += 1;
  try {
    return await work(await entry.task.promise);
  } finally {
    setTimeout(release, KEEP_OPEN_MS, key);
  }
}
