import { TOWN } from '../content/town.js';
import { COLORS, FONTS, textWidthOf } from './pdf.js';

const SHIELD = 'M 0 0 H 36 V 22 Q 36 37 18 44 Q 0 37 0 22 Z';
const LEAF = 'M 18 5 Q 28 13 18 22 Q 8 13 18 5 Z';
const WAVES = 'M 6 27 q 3 -3 6 0 t 6 0 t 6 0 t 6 0 M 9 33 q 3 3 6 0 t 6 0 t 6 0';

function drawCrest(pdf, x, y) {
  pdf.save().translate(x, y);
  pdf.path(SHIELD).fill(COLORS.town);
  pdf.path(LEAF).fill(COLORS.paper);
  pdf.path(WAVES).lineWidth(1.5).stroke(COLORS.paper);
  pdf.restore();
}

export function drawLetterhead(pdf, { title, reference, isConfidential }) {
  const { left } = pdf.page.margins;
  drawCrest(pdf, left, 48);
  pdf.font(FONTS.bold).fontSize(17).fillColor(COLORS.town);
  pdf.text(TOWN.name, left + 50, 54);
  pdf.fontSize(12).text(reference, left, 58, { align: 'right' });
  if (isConfidential) {
    pdf.fontSize(9).fillColor(COLORS.warning);
    pdf.text('NOT FOR PUBLICATION', left, 76, { align: 'right' });
  }
  pdf.font(FONTS.plain).fontSize(9).fillColor(COLORS.muted);
  pdf.text(TOWN.address, left + 50, 76);
  pdf.rect(left, 104, textWidthOf(pdf), 1.5).fill(COLORS.town);
  pdf.font(FONTS.bold).fontSize(19).fillColor(COLORS.ink);
  pdf.text(title, left, 128).moveDown(0.5);
}

/** Numbers the pages of a finished document, which must have been opened with `bufferPages`. */
export function drawFooters(pdf, { reference }) {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index += 1) {
    const page = pdf.switchToPage(index);
    const y = page.height - 46;
    // Text below the bottom margin would start a new page.
    page.margins.bottom = 0;
    pdf.font(FONTS.plain).fontSize(8.5).fillColor(COLORS.muted);
    pdf.text(`${TOWN.name}  ·  ${reference}`, page.margins.left, y);
    pdf.text(`Page ${index + 1} of ${count}`, page.margins.left, y, { align: 'right' });
  }
}
