const UPRIGHT = { all: 0, pages: {} };

const parseTurns = (json) => (json ? JSON.parse(json) : UPRIGHT);

/** SQL and its value for the documents that are read together: a meeting's, a news item's, or one. */
export function documentsIn({ meetingId, newsId, documentId }) {
  if (meetingId) {
    const list = `SELECT documentId, itemId, itemPosition, section, position
      FROM meetingDocuments WHERE meetingId = ?`;
    return { list, value: meetingId };
  }
  const noItem = 'NULL AS itemId, 0 AS itemPosition, 0 AS section';
  if (newsId) {
    const list = `SELECT documentId, ${noItem}, position
      FROM documentLists WHERE ownerType = 'news' AND ownerId = ?`;
    return { list, value: newsId };
  }
  return { list: `SELECT ? AS documentId, ${noItem}, 0 AS position`, value: documentId ?? null };
}

/** The papers of a scope in reading order, each with its item and its stored file. */
export async function readPapers(sql, scope) {
  const { list, value } = documentsIn(scope);
  const rows = await sql.all(
    `SELECT list.documentId, papers.title, papers.isPublic, pageCount, isOutdated, downloadState,
      storedChecksum AS checksum, stored.pageSizes, stored.isEncrypted, turns,
      itemId, items.number AS itemNumber,
      coalesce(
        items.title,
        (SELECT title FROM meetings WHERE id = ?),
        (SELECT title FROM news WHERE id = ?)
      ) AS heading
    FROM (${list}) list
    JOIN papers ON papers.id = list.documentId
    LEFT JOIN items ON items.id = list.itemId
    LEFT JOIN files stored ON stored.checksum = storedChecksum
    LEFT JOIN pageTurns ON pageTurns.documentId = papers.id AND pageTurns.checksum = storedChecksum
    ORDER BY itemPosition, section, list.position`,
    [scope.meetingId ?? null, scope.newsId ?? null, value],
  );
  return rows.map((row) => ({
    ...row,
    // One draft can stand under two items, so a document's id alone does not name its place.
    key: JSON.stringify([row.itemId, row.documentId]),
    pageSizes: JSON.parse(row.pageSizes),
    turns: parseTurns(row.turns),
  }));
}

export const readBookmark = (sql, documentId) =>
  sql.get('SELECT page, fraction, screenShare FROM bookmarks WHERE documentId = ?', [documentId]);

// Both writes select from `documents`, because the document may just have been withdrawn.

export async function saveBookmark(sql, documentId, { page, fraction, screenShare }) {
  await sql.run(
    `INSERT OR REPLACE INTO bookmarks (documentId, page, fraction, screenShare)
    SELECT id, ?, ?, ? FROM documents WHERE id = ?`,
    [page, fraction, screenShare, documentId],
  );
}

/** Replaces a paper's turns by `change(turns)`. */
export async function changeTurns(sql, { documentId, checksum }, change) {
  const row = await sql.get('SELECT turns FROM pageTurns WHERE documentId = ? AND checksum = ?', [
    documentId,
    checksum,
  ]);
  await sql.run(
    `INSERT OR REPLACE INTO pageTurns (documentId, checksum, turns)
    SELECT id, ?, ? FROM documents WHERE id = ?`,
    [checksum, JSON.stringify(change(parseTurns(row?.turns))), documentId],
  );
  sql.markChanged();
}

export const readItemHeadings = (sql, meetingId) =>
  sql.all(
    `SELECT id AS itemId, number AS itemNumber, title AS heading
    FROM items WHERE meetingId = ? ORDER BY position`,
    [meetingId],
  );
