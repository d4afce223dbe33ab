import { SPACE, TYPE } from '../../theme/index.js';
import { stack } from './cells.js';
import { linesFor, longestHeadingOf } from './textRows.js';

// What a row's padding and icon leave no room for text in.
const ROW_INSET = 72;

/**
 * The cells of the contents: the meeting's own papers, then each item over its papers. An item
 * without papers is listed too, or its missing number would look like a fault.
 */
export function layOutContents(papers, items, { width, textScale }) {
  const room = (width - ROW_INSET) / textScale;
  const heightOf = (lines) => lines * TYPE.strong.lineHeight * textScale + SPACE.l;

  const papersByItem = new Map([null, ...items.map(({ itemId }) => itemId)].map((id) => [id, []]));
  for (const paper of papers) papersByItem.get(paper.itemId)?.push(paper);

  function paperCell(paper) {
    const lines = linesFor(paper.title, TYPE.body, room);
    return { key: paper.key, paper, lines, height: heightOf(lines + 1) };
  }

  function itemCells(item) {
    const own = papersByItem.get(item.itemId);
    const isEmpty = own.length === 0;
    const lines = linesFor(longestHeadingOf(item), TYPE.strong, room);
    const height = heightOf(isEmpty ? lines + 1 : lines);
    return [{ key: item.itemId, item, isEmpty, lines, height }, ...own.map(paperCell)];
  }

  return stack([...papersByItem.get(null).map(paperCell), ...items.flatMap(itemCells)]);
}
