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

/** The listed records' references to what is not published: `{ entry, field, id, target }`. */
export function listLooseReferences({ listed, after }) {
  return listed.flatMap((entry) =>
    Object.entries(REFERENCES[entry.type] ?? {}).flatMap(([field, targetType]) =>
      idsIn(entry.record, field)
        .map((id) => ({ entry, field, id, target: nameOf(targetType, id) }))
        .filter(({ target }) => !after.has(target)),
    ),
  );
}

/** A record may name what has been withdrawn. Naming what never existed is a typing error. */
export function findUnknownReferences({ listed, before, after, withdrawnByClerk }) {
  const mentioned = new Set(listed.map((entry) => entry.name));
  const hasExisted = ({ entry, field, id, target }) =>
    [mentioned, before, withdrawnByClerk].some((names) => names.has(target)) ||
    idsIn(before.get(entry.name)?.record, field).includes(id);

  return listLooseReferences({ listed, after })
    .filter((reference) => !hasExisted(reference))
    .map(({ entry, field, target }) =>
      problemWith(entry.name, field, `names the unknown ${target}`),
    );
}
