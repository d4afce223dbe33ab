import { nameOf, problemWith } from '../entries.js';

/** For each type of record, the fields that name others, and the type that they name. */
const REFERENCES = {
  member: { groupId: 'group', bodyIds: 'body' },
  meeting: { bodyId: 'body' },
  item: { draftId: 'draft' },
  decision: { meetingId: 'meeting' },
  task: { documentId: 'document', usernames: 'member' },
  allowance: { username: 'member' },
};

const idsIn = (record, field) => [record?.[field] ?? []].flat();

/** A record may go on naming what has been withdrawn, so that its folder can be published again. */
export function findUnknownReferences({ listed, before }) {
  const mentioned = new Set(listed.map((entry) => entry.name));
  const isKnown = (name) => mentioned.has(name) || before.has(name);

  return listed.flatMap(({ type, name, record }) =>
    Object.entries(REFERENCES[type] ?? {}).flatMap(([field, targetType]) => {
      const namedBefore = new Set(idsIn(before.get(name)?.record, field));
      return idsIn(record, field)
        .filter((id) => !namedBefore.has(id) && !isKnown(nameOf(targetType, id)))
        .map((id) => problemWith(name, field, `names the unknown ${nameOf(targetType, id)}`));
    }),
  );
}
