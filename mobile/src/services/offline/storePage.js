import { deleteTasks, storeTasks } from '../../db/answers.js';
import { idsOf } from '../../db/batches.js';
import {
  beginFullPass,
  LIST_BY_TYPE,
  LISTS,
  resendUnmentionedNotes,
  strikeOffMentioned,
} from '../../db/fullPass.js';
import { deleteOthersNotes } from '../../db/noteRows.js';
import {
  buildChecksumIndex,
  deleteRecords,
  dropChecksumIndex,
  listUnknownIds,
  storeRecords,
} from '../../db/records.js';
import { takeServerNotes } from '../uploads/serverNotes.js';
import { bringsNews, noveltyIn } from './novelty.js';
import { movePosition, readPosition } from './position.js';

/** Removes what the server has taken back. The member's own notes and answers stay. */
export function withdraw(sql, list, ids) {
  if (list === 'notes') return deleteOthersNotes(sql, ids);
  if (list === 'tasks') return deleteTasks(sql, ids);
  return deleteRecords(sql, list, ids);
}

async function storeRemovals(sql, removed) {
  for (const [type, list] of Object.entries(LIST_BY_TYPE)) {
    await withdraw(sql, list, idsOf(removed.filter((removal) => removal.type === type)));
  }
}

const bringsRecords = (page) => LISTS.some((list) => list !== 'notes' && page[list].length > 0);

export function needsCleanUpAfter(page) {
  return page.full || bringsRecords(page) || page.removed.some(({ type }) => type !== 'note');
}

/** A colleague's note is no news on a paper that this tablet does not keep. */
async function withoutStrayNotes(sql, page) {
  const unknownIds = await listUnknownIds(
    sql,
    'documents',
    page.notes.map((note) => note.documentId),
  );
  const lacking = new Set(unknownIds);
  for (const { id } of page.documents) lacking.delete(id);
  return { ...page, notes: page.notes.filter((note) => !lacking.has(note.documentId)) };
}

/** Stores a page with its cursor. As one transaction, so that a killed sync carries on. */
export async function storePage(sql, page, { from, memberId }) {
  const before = await readPosition(sql);
  const pass = { ...before, isFullPass: page.full || before.isFullPass };
  const hasNews =
    before.hasNews || (await bringsNews(sql, await withoutStrayNotes(sql, page), pass, memberId));
  const isFirstSync = before.syncedAt === null;

  if (page.full) await beginFullPass(sql);
  if (isFirstSync && page.full) await dropChecksumIndex(sql);
  await storeRemovals(sql, page.removed);
  await storeRecords(sql, page, noveltyIn(page, pass));
  await storeTasks(sql, page.tasks);
  await takeServerNotes(sql, page.notes, { memberId, now: page.serverTime });
  if (bringsRecords(page)) sql.markChanged();

  await strikeOffMentioned(sql, page);
  if (pass.isFullPass && !page.hasMore) await resendUnmentionedNotes(sql);
  if (isFirstSync && !page.hasMore) await buildChecksumIndex(sql);
  await movePosition(sql, {
    cursor: page.cursor,
    from,
    isFullPass: pass.isFullPass && page.hasMore,
    isComplete: !page.hasMore,
    syncedAt: page.hasMore ? before.syncedAt : page.serverTime,
    hasNews,
  });
}
