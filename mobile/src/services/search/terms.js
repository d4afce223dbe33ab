import { fold } from './fold.js';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

const TRIGRAM = 3;
const isShort = (term) => [...term].length < TRIGRAM;

// "§ 34", "Anlage 3" and "Plan B" mean something only together.
const belongTogether = (before, word) => before === '§' || /^(\d{1,2}|[^§])$/.test(word);

function wordsOf(query) {
  const words = query
    .slice(0, MAX_QUERY_LENGTH)
    .split(/\s+/)
    .map((word) => fold(word).trim())
    .filter(Boolean);
  const joined = [];
  for (const word of words) {
    if (joined.length > 0 && belongTogether(joined.at(-1), word))
      joined.push(`${joined.pop()} ${word}`);
    else joined.push(word);
  }
  return joined;
}

/**
 * The ways to read a query, the best first. Each is a list of folded terms that must all occur.
 * A term matches anywhere in a word. A short one is a word of its own, so that "EU" is not buried
 * under "Euro", or failing that the start of a word.
 */
export function readingsOf(query) {
  const words = wordsOf(query);
  if (query.trim().length < MIN_QUERY_LENGTH || words.length === 0) return [];
  if (!words.some(isShort)) return [words];

  const asWholeWord = (word) => (isShort(word) ? ` ${word} ` : word);
  const asWordStart = (word) => ([...word].length === TRIGRAM - 1 ? ` ${word}` : asWholeWord(word));
  return [words.map(asWholeWord), words.map(asWordStart)];
}
