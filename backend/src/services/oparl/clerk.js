// Where an import has to give way to what the clerk has done.
import { byId } from '../../rules/council.js';
import { listDocuments, nameOf } from '../publishing/entries.js';
import { CLERK } from '../publishing/plan.js';

/**
 * Publishing skips the meetings and drafts that the clerk has published or withdrawn. Leaving them
 * out beforehand saves fetching their files every night for nothing.
 */
export async function withoutClerksRecords(store, records, published) {
  const withdrawn = await store.recallImport(CLERK);
  const stored = byId([...published.meetings, ...published.drafts]);
  const isOurs = (type, { id }) =>
    stored.get(id)?.source !== CLERK && !withdrawn.has(nameOf(type, id));

  return {
    bodies: records.bodies,
    drafts: records.drafts.filter((draft) => isOurs('draft', draft)),
    meetings: records.meetings.filter((meeting) => isOurs('meeting', meeting)),
  };
}

/** By document id, the files that cannot be replaced because a running task on them has answers. */
export async function findAnsweredFiles({ store, now }) {
  const published = await store.loadCouncil();
  const documents = byId(listDocuments(published));
  const answered = new Map();
  for (const { id, documentId, deadline } of published.tasks) {
    if (Date.parse(deadline) < now() || !documents.has(documentId)) continue;
    if ((await store.listAnswersTo(id)).length === 0) continue;
    answered.set(documentId, { taskId: id, checksum: documents.get(documentId).record.checksum });
  }
  return answered;
}
