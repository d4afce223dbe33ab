import { byId } from '../../rules/council.js';
import { recordId } from './mapping/ids.js';

const ADDRESS_BOOK = 'oparl addresses';

/** Whether most meetings imported from `source` are listed here too, under the same name and time. */
function isSameCouncil(source, listed, published) {
  const imported = byId(published.meetings.filter((meeting) => meeting.source === source));
  const matches = listed.filter(({ key, name, start }) => {
    const meeting = imported.get(recordId(source, 'meeting', key));
    return meeting?.title === name && Date.parse(meeting.start) === Date.parse(start);
  });
  return matches.length > imported.size / 2;
}

/**
 * The name under which a council's records are kept: its address at the first import. A council
 * that has moved is known by its meetings, so that it keeps its ids and members keep their notes.
 */
export async function findSource(store, address, { listed, published }) {
  const sources = await store.recallImport(ADDRESS_BOOK);
  if (sources.has(address)) return sources.get(address);

  const known = [...new Set(sources.values())];
  const source = known.find((each) => isSameCouncil(each, listed, published)) ?? `oparl ${address}`;
  // Without meetings nothing could be recognised, so the next run must look again.
  if (listed.length > 0) await store.rememberImport(ADDRESS_BOOK, address, source);
  return source;
}
