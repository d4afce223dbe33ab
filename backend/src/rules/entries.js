// An entry keeps a stamp for each audience: a hash of what that audience sees, and when this last
// changed. So a change to a non-public item is no change at all to members outside the body.
import { sha256 } from '../sha256.js';
import { EVERYONE, audiencesOf, isFor, memberAudience } from './audiences.js';

/** What these audiences see of an entry. Neither a list of ids nor a gap hints at the rest. */
function visibleParts(parts, audiences) {
  const allowed = parts.filter((part) => isFor(part, audiences));
  const recordsIn = (list) => allowed.filter((part) => part.list === list).map((one) => one.record);
  const documentIds = new Set(recordsIn('documents').map(({ id }) => id));
  const itemOrder = new Map(recordsIn('items').map(({ id }, index) => [id, index + 1]));
  const namedDraftIds = new Set(recordsIn('items').map(({ draftId }) => draftId));

  // Even a public draft stays behind when only a hidden item names it: it would give that away.
  const isMeeting = recordsIn('meetings').length > 0;
  const isReached = ({ list, record }) => {
    if (list === 'drafts') return namedDraftIds.has(record.id);
    if (isMeeting && record.parentType === 'draft') return namedDraftIds.has(record.parentId);
    return true;
  };

  return allowed.filter(isReached).map(({ list, record }) => {
    const seen = { ...record };
    if (record.documentIds) {
      seen.documentIds = record.documentIds.filter((id) => documentIds.has(id));
    }
    if (list === 'items') seen.order = itemOrder.get(record.id);
    return { list, record: seen };
  });
}

function hashFor(audience, parts) {
  const seen = visibleParts(parts, [EVERYONE, audience]);
  return seen.length > 0 ? sha256(JSON.stringify(seen)) : null;
}

/** The audiences, earlier ones included, to whom `parts` look different from what was stamped. */
export function findChangedViews(parts, stamps) {
  const stampedHashes = new Map(stamps.map(({ audience, hash }) => [audience, hash]));
  const audiences = new Set([...stampedHashes.keys(), ...parts.flatMap((part) => part.audiences)]);
  return [...audiences]
    .map((audience) => ({ audience, hash: hashFor(audience, parts) }))
    .filter(({ audience, hash }) => hash !== stampedHashes.get(audience));
}

/** Marks the entry as changed for the audiences of these views. */
export function restamp(entry, views, { changeNumber, changedAt }) {
  const changed = new Set(views.map(({ audience }) => audience));
  const stamps = [
    ...entry.stamps.filter(({ audience }) => !changed.has(audience)),
    ...views.map((view) => ({ ...view, changeNumber, changedAt })),
  ];
  return { ...entry, changeNumber, stamps };
}

/** Marks the entry as changed for one member alone, as after their answer to a task. */
export function restampFor(member, entry, change) {
  const own = entry.stamps.filter(({ audience }) => audience === memberAudience(member.username));
  return restamp(entry, own, change);
}

/** Whether the member sees the entry, and its last change that they could notice. */
export function stampFor(member, entry) {
  const audiences = audiencesOf(member);
  const own = entry.stamps.filter(({ audience }) => audiences.includes(audience));
  // Stamps are kept in the order in which they were made.
  const { changeNumber = 0, changedAt } = own.at(-1) ?? {};
  return { isVisible: own.some(({ hash }) => hash !== null), changeNumber, changedAt };
}

/** The records of an entry as they travel to this member. */
export function partsSeenBy(member, entry) {
  const additions = {
    bodies: { isMember: member.bodyIds.includes(entry.id) },
    meetings: { updatedAt: stampFor(member, entry).changedAt },
  };
  return visibleParts(entry.parts, audiencesOf(member)).map(({ list, record }) => ({
    list,
    record: { ...record, ...additions[list] },
  }));
}
