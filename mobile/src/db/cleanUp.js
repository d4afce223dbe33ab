// A draft stays while an item names it, and a document while a record lists it.
import { deleteTasks } from './answers.js';
import { LISTED, runForListed, selectIds } from './batches.js';
import { deleteRecords } from './records.js';

const VACUUM_PAGES_PER_STEP = 128;

const IS_UNNAMED = 'NOT EXISTS (SELECT 1 FROM items WHERE draftId = drafts.id)';
const IS_UNLISTED = `NOT EXISTS (SELECT 1 FROM documentLists WHERE documentId = documents.id)
  AND NOT EXISTS (SELECT 1 FROM tasks WHERE documentId = documents.id)`;

export const listUnnamedDrafts = (sql) =>
  selectIds(sql, `SELECT id FROM drafts WHERE ${IS_UNNAMED}`);

export const listUnlistedDocuments = (sql) =>
  selectIds(sql, `SELECT id FROM documents WHERE ${IS_UNLISTED}`);

/** Quotes and others' notes go with a paper. What the member has typed stays. */
export async function deleteDocuments(sql, ids) {
  await runForListed(sql, `DELETE FROM notes WHERE NOT isOwn AND documentId IN ${LISTED}`, ids);
  await runForListed(sql, `UPDATE notes SET quote = NULL WHERE documentId IN ${LISTED}`, ids);
  await deleteRecords(sql, 'documents', ids);
}

/** The server still has these papers, and will bring the synced notes back with them. */
async function purgeIfUnlisted(sql, candidateIds) {
  const ids = await selectIds(
    sql,
    `SELECT id FROM documents WHERE id IN ${LISTED} AND ${IS_UNLISTED}`,
    [JSON.stringify(candidateIds)],
  );
  await runForListed(
    sql,
    `DELETE FROM notes WHERE syncState = 'synced' AND documentId IN ${LISTED}`,
    ids,
  );
  await runForListed(
    sql,
    `UPDATE notes
     SET documentTitle = (SELECT title FROM documents WHERE id = notes.documentId AND isPublic)
     WHERE documentId IN ${LISTED}`,
    ids,
  );
  await deleteDocuments(sql, ids);
}

export function listExpiredMeetings(sql, from) {
  return selectIds(sql, 'SELECT id FROM meetings WHERE start < ?', [from]);
}

export async function purgeMeetings(sql, meetingIds) {
  const listed = [JSON.stringify(meetingIds)];
  const draftIds = await selectIds(
    sql,
    `SELECT draftId AS id FROM items WHERE meetingId IN ${LISTED}`,
    listed,
  );
  const documentIds = await selectIds(
    sql,
    `SELECT documentId AS id FROM meetingDocuments WHERE meetingId IN ${LISTED}`,
    listed,
  );
  await runForListed(sql, `DELETE FROM meetings WHERE id IN ${LISTED}`, meetingIds);
  await runForListed(sql, `DELETE FROM drafts WHERE id IN ${LISTED} AND ${IS_UNNAMED}`, draftIds);
  await purgeIfUnlisted(sql, documentIds);
  sql.markChanged();
}

/** Tasks and decisions outlast their meetings until they are finished. */
export async function purgeFinishedBusiness(sql, from) {
  const tasks = await sql.all(
    'SELECT id, documentId FROM tasks WHERE deadline < ? AND NOT isWithdrawn',
    [from],
  );
  await deleteTasks(
    sql,
    tasks.map((task) => task.id),
  );
  await purgeIfUnlisted(
    sql,
    tasks.map((task) => task.documentId),
  );
  const decisionIds = await selectIds(
    sql,
    "SELECT id FROM decisions WHERE status = 'done' AND meetingStart < ?",
    [from],
  );
  await deleteRecords(sql, 'decisions', decisionIds);
}

/** `{ meetingCount, bytes }` of what a purge up to `from` would remove. */
export function measurePurge(sql, from) {
  return sql.get(
    `WITH kept (documentId) AS (
       SELECT documentId FROM meetingDocuments
       WHERE meetingId IN (SELECT id FROM meetings WHERE start >= ?)
       UNION ALL SELECT documentId FROM documentLists WHERE ownerType = 'news'
       UNION ALL SELECT documentId FROM tasks WHERE deadline >= ?
     )
     SELECT (SELECT count(*) FROM meetings WHERE start < ?) AS meetingCount, total(sizeBytes) AS bytes
     FROM files
     WHERE state = 'done' AND checksum NOT IN (
       SELECT storedChecksum FROM kept JOIN documents ON id = documentId WHERE storedChecksum IS NOT NULL
     )`,
    [from, from, from],
  );
}

/** Gives a little of the unused space back to the tablet. False when none was left. */
export async function vacuumStep(sql) {
  const { freelist_count: freePages } = await sql.get('PRAGMA freelist_count');
  if (freePages > 0) await sql.exec(`PRAGMA incremental_vacuum(${VACUUM_PAGES_PER_STEP})`);
  return freePages > 0;
}

/** The file shrinks only once the log is written into it. Not possible inside a transaction. */
export const emptyLog = (sql) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
