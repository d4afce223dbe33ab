import { fold } from './fold.js';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

const TRIGRAM = 3;
const DATE = /^\d\d?\.\d\d?\.\d{2,4}$/;
// Papers write amounts and dates in several ways, and members type them in any.
const RESPELLINGS = [
  (word) => word.replace(/(\d)([%€])/g, '$1 $2'), // 50% as 50 %
  (word) => word.replace(/(\d) ([%€])/g, '$1$2'), // 50 % as 50%
  (word) => word.replace(/\d(?=(\d{3})+(?!\d))/g, '$&.'), // 5000 as 5.000
  (word) => word.replace(/(\d)[.,](?=\d{3}(?!\d))/g, '$1'), // 5.000 as 5000
  (word) => (DATE.test(word) ? word.replace(/\b\d\./g, '0$&') : word), // 1.2.27 as 01.02.27
  (word) => (DATE.test(word) ? word.replace(/\b0(?=\d\.)/g, '') : word), // 01.02.27 as 1.2.27
];

const lengthOf = (word) => [...fold(word).trim()].length;

// "§ 34", "Anlage 3" and "Plan B" mean something only together.
const belongTogether = (before, word) =>
  before.endsWith('§') || /^(\d{1,2}|[^§])$/.test(fold(word).trim());

function wordsOf(query) {
  const words = [];
  for (const word of query.slice(0, MAX_QUERY_LENGTH).split(/\s+/).filter(lengthOf)) {
    const isJoined = words.length > 0 && belongTogether(words.at(-1), word);
    words.push(isJoined ? `${words.pop()} ${word}` : word);
  }
  return words;
}

/** "long-term" at the end of a line is read from the paper as "longterm". */
function withoutOneHyphen(word) {
  return [...word.matchAll(/\p{L}{2}-(?=\p{L})/gu)].map(
    ({ index }) => word.slice(0, index + 2) + word.slice(index + 3),
  );
}

function spellingsOf(word) {
  const spellings = new Set([word]);
  for (const respell of RESPELLINGS) {
    for (const spelling of [...spellings]) spellings.add(respell(spelling));
  }
  return [...spellings, ...withoutOneHyphen(word)].map((spelling) => fold(spelling).trim());
}

/** Adds the spaces that tie a spelling to the start and the end of a word. */
function withBounds(spelling, { mayStartWord }) {
  const { length } = [...spelling];
  // "B-Plan" is not in "Betrieb planen".
  if (length >= TRIGRAM) return /^[a-z] /.test(spelling) ? ` ${spelling}` : spelling;
  return mayStartWord && length === TRIGRAM - 1 ? ` ${spelling}` : ` ${spelling} `;
}

const termOf = (word, reading) =>
  spellingsOf(word).map((spelling) => withBounds(spelling, reading));

/**
 * The ways to read a query, the best first. A reading is a list of terms that must all occur, and a
 * term is a list of folded spellings, any of which will do. It matches anywhere in a word. A short
 * one is a word of its own, so that "EU" is not buried under "Euro", or failing that a word's start.
 */
export function readingsOf(query) {
  const words = wordsOf(query);
  if (query.trim().length < MIN_QUERY_LENGTH || words.length === 0) return [];
  const read = (mayStartWord) => words.map((word) => termOf(word, { mayStartWord }));
  return words.some((word) => lengthOf(word) < TRIGRAM) ? [read(false), read(true)] : [read(false)];
}
