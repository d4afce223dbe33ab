import { withPublishingLock } from '../publishing/lock.js';
import { publishRecords } from '../publishing/publishRecords.js';
import { planBatches } from './batches.js';
import { withoutClerksRecords } from './clerk.js';
import { readCouncils, readLists } from './fetching/readEndpoint.js';
import { openFileImporter } from './fileImporter.js';
import { findSource } from './findSource.js';
import { mapCouncil } from './mapping/mapCouncil.js';
import { findWithdrawals } from './mapping/withdrawals.js';
import { publishBatch } from './publishBatch.js';

const FILES_PER_BATCH = 200;

/** Reads all of a council's lists before anything is changed, and works out what to publish. */
async function planImport(context, council, { since, onPage }) {
  const { store, client } = context;
  const lists = await readLists(client, council, onPage);
  const published = await store.loadCouncil();
  const source = await findSource(store, council.id, { listed: lists.meetings.objects, published });

  const councilName = council.name ?? 'OParl';
  const options = { source, councilName, since, published, now: context.now() };
  const { records, remarks, missed } = mapCouncil(lists, options);
  return {
    source,
    published,
    remarks,
    missed,
    records: await withoutClerksRecords(store, records, published),
    ...findWithdrawals(lists, records, options),
  };
}

async function carryOut(context, { source, published, records, withdrawals }, options) {
  const { filesPerBatch = FILES_PER_BATCH, onProgress, onFailure, onWait } = options;
  // A retraction does not wait for the downloads.
  const withdraw = () => publishRecords(context, withdrawals, { source });
  const summaries = [await withPublishingLock(context, withdraw, { onWait })];

  const importer = await openFileImporter(context, { source, published, onFailure });
  const batches = planBatches(records, importer.needsFetching, filesPerBatch);
  const total = batches.reduce((sum, { wanted }) => sum + wanted.length, 0);
  let done = 0;
  const onFetched = () => onProgress?.({ done: (done += 1), total });

  const batchOptions = { source, importer, onFetched, onFailure, onWait };
  for (const batch of batches) summaries.push(await publishBatch(context, batch, batchOptions));
  await importer.finish(records);
  return summaries;
}

function joinSummaries(summaries) {
  const lists = Object.keys(summaries[0]);
  return Object.fromEntries(lists.map((list) => [list, summaries.flatMap((each) => each[list])]));
}

/**
 * Publishes what an OParl endpoint offers from the date `since` on. `context` is that of publishing,
 * plus `client` and `downloadsDir`. Gives the `summary`, the `bodies`, the `remarks` on references
 * that lead nowhere, the `missed` lists and meetings, the `unconfirmed` records that an incomplete
 * list lacks, and the `failedFiles` as `{ document, reason, isKept }`.
 */
export async function importOparl(context, url, options) {
  const plans = [];
  for (const council of await readCouncils(context.client, url)) {
    plans.push(await planImport(context, council, options));
  }

  const summaries = [];
  const failedFiles = [];
  const onFailure = (failure) => failedFiles.push(failure);
  for (const plan of plans) {
    summaries.push(...(await carryOut(context, plan, { ...options, onFailure })));
  }
  return {
    summary: joinSummaries(summaries),
    bodies: plans.flatMap(({ records }) => records.bodies),
    remarks: plans.flatMap(({ remarks }) => remarks),
    missed: plans.flatMap(({ missed }) => missed),
    unconfirmed: plans.flatMap(({ unconfirmed }) => unconfirmed),
    failedFiles,
  };
}
