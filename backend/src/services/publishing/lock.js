import { removeUnusedFiles } from './storedFiles.js';

/**
 * Runs `work` as the only publisher, and then removes the files that no document uses: those it
 * has replaced or withdrawn, and those left by a refused or killed publication.
 */
export function withPublishingLock(context, work, { onWait } = {}) {
  const workAndTidy = () => work().finally(() => removeUnusedFiles(context));
  return context.store.withPublishingLock(workAndTidy, { onWait });
}
