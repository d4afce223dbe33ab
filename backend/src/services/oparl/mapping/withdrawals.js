import { SetupError } from '../../../errors.js';
import { nameOf } from '../../publishing/entries.js';
import { byRecordId } from './ids.js';

/** Of this source's records, those that are `gone`, and those that only an unsure list lacks. */
function compare(records, { source, type, list, mayBeUnlisted }) {
  const listed = byRecordId(source, type, list);
  const own = records.filter((record) => record.source === source);
  const deleted = own.filter(({ id }) => listed.get(id)?.deleted);
  const missing = own.filter((record) => !listed.has(record.id) && !mayBeUnlisted(record));

  if (list.isCertain) return { listed, gone: new Set([...deleted, ...missing]), unconfirmed: [] };
  if (listed.size === 0 && missing.length > 0) {
    throw new SetupError(`${list.url} gave no list, so nothing was changed. Try again later.`);
  }
  const unconfirmed = missing.map(({ id, title }) => `${nameOf(type, id)} ${title}`);
  return { listed, gone: new Set(deleted), unconfirmed };
}

const asWithdrawals = ({ gone }) => [...gone].map(({ id }) => ({ id, withdrawn: true }));

/** The `withdrawals` of what the source has deleted or no longer lists, as in council.json. */
export function findWithdrawals(lists, wanted, { source, since, published }) {
  // A system may stop listing old meetings and their papers, which is no deletion.
  const meetings = compare(published.meetings, {
    source,
    type: 'meeting',
    list: lists.meetings,
    mayBeUnlisted: ({ start }) => start < since,
  });
  const staying = published.meetings.filter((meeting) => !meetings.gone.has(meeting));

  const unlistedItems = staying
    .filter(({ id }) => !meetings.listed.has(id))
    .flatMap(({ items }) => items);
  const neededDraftIds = new Set(unlistedItems.map(({ draftId }) => draftId));
  const drafts = compare(published.drafts, {
    source,
    type: 'draft',
    list: lists.papers,
    mayBeUnlisted: ({ id }) => neededDraftIds.has(id),
  });

  const neededBodyIds = new Set([
    ...[...staying, ...wanted.meetings].map(({ bodyId }) => bodyId),
    ...published.members.flatMap(({ bodyIds }) => bodyIds),
  ]);
  const idleBodies = published.bodies.filter(({ id }) => !neededBodyIds.has(id));
  const bodies = compare(idleBodies, {
    source,
    type: 'body',
    list: lists.organizations,
    mayBeUnlisted: () => !lists.organizations.isCertain,
  });

  return {
    withdrawals: {
      bodies: asWithdrawals(bodies),
      drafts: asWithdrawals(drafts),
      meetings: asWithdrawals(meetings),
    },
    unconfirmed: [...meetings.unconfirmed, ...drafts.unconfirmed],
  };
}
