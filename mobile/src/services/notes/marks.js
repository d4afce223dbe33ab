import { groupBy } from '@margenda/shared/groupBy.js';
import { boxAround, centreOf, contains, growTo } from '../viewer/boxes.js';

// Margin notes are pinned down the right margin. Both figures are in widths of the page.
const MARGIN_INSET = 0.04;
const MARGIN_STEP = 0.065;

/** A note of another version would sit on the wrong words, so it shows only in lists. */
export const isDrawnOn = (note, paper) =>
  note.documentId === paper.documentId && note.documentChecksum === paper.checksum;

/** Sorts notes by document, for `notesOn` and for lists. */
export const groupByDocument = (notes) => groupBy(notes, (note) => note.documentId);

export function notesOn(notesByDocument, paper, page) {
  const notes = notesByDocument.get(paper.documentId) ?? [];
  return notes.filter((note) => note.page === page && isDrawnOn(note, paper));
}

function marginPoint(index, [width, height]) {
  const perColumn = Math.max(1, Math.floor(height / width / MARGIN_STEP));
  const down = MARGIN_INSET + (index % perColumn) * MARGIN_STEP;
  const across = MARGIN_INSET + Math.floor(index / perColumn) * MARGIN_STEP;
  return { x: Math.max(0, 1 - across), y: Math.min(1, (down * width) / height) };
}

/** What a page's notes show as: `{ note, box, isPin }`. A pin's box is a point. */
export function marksOn(notesByDocument, paper, page) {
  const notes = notesOn(notesByDocument, paper, page);
  const inMargin = notes.filter(({ rect }) => !rect);
  return notes.map((note) => {
    if (note.rect && note.type === 'highlight') {
      return { note, box: boxAround([note.rect]), isPin: false };
    }
    const point = note.rect
      ? centreOf(note.rect)
      : marginPoint(inMargin.indexOf(note), paper.pageSizes[page - 1]);
    return { note, box: { ...point, w: 0, h: 0 }, isPin: true };
  });
}

/** The note under a finger. Of several, the one whose middle is nearest, so that each can be hit. */
export function noteUnder(marks, { point, fingertip }) {
  const distanceTo = ({ box }) => {
    const { x, y } = centreOf(box);
    return Math.hypot((x - point.x) / Math.max(box.w, fingertip.w), (y - point.y) / fingertip.h);
  };
  const touched = marks.filter(({ box }) => contains(growTo(box, fingertip), point));
  return touched.sort((a, b) => b.isPin - a.isPin || distanceTo(a) - distanceTo(b))[0]?.note;
}
