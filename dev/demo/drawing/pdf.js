import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const FONTS = { body: 'Times-Roman', plain: 'Helvetica', bold: 'Helvetica-Bold' };

export const COLORS = {
  ink: '#1c2321',
  muted: '#5b6663',
  town: '#1f5c4d',
  wash: '#edf4f1',
  rule: '#c5d2cd',
  warning: '#a02222',
  paper: '#ffffff',
};

export const A4_PAGE = { size: 'A4', margins: { top: 72, bottom: 76, left: 68, right: 68 } };

// PDFKit stamps each file with the time, which would make every run's bytes differ.
const CREATION_DATE = new Date('2026-01-01T00:00:00Z');

/** Opens a document, lets `draw` fill it and returns the file's bytes. */
export function renderPdf(options, draw) {
  const pdf = new PDFDocument({ ...options, info: { CreationDate: CREATION_DATE } });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export const textWidthOf = ({ page }) => page.width - page.margins.left - page.margins.right;
