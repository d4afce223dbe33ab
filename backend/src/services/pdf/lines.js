const LINE_FEED = 0x0a;
const SPACE = 0x20;
const NO_BREAK_SPACE = 0xa0;
const LAST_CODE_POINT = 0x10ffff;

// PDFium's code for a hyphen at the end of a line. No line feed follows it.
const FINAL_HYPHEN = 0x02;

// In heights of a letter. Justified text stays below it; the cells of a table lie further apart.
const WIDEST_GAP = 1.5;

const isBlank = (code) =>
  (code <= SPACE && code !== FINAL_HYPHEN) || code === NO_BREAK_SPACE || code > LAST_CODE_POINT;

// A gap is negative where the boxes overlap.
const gapAcross = (a, b) => Math.max(a.left, b.left) - Math.min(a.right, b.right);
const gapDown = (a, b) => Math.max(a.bottom, b.bottom) - Math.min(a.top, b.top);
const gapBetween = (a, b) => Math.max(gapAcross(a, b), gapDown(a, b));

// A letter is higher than it is wide, whichever way the text runs.
const letterHeight = (box) => Math.max(box.right - box.left, box.top - box.bottom);

const areFarApart = (a, b) =>
  gapBetween(a, b) > WIDEST_GAP * Math.max(letterHeight(a), letterHeight(b));

function extend(box, other) {
  box.left = Math.min(box.left, other.left);
  box.right = Math.max(box.right, other.right);
  box.bottom = Math.min(box.bottom, other.bottom);
  box.top = Math.max(box.top, other.top);
}

/**
 * Groups the glyphs inside the visible box into `{ text, box, startsRow }`.
 * A line that does not start a row is a later cell in the same row of a table.
 */
export function groupIntoLines(glyphs, visible) {
  const lines = [];
  let line = null;
  let lastBox = null;
  let startsRow = true;

  for (const { code, box } of glyphs) {
    if (isBlank(code)) {
      if (line) line.text += ' ';
    } else if (gapBetween(box, visible) <= 0) {
      if (startsRow || areFarApart(lastBox, box)) {
        line = { text: '', box: { ...box }, startsRow };
        lines.push(line);
      }
      line.text += code === FINAL_HYPHEN ? '-' : String.fromCodePoint(code);
      extend(line.box, box);
      lastBox = box;
      startsRow = false;
    }
    if (code === LINE_FEED || code === FINAL_HYPHEN) startsRow = true;
  }
  return lines;
}
