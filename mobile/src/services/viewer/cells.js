// The thumbnails and the contents are long lists that must open in their middle, so the `top` and
// `height` of each cell are known before it is drawn.
import { clamp } from './boxes.js';
import { lastAtMost } from './rows.js';

export function stack(cells) {
  let bottom = 0;
  return cells.map((cell) => {
    bottom += cell.height;
    return { ...cell, top: bottom - cell.height };
  });
}

export const cellAt = (cells, y) => lastAtMost(y, cells.length, (index) => cells[index].top);

/** The offset that shows a cell: the present one if it shows there, or else with it in the middle. */
export function offsetShowing(cells, index, { offset, height }) {
  const cell = cells[index];
  if (cell.top >= offset && cell.top + cell.height <= offset + height) return offset;
  const furthest = Math.max(0, cells.at(-1).top + cells.at(-1).height - height);
  return clamp(cell.top + (cell.height - height) / 2, 0, furthest);
}

/** The cell to have at the top of a list of this height, so that the cell `index` shows whole. */
export function firstCellShowing(cells, index, height) {
  const offset = offsetShowing(cells, index, { offset: 0, height });
  return offset === 0 ? 0 : Math.min(cellAt(cells, offset) + 1, index);
}

/** A FlatList's `getItemLayout`. */
export const measureCell = (cells, index) => ({
  index,
  offset: cells[index].top,
  length: cells[index].height,
});
