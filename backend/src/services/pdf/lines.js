const SPACE = 0x20;
const NO_BREAK_SPACE = 0xa0;
const LAST_CODE_POINT = 0x10ffff;

// PDFium puts these where it takes a line to end, which it also does around a raised figure and
// within sideways text. The last stands for a hyphen at the end of a line.
const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;
const FINAL_HYPHEN = 0x02;

// In heights of a letter.
const NARROWEST_SPACE = 0.1;
const WIDEST_SPACE = 1.5;
const LARGEST_RISE = 0.5;

const isLineEnd = (code) => code === CARRIAGE_RETURN || code === LINE_FEED;
const isBlank = (code) =>
  (code <= SPACE && code !== FINAL_HYPHEN) || code === NO_BREAK_SPACE || code > LAST_CODE_POINT;

/** Negative where the boxes overlap. */
const gapBetween = (a, b) =>
  Math.max(a.left - b.right, b.left - a.right, a.bottom - b.top, b.bottom - a.top);

// A letter is higher than it is wide, whichever way the text runs.
const letterHeight = (box) => Math.max(box.right - box.left, box.top - box.bottom);

/** How far `glyph` lies from `last`, along and across the direction of writing. */
function stepFrom(last, { box }) {
  const right = (box.left + box.right - last.box.left - last.box.right) / 2;
  const down = (last.box.top + last.box.bottom - box.top - box.bottom) / 2;
  const [cos, sin] = [Math.cos(last.angle), Math.sin(last.angle)];
  return { along: right * cos + down * sin, across: Math.abs(down * cos - right * sin) };
}

/** What lies between two glyphs: a new 'row', a new 'cell', a 'space' or 'nothing'. */
function breakBetween(last, glyph, mayEndLine) {
  const height = Math.max(letterHeight(last.box), letterHeight(glyph.box));
  const gap = gapBetween(last.box, glyph.box);
  const isFar = gap > WIDEST_SPACE * height;
  if (!isFar && !mayEndLine) return 'nothing';

  const { along, across } = stepFrom(last, glyph);
  if (along < 0 || across > LARGEST_RISE * height) return 'row';
  if (isFar) return 'cell';
  return gap > NARROWEST_SPACE * height ? 'space' : 'nothing';
}

function append(line, { code, box }) {
  line.text += code === FINAL_HYPHEN ? '-' : String.fromCodePoint(code);
  line.box.left = Math.min(line.box.left, box.left);
  line.box.right = Math.max(line.box.right, box.right);
  line.box.bottom = Math.min(line.box.bottom, box.bottom);
  line.box.top = Math.max(line.box.top, box.top);
}

/**
 * Groups the glyphs inside the visible box into `{ text, box, startsRow }`.
 * A line that does not start a row is a later cell in the same row of a table.
 */
export function groupIntoLines(glyphs, visible) {
  const lines = [];
  let line = null;
  let last = null;
  let mayEndLine = false;

  for (const glyph of glyphs) {
    if (isLineEnd(glyph.code)) {
      mayEndLine = true;
    } else if (isBlank(glyph.code)) {
      if (line) line.text += ' ';
    } else if (gapBetween(glyph.box, visible) <= 0) {
      const between = last ? breakBetween(last, glyph, mayEndLine) : 'row';
      if (between === 'space') line.text += ' ';
      if (between === 'row' || between === 'cell') {
        line = { text: '', box: { ...glyph.box }, startsRow: between === 'row' };
        lines.push(line);
      }
      append(line, glyph);
      last = glyph;
      mayEndLine = glyph.code === FINAL_HYPHEN;
    }
  }
  return lines;
}
