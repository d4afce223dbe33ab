import { COUNCIL_LISTS, byId, idFieldOf } from '../rules/council.js';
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

async function compareRecords(store, council) {
  const storedRows = await store.listRecordHashes();
  return Object.entries(COUNCIL_LISTS).map(([list, type]) => {
    const wanted = council[list].map((content) => ({
      list,
      id: content[idFieldOf(type)],
      hash: sha256(JSON.stringify(content)),
      content,
    }));
    const stored = storedRows.filter((row) => row.list === list);
    return { list, ...compare(stored, wanted, (row) => row.hash) };
  });
}

async function compareDocuments(store, documents) {
  const accessOf = ({ checksum, audiences }) => [checksum, audiences];
  return compare(await store.listDocuments(), documents, accessOf);
}

/** The entries, withdrawn ones included, that look different to someone, with those `views`. */
async function compareEntries(store, liveEntries) {
  const keyOf = ({ type, id }) => `${type}:${id}`;
  const heads = new Map((await store.listHeads()).map((head) => [keyOf(head), head]));
  const liveKeys = new Set(liveEntries.map(keyOf));
  const withdrawnEntries = [...heads.values()]
    .filter((head) => !liveKeys.has(keyOf(head)))
    .map(({ type, id }) => ({ type, id, start: null, parts: [] }));

  return [...withdrawnEntries, ...liveEntries]
    .map((entry) => ({ ...entry, stamps: heads.get(keyOf(entry))?.stamps ?? [] }))
    .map((entry) => ({ entry, views: findChangedViews(entry.parts, entry.stamps) }))
    .filter(({ views }) => views.length > 0);
}

function allowanceRowOf({ content: { id, username, date, description, amountCents } }) {
  return { id, username, date, description, amountCents };
}

async function saveRecords(writer, differences) {
  for (const { list, changed, goneIds } of differences) {
    await writer.saveRecords(changed);
    await writer.deleteRecords(list, goneIds);
    if (list === 'allowances') {
      await writer.saveAllowances(changed.map(allowanceRowOf));
      await writer.deleteAllowances(goneIds);
    }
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

async function saveEntries(writer, differences, changedAt) {
  const rows = [];
  for (const { entry, views } of differences) {
    // An answer may have stamped its task since the comparison.
    const latest = entry.type === 'task' ? await writer.findEntry(entry.type, entry.id) : null;
    const { stamps } = latest ?? entry;
    const change = { changeNumber: writer.nextChangeNumber(), changedAt };
    rows.push(restamp({ ...entry, stamps, partCount: entry.parts.length }, views, change));
  }
  await writer.saveEntries(rows);
}

/**
 * Makes `council` the whole of what is published, in one transaction that writes only what differs.
 * `beforeSaving` runs first in it, while no member can answer a task, and stops it all by throwing.
 * Only for the holder of the publishing lock.
 */
export async function saveCouncil(store, council, now, { beforeSaving } = {}) {
  // Notes and votes wait for the transaction, so what takes longer in a larger council comes first.
  const feed = buildFeed(council);
  const records = await compareRecords(store, council);
  const documents = await compareDocuments(store, feed.documents);
  const entries = await compareEntries(store, feed.entries);

  await store.write(async (writer) => {
    await beforeSaving?.(writer);
    await saveRecords(writer, records);
    await saveMembers(writer, council);
    await writer.saveDocuments(documents.changed);
    await writer.deleteDocuments(documents.goneIds);
    await saveEntries(writer, entries, new Date(now).toISOString());
  });
}
