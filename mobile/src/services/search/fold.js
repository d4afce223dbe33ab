// Folding spells a text and a query alike, so that "strasse" finds "Straße".

const SEPARATOR = String.raw`[\s\0.,;:!?()[\]/"'„“”‚‘’«»‹›…\u2010-\u2015-]`;
const IS_SEPARATOR = new RegExp(SEPARATOR);

// All that folding changes apart from letter case. It passes over plain letters and single
// spaces, because a call for every character would be many times slower.
const TO_FOLD = new RegExp(`${SEPARATOR}{2,}|§+${SEPARATOR}*|[^ a-zA-Z0-9]`, 'g');

// U+0308 is the two dots of an umlaut that is stored as two characters.
const SPELLINGS = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  '\u0308': 'e',
};
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u200b-\u200d]/g;

function foldPiece(piece) {
  // "§34", "§ 34" and "§§ 34" are one reference.
  if (piece.startsWith('§')) return '§ ';
  if (IS_SEPARATOR.test(piece)) return ' ';
  return (
    SPELLINGS[piece.toLowerCase()] ?? piece.normalize('NFKD').replace(ACCENTS_AND_INVISIBLES, '')
  );
}

/** Lower case, no accents, and one space for each run of spaces and punctuation. */
export function fold(text) {
  return text.replace(TO_FOLD, foldPiece).toLowerCase();
}

/** A text as it is searched. The spaces let a term ask for a whole word at either end. */
export function foldWhole(text) {
  return ` ${fold(text)} `;
}

/** Where in `text` the characters came from that stand at these rising offsets of `foldWhole(text)`. */
export function unfoldOffsets(text, foldedOffsets) {
  const pieces = text.matchAll(TO_FOLD);
  let piece = pieces.next().value;
  let growth = 1;

  return foldedOffsets.map((offset) => {
    while (piece && piece.index + growth < offset) {
      growth += foldPiece(piece[0]).length - piece[0].length;
      piece = pieces.next().value;
    }
    return offset - growth;
  });
}
