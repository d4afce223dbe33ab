// The calls to PDFium, a C library compiled to WebAssembly. Its handles and pointers stay here.
import { fstatSync, readSync } from 'node:fs';
import { init } from '@embedpdf/pdfium';
import { UnreadablePdf } from './UnreadablePdf.js';

const OPENING_ERRORS = { 4: 'needs a password', 5: 'needs a password or a certificate' };

// Typed comments, stamps and form fields show text that is not part of the page's own.
const ANNOTATIONS_WITH_TEXT = new Set([3, 13, 20]);
const FLATTEN_FOR_DISPLAY = 0;

const WORD_BYTES = 4;

export async function startPdfium() {
  // A crash reaches the caller as an error, and need not be printed as well.
  const api = await init({ printErr: () => undefined });
  api.PDFiumExt_Init();
  const runtime = api.pdfium;
  // The same functions without the wrappers that convert text, which are slow for each glyph.
  const direct = runtime.wasmExports;

  const rectangle = direct.malloc(4 * WORD_BYTES);
  const fileAccess = direct.malloc(3 * WORD_BYTES);
  const readBlock = runtime.addFunction(
    (descriptor, position, target, length) =>
      Number(readSync(descriptor, runtime.HEAPU8, target, length, position) === length),
    'iiiii',
  );

  function readRectangle() {
    const floats = runtime.HEAPF32;
    const at = rectangle / WORD_BYTES;
    return { left: floats[at], top: floats[at + 1], right: floats[at + 2], bottom: floats[at + 3] };
  }

  function loadPage(document, index) {
    const page = api.FPDF_LoadPage(document, index);
    if (!page) throw new UnreadablePdf(`is damaged: page ${index + 1} does not open`);
    return page;
  }

  function hasTextInAnnotations(page) {
    return Array.from({ length: api.FPDFPage_GetAnnotCount(page) }).some((_, index) => {
      const annotation = api.FPDFPage_GetAnnot(page, index);
      const subtype = api.FPDFAnnot_GetSubtype(annotation);
      api.FPDFPage_CloseAnnot(annotation);
      return ANNOTATIONS_WITH_TEXT.has(subtype);
    });
  }

  function readGlyphs(page) {
    const text = api.FPDFText_LoadPage(page);
    const glyphs = Array.from({ length: api.FPDFText_CountChars(text) }, (_, index) => {
      direct.FPDFText_GetLooseCharBox(text, index, rectangle);
      return {
        code: direct.FPDFText_GetUnicode(text, index),
        angle: direct.FPDFText_GetCharAngle(text, index),
        box: readRectangle(),
      };
    });
    api.FPDFText_ClosePage(text);
    return glyphs;
  }

  /** Boxes are in the file's own coordinates, where `top` is greater than `bottom`. */
  function readPage(document, index) {
    let page = loadPage(document, index);
    api.FPDF_GetPageBoundingBox(page, rectangle);
    const frame = { visible: readRectangle(), quarterTurns: api.FPDFPage_GetRotation(page) };

    if (hasTextInAnnotations(page)) {
      // This draws them into the page in memory; the file stays as it is.
      api.FPDFPage_Flatten(page, FLATTEN_FOR_DISPLAY);
      api.FPDF_ClosePage(page);
      page = loadPage(document, index);
    }
    const glyphs = readGlyphs(page);
    api.FPDF_ClosePage(page);
    return { ...frame, glyphs };
  }

  /** PDFium reads the parts that it needs from the open file, so a large one is never held whole. */
  function open(descriptor) {
    const fields = [fstatSync(descriptor).size, readBlock, descriptor];
    runtime.HEAPU32.set(fields, fileAccess / WORD_BYTES);
    const document = api.FPDF_LoadCustomDocument(fileAccess, '');
    if (!document) {
      throw new UnreadablePdf(OPENING_ERRORS[api.FPDF_GetLastError()] ?? 'is too damaged to open');
    }
    return {
      pageCount: api.FPDF_GetPageCount(document),
      readPage: (index) => readPage(document, index),
      close: () => api.FPDF_CloseDocument(document),
    };
  }

  return { open };
}
