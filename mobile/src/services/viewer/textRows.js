import { SPACE, TYPE } from '../../theme/index.js';
import { clamp } from './boxes.js';

// Rows are placed before they are drawn, so the room for their text is reckoned, generously.
const LETTER_WIDTH = 0.6;
const MAX_LINES = 3;
const NOTICE_HEIGHT = 300;
const NOTICE_HEIGHT_PER_TEXT_SCALE = 130;

export const DIVIDER_PADDING = SPACE.l;

export function linesFor(text, type, width) {
  return clamp(Math.ceil((text.length * type.fontSize * LETTER_WIDTH) / width), 0, MAX_LINES);
}

/** A heading with room for the word before its item's number, in any language. */
export const longestHeadingOf = ({ itemNumber, heading }) =>
  itemNumber ? `Item ${itemNumber} · ${heading}` : (heading ?? '');

/** How many lines a divider gives to its heading and to its paper's title, and its height. */
export function dividerShape(paper, { columnWidth, textScale }) {
  const width = (columnWidth - 2 * DIVIDER_PADDING) / textScale;
  const headingLines = linesFor(longestHeadingOf(paper), TYPE.detail, width);
  const titleLines = linesFor(paper.title, TYPE.heading, width);
  const textHeight = headingLines * TYPE.detail.lineHeight + titleLines * TYPE.heading.lineHeight;
  return { headingLines, titleLines, height: textHeight * textScale + 2 * SPACE.m };
}

/** The height of the notice that stands in for the pages of a paper that cannot be read. */
export const noticeHeight = (textScale) =>
  NOTICE_HEIGHT + NOTICE_HEIGHT_PER_TEXT_SCALE * (textScale ** 2 - 1);
