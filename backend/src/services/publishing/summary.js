import { isDeepStrictEqual } from 'node:util';
import { listLooseReferences } from './checks/references.js';
import { listNewlyPublic } from './checks/secrecy.js';
import { listsIn, nameOf, problemWith } from './entries.js';

const PLURALS = { body: 'bodies', news: 'news' };
const MOST_NAMED = 50;

const describe = ({ type, id, record }) => ({
  type,
  id,
  title: record.title ?? record.name ?? record.label ?? null,
});

/** A record with only the ids of its items and documents, whose changes are counted apart. */
function ownPart({ type, record }) {
  const lists = listsIn(type).map(([list]) => [list, record[list].map(({ id }) => id)]);
  return { ...record, ...Object.fromEntries(lists) };
}

/** What a planned publication does, as lists of `{ type, id, title }` and lines on `looseEnds`. */
export function summarize({ before, after, listed, isImport }) {
  const isNew = ({ name }) => !before.has(name);
  const isChanged = (entry) =>
    !isNew(entry) &&
    entry.record !== before.get(entry.name).record &&
    !isDeepStrictEqual(ownPart(entry), ownPart(before.get(entry.name)));
  const isNewScan = ({ name, record }) =>
    record.hasText === false && record.checksum !== before.get(name)?.record.checksum;
  // A mistyped id would otherwise leave the clerk believing that a paper is gone.
  const isWithdrawnInVain = (entry) => !isImport && isNew(entry) && !after.has(entry.name);

  return {
    added: [...after.values()].filter(isNew).map(describe),
    changed: [...after.values()].filter(isChanged).map(describe),
    withdrawn: [...before.values()].filter(({ name }) => !after.has(name)).map(describe),
    madePublic: listNewlyPublic({ before, after }).map(describe),
    unsearchable: listed.filter(isNewScan).map(describe),
    notFound: listed.filter(isWithdrawnInVain).map(describe),
    looseEnds: listLooseReferences({ listed, after }).map(({ entry, field, target }) =>
      problemWith(entry.name, field, `names ${target}`),
    ),
  };
}

export const changesAnything = ({ added, changed, withdrawn }) =>
  added.length + changed.length + withdrawn.length > 0;

/** As in "1 meeting, 12 items". */
function countByType(records) {
  const counts = new Map();
  for (const { type } of records) counts.set(type, (counts.get(type) ?? 0) + 1);
  return [...counts]
    .map(([type, count]) => `${count} ${count === 1 ? type : (PLURALS[type] ?? `${type}s`)}`)
    .join(', ');
}

export const sectionOfLines = (heading, lines) =>
  lines.length > 0 ? [`${heading}: ${lines.length}`, ...lines.map((line) => `  ${line}`)] : [];

function section(heading, records, mostNamed = Infinity) {
  if (records.length === 0) return [];
  const lines = records
    .slice(0, mostNamed)
    .map(({ type, id, title }) => `  ${nameOf(type, id)} ${title?.replace(/\s+/g, ' ') ?? ''}`);
  const rest = records.length > mostNamed ? [`  and ${records.length - mostNamed} more`] : [];
  return [`${heading}: ${countByType(records)}`, ...lines.map((line) => line.trimEnd()), ...rest];
}

export function describeSummary(summary) {
  return [
    ...(changesAnything(summary) ? [] : ['Nothing changed.']),
    ...section('Added', summary.added, MOST_NAMED),
    ...section('Changed', summary.changed, MOST_NAMED),
    ...section('Withdrawn', summary.withdrawn),
    ...section('Public from now on', summary.madePublic),
    ...section('Unsearchable, as scans have no text', summary.unsearchable),
    ...section('Not on the server, so nothing to withdraw', summary.notFound),
    ...sectionOfLines('References to what has been withdrawn', summary.looseEnds),
  ].join('\n');
}
