// Whole notes, as the services read and write them.
import { LISTED, runForListed, selectIds, upsertRows } from './batches.js';

/** What travels between the tablet and the server. */
export const SENT_FIELDS = [
  'documentId',
  'documentChecksum',
  'page',
  'type',
  'rect',
  'quote',
  'color',
  'text',
  'shared',
  'sharedAt',
  'deleted',
  'conflict',
  'createdAt',
  'updatedAt',
  'edits',
];
const COLUMNS = ['id', ...SENT_FIELDS, 'authorId', 'authorName', 'isOwn', 'syncState', 'refusal'];

/** With sorted keys, equal objects give equal texts. */
const toJson = (object) => (object ? JSON.stringify(object, Object.keys(object).sort()) : null);

function toRow(note) {
  const values = { ...note, rect: toJson(note.rect), edits: toJson(note.edits) };
  return COLUMNS.map((column) => values[column] ?? null);
}

const fromRow = (row) => ({
  ...row,
  rect: JSON.parse(row.rect),
  edits: JSON.parse(row.edits),
  shared: Boolean(row.shared),
  deleted: Boolean(row.deleted),
  conflict: Boolean(row.conflict),
  isOwn: Boolean(row.isOwn),
});

export const isSameNote = (one, other) =>
  JSON.stringify(toRow(one)) === JSON.stringify(toRow(other));

export async function loadNotes(sql, ids) {
  const rows = await sql.all(`SELECT * FROM notes WHERE id IN ${LISTED}`, [JSON.stringify(ids)]);
  return rows.map(fromRow);
}

export async function loadNote(sql, id) {
  const [note = null] = await loadNotes(sql, [id]);
  return note;
}

export const saveNotes = (sql, notes) => upsertRows(sql, 'notes', COLUMNS, notes.map(toRow));

export async function deleteOthersNotes(sql, ids) {
  const count = await runForListed(
    sql,
    `DELETE FROM notes WHERE NOT isOwn AND id IN ${LISTED}`,
    ids,
  );
  if (count > 0) sql.markChanged();
}

/** `syncState` is 'local' or 'refused'. */
export function listUnsentNoteIds(sql, syncState) {
  return selectIds(
    sql,
    "SELECT id FROM notes WHERE syncState <> 'synced' AND syncState = ? ORDER BY createdAt",
    [syncState],
  );
}

/** Of a refused highlight whose paper is gone, nothing is left that the member could rescue. */
export function countUnsentNotes(sql) {
  return sql.get(
    `SELECT count(*) FILTER (WHERE syncState = 'local') AS pendingNotes,
       count(*) FILTER (
         WHERE syncState = 'refused' AND (text <> '' OR documentId IN (SELECT id FROM documents))
       ) AS refusedNotes
     FROM notes WHERE syncState <> 'synced'`,
  );
}
