import { SPACE, TYPE } from '../../theme/index.js';

// Rows are placed before they are drawn, so the room for their text is reckoned, generously.
const LETTER_WIDTH = 0.6;
const MAX_LINES = 3;
// A notice has its icon and padding, lines that are never full, and at most so many letters.
const NOTICE_FRAME = 150;
const NOTICE_SHORT_LINES = 5;
const NOTICE_LETTERS = { missing: 130, broken: 260 };

export const DIVIDER_PADDING = SPACE.l;

const textWidthIn = ({ columnWidth, textScale }) => (columnWidth - 2 * DIVIDER_PADDING) / textScale;

const fullLines = (letterCount, type, width) =>
  Math.ceil((letterCount * type.fontSize * LETTER_WIDTH) / width);

export const linesFor = (text, type, width) =>
  Math.min(fullLines(text.length, type, width), MAX_LINES);

/** A heading with room for the word before its item's number, in any language. */
export const longestHeadingOf = ({ itemNumber, heading }) =>
  itemNumber ? `Item ${itemNumber} · ${heading}` : (heading ?? '');

/** How many lines a divider gives to its heading and to its paper's title, and its height. */
export function dividerShape(paper, frame) {
  const width = textWidthIn(frame);
  const headingLines = linesFor(longestHeadingOf(paper), TYPE.detail, width);
  const titleLines = linesFor(paper.title, TYPE.heading, width);
  const textHeight = headingLines * TYPE.detail.lineHeight + titleLines * TYPE.heading.lineHeight;
  return { headingLines, titleLines, height: textHeight * frame.textScale + 2 * SPACE.m };
}

/** The height of the notice that stands in for the pages of a paper that cannot be read. */
export function noticeHeight(paper, frame) {
  const letterCount = paper.failure ? NOTICE_LETTERS.broken : NOTICE_LETTERS.missing;
  const lines = NOTICE_SHORT_LINES + fullLines(letterCount, TYPE.detail, textWidthIn(frame));
  return NOTICE_FRAME + lines * TYPE.detail.lineHeight * frame.textScale;
}
