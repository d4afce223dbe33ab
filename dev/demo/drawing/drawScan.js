import { init } from '@embedpdf/pdfium';
import { PNG } from 'pngjs';
import { A4_PAGE, COLORS, FONTS, renderPdf } from './pdf.js';

// A4 at 120 dots an inch.
const SCAN = { width: 992, height: 1403 };
const BYTES_PER_PIXEL = 4;
const GREY_PAPER = 0xfff3f3f3;
const PNG_GREYSCALE = 0;
const SKEW_DEGREES = 0.7;
const SIGNATURE =
  'M 0 0 l 8 26 l 9 -18 l 7 18 l 14 -30 c 4 40 16 6 22 22 s 10 -22 16 -2 s 24 -8 60 -6';

function typeLetter(pdf, letter) {
  pdf.rotate(SKEW_DEGREES);
  pdf.font('Times-Bold').fontSize(20).text(letter.sender, { align: 'center' });
  pdf.font('Times-Italic').fontSize(12).text(letter.address, { align: 'center' }).moveDown(6);
  pdf.font('Courier-Bold').fontSize(11.5).fillColor(COLORS.ink);
  pdf.text(letter.paragraphs.join('\n'), { lineGap: 4, paragraphGap: 14 });
  pdf.save().translate(pdf.x, pdf.y).path(SIGNATURE).stroke(COLORS.ink).restore();
  pdf.moveDown(4).text(letter.signatory);

  pdf.translate(400, 135).rotate(-9).lineWidth(2);
  pdf.roundedRect(0, 0, 120, 46, 5).stroke(COLORS.muted);
  pdf.font(FONTS.bold).fontSize(13).fillColor(COLORS.muted);
  pdf.text(letter.stamp, 0, 10, { width: 120, align: 'center' });
}

/** The pixels of a PDF's first page. The PDFium instance is dropped whole, with all it holds. */
async function photograph(bytes) {
  const engine = await init({});
  engine.PDFiumExt_Init();
  const address = engine.pdfium.wasmExports.malloc(bytes.length);
  engine.pdfium.HEAPU8.set(bytes, address);
  const page = engine.FPDF_LoadPage(engine.FPDF_LoadMemDocument(address, bytes.length, ''), 0);

  const { width, height } = SCAN;
  const bitmap = engine.FPDFBitmap_Create(width, height, 1);
  engine.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, GREY_PAPER);
  engine.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, 0);
  const start = engine.FPDFBitmap_GetBuffer(bitmap);
  return engine.pdfium.HEAPU8.subarray(start, start + width * height * BYTES_PER_PIXEL);
}

/** A letter as it comes off a scanner: one grey, slightly crooked picture, and no text. */
export async function drawScan(letter) {
  const original = await renderPdf(A4_PAGE, (pdf) => typeLetter(pdf, letter));
  const data = await photograph(original);
  const picture = PNG.sync.write({ ...SCAN, data }, { colorType: PNG_GREYSCALE, filterType: 0 });
  return renderPdf(A4_PAGE, (pdf) => pdf.image(picture, 0, 0, { width: pdf.page.width }));
}
