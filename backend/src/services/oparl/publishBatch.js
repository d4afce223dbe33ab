import pLimit from 'p-limit';
import { nameOf } from '../publishing/entries.js';
import { withPublishingLock } from '../publishing/lock.js';
import { publishRecords } from '../publishing/publishRecords.js';
import { findAnsweredFiles } from './clerk.js';

// A council's system also serves its citizens.
const DOWNLOADS_AT_ONCE = 3;
const READS_AT_ONCE = 8;

/** Throws the first failure only when nothing is running any more. */
async function forEach(values, atOnce, work) {
  const limit = pLimit(atOnce);
  const outcomes = await Promise.allSettled(values.map((value) => limit(work, value)));
  const failed = outcomes.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}

/** Puts a `checksum` in place of each document's `origin`, and leaves out those without a file. */
function withFiles(record, checksumOf) {
  const documents = record.documents.flatMap(({ origin, ...document }) => {
    const checksum = checksumOf(document);
    return checksum ? { ...document, checksum } : [];
  });
  const items = record.items?.map((item) => withFiles(item, checksumOf));
  return { ...record, documents, ...(items && { items }) };
}

/** Fetches the files that a batch wants, and then publishes its records. Gives the summary. */
export async function publishBatch(context, { bodies, drafts, meetings, wanted }, options) {
  const { source, importer, onFetched, onFailure, onWait } = options;
  await forEach(wanted, DOWNLOADS_AT_ONCE, (document) => importer.fetch(document).then(onFetched));

  async function storeAndPublish() {
    await forEach(wanted, READS_AT_ONCE, importer.take);
    const answeredFiles = await findAnsweredFiles(context);

    function checksumOf(document) {
      const checksum = importer.checksumOf(document);
      const answered = answeredFiles.get(document.id);
      if (!checksum || !answered || answered.checksum === checksum) return checksum;
      const reason = `It has changed, but the running ${nameOf('task', answered.taskId)} has answers`;
      onFailure({ document, reason, isKept: true });
      return answered.checksum;
    }

    const attach = (records) => records.map((record) => withFiles(record, checksumOf));
    const council = { bodies, drafts: attach(drafts), meetings: attach(meetings) };
    return publishRecords(context, council, { source });
  }

  const summary = await withPublishingLock(context, storeAndPublish, { onWait });
  await Promise.all(wanted.map(importer.discard));
  return summary;
}
