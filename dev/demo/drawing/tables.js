import { COLORS, FONTS } from './pdf.js';

const BOLD = { font: { src: FONTS.bold } };
const RULED = { border: [0, 0, 0.5, 0], borderColor: COLORS.rule, padding: [6, 6, 5, 6] };
const RIGHT = { align: { x: 'right' } };

// A cell clips its text, and at the usual baseline that shaves the tops off tall letters.
const UNCLIPPED = { textOptions: { baseline: -8.5 } };

function drawRows(pdf, { defaultStyle, ...options }) {
  pdf.font(FONTS.plain).fontSize(10).fillColor(COLORS.ink);
  pdf.table({ ...options, defaultStyle: { ...defaultStyle, ...UNCLIPPED } });
  pdf.moveDown(0.6);
}

const styled = (texts, style) => texts.map((text) => ({ text, ...style }));

export function drawTable(pdf, { columns, rows, total }) {
  drawRows(pdf, {
    defaultStyle: RULED,
    columnStyles: (index) => (index === 0 ? { width: '*' } : { width: 86, ...RIGHT }),
    data: [
      styled(columns, { ...BOLD, backgroundColor: COLORS.town, textColor: COLORS.paper }),
      ...rows,
      ...(total ? [styled(total, { ...BOLD, backgroundColor: COLORS.wash })] : []),
    ],
  });
}

export function drawFacts(pdf, { facts }) {
  drawRows(pdf, {
    defaultStyle: { border: 0, padding: [3, 0, 2, 0] },
    columnStyles: [{ width: 92, textColor: COLORS.muted }, { width: '*' }],
    data: Object.entries(facts),
  });
}

export function drawAgenda(pdf, { entries }) {
  drawRows(pdf, {
    defaultStyle: RULED,
    columnStyles: [{ width: 30 }, { width: '*' }, { width: 64, textColor: COLORS.muted, ...RIGHT }],
    data: entries,
  });
}

export function drawRecommendations(pdf, { texts }) {
  drawRows(pdf, {
    defaultStyle: {
      backgroundColor: COLORS.wash,
      borderColor: COLORS.wash,
      padding: [6, 6, 5, 8],
    },
    columnStyles: [{ width: 30, textColor: COLORS.town }, { width: '*' }],
    data: texts.map((text, index) => styled([`(${index + 1})`, text], BOLD)),
  });
}
