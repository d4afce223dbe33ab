// Stores the council's records as a page of a sync brings them.
import { idsOf, insertRows, LISTED, runForListed, selectIds, upsertRows } from './batches.js';

// The records whose fields are stored as they are.
const COLUMNS = {
  bodies: ['id', 'name', 'isMember'],
  meetings: ['id', 'bodyId', 'title', 'start', 'end', 'location', 'status', 'updatedAt'],
  decisions: [
    'id',
    'meetingId',
    'meetingTitle',
    'meetingStart',
    'decisionText',
    'status',
    'dueDate',
    'isPublic',
  ],
  news: ['id', 'title', 'body', 'publishedAt'],
  links: ['id', 'label', 'url', 'minServerVersion'],
};

/** A meeting travels whole, so an item that it does not bring is gone. */
async function storeItems(sql, { meetings, items }) {
  if (meetings.length === 0) return;
  await sql.run(`DELETE FROM items WHERE meetingId IN ${LISTED} AND id NOT IN ${LISTED}`, [
    JSON.stringify(idsOf(meetings)),
    JSON.stringify(idsOf(items)),
  ]);
  await upsertRows(
    sql,
    'items',
    ['id', 'meetingId', 'number', 'title', 'isPublic', 'draftId', 'decisionText', 'position'],
    items.map((item) => [
      item.id,
      item.meetingId,
      item.number,
      item.title,
      item.isPublic,
      item.draftId,
      item.decisionText,
      item.order,
    ]),
  );
}

function storeDrafts(sql, drafts) {
  return upsertRows(
    sql,
    'drafts',
    ['id', 'reference', 'title', 'deliberations'],
    drafts.map((draft) => [
      draft.id,
      draft.reference,
      draft.title,
      JSON.stringify(draft.deliberations),
    ]),
  );
}

/** `ownersByType` has the meetings, items, drafts and news items whose lists are replaced. */
async function storeDocumentLists(sql, ownersByType) {
  const rows = [];
  for (const [ownerType, owners] of Object.entries(ownersByType)) {
    await runForListed(
      sql,
      `DELETE FROM documentLists WHERE ownerType = '${ownerType}' AND ownerId IN ${LISTED}`,
      idsOf(owners),
    );
    for (const { id, documentIds } of owners) {
      documentIds.forEach((documentId, position) =>
        rows.push([ownerType, id, position, documentId]),
      );
    }
  }
  await insertRows(sql, rows, (values) => `INSERT INTO documentLists VALUES ${values}`);
}

/**
 * `isNew(document)` is asked for each, and counts for those that the tablet lacks. A replaced
 * paper whose old file is here counts as replaced only once the new file has arrived.
 */
function storeDocuments(sql, documents, { isNew, isFirstSync }) {
  const rows = documents.map((paper) => [
    paper.id,
    paper.parentType,
    paper.parentId,
    paper.kind,
    paper.title,
    paper.pageCount,
    paper.sizeBytes,
    paper.checksum,
    paper.isPublic,
    paper.publishedAt,
    isNew(paper) ? 'new' : null,
  ]);
  const novelty = isFirstSync
    ? 'NULL'
    : "coalesce(novelty, iif(checksum <> excluded.checksum AND storedChecksum IS NULL, 'replaced', NULL))";
  return insertRows(
    sql,
    rows,
    (values) => `
      INSERT INTO documents (id, parentType, parentId, kind, title, pageCount, sizeBytes, checksum,
        isPublic, publishedAt, novelty)
      VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET parentType = excluded.parentType, parentId = excluded.parentId,
        kind = excluded.kind, title = excluded.title, pageCount = excluded.pageCount,
        sizeBytes = excluded.sizeBytes, checksum = excluded.checksum, isPublic = excluded.isPublic,
        publishedAt = excluded.publishedAt, novelty = ${novelty}`,
  );
}

/** All of a page but its tasks, notes and removals. */
export async function storeRecords(sql, page, novelty) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    const rows = page[table].map((record) => columns.map((column) => record[column]));
    await upsertRows(sql, table, columns, rows);
  }
  await storeItems(sql, page);
  await storeDrafts(sql, page.drafts);
  await storeDocuments(sql, page.documents, novelty);
  await storeDocumentLists(sql, {
    meeting: page.meetings,
    item: page.items,
    draft: page.drafts,
    news: page.news,
  });
}

// Checksums are random, so each page of a sync rewrites their index all over. The first sync, during
// which nothing looks a checksum up, builds it once at its end.
export const dropChecksumIndex = (sql) => sql.exec('DROP INDEX IF EXISTS documentsByChecksum');
export const buildChecksumIndex = (sql) =>
  sql.exec('CREATE INDEX IF NOT EXISTS documentsByChecksum ON documents (checksum)');

export async function deleteRecords(sql, table, ids) {
  const count = await runForListed(sql, `DELETE FROM ${table} WHERE id IN ${LISTED}`, ids);
  if (count > 0) sql.markChanged();
}

/** Those of the ids that the table has no row for. */
export async function listUnknownIds(sql, table, ids) {
  if (ids.length === 0) return [];
  return selectIds(
    sql,
    `SELECT value AS id FROM json_each(?) WHERE value NOT IN (SELECT id FROM ${table})`,
    [JSON.stringify(ids)],
  );
}

export const NO_ARRIVALS = {
  meetingCount: 0,
  itemCount: 0,
  documentCount: 0,
  documentBytes: 0,
  lastRowid: 0,
};

/** How much a first sync has brought. Given the earlier result, it adds up only newer documents. */
export function countArrivals(sql, { documentCount, documentBytes, lastRowid }) {
  return sql.get(
    `SELECT (SELECT count(*) FROM meetings) AS meetingCount, (SELECT count(*) FROM items) AS itemCount,
       ? + count(*) AS documentCount, ? + total(sizeBytes) AS documentBytes,
       coalesce(max(rowid), ?) AS lastRowid
     FROM documents WHERE rowid > ?`,
    [documentCount, documentBytes, lastRowid, lastRowid],
  );
}

export async function markDocumentsSeen(sql, documentIds, seenAt) {
  const { changes } = await sql.run(
    `UPDATE documents SET novelty = NULL, seenAt = ? WHERE novelty IS NOT NULL AND id IN ${LISTED}`,
    [seenAt, JSON.stringify(documentIds)],
  );
  if (changes > 0) sql.markChanged();
}
