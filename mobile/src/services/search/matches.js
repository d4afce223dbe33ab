import { foldWhole, unfoldOffsets } from './fold.js';
import { readingsOf } from './terms.js';

const SNIPPET_LEAD = 60;
const SNIPPET_LENGTH = 200;
const LONGEST_FILLER = 3;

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

/** The stretches in which the terms follow each other as they were typed. */
function phrasesOf(occurrencesByTerm) {
  return occurrencesByTerm.reduce((phrases, occurrences) => {
    const endByStart = new Map(occurrences.map(({ start, end }) => [start, end]));
    return phrases
      .filter(({ end }) => endByStart.has(end + 1))
      .map(({ start, end }) => ({ start, end: endByStart.get(end + 1) }));
  });
}

/** Where in `text` these stretches of its folded form are. */
function unfoldRanges(text, ranges) {
  const offsets = unfoldOffsets(
    text,
    ranges.flatMap(({ start, end }) => [start, end]),
  );
  return ranges.map((_, index) => ({ start: offsets[2 * index], end: offsets[2 * index + 1] }));
}

/** Each `{ start, end }` where `folded` holds the whole phrase or, failing that, one of its terms. */
function findMatches(folded, terms) {
  const occurrencesByTerm = terms.map((spellings) =>
    spellings.flatMap((spelling) => occurrencesOf(spelling, folded)),
  );
  const phrases = phrasesOf(occurrencesByTerm);
  return mergeOverlaps(phrases.length > 0 ? phrases : occurrencesByTerm.flat());
}

/** "der" and "the" are on almost every line, so they point somewhere only if nothing else does. */
function tellingOf(matches) {
  const long = matches.filter(({ start, end }) => end - start > LONGEST_FILLER);
  return long.length > 0 ? long : matches;
}

/** Unfolding costs by the character, so matches far behind the snippet are left out. */
function upToFirstSnippet(matches) {
  const [first] = tellingOf(matches);
  return matches.filter(({ start }) => start < first.end + 2 * SNIPPET_LENGTH);
}

/** The lines of a page that hold the query. */
export function findLines({ text, lines }, query) {
  const folded = foldWhole(text);
  const matchesByReading = readingsOf(query).map((terms) => findMatches(folded, terms));
  const best = matchesByReading.find((found) => found.length > 0) ?? [];
  const matches = unfoldRanges(text, tellingOf(best));
  return lines.filter((line) =>
    matches.some(({ start, end }) => start < line.end && end > line.start),
  );
}

/** The words around the first telling match, as parts `{ text, isMatch }`. */
export function snippetOf({ text, folded = foldWhole(text) }, terms) {
  const matches = unfoldRanges(text, upToFirstSnippet(findMatches(folded, terms)));
  const first = tellingOf(matches)[0] ?? { start: 0, end: 0 };
  const from = first.start <= SNIPPET_LEAD ? 0 : wordStartBefore(text, first.start - SNIPPET_LEAD);
  const limit = Math.max(from + SNIPPET_LENGTH, first.end + SNIPPET_LEAD);
  const to = limit >= text.length ? text.length : wordStartBefore(text, limit);

  const parts = [];
  const add = (part, isMatch) => parts.push({ text: part.replace(/\s+/g, ' '), isMatch });
  let done = from;
  if (from > 0) add('… ', false);
  for (const { start, end } of matches.filter((match) => match.start >= from && match.end <= to)) {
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
