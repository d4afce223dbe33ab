import { withPublishingLock } from './lock.js';
import { publishParsed } from './publishRecords.js';
import { readFolder } from './readFolder.js';
import { examineFile, storeFile } from './storedFiles.js';

/**
 * Publishes a folder's council.json and PDFs and gives a summary, or throws `PublicationRefused`
 * with every problem. `context` is `{ store, files, pdfReader, now }`.
 */
export function publishFolder(context, folder, { onProgress, onWait, ...options } = {}) {
  async function publishWith(takeFile) {
    const parsed = await readFolder(folder, (path) => takeFile(context, path), onProgress);
    return publishParsed(context, parsed, options);
  }
  return options.dryRun
    ? publishWith(examineFile)
    : withPublishingLock(context, () => publishWith(storeFile), { onWait });
}
