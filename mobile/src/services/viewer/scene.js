// A scene is what React knows of the viewer: the `papers`, their `layout`, and from the UI thread
// the `first`, `last` and `current` row in view, the `place`, and the `pace`: rest, slow or fast.
import { drawnSize, MAX_PAGE_VIEWS } from './budget.js';
import { addressOf, heightOf, isPage, neighbourOf, widthOf } from './rows.js';

// Blank sheets stand ready this many rows beyond the screen, as React lags behind a fling.
const SPARE_ROWS = 3;

export const rangeOf = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export function contentOf({ papers, layout }, row) {
  const { paperKey, page } = addressOf(layout, row);
  return { paper: papers[layout.paperIndexes[paperKey]], page };
}

export const rowsToRender = ({ layout, first, last }) =>
  rangeOf(Math.max(0, first - SPARE_ROWS), Math.min(layout.rowCount - 1, last + SPARE_ROWS));

/** A file that has become encrypted has moved, so it counts as another. */
export const fileKeyOf = (paper) => `${paper.checksum}:${paper.isEncrypted}`;

/** Names the spot that a live view fills. `kind` is page or thumbnail. */
export const slotOf = (kind, paper, page) => `${kind}:${paper.key}:${fileKeyOf(paper)}:${page}`;

export const wishFor = (kind, { paper, page }, shown) => ({
  slot: slotOf(kind, paper, page),
  fileKey: fileKeyOf(paper),
  checksum: paper.checksum,
  page,
  ...drawnSize(paper.pageSizes[page - 1], shown),
});

/** The pages to draw: the one being read, the others in view, then the next and the previous. */
export function pageWishes(scene, pixelRatio) {
  const { layout, first, last, current, place, pace } = scene;
  const inView = [current, ...rangeOf(first, last)];
  const rows = new Set([...inView, neighbourOf(layout, last, 1), neighbourOf(layout, first, -1)]);

  return [...rows]
    .filter((row) => isPage(layout, row))
    .slice(0, MAX_PAGE_VIEWS)
    .map((row) => {
      const zoom = Math.max(place.zoom, layout.minZoom);
      const longSide = Math.max(widthOf(layout, row, zoom), heightOf(layout, row, zoom));
      const mayBeLarge = row === current && pace === 'rest';
      return wishFor('page', contentOf(scene, row), { longSide, pixelRatio, mayBeLarge });
    });
}
