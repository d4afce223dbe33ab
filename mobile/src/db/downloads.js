import { LISTED, runForListed, selectIds } from './batches.js';

export function listUnreadyDocuments(sql) {
  return selectIds(sql, 'SELECT id FROM documents WHERE storedChecksum IS NOT checksum');
}

/** A row for each place where one of these documents is used, if its file is still to be fetched. */
export function listUses(sql, documentIds) {
  return sql.all(
    `SELECT documents.id AS documentId, documents.checksum, documents.sizeBytes, publishedAt,
       storedChecksum IS NOT NULL AS isOutdated, ownerType IS 'news' AS isNews,
       start, status IS 'cancelled' AS isCancelled, coalesce(selected, 1) AS isSelected,
       deadline, tasks.state IS 'open' AS isTaskOpen
     FROM documents
     LEFT JOIN files ON files.checksum = documents.checksum
     LEFT JOIN documentLists list ON list.documentId = documents.id
     LEFT JOIN items ON (ownerType = 'item' AND items.id = ownerId)
       OR (ownerType = 'draft' AND draftId = ownerId)
     LEFT JOIN meetings ON meetings.id = iif(ownerType = 'meeting', ownerId, meetingId)
     LEFT JOIN bodies ON bodies.id = bodyId
     LEFT JOIN tasks ON tasks.documentId = documents.id
     WHERE documents.id IN ${LISTED} AND coalesce(files.state, 'none') NOT IN ('done', 'failed')`,
    [JSON.stringify(documentIds)],
  );
}

/** When the next meeting of a selected body starts, or null. */
export async function readNextMeetingStart(sql, now) {
  const row = await sql.get(
    `SELECT start FROM meetings LEFT JOIN bodies ON bodies.id = bodyId
     WHERE start >= ? AND status <> 'cancelled' AND coalesce(selected, 1) ORDER BY start LIMIT 1`,
    [now],
  );
  return row?.start ?? null;
}

export function listQueuedFiles(sql) {
  return selectIds(
    sql,
    "SELECT checksum AS id FROM files WHERE state IN ('queued', 'downloading')",
  );
}

export function queueFiles(sql, checksums) {
  return runForListed(
    sql,
    `INSERT INTO files (checksum, state) SELECT value, 'queued' FROM json_each(?) WHERE true
     ON CONFLICT (checksum) DO UPDATE SET state = 'queued' WHERE state = 'none'`,
    checksums,
  );
}

export function unqueueFiles(sql, checksums) {
  return runForListed(
    sql,
    `UPDATE files SET state = 'none' WHERE state IN ('queued', 'downloading') AND checksum IN ${LISTED}`,
    checksums,
  );
}

/** Moves a file on that is still in the queue. False if it has been stored or dropped meanwhile. */
export async function setDownloadState(sql, checksum, state) {
  const { changes } = await sql.run(
    "UPDATE files SET state = ? WHERE checksum = ? AND state IN ('queued', 'downloading')",
    [state, checksum],
  );
  return changes > 0;
}

export function countFailedFiles(sql) {
  return sql.get("SELECT count(*) AS failedCount FROM files WHERE state = 'failed'");
}

export function forgiveFailure(sql, checksum) {
  return sql.run("UPDATE files SET state = 'none' WHERE state = 'failed' AND checksum = ?", [
    checksum,
  ]);
}

/** `state` is 'downloading' or 'failed'. */
export async function requeueFiles(sql, state) {
  const { changes } = await sql.run("UPDATE files SET state = 'queued' WHERE state = ?", [state]);
  if (changes > 0) sql.markChanged();
}
