import { COUNCIL_LISTS, byId, recordIdOf } from '../rules/council.js';
import { findChangedViews, restamp } from '../rules/entries.js';
import { memberRowsOf } from '../rules/members.js';
import { buildFeed } from '../rules/visibility.js';
import { sha256 } from '../sha256.js';

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** The wanted rows that are new or differ in `fingerprintOf`, and the ids no longer wanted. */
function compare(storedRows, wantedRows, fingerprintOf) {
  const stored = new Map(storedRows.map((row) => [row.id, fingerprintOf(row)]));
  const wanted = byId(wantedRows);
  return {
    changed: wantedRows.filter((row) => !isSame(fingerprintOf(row), stored.get(row.id))),
    goneIds: [...stored.keys()].filter((id) => !wanted.has(id)),
  };
}

async function saveAllowances(writer, { changed, goneIds }) {
  const rows = changed.map(({ content: { id, username, date, description, amountCents } }) => ({
    id,
    username,
    date,
    description,
    amountCents,
  }));
  await writer.saveAllowances(rows);
  await writer.deleteAllowances(goneIds);
}

async function saveRecords(writer, council) {
  const storedRows = await writer.listRecordHashes();
  for (const list of COUNCIL_LISTS) {
    const wanted = council[list].map((content) => ({
      list,
      id: recordIdOf(list, content),
      hash: sha256(JSON.stringify(content)),
      content,
    }));
    const stored = storedRows.filter((row) => row.list === list);
    const difference = compare(stored, wanted, (row) => row.hash);
    await writer.saveRecords(difference.changed);
    await writer.deleteRecords(list, difference.goneIds);
    if (list === 'allowances') await saveAllowances(writer, difference);
  }
}

async function saveMembers(writer, council) {
  const stored = new Map((await writer.listMembers()).map((member) => [member.username, member]));
  const changed = memberRowsOf(council, [...stored.values()]).filter(
    (member) => !isSame(member, stored.get(member.username)),
  );
  await writer.saveMembers(changed);

  // These decide what is on a tablet, the name because it stands on the member's shared notes.
  const reachOf = ({ name, groupId, bodyIds }) => ({ name, groupId, bodyIds });
  for (const member of changed) {
    const before = stored.get(member.username);
    if (before && !isSame(reachOf(before), reachOf(member))) writer.renewEpoch();
    if (member.isWithdrawn) await writer.deleteSessionsOf(member.username);
  }
}

async function saveDocuments(writer, documents) {
  const accessOf = ({ checksum, audiences }) => [checksum, audiences];
  const { changed, goneIds } = compare(await writer.listDocuments(), documents, accessOf);
  await writer.saveDocuments(changed);
  await writer.deleteDocuments(goneIds);
}

async function saveEntries(writer, liveEntries, changedAt) {
  const keyOf = ({ type, id }) => `${type}:${id}`;
  const heads = new Map((await writer.listHeads()).map((head) => [keyOf(head), head]));
  const liveKeys = new Set(liveEntries.map(keyOf));
  const withdrawnEntries = [...heads.values()]
    .filter((head) => !liveKeys.has(keyOf(head)))
    .map(({ type, id }) => ({ type, id, start: null, parts: [] }));

  const changed = [];
  for (const entry of [...withdrawnEntries, ...liveEntries]) {
    const stamps = heads.get(keyOf(entry))?.stamps ?? [];
    const views = findChangedViews(entry.parts, stamps);
    if (views.length === 0) continue;
    const change = { changeNumber: writer.nextChangeNumber(), changedAt };
    changed.push(restamp({ ...entry, stamps, partCount: entry.parts.length }, views, change));
  }
  await writer.saveEntries(changed);
}

/**
 * Makes `council` the whole of what is published, in one transaction that writes only what differs.
 * `check` runs first, while no member can answer a task, and stops it all by throwing.
 */
export async function saveCouncil(store, council, now, { check } = {}) {
  const { entries, documents } = buildFeed(council);
  await store.write(async (writer) => {
    await check?.(writer);
    await saveRecords(writer, council);
    await saveMembers(writer, council);
    await saveDocuments(writer, documents);
    await saveEntries(writer, entries, new Date(now).toISOString());
  });
}
