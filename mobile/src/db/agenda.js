import { groupBy } from '@margenda/shared/groupBy.js';
import { MEETINGS_WITH_BODIES, withReadiness } from './meetingLists.js';
import { listPapersOf, PAPER } from './paperLists.js';

/** A meeting with its own `papers` and its `items`, each with theirs. Null if it is gone. */
export async function readAgenda(sql, meetingId) {
  const found = await sql.all(
    `SELECT meetings.*, bodies.name AS bodyName FROM ${MEETINGS_WITH_BODIES} WHERE meetings.id = ?`,
    [meetingId],
  );
  const [meeting] = await withReadiness(sql, found);
  if (!meeting) return null;

  const items = await sql.all(
    `SELECT items.id, number, items.title, isPublic, reference, draftId, decisionText IS NOT NULL AS isDecided
     FROM items LEFT JOIN drafts ON drafts.id = draftId WHERE meetingId = ? ORDER BY position`,
    [meetingId],
  );
  const papers = await sql.all(
    `SELECT itemId, ${PAPER} FROM meetingDocuments JOIN papers ON papers.id = documentId
     WHERE meetingId = ? ORDER BY section, position`,
    [meetingId],
  );
  const papersByItem = groupBy(papers, (paper) => paper.itemId);
  return {
    ...meeting,
    papers: papersByItem.get(null) ?? [],
    items: items.map((item) => ({ ...item, papers: papersByItem.get(item.id) ?? [] })),
  };
}

async function readDraft(sql, draftId) {
  const draft = await sql.get('SELECT * FROM drafts WHERE id = ?', [draftId]);
  if (!draft) return null;
  return {
    ...draft,
    deliberations: JSON.parse(draft.deliberations),
    papers: await listPapersOf(sql, 'draft', draftId),
  };
}

/** An item with its `draft` and its own `papers`. Null if it is gone. */
export async function readItem(sql, itemId) {
  const item = await sql.get(
    `SELECT items.*, meetings.title AS meetingTitle, start
     FROM items JOIN meetings ON meetings.id = meetingId WHERE items.id = ?`,
    [itemId],
  );
  if (!item) return null;
  return {
    ...item,
    draft: await readDraft(sql, item.draftId),
    papers: await listPapersOf(sql, 'item', itemId),
  };
}
