import { groupIntoLines } from './lines.js';
import { joinLines } from './runningText.js';

// A ten-thousandth of the page is less than a point, even on a plan two metres wide.
const BOX_STEPS = 10_000;
const SIZE_STEPS = 100;

const round = (value, steps) => Math.round(value * steps) / steps;
const withinPage = (fraction) => Math.min(1, Math.max(0, fraction));

const turnClockwise = ({ x, y, w, h }) => ({ x: withinPage(1 - y - h), y: x, w: h, h: w });

function toFractions(box, visible) {
  const across = (x) => withinPage((x - visible.left) / (visible.right - visible.left));
  const down = (y) => withinPage((visible.top - y) / (visible.top - visible.bottom));
  const [x, y] = [across(box.left), down(box.top)];
  return { x, y, w: across(box.right) - x, h: down(box.bottom) - y };
}

function placeLine({ start, end, box }, { visible, quarterTurns }) {
  let shown = toFractions(box, visible);
  for (let turn = 0; turn < quarterTurns; turn += 1) shown = turnClockwise(shown);
  const [x, y, w, h] = [shown.x, shown.y, shown.w, shown.h].map((part) => round(part, BOX_STEPS));
  return { start, end, x, y, w, h };
}

function shownSize({ visible, quarterTurns }) {
  const width = round(visible.right - visible.left, SIZE_STEPS);
  const height = round(visible.top - visible.bottom, SIZE_STEPS);
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Turns PDFium's glyphs into the size, text and lines of the page as a reader shows it. */
export function describePage(page) {
  const { text, lines } = joinLines(groupIntoLines(page.glyphs, page.visible));
  return { ...shownSize(page), text, lines: lines.map((line) => placeLine(line, page)) };
}
