import { MINUTE, SECOND } from '../../../config/time.js';

const RETRY_DELAYS = [10 * SECOND, MINUTE, 5 * MINUTE];
const NOTHING = { count: 0, bytes: 0 };

/** The files still to be fetched, in order, with their retries. `onDue` tells that one is due. */
export function createQueue(clock, onDue) {
  let files = new Map();
  let remainingBytes = 0;
  let done = NOTHING;
  const failureCounts = new Map();
  const retryTimers = new Map();

  function forgetFailures(checksum) {
    retryTimers.get(checksum)?.();
    retryTimers.delete(checksum);
    failureCounts.delete(checksum);
  }

  function forgetAllFailures() {
    for (const checksum of failureCounts.keys()) forgetFailures(checksum);
  }

  function drop({ checksum, sizeBytes }) {
    forgetFailures(checksum);
    if (files.delete(checksum)) remainingBytes -= sizeBytes;
  }

  return {
    drop,
    forgetFailures,
    forgetAllFailures,
    get: (checksum) => files.get(checksum),

    replace(planned) {
      // Progress counts from the moment when the queue was last empty.
      if (files.size === 0 && planned.length > 0) done = NOTHING;
      const earlier = files;
      files = new Map(planned.map((file) => [file.checksum, file]));
      remainingBytes = planned.reduce((sum, file) => sum + file.sizeBytes, 0);
      for (const checksum of failureCounts.keys()) {
        // Failures belong to the document through which the file was asked for.
        const isSameSource = files.get(checksum)?.documentId === earlier.get(checksum)?.documentId;
        if (!files.has(checksum) || !isSameSource) forgetFailures(checksum);
      }
    },

    clear() {
      forgetAllFailures();
      files = new Map();
      remainingBytes = 0;
      done = NOTHING;
    },

    /** The first file that waits neither for a retry nor in `running`, a Map by checksum. */
    next(running) {
      for (const file of files.values()) {
        if (!running.has(file.checksum) && !retryTimers.has(file.checksum)) return file;
      }
      return null;
    },

    finish(file) {
      drop(file);
      done = { count: done.count + 1, bytes: done.bytes + file.sizeBytes };
    },

    /** Sets the next retry. False, and the file leaves the queue, when none is left. */
    retryLater(file) {
      const failureCount = failureCounts.get(file.checksum) ?? 0;
      if (failureCount === RETRY_DELAYS.length) {
        drop(file);
        return false;
      }
      const cancel = clock.after(RETRY_DELAYS[failureCount], () => {
        retryTimers.delete(file.checksum);
        onDue();
      });
      failureCounts.set(file.checksum, failureCount + 1);
      retryTimers.set(file.checksum, cancel);
      return true;
    },

    progress: () => ({
      doneCount: done.count,
      totalCount: done.count + files.size,
      doneBytes: done.bytes,
      totalBytes: done.bytes + remainingBytes,
    }),
  };
}
