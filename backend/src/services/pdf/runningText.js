const LIGATURES = /[\uFB00-\uFB06]/g;
const HYPHENS = /[\u2010\u2011]|\u00AD(?=\s*$)/g;

// Control codes, soft hyphens, zero-width marks, halves of a pair, and the bullets of symbol fonts.
const UNPRINTABLE = /[\p{C}\uFFFD]/gu;

const LONGEST_WORD = 100;
const ENDS_IN_HYPHEN = /[\p{L}\p{N}]+-$/u;
const FIRST_WORD = /^[\p{L}\p{N}]+/u;
const SPLIT_SYLLABLES = /\p{L}\p{Ll}-\p{Ll}/u;

// After these a hyphen stands for a word left out, as in "Bau- und Umweltausschuss".
const CONJUNCTIONS = new Set(['und', 'oder', 'bzw', 'sowie', 'u', 'and', 'or']);

function clean(text) {
  return text
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .replace(HYPHENS, '-')
    .replace(UNPRINTABLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

/** Words such as "long-term" that the page writes with a hyphen in the middle of a line. */
function findCompounds(lines) {
  const hyphenated = lines.filter((line) => line.text.includes('-'));
  return new Set(hyphenated.flatMap((line) => line.text.toLowerCase().split(/[^\p{L}-]+/u)));
}

/** A line's part of the running text, and what stands between it and the next line. */
function leadInto(next, { text }, compounds) {
  const mayBeSplit = text.endsWith('-') && next?.startsRow;
  const head = mayBeSplit && ENDS_IN_HYPHEN.exec(text.slice(-LONGEST_WORD))?.[0];
  const tail = head && FIRST_WORD.exec(next.text)?.[0];
  if (!tail || CONJUNCTIONS.has(tail)) return { part: text, separator: ' ' };

  const word = head + tail;
  const isOneWord = SPLIT_SYLLABLES.test(word) && !compounds.has(word.toLowerCase());
  return { part: isOneWord ? text.slice(0, -1) : text, separator: '' };
}

/** Joins a page's lines into one text, and gives each line's `start` and `end` in it. */
export function joinLines(rawLines) {
  const cleanLines = rawLines
    .map((line) => ({ ...line, text: clean(line.text) }))
    .filter((line) => line.text !== '');
  const compounds = findCompounds(cleanLines);

  let text = '';
  const lines = cleanLines.map((line, index) => {
    const { part, separator } = leadInto(cleanLines[index + 1], line, compounds);
    const start = text.length;
    text += part + separator;
    return { start, end: start + part.length, box: line.box };
  });
  return { text: text.trimEnd(), lines };
}
