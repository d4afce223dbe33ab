// Questions about the rows of a layout (see layout.js). Each paper has a divider, which counts as
// its page 0, and then its pages, or one notice in their place.
// A worklet can call only the worklets that are defined above it.

/** The space above and below a page, in points on the screen at every zoom. */
export const GAP = 12;

/** The last index below `count` whose value is at most `limit`, or 0. The values must rise. */
export function lastAtMost(limit, count, valueAt) {
  'worklet';
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (valueAt(middle) <= limit) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function isPage(layout, row) {
  'worklet';
  return layout.widths[row] > 0;
}

/** Pages grow with the zoom. Gaps, dividers and notices do not, so their text stays readable. */
export function topOf(layout, row, zoom) {
  'worklet';
  return layout.pagesAbove[row] * zoom + layout.fixedAbove[row];
}

export function widthOf(layout, row, zoom) {
  'worklet';
  return isPage(layout, row) ? layout.widths[row] * zoom : layout.columnWidth;
}

export function heightOf(layout, row, zoom) {
  'worklet';
  if (isPage(layout, row)) return (layout.pagesAbove[row + 1] - layout.pagesAbove[row]) * zoom;
  return layout.fixedAbove[row + 1] - layout.fixedAbove[row] - GAP;
}

export function rowAt(layout, y, zoom) {
  'worklet';
  return lastAtMost(y, layout.rowCount, (row) => topOf(layout, row, zoom));
}

/** What a row shows, in a form that outlasts this layout. */
export function addressOf(layout, row) {
  'worklet';
  const paper = lastAtMost(row, layout.paperKeys.length, (index) => layout.firstRows[index]);
  return { paperKey: layout.paperKeys[paper], page: row - layout.firstRows[paper] };
}

/** The row of a page, or the paper's last if it has fewer. -1 if the paper is gone. */
export function rowOf(layout, address) {
  'worklet';
  const paper = layout.paperIndexes[address.paperKey];
  if (paper === undefined) return -1;
  return Math.min(layout.firstRows[paper] + address.page, layout.firstRows[paper + 1] - 1);
}

export function isDivider(layout, row) {
  'worklet';
  return addressOf(layout, row).page === 0;
}

/** The row after (1) or before (-1) this one that is no divider. At either end, the row itself. */
export function neighbourOf(layout, row, direction) {
  'worklet';
  for (let next = row + direction; next > 0 && next < layout.rowCount; next += direction) {
    if (!isDivider(layout, next)) return next;
  }
  return row;
}
