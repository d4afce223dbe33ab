import { fold } from '../search/fold.js';

/** The bodies whose names hold every word of the query: the member's own first, each in name order. */
export function groupBodies(bodies, { query, language }) {
  const words = fold(query).split(/\s+/);
  const { compare } = new Intl.Collator(language, { numeric: true });
  const found = bodies
    .filter(({ name }) => words.every((word) => fold(name).includes(word)))
    .sort((one, other) => compare(one.name, other.name));

  return [
    { name: 'mine', bodies: found.filter((body) => body.isMember) },
    { name: 'others', bodies: found.filter((body) => !body.isMember) },
  ].filter((group) => group.bodies.length > 0);
}
