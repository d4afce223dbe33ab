import { idsOf } from '../../db/batches.js';
import { isSameNote, listUnsentNoteIds, loadNotes, saveNotes } from '../../db/noteRows.js';
import { listUnknownIds } from '../../db/records.js';
import { CLOCK_TOLERANCE, reconcile } from './reconcile.js';

/** A copy that is here already stays as it is: the member may have edited or deleted it. */
export async function keepConflictCopies(sql, copies) {
  const unknownIds = new Set(await listUnknownIds(sql, 'notes', idsOf(copies)));
  if (unknownIds.size === 0) return;
  await saveNotes(
    sql,
    copies.filter((copy) => unknownIds.has(copy.id)),
  );
  sql.markChanged();
}

/** What to keep of one note from the server: `{ note, copy }`, either of which may be missing. */
function judge(theirs, mine, { hasPaper, now }) {
  if (!theirs.isOwn || !mine) return hasPaper ? { note: theirs } : {};
  return reconcile(mine, hasPaper ? theirs : { ...theirs, quote: null }, now);
}

/** Stores notes as the server has them, whether a sync brought them or the reply to an upload. */
export async function takeServerNotes(sql, serverNotes, { memberId, now }) {
  if (serverNotes.length === 0) return;
  const stored = new Map((await loadNotes(sql, idsOf(serverNotes))).map((note) => [note.id, note]));
  const documentIds = serverNotes.map((note) => note.documentId);
  const lackedPapers = new Set(await listUnknownIds(sql, 'documents', documentIds));

  const changed = [];
  const copies = [];
  for (const serverNote of serverNotes) {
    const theirs = {
      ...serverNote,
      isOwn: serverNote.authorId === memberId,
      syncState: 'synced',
      refusal: null,
    };
    const mine = stored.get(theirs.id);
    const { note, copy } = judge(theirs, mine, {
      hasPaper: !lackedPapers.has(theirs.documentId),
      now,
    });
    if (note && !(mine && isSameNote(note, mine))) changed.push(note);
    if (copy) copies.push(copy);
  }

  await saveNotes(sql, changed);
  if (changed.length > 0) sql.markChanged();
  await keepConflictCopies(sql, copies);
}

/** If the tablet's clock was put forward by `lead`, takes that off the unsent notes from the future. */
export async function correctNoteTimes(sql, { lead, now }) {
  if (lead <= CLOCK_TOLERANCE) return;
  const correct = (instant) =>
    instant > now
      ? new Date(Math.min(Date.parse(instant) - lead, Date.parse(now))).toISOString()
      : instant;
  const unsent = await loadNotes(sql, await listUnsentNoteIds(sql, 'local'));
  const corrected = unsent.map((note) => ({
    ...note,
    createdAt: correct(note.createdAt),
    updatedAt: correct(note.updatedAt),
    // An un-sharing keeps its time, which may be needed to outdate a sharing already sent.
    sharedAt: note.shared ? correct(note.sharedAt) : note.sharedAt,
  }));
  await saveNotes(sql, corrected);
}
