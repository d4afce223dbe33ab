import { sessionExpired } from '../errors.js';
import { taskAsAnswered } from '../rules/answers.js';
import { entryChangeFor, noteChangeFor } from '../rules/changes.js';
import { byId } from '../rules/council.js';
import { canResume, formatCursor, startOfFullPass, upToDate } from '../rules/cursor.js';
import { partsSeenBy } from '../rules/entries.js';
import { mayRead, noteAsSeenBy } from '../rules/notes.js';

// A page ends with the change that fills it, so a meeting is never split.
const PAGE_RECORDS = 500;
export const PAGE_LISTS = [
  'bodies',
  'meetings',
  'items',
  'drafts',
  'documents',
  'decisions',
  'news',
  'tasks',
  'links',
  'notes',
  'removed',
];

const idsOf = (records) => records.map(({ id }) => id);
const unique = (records) => [...byId(records).values()];

/** The next changed rows in the order of their numbers, each with what it means for the member. */
async function scanRows(queries, member, request) {
  const { position } = request.cursor;
  const heads = await queries.listHeadsAfter(position, request.pageRecords);
  const notes = await queries.listNotesAfter(member, position, request.pageRecords);
  const judged = (rows, changeFor) =>
    rows.map((row) => ({ number: row.changeNumber, change: changeFor(member, row, request) }));
  return [...judged(heads, entryChangeFor), ...judged(notes, noteChangeFor)]
    .sort((one, other) => one.number - other.number)
    .slice(0, request.pageRecords);
}

/** Chooses the changes for the page after `cursor`, without loading what they carry. */
export async function planPage(queries, { member, counter }, request) {
  const { cursor, from, pageRecords = PAGE_RECORDS } = request;
  const isCaughtUp = cursor.position === counter.lastNumber;
  const rows = isCaughtUp ? [] : await scanRows(queries, member, { cursor, from, pageRecords });
  const changes = [];
  let size = 0;
  for (const [index, { number, change }] of rows.entries()) {
    if (change) changes.push(change);
    size += change?.size ?? 0;
    const isFull = size >= pageRecords || index + 1 === pageRecords;
    if (isFull && number < counter.lastNumber) {
      return {
        changes,
        hasMore: true,
        next: { ...cursor, position: number, done: cursor.done + size },
      };
    }
  }
  return { changes, hasMore: false, next: upToDate(counter) };
}

async function withAnswers(queries, member, tasks, now) {
  const answers = await queries.listAnswersBy(member.username, idsOf(tasks));
  const answerByTask = new Map(answers.map((answer) => [answer.taskId, answer]));
  return tasks.map((task) => taskAsAnswered(task, answerByTask.get(task.id), now));
}

async function loadLists(queries, member, changes, now) {
  const lists = Object.fromEntries(PAGE_LISTS.map((list) => [list, []]));
  if (changes.length === 0) return lists;
  const allOf = (kind) => changes.flatMap((change) => change[kind] ?? []);

  for (const entry of await queries.findEntries(allOf('entry').map((one) => one.changeNumber))) {
    for (const { list, record } of partsSeenBy(member, entry)) lists[list].push(record);
  }
  // Two meetings can bring the same draft, and a task the document of either.
  const documents = unique(lists.documents);
  const broughtNotes = await queries.listNotesOn(member, idsOf(documents));
  const notes = unique([...allOf('note'), ...broughtNotes.filter((one) => mayRead(member, one))]);
  return {
    ...lists,
    drafts: unique(lists.drafts),
    documents,
    tasks: await withAnswers(queries, member, lists.tasks, now),
    notes: notes.map((note) => noteAsSeenBy(member, note)),
    removed: allOf('removed'),
  };
}

async function buildPage(queries, session, { cursor: given, from, pageRecords, now }) {
  const { member, counter } = session;
  const full = !canResume(given, counter);
  const cursor = full ? startOfFullPass(counter) : given;
  const { changes, hasMore, next } = await planPage(queries, session, {
    cursor,
    from,
    pageRecords,
  });
  const lists = await loadLists(queries, member, changes, now);
  const page = { ...lists, full, hasMore, groupId: member.groupId, groupName: member.groupName };
  if (!hasMore) return { ...page, cursor: formatCursor(next), progress: 1 };

  const total = cursor.total || (await queries.countPartsAfter(cursor.position, from));
  const progress = next.done < total ? next.done / total : 1;
  return { ...page, cursor: formatCursor({ ...next, total }), progress };
}

export function readSyncPage(store, session, request) {
  const { cursor } = request;
  const { counter } = session;
  if (canResume(cursor, counter) && cursor.position === counter.lastNumber) {
    return buildPage(store, session, request);
  }
  // The member is read again, so that their bodies, the epoch and the rows are of one moment.
  return store.read(async (reader) => {
    const member = await reader.findMember(session.member.username);
    if (!member || member.isWithdrawn) throw sessionExpired();
    return buildPage(reader, { member, counter: await reader.readCounter() }, request);
  });
}

/** Makes every tablet do a full pass. */
export const resync = (store) => store.write((writer) => writer.renewEpoch());
