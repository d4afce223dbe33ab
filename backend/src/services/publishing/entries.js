import { COUNCIL_LISTS, idFieldOf } from '../../rules/council.js';

const DOCUMENTS = { documents: 'document' };
const INNER_LISTS = {
  council: COUNCIL_LISTS,
  meeting: { ...DOCUMENTS, items: 'item' },
  item: DOCUMENTS,
  draft: DOCUMENTS,
  news: DOCUMENTS,
};

/** The lists inside a type of record, as `[list, type]`. */
export const listsIn = (type) => Object.entries(INNER_LISTS[type] ?? {});

/** How messages name a record, as in `meeting "m1"`. No two records share a name. */
export const nameOf = (type, id) => `${type} ${JSON.stringify(id)}`;

export const problemWith = (name, field, message) => `${name}: ${field} ${message}`;

function* entriesIn(parent) {
  for (const [list, type] of listsIn(parent.type)) {
    for (const record of parent.record[list] ?? []) {
      const id = record[idFieldOf(type)];
      const entry = { type, id, name: nameOf(type, id), record, parent };
      yield entry;
      yield* entriesIn(entry);
    }
  }
}

/** Every record of a council, items and documents too, as `{ type, id, name, record, parent }`. */
export const listEntries = (council) => [...entriesIn({ type: 'council', record: council })];

export const listDocuments = (council) =>
  listEntries(council).filter(({ type, record }) => type === 'document' && !record.withdrawn);

/** A council's entries by name. */
export const indexEntries = (council) =>
  new Map(listEntries(council).map((entry) => [entry.name, entry]));
