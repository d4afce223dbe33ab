import { newestPlaceOf, withItems } from './places.js';

const NOTE_COUNT =
  '(SELECT count(*) FROM notes WHERE notes.documentId = papers.id AND NOT deleted)';

/** What a screen shows of a row of `papers`. */
export const PAPER = `papers.id, papers.kind, papers.title, papers.pageCount, papers.sizeBytes,
  papers.checksum, papers.isPublic, novelty, downloadState, isReady, isOutdated, ${NOTE_COUNT} AS noteCount`;

export function readPaper(sql, documentId) {
  return sql.get(`SELECT ${PAPER} FROM papers WHERE id = ?`, [documentId]);
}

/** The papers that a meeting, item, draft or news item lists itself, in reading order. */
export function listPapersOf(sql, ownerType, ownerId) {
  return sql.all(
    `SELECT ${PAPER} FROM documentLists JOIN papers ON papers.id = documentId
     WHERE ownerType = ? AND ownerId = ? ORDER BY position`,
    [ownerType, ownerId],
  );
}

export async function listFailedPapers(sql) {
  const papers = await sql.all(
    `SELECT ${PAPER}, papers.id AS documentId, meetings.id AS meetingId, meetings.title AS meetingTitle
     FROM papers LEFT JOIN meetings ON meetings.id = ${newestPlaceOf('meetingId', 'papers.id')}
     WHERE checksum IN (SELECT checksum FROM files WHERE state = 'failed') ORDER BY meetings.start DESC`,
  );
  return withItems(sql, papers);
}
