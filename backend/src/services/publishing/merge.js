import { idFieldOf } from '../../rules/council.js';
import { listsIn, nameOf } from './entries.js';

/** The record as it is kept: without what is withdrawn, and with the date of each file. */
function settle(type, record, before, now) {
  if (type === 'document') {
    const earlier = before.get(nameOf(type, record.id))?.record;
    const isSameFile = earlier !== undefined && earlier.checksum === record.checksum;
    const { file, ...document } = record;
    return { ...document, publishedAt: isSameFile ? earlier.publishedAt : now };
  }
  const lists = listsIn(type).map(([list, innerType]) => [
    list,
    record[list]
      .filter((inner) => !inner.withdrawn)
      .map((inner) => settle(innerType, inner, before, now)),
  ]);
  return { ...record, ...Object.fromEntries(lists) };
}

/** The council after a publication: listed records are replaced whole, and the others stay. */
export function mergePublication(published, publication, { before, source, now }) {
  const publishedAt = new Date(now).toISOString();
  const lists = listsIn('council').map(([list, type]) => {
    const idField = idFieldOf(type);
    const records = new Map(published[list].map((record) => [record[idField], record]));
    for (const record of publication[list]) {
      if (record.withdrawn) records.delete(record[idField]);
      else records.set(record[idField], { ...settle(type, record, before, publishedAt), source });
    }
    return [list, [...records.values()]];
  });
  return Object.fromEntries(lists);
}
