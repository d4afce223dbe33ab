import { SECOND } from '../../../config/time.js';
import { createTimer } from '../../timing.js';
import { isRequested, isUrgent } from './order.js';

const TRANSFERS_AT_ONCE = 4;
// What the member asks for does not wait until a large file has finished.
const TRANSFERS_WITH_REQUESTS = 6;
// Papers that have arrived keep their text in memory until it is indexed.
const JOBS_AT_ONCE = 16;
// After this much silence a transfer no longer keeps less urgent ones off the line.
const STALLED_AFTER = 2 * SECOND;

/** One attempt at a file. `onRoom` tells that it now leaves room for another. */
export function createJob(clock, file, onRoom) {
  const controller = new AbortController();
  const flow = createTimer(clock, onRoom);
  flow.start(STALLED_AFTER);

  const job = {
    file,
    bytes: 0,
    isOnTheLine: true,
    signal: controller.signal,
    abort: () => controller.abort(),
    isFlowing: flow.isSet,

    noteProgress(bytes) {
      job.bytes = bytes;
      if (job.isOnTheLine) flow.start(STALLED_AFTER);
    },

    leaveTheLine() {
      job.isOnTheLine = false;
      flow.stop();
    },
  };
  return job;
}

export function hasRoomFor(file, jobs) {
  const transfers = jobs.filter((job) => job.isOnTheLine);
  if (isRequested(file)) return transfers.length < TRANSFERS_WITH_REQUESTS;
  const hasRightOfWay = (job) => isUrgent(job.file) && job.file.rank < file.rank && job.isFlowing();
  return (
    transfers.length < TRANSFERS_AT_ONCE &&
    jobs.length < JOBS_AT_ONCE &&
    !transfers.some(hasRightOfWay)
  );
}
