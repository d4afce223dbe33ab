// What counts as new to the member. A full pass repeats what they have, and brings old papers when
// they lengthen the retention or join a committee, so there only recent things count.
import { idsOf } from '../../db/batches.js';
import { listUnknownIds } from '../../db/records.js';

const openTasksIn = (page) => page.tasks.filter((task) => task.state === 'open' && task.documentId);

/** The page's papers that the member has yet to prepare: of coming meetings and open tasks. */
function papersAhead(page) {
  const meetings = page.meetings.filter((meeting) => meeting.start >= page.serverTime);
  const meetingIds = new Set(idsOf(meetings));
  const items = page.items.filter((item) => meetingIds.has(item.meetingId));
  const draftIds = new Set(items.map((item) => item.draftId));
  const drafts = page.drafts.filter((draft) => draftIds.has(draft.id));
  return new Set([
    ...[...meetings, ...items, ...drafts].flatMap((owner) => owner.documentIds),
    ...openTasksIn(page).map((task) => task.documentId),
  ]);
}

/** Tells, for a document of this page that the tablet lacks, whether it is new. */
export function noveltyIn(page, { syncedAt, isFullPass }) {
  if (!syncedAt) return { isFirstSync: true, isNew: () => false };
  if (!isFullPass) return { isFirstSync: false, isNew: () => true };
  const ahead = papersAhead(page);
  return {
    isFirstSync: false,
    isNew: (paper) => paper.publishedAt > syncedAt || ahead.has(paper.id),
  };
}

/** Whether a page that is about to be stored is worth a notification. */
export async function bringsNews(sql, page, { syncedAt, isFullPass }, memberId) {
  if (!syncedAt) return false;
  const lacksAny = async (table, records) =>
    (await listUnknownIds(sql, table, idsOf(records))).length > 0;
  const othersNotes = page.notes.filter((note) => note.authorId !== memberId);

  if (!isFullPass) {
    const changes = [page.meetings, page.news, page.decisions, openTasksIn(page)];
    return changes.some((list) => list.length > 0) || lacksAny('notes', othersNotes);
  }
  return (
    page.meetings.some((meeting) => meeting.updatedAt > syncedAt) ||
    page.documents.some((paper) => paper.publishedAt > syncedAt) ||
    (await lacksAny('news', page.news)) ||
    (await lacksAny('tasks', openTasksIn(page))) ||
    lacksAny(
      'notes',
      othersNotes.filter((note) => note.sharedAt > syncedAt),
    )
  );
}
