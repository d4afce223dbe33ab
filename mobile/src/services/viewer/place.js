// A place is a position in a form that outlasts its layout: `fraction` of the way down `page` of
// the paper `paperKey` lies `screenShare` of the way down the viewport. It has a `zoom`, and lies
// `sideways` from the middle, in widths of that page.
import { centreOf, clamp, turnPoint } from './boxes.js';
import { mainRow, withinLimits } from './position.js';
import { addressOf, GAP, heightOf, rowOf, topOf, widthOf } from './rows.js';
import { turnsOf } from './turns.js';

// A box that is jumped to lands between these shares of the viewport, clear of the bars.
const HIGHEST_SHARE = 0.15;
const LOWEST_SHARE = 0.6;

export function placeOf(layout, position) {
  'worklet';
  const { x, y, zoom } = position;
  const row = mainRow(layout, position);
  const { paperKey, page } = addressOf(layout, row);
  const scrolledPast = y + GAP - topOf(layout, row, zoom);
  return {
    paperKey,
    page,
    fraction: Math.max(0, scrolledPast) / heightOf(layout, row, zoom),
    screenShare: Math.max(0, -scrolledPast) / layout.viewport.height,
    sideways: x / widthOf(layout, row, zoom),
    zoom,
  };
}

export function positionAt(layout, place) {
  'worklet';
  const row = rowOf(layout, place);
  const zoom = Math.max(place.zoom, layout.minZoom);
  const spot = topOf(layout, row, zoom) + place.fraction * heightOf(layout, row, zoom);
  return withinLimits(layout, {
    x: place.sideways * widthOf(layout, row, zoom),
    y: spot - GAP - place.screenShare * layout.viewport.height,
    zoom,
  });
}

/** The row being read at a place. At a divider, that is the page below it. */
export function rowOfPlace(layout, { paperKey, page }) {
  'worklet';
  return Math.max(1, rowOf(layout, { paperKey, page: Math.max(page, 1) }));
}

/** The top of a page. The first page is shown with its divider. The zoom stays as it is. */
export const topOfPage = (paper, page) => ({
  paperKey: paper.key,
  page: page === 1 ? 0 : page,
  fraction: 0,
  screenShare: 0,
});

/** Brings a box on a page into view. */
export function placeOfBox(paper, page, box) {
  const { x, y } = turnPoint(centreOf(box), turnsOf(paper.turns, page));
  return {
    paperKey: paper.key,
    page,
    fraction: y,
    screenShare: clamp(y, HIGHEST_SHARE, LOWEST_SHARE),
    sideways: x - 0.5,
  };
}
