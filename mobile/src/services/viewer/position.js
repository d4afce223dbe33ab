// A position is `{ x, y, zoom }`: how far the column is scrolled from its middle and from its top,
// in points on the screen. Points on the screen count from the window's top left.
import { boxBetween, clamp, turnPoint, unturnPoint } from './boxes.js';
import { GAP, heightOf, isDivider, isPage, rowAt, topOf, widthOf } from './rows.js';

/** The furthest that the column scrolls, to either side and down. */
export function limitsAt(layout, zoom) {
  'worklet';
  const toEnd = topOf(layout, layout.rowCount, zoom) - layout.viewport.height;
  // A short last page must reach the top, or it could never be the page being read.
  const toLastRow = topOf(layout, layout.rowCount - 1, zoom) - GAP;
  return { x: Math.max(0, (layout.columnWidth * (zoom - 1)) / 2), y: Math.max(toEnd, toLastRow) };
}

export function withinLimits(layout, { x, y, zoom }) {
  'worklet';
  const limits = limitsAt(layout, zoom);
  return { x: clamp(x, -limits.x, limits.x), y: clamp(y, 0, limits.y), zoom };
}

/** Where a row is on the screen. Dividers and notices do not move sideways. */
export function frameOf(layout, { x, y, zoom }, row) {
  'worklet';
  const { viewport } = layout;
  const width = widthOf(layout, row, zoom);
  return {
    left: viewport.left + (viewport.width - width) / 2 - (isPage(layout, row) ? x : 0),
    top: viewport.top + topOf(layout, row, zoom) - y,
    width,
    height: heightOf(layout, row, zoom),
  };
}

export function rowUnder(layout, position, point) {
  'worklet';
  return rowAt(layout, position.y + point.y - layout.viewport.top, position.zoom);
}

/** The point of a row's page, before the member's rotation, that lies under a point on the screen. */
export function pointOnPage(layout, position, row, point) {
  'worklet';
  const { left, top, width, height } = frameOf(layout, position, row);
  const shown = { x: (point.x - left) / width, y: (point.y - top) / height };
  return unturnPoint(shown, layout.turns[row]);
}

/** Where a box on a row's page is on the screen. */
export function boxOnScreen(layout, position, row, box) {
  'worklet';
  const { left, top, width, height } = frameOf(layout, position, row);
  const turns = layout.turns[row];
  const farCorner = { x: box.x + box.w, y: box.y + box.h };
  const { x, y, w, h } = boxBetween(turnPoint(box, turns), turnPoint(farCorner, turns));
  return { left: left + x * width, top: top + y * height, width: w * width, height: h * height };
}

/** The size `{ w, h }` on a row's page of a square on the screen. */
export function sizeOnPage(layout, position, row, side) {
  'worklet';
  const { width, height } = frameOf(layout, position, row);
  const isUpright = layout.turns[row] % 2 === 0;
  return { w: side / (isUpright ? width : height), h: side / (isUpright ? height : width) };
}

export function visibleRows(layout, { y, zoom }) {
  'worklet';
  return {
    first: rowAt(layout, y, zoom),
    last: rowAt(layout, y + layout.viewport.height - 1, zoom),
  };
}

/** The row being read: the first that shows whole, or else the one that shows most. */
export function mainRow(layout, position) {
  'worklet';
  const { first, last } = visibleRows(layout, position);
  let best = { row: first + 1, shown: -Infinity };
  for (let row = first; row <= last; row += 1) {
    if (isDivider(layout, row)) continue;
    const top = topOf(layout, row, position.zoom) - position.y;
    const bottom = top + heightOf(layout, row, position.zoom);
    if (top >= 0 && bottom <= layout.viewport.height) return row;
    const shown = Math.min(bottom, layout.viewport.height) - Math.max(top, 0);
    if (shown > best.shown) best = { row, shown };
  }
  return best.row;
}

/** Zooms by a factor, as far as the page allows, and keeps what lies under the point there. */
export function zoomAround(layout, position, point, factor) {
  'worklet';
  const { viewport } = layout;
  const row = rowUnder(layout, position, point);
  const maxZoom = Math.max(layout.maxZooms[row], position.zoom);
  const zoom = clamp(position.zoom * factor, layout.minZoom, maxZoom);

  const before = frameOf(layout, position, row);
  const after = frameOf(layout, { x: position.x, y: position.y, zoom }, row);
  const fraction = clamp((point.y - before.top) / before.height, 0, 1);
  const fromMiddle = point.x - viewport.left - viewport.width / 2;
  return withinLimits(layout, {
    x: ((position.x + fromMiddle) * zoom) / position.zoom - fromMiddle,
    y: position.y + after.top - before.top + fraction * (after.height - before.height),
    zoom,
  });
}

export function zoomToFitWidth(layout, row) {
  'worklet';
  if (!isPage(layout, row)) return 1;
  return Math.min(layout.columnWidth / layout.widths[row], layout.maxZooms[row]);
}

export function zoomToFitPage(layout, row) {
  'worklet';
  const toFitHeight = (layout.viewport.height - 2 * GAP) / heightOf(layout, row, 1);
  return Math.min(zoomToFitWidth(layout, row), toFitHeight);
}
