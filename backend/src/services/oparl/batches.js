import { byId } from '../../rules/council.js';
import { listDocuments } from '../publishing/entries.js';

/** Each meeting, latest first, with the drafts that no later one names; then the other drafts. */
function splitIntoParts({ meetings, drafts }) {
  const waiting = byId(drafts);
  function takeDraft({ draftId }) {
    const draft = waiting.get(draftId);
    return waiting.delete(draftId) ? [draft] : [];
  }
  const parts = meetings
    .toSorted((one, other) => Date.parse(other.start) - Date.parse(one.start))
    .map((meeting) => ({ meetings: [meeting], drafts: meeting.items.flatMap(takeDraft) }));
  return [...parts, ...[...waiting.values()].map((draft) => ({ meetings: [], drafts: [draft] }))];
}

/**
 * Splits records into publications of about `filesPerBatch` files to fetch, which each lists as
 * `wanted`. Members can then read the next meeting long before a first import ends, and the clerk
 * never waits long for the publishing lock.
 */
export function planBatches(records, needsFetching, filesPerBatch) {
  const emptyBatch = () => ({ bodies: records.bodies, meetings: [], drafts: [], wanted: [] });
  const batches = [emptyBatch()];
  for (const part of splitIntoParts(records)) {
    if (batches.at(-1).wanted.length >= filesPerBatch) batches.push(emptyBatch());
    const batch = batches.at(-1);
    const isUpcoming = part.meetings[0]?.status === 'planned';
    batch.meetings.push(...part.meetings);
    batch.drafts.push(...part.drafts);
    for (const { record } of listDocuments(part)) {
      if (needsFetching(record, { isUpcoming })) batch.wanted.push(record);
    }
  }
  return batches;
}
