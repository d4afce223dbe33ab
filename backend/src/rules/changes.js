// What one changed row means for one member. It is sent (`entry` or `note`), named as `removed`,
// or nothing to them (null). `size` is the number of records that it adds to a page.
import { stampFor } from './entries.js';
import { isOwnNote, isWithGroup, mayRead } from './notes.js';

const removal = (type, id) => ({ removed: { type, id }, size: 1 });

/** Instants and dates in ISO 8601 compare as text. */
export const isTooOld = ({ start }, from) => Boolean(start && from) && start < from;

export function entryChangeFor(member, head, { cursor, from }) {
  const { isVisible, changeNumber } = stampFor(member, head);
  const hasChanged = changeNumber > cursor.since;
  if (!isVisible || isTooOld(head, from)) return hasChanged ? removal(head.type, head.id) : null;
  return hasChanged || cursor.isFullPass ? { entry: head, size: head.partCount } : null;
}

/** In a full pass a colleague's older notes are left to their documents, which bring them along. */
export function noteChangeFor(member, note, { cursor }) {
  const hasChanged = isOwnNote(member, note) || note.groupChangeNumber > cursor.since;
  if (!hasChanged) return null;
  if (mayRead(member, note)) return { note, size: 1 };
  return isWithGroup(note.content) ? null : removal('note', note.id);
}
