import { SPACE, TYPE } from '../../theme/index.js';
import { MAX_THUMBNAIL_VIEWS } from './budget.js';
import { cellAt, stack } from './cells.js';
import { rangeOf, wishFor } from './scene.js';

export const THUMBNAIL_SIDE = 116;
export const STRIP_WIDTH = THUMBNAIL_SIDE + 2 * SPACE.l;
export const STRIP_TITLE_LINES = 2;

/**
 * The strip's cells `{ paper, page, top, height }`, one for each row of the layout. Cells are so
 * high that no more thumbnails show than may be drawn.
 */
export function layOutStrip(papers, stripHeight, textScale) {
  const line = TYPE.label.lineHeight * textScale;
  const titleHeight = (STRIP_TITLE_LINES + 1) * line + SPACE.l;
  const pageHeight = Math.ceil(
    Math.max(THUMBNAIL_SIDE + line + SPACE.xl, stripHeight / (MAX_THUMBNAIL_VIEWS - 1)),
  );
  const cellsOf = (paper) =>
    rangeOf(0, paper.pageSizes?.length ?? 1).map((page) => ({
      paper,
      page,
      height: page === 0 ? titleHeight : pageHeight,
    }));
  return stack(papers.flatMap(cellsOf));
}

export function thumbnailWishes(cells, { offset, height }, pixelRatio) {
  const shown = { longSide: THUMBNAIL_SIDE, pixelRatio, mayBeLarge: false };
  return rangeOf(cellAt(cells, offset), cellAt(cells, offset + height - 1))
    .map((index) => cells[index])
    .filter(({ paper, page }) => page > 0 && paper.pageSizes)
    .map((cell) => wishFor('thumbnail', cell, shown));
}
