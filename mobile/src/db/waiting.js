import { listFailedPapers } from './paperLists.js';

/** What has not reached the server, and the papers that did not arrive from it. */
export async function listWaiting(sql) {
  return {
    answers: await sql.all(
      "SELECT * FROM memberTasks WHERE state = 'pendingUpload' OR needsAttention ORDER BY deadline",
    ),
    notes: await sql.all(
      `SELECT notes.id, type, page, text, quote, deleted, refusal, syncState, documents.title AS documentTitle
       FROM notes LEFT JOIN documents ON documents.id = documentId
       WHERE syncState = 'local' OR (syncState = 'refused' AND NOT deleted) ORDER BY notes.updatedAt`,
    ),
    papers: await listFailedPapers(sql),
  };
}
