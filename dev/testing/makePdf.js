import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const A4 = [595, 842];
const MARGIN = 50;
const FONT_SIZE = 12;

function addPage(pdf, { text = '', size = A4, rotate = 0, cropBox, userUnit, draw }) {
  pdf.addPage({ size, margin: 0 });
  Object.assign(
    pdf.page.dictionary.data,
    { Rotate: rotate },
    cropBox && { CropBox: cropBox },
    userUnit && { UserUnit: userUnit },
  );

  const [left, bottom, right, top] = cropBox ?? [0, 0, ...size];
  // With a height, text that is too long is cut off and starts no further page.
  pdf.fontSize(FONT_SIZE).text(text, left + MARGIN, size[1] - top + MARGIN, {
    width: right - left - 2 * MARGIN,
    height: top - bottom - MARGIN,
  });
  draw?.(pdf);
}

/**
 * Makes a PDF with a page per entry: a text, or `{ text, size, rotate, cropBox, userUnit, draw }`.
 * The text starts 50 points from the top left of the crop box. `draw` is given pdfkit's document,
 * which also takes the `options`. The same input gives the same bytes.
 */
export function makePdf(pages, options = {}) {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    info: { CreationDate: new Date(0) },
    ...options,
  });
  for (const page of pages) addPage(pdf, typeof page === 'string' ? { text: page } : page);
  pdf.end();
  return buffer(pdf);
}
