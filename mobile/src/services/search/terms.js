import { fold } from './fold.js';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

const TRIGRAM = 3;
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
function spellingsOf(word) {
  const withoutOneHyphen = [...word.matchAll(/\p{L}{2}-(?=\p{L})/gu)].map(
    ({ index }) => word.slice(0, index + 2) + word.slice(index + 3),
  );
  return [word, ...withoutOneHyphen].map((spelling) => fold(spelling).trim());
}

function termOf(word, { mayStartWord }) {
  const length = lengthOf(word);
  if (length >= TRIGRAM) return spellingsOf(word);
  const wordStart = ` ${fold(word).trim()}`;
  return [mayStartWord && length === TRIGRAM - 1 ? wordStart : `${wordStart} `];
}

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
