// Checks that every record has one place, and that none leaves or stays by accident.
import { idFieldOf } from '../../../rules/council.js';
import { listEntries, listsIn, nameOf, problemWith } from '../entries.js';

const isInner = (entry) => entry.parent.type !== 'council';

function findRepeats(entries, keyOf) {
  const firsts = new Map();
  return entries.flatMap((entry) => {
    const first = firsts.get(keyOf(entry));
    if (first) return [{ first, entry }];
    firsts.set(keyOf(entry), entry);
    return [];
  });
}

export function findRepeatedIds({ listed, council }) {
  const inOneList = findRepeats(listed, (entry) => `${entry.name} in ${entry.parent.name}`).map(
    ({ entry }) => problemWith(entry.name, idFieldOf(entry.type), 'is used twice'),
  );
  const inTwoPlaces = findRepeats(listEntries(council), (entry) => entry.name)
    .filter(({ first, entry }) => first.parent.name !== entry.parent.name)
    .map(({ first, entry }) => {
      const places = `in ${first.parent.name} and in ${entry.parent.name}`;
      const advice = 'give it another id, or to move it, also list its old place without it';
      return problemWith(entry.name, 'id', `is used twice, ${places}; ${advice}`);
    });
  return [...inOneList, ...inTwoPlaces];
}

/** An item or document that the publication lists elsewhere has moved, and is not left out. */
export function findLeftOut({ listed, before }) {
  const mentioned = new Set(listed.map((entry) => entry.name));
  const replaced = listed.filter(({ name, record }) => !record.withdrawn && before.has(name));

  return replaced.flatMap(({ type, name }) =>
    listsIn(type).flatMap(([list, innerType]) =>
      before
        .get(name)
        .record[list].filter(({ id }) => !mentioned.has(nameOf(innerType, id)))
        .map(({ id }) => {
          const advice = `list it, or withdraw it with ${JSON.stringify({ id, withdrawn: true })}`;
          return problemWith(name, list, `leaves out ${nameOf(innerType, id)}; ${advice}`);
        }),
    ),
  );
}

/** Otherwise a paper that is withdrawn under the wrong record would stay on every tablet. */
export function findMisplacedWithdrawals({ listed, after }) {
  const kept = new Set(listed.filter(({ record }) => !record.withdrawn).map(({ name }) => name));
  return listed
    .filter((entry) => isInner(entry) && !kept.has(entry.name) && after.has(entry.name))
    .map(({ name, parent }) => {
      const message = `is marked in ${parent.name}, but it belongs to ${after.get(name).parent.name}`;
      return problemWith(name, 'withdrawn', message);
    });
}

export function findEndsBeforeStarts({ listed }) {
  return listed
    .filter(({ record }) => record.end && record.end < record.start)
    .map(({ name }) => problemWith(name, 'end', 'is before start'));
}
