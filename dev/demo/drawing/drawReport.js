import { drawFooters, drawLetterhead } from './letterhead.js';
import { A4_PAGE, COLORS, FONTS, renderPdf, textWidthOf } from './pdf.js';
import { drawAgenda, drawFacts, drawRecommendations, drawTable } from './tables.js';

const ROOM_UNDER_HEADING = 90;
const CHART = { labelWidth: 170, rowHeight: 22, barHeight: 13 };

function drawNewPage(pdf, { layout = 'portrait' } = {}) {
  pdf.addPage({ ...A4_PAGE, layout });
}

function drawHeading(pdf, { text }) {
  if (pdf.y + ROOM_UNDER_HEADING > pdf.page.maxY()) drawNewPage(pdf);
  pdf.font(FONTS.bold).fontSize(12.5).fillColor(COLORS.town);
  pdf.moveDown(0.7).text(text).moveDown(0.4);
}

function drawParagraph(pdf, { text }) {
  pdf.font(FONTS.body).fontSize(12.5).fillColor(COLORS.ink);
  pdf.text(text, { lineGap: 2.5, paragraphGap: 7 });
}

function drawChart(pdf, { bars }) {
  const { left } = pdf.page.margins;
  const top = pdf.y + 4;
  const scale = (textWidthOf(pdf) - CHART.labelWidth) / Math.max(...bars.map(([, size]) => size));
  pdf.font(FONTS.plain).fontSize(9.5);
  bars.forEach(([label, size], index) => {
    const y = top + index * CHART.rowHeight;
    pdf.rect(left + CHART.labelWidth, y, size * scale, CHART.barHeight).fill(COLORS.town);
    pdf.fillColor(COLORS.ink).text(label, left, y + 3);
  });
}

const DRAW_BLOCK = {
  agenda: drawAgenda,
  chart: drawChart,
  facts: drawFacts,
  heading: drawHeading,
  newPage: drawNewPage,
  paragraph: drawParagraph,
  recommendations: drawRecommendations,
  table: drawTable,
};

/** A paper on the council's letterhead: a report, an agenda, minutes or the budget. */
export function drawReport(paper) {
  return renderPdf({ ...A4_PAGE, bufferPages: true }, (pdf) => {
    drawLetterhead(pdf, paper);
    for (const block of paper.blocks) DRAW_BLOCK[block.type](pdf, block);
    drawFooters(pdf, paper);
  });
}
