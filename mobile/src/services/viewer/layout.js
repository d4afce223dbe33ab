import { MAX_PAGE_VIEWS } from './budget.js';
import { GAP } from './rows.js';
import { dividerShape, noticeHeight } from './textRows.js';
import { turnsOf } from './turns.js';

// A page that is taller than this for its width is drawn narrower than the column.
const TALLEST_SHAPE = 1.7;
const MAX_ZOOM = 4;
const MAX_PLAN_ZOOM = 8;
// In PDF points. A3 is the smallest sheet with a longer side.
const LONGEST_ORDINARY_SIDE = 1100;

let layoutCount = 0;

function pageRows(paper, { viewport, columnWidth, minZoom }) {
  // Flat pages are spaced out, so that no zoom shows more of them than may be drawn.
  const leastPitch = viewport.height / (MAX_PAGE_VIEWS - 1);
  return paper.pageSizes.map(([across, down], index) => {
    const turns = turnsOf(paper.turns, index + 1);
    const shape = turns % 2 === 0 ? down / across : across / down;
    const width = columnWidth * Math.min(1, TALLEST_SHAPE / shape);
    return {
      width,
      turns,
      pageHeight: width * shape,
      fixedHeight: Math.max(GAP, leastPitch - width * shape * minZoom),
      maxZoom: Math.max(across, down) > LONGEST_ORDINARY_SIDE ? MAX_PLAN_ZOOM : MAX_ZOOM,
    };
  });
}

function rowsOf(paper, frame) {
  const textRow = (height) => ({
    width: 0,
    turns: 0,
    pageHeight: 0,
    fixedHeight: height + GAP,
    maxZoom: MAX_ZOOM,
  });
  const content = paper.pageSizes ? pageRows(paper, frame) : textRow(noticeHeight(paper, frame));
  return [textRow(dividerShape(paper, frame).height)].concat(content);
}

/** The sum before each entry, and last the sum of all. */
function runningTotals(list, amountOf, start) {
  const totals = new Float64Array(list.length + 1).fill(start);
  list.forEach((entry, index) => {
    totals[index + 1] = totals[index] + amountOf(entry);
  });
  return totals;
}

/**
 * Lays the papers out in one column at zoom 1, where each page is as wide as the viewport
 * `{ left, top, width, height }`. Typed arrays reach the UI thread in one copy, however long.
 */
export function layOut(papers, viewport, textScale) {
  const columnWidth = viewport.width - 2 * GAP;
  const minZoom = Math.min(1, (viewport.height - 2 * GAP) / (columnWidth * TALLEST_SHAPE));
  const frame = { viewport, columnWidth, minZoom, textScale };
  const rowsByPaper = papers.map((paper) => rowsOf(paper, frame));
  const rows = rowsByPaper.flat();
  layoutCount += 1;

  return {
    ...frame,
    id: layoutCount,
    rowCount: rows.length,
    paperKeys: papers.map(({ key }) => key),
    paperIndexes: Object.fromEntries(papers.map(({ key }, index) => [key, index])),
    firstRows: runningTotals(rowsByPaper, ({ length }) => length, 0),
    pagesAbove: runningTotals(rows, ({ pageHeight }) => pageHeight, 0),
    fixedAbove: runningTotals(rows, ({ fixedHeight }) => fixedHeight, GAP),
    widths: Float64Array.from(rows, ({ width }) => width),
    turns: Uint8Array.from(rows, ({ turns }) => turns),
    maxZooms: Uint8Array.from(rows, ({ maxZoom }) => maxZoom),
  };
}
