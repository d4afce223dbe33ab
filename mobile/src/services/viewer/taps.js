import { contains } from './boxes.js';
import { frameOf, pointOnPage, rowUnder, sizeOnPage } from './position.js';
import { addressOf, isPage } from './rows.js';

// A tap on this share of a page's width, at either side, turns the page.
const EDGE_SHARE = 0.12;
const FINGERTIP = 44;

function edgeUnder(layout, frame, point) {
  'worklet';
  const { viewport } = layout;
  const left = Math.max(frame.left, viewport.left);
  const right = Math.min(frame.left + frame.width, viewport.left + viewport.width);
  const edge = Math.max(FINGERTIP, (right - left) * EDGE_SHARE);
  if (point.x < left + edge) return -1;
  return point.x > right - edge ? 1 : 0;
}

/**
 * What lies under a finger, or null over a notice. `point` and the size of a
 * `fingertip` are on the page; `edge` is -1 or 1 on its left or right edge, and otherwise 0.
 */
export function spotUnder(layout, position, screenPoint) {
  'worklet';
  const row = rowUnder(layout, position, screenPoint);
  const { paperKey, page } = addressOf(layout, row);
  if (page > 0 && !isPage(layout, row)) return null;
  const point = pointOnPage(layout, position, row, screenPoint);
  return {
    paperKey,
    page,
    screenPoint: { x: screenPoint.x, y: screenPoint.y },
    point,
    isOnPage: page > 0 && contains({ x: 0, y: 0, w: 1, h: 1 }, point),
    fingertip: sizeOnPage(layout, position, row, FINGERTIP),
    edge: edgeUnder(layout, frameOf(layout, position, row), screenPoint),
  };
}
