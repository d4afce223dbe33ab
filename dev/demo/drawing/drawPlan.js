import { TOWN } from '../content/town.js';
import { COLORS, FONTS, renderPdf } from './pdf.js';

const MAP_COLORS = {
  land: '#f6f3ea',
  green: '#d8e9c8',
  tree: '#94bd85',
  river: '#a9d1e8',
  house: '#dcc9b6',
  outline: '#8d8578',
  route: '#d1342b',
};
const BORDER = 40;
const STREET_WIDTH = 36;
const PLOT_WIDTH = 48;
const HOUSE_DEPTHS = [44, 58, 40, 66, 50, 44, 60];

function drawStreet(pdf, { name, from, to, isBuiltUp = true }) {
  const [across, down] = [to[0] - from[0], to[1] - from[1]];
  const length = Math.hypot(across, down);
  pdf.save().translate(...from);
  pdf.rotate((Math.atan2(down, across) * 180) / Math.PI).lineWidth(1);
  pdf.rect(0, -STREET_WIDTH / 2, length, STREET_WIDTH);
  pdf.fillAndStroke(COLORS.paper, MAP_COLORS.outline);
  for (let plot = 1; isBuiltUp && (plot + 1.5) * PLOT_WIDTH < length; plot += 1) {
    const depth = HOUSE_DEPTHS[plot % HOUSE_DEPTHS.length];
    const facingDepth = HOUSE_DEPTHS[(plot * 3) % HOUSE_DEPTHS.length];
    pdf.rect(plot * PLOT_WIDTH, STREET_WIDTH, PLOT_WIDTH - 9, depth);
    pdf.rect(plot * PLOT_WIDTH, -STREET_WIDTH, PLOT_WIDTH - 9, -facingDepth);
    pdf.fillAndStroke(MAP_COLORS.house, MAP_COLORS.outline);
  }
  pdf.font(FONTS.plain).fontSize(19).fillColor(COLORS.muted);
  pdf.text(name, length / 3, -7, { lineBreak: false });
  pdf.restore();
}

function drawTreeRow(pdf, { from, to, count }) {
  for (let tree = 0; tree < count; tree += 1) {
    const [x, y] = from.map((start, axis) => start + ((to[axis] - start) * tree) / (count - 1));
    pdf.circle(x, y + 12 * Math.sin(tree * 2), 14 + (tree % 3) * 3).fill(MAP_COLORS.tree);
  }
}

function drawDashedLine(pdf, path, color) {
  pdf.path(path).lineWidth(13).stroke(color);
  pdf.path(path).lineWidth(3).dash(18).stroke(COLORS.paper).undash();
}

function drawMap(pdf, plan) {
  for (const green of plan.greens) pdf.path(green).fill(MAP_COLORS.green);
  pdf.path(plan.river).lineWidth(84).lineCap('square').stroke(MAP_COLORS.river).lineCap('butt');
  for (const row of plan.treeRows) drawTreeRow(pdf, row);
  for (const street of plan.streets) drawStreet(pdf, street);
  drawDashedLine(pdf, plan.railway, COLORS.muted);
  drawDashedLine(pdf, plan.route, MAP_COLORS.route);
  pdf.font(FONTS.bold).fontSize(24).fillColor(COLORS.ink);
  for (const { text, at } of plan.labels) pdf.text(text, ...at, { lineBreak: false });
}

function drawNorthArrow(pdf) {
  pdf.path('M 140 130 L 165 220 L 140 200 L 115 220 Z').fill(COLORS.ink);
  pdf.font(FONTS.bold).fontSize(30).text('N', 129, 92);
}

function drawTitleBlock(pdf, { heading, details, key }) {
  const [width, height] = [620, 320];
  pdf.save().translate(pdf.page.width - BORDER - width, pdf.page.height - BORDER - height);
  pdf.rect(0, 0, width, height).lineWidth(3).fillAndStroke(COLORS.paper, COLORS.ink);
  pdf.font(FONTS.bold).fontSize(24).fillColor(COLORS.town).text(TOWN.name, 30, 28);
  pdf.fontSize(40).fillColor(COLORS.ink).text(heading, 30, 66);
  pdf.font(FONTS.plain).fontSize(20).text(details.join('\n'), 30, 120, { lineGap: 3 });
  Object.entries(key).forEach(([color, label], index) => {
    const y = 214 + index * 30;
    pdf.rect(30, y, 60, 16).fill(MAP_COLORS[color]);
    pdf.fillColor(COLORS.ink).text(label, 106, y);
  });
  pdf.restore();
}

/** A site plan on an A1 sheet, all in vectors, for zooming into. */
export function drawPlan(plan) {
  return renderPdf({ size: 'A1', layout: 'landscape', margin: 0 }, (pdf) => {
    const frame = [BORDER, BORDER, pdf.page.width - 2 * BORDER, pdf.page.height - 2 * BORDER];
    pdf.rect(...frame).fill(MAP_COLORS.land);
    pdf.save();
    pdf.rect(...frame).clip();
    drawMap(pdf, plan);
    pdf.restore().lineWidth(3);
    pdf.rect(...frame).stroke(COLORS.ink);
    drawNorthArrow(pdf);
    drawTitleBlock(pdf, plan);
  });
}
