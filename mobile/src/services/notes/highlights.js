import { boxAround, boxBetween, centreOf, contains, growTo, overlaps } from '../viewer/boxes.js';

// The highlighter's tip, as a share of a fingertip.
const TIP_SHARE = 0.4;
// Lines of close type overlap, so a stroke must reach this middle share of a line.
const CORE_SHARE = 0.6;

/** The lines that a highlight's box holds. */
export function linesWithin(lines, box) {
  'worklet';
  return lines.filter((line) => contains(box, centreOf(line)));
}

function coreOf(line) {
  'worklet';
  const { x, y } = centreOf(line);
  return growTo({ x, y, w: 0, h: 0 }, { w: line.w, h: line.h * CORE_SHARE });
}

function nearestLine(lines, point) {
  'worklet';
  const distanceTo = (line) => Math.abs(centreOf(line).y - point.y);
  return lines.reduce((best, line) => (distanceTo(line) < distanceTo(best) ? line : best));
}

/**
 * The box that a stroke `{ from, to, fingertip }` highlights: around the whole lines that it
 * crosses, or the line that it narrowly misses. Where there is no text, it is as it was drawn.
 */
export function snapStroke({ from, to, fingertip }, lines) {
  'worklet';
  const drawn = boxBetween(from, to);
  const crossed = lines.filter((line) => overlaps(drawn, coreOf(line)));
  if (crossed.length > 0) return boxAround(crossed);

  const inked = growTo(drawn, { w: fingertip.w * TIP_SHARE, h: fingertip.h * TIP_SHARE });
  const near = lines.filter((line) => overlaps(inked, line));
  return near.length > 0 ? boxAround([nearestLine(near, centreOf(drawn))]) : inked;
}

/** The words that a box on a page holds, or null. */
export function quoteOf({ text, lines }, box) {
  const quote = linesWithin(lines, box)
    .map((line, index, held) => {
      const continuesWord = index === 0 || held[index - 1].end === line.start;
      return `${continuesWord ? '' : ' '}${text.slice(line.start, line.end)}`;
    })
    .join('');
  return quote || null;
}
