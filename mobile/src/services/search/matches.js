import { foldWhole, unfoldOffsets } from './fold.js';
import { readingsOf } from './terms.js';

const SNIPPET_LEAD = 60;
const SNIPPET_LENGTH = 200;

function occurrencesOf(spelling, folded) {
  const lead = spelling.length - spelling.trimStart().length;
  const found = [];
  for (let at = folded.indexOf(spelling); at >= 0; at = folded.indexOf(spelling, at + 1)) {
    found.push({ start: at + lead, end: at + spelling.trimEnd().length });
  }
  return found;
}

function mergeOverlaps(ranges) {
  const merged = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push(range);
  }
  return merged;
}

/** The `{ start, end }` of each stretch of `text` that one of the terms matches, in order. */
function findMatches(text, terms) {
  const folded = foldWhole(text);
  const ranges = mergeOverlaps(terms.flat().flatMap((spelling) => occurrencesOf(spelling, folded)));
  const offsets = unfoldOffsets(
    text,
    ranges.flatMap(({ start, end }) => [start, end]),
  );
  return ranges.map((_, index) => ({ start: offsets[2 * index], end: offsets[2 * index + 1] }));
}

/** The lines of a page that hold the query. */
export function findLines({ text, lines }, query) {
  const matchesByReading = readingsOf(query).map((terms) => findMatches(text, terms));
  const matches = matchesByReading.find((found) => found.length > 0) ?? [];
  return lines.filter((line) =>
    matches.some(({ start, end }) => start < line.end && end > line.start),
  );
}

/** The words around the first match, as parts `{ text, isMatch }`. */
export function snippetOf(text, terms) {
  const matches = findMatches(text, terms);
  const first = matches[0] ?? { start: 0, end: 0 };
  const from = first.start <= SNIPPET_LEAD ? 0 : wordStartBefore(text, first.start - SNIPPET_LEAD);
  const limit = Math.max(from + SNIPPET_LENGTH, first.end + SNIPPET_LEAD);
  const to = limit >= text.length ? text.length : wordStartBefore(text, limit);

  const parts = [];
  const add = (part, isMatch) => parts.push({ text: part.replace(/\s+/g, ' '), isMatch });
  let done = from;
  if (from > 0) add('… ', false);
  for (const { start, end } of matches.filter((match) => match.end <= to)) {
    add(text.slice(done, start), false);
    add(text.slice(start, end), true);
    done = end;
  }
  add(text.slice(done, to), false);
  if (to < text.length) add('…', false);
  return parts.filter((part) => part.text !== '');
}

function wordStartBefore(text, offset) {
  const start = text.lastIndexOf(' ', offset) + 1;
  return offset - start < SNIPPET_LEAD ? start : offset;
}
