import { newestPlaceOf, withItems } from './places.js';
import { documentsIn } from './reading.js';

// A note belongs on the version that can be read here or, while there is none, on the published one.
const COLUMNS = `notes.id, notes.documentId, documentChecksum, page, type, rect, quote, color, text,
  shared, conflict, notes.updatedAt, authorName, isOwn, syncState, refusal,
  documentChecksum NOT IN (documents.checksum, coalesce(storedChecksum, '')) AS isOnEarlierVersion,
  documentChecksum = documents.checksum AND documentChecksum <> storedChecksum AS isOnNewerVersion`;

const withRect = (row) => ({ ...row, rect: JSON.parse(row.rect) });

/** Own and shared notes on the papers of a scope, from the top of each paper down. */
export async function readNotesIn(sql, scope) {
  const { list, value } = documentsIn(scope);
  const rows = await sql.all(
    `SELECT ${COLUMNS} FROM notes JOIN documents ON documents.id = notes.documentId
    WHERE NOT deleted AND notes.documentId IN (SELECT documentId FROM (${list}))
    ORDER BY page, rect ->> 'y', createdAt, notes.id`,
    [value],
  );
  return rows.map(withRect);
}

/** All of the member's notes, latest first. Without its paper, only typed text is worth a row. */
export async function readOwnNotes(sql) {
  const rows = await sql.all(
    `SELECT ${COLUMNS}, documents.id IS NULL AS isPaperGone,
      coalesce(documents.title, notes.documentTitle) AS documentTitle,
      meetings.id AS meetingId, meetings.title AS meetingTitle
    FROM notes
    LEFT JOIN documents ON documents.id = notes.documentId
    LEFT JOIN meetings ON meetings.id = ${newestPlaceOf('meetingId', 'notes.documentId')}
    WHERE isOwn AND NOT deleted AND (documents.id IS NOT NULL OR text <> '' OR syncState = 'refused')
    ORDER BY notes.updatedAt DESC`,
  );
  return withItems(sql, rows.map(withRect));
}
