import { UnreadablePdf } from './UnreadablePdf.js';

export const MEGABYTE = 1024 * 1024;
export const MAX_MEGABYTES = 1000;
export const MAX_PAGES = 10_000;

// A tablet takes in a paper's text in one piece. This is 10,000 closely printed pages.
const MAX_CHARACTERS = 50_000_000;

function refuseBeyond(limit, amount, unit) {
  if (amount > limit) {
    throw new UnreadablePdf(`is over the limit of ${limit.toLocaleString('en')} ${unit}`);
  }
}

export const checkSize = (bytes) => refuseBeyond(MAX_MEGABYTES, bytes / MEGABYTE, 'MB');
export const checkPageCount = (count) => refuseBeyond(MAX_PAGES, count, 'pages');
export const checkTextLength = (length) => refuseBeyond(MAX_CHARACTERS, length, 'characters');
