import { listDocuments } from './entries.js';

// The database is asked again, because a save that failed for us may still have been committed.
async function removeUnusedFiles({ store, files }) {
  const documents = listDocuments(await store.loadCouncil());
  await files.keepOnly(new Set(documents.map(({ record }) => record.checksum)));
}

/**
 * Runs `work` as the only publisher, and then removes the files that no document uses: those it
 * has replaced or withdrawn, and those left by a refused or killed publication.
 */
export function withPublishingLock(context, work, { onWait } = {}) {
  const workAndTidy = () => work().finally(() => removeUnusedFiles(context));
  return context.store.withPublishingLock(workAndTidy, { onWait });
}
