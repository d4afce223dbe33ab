import { SECOND } from '../../../config/time.js';
import { createThrottle } from '../../timing.js';
import { isUpcoming } from './order.js';

// Thousands of downloads must not make the screens draw and read thousands of times.
const PROGRESS_INTERVAL = SECOND / 4;
const CONTENT_INTERVAL = SECOND;
const KEEP_AWAKE_TAG = 'downloads';

/** What the member sees of the downloads: their progress, the papers' states, a lit screen. */
export function createSigns(
  { adapters: { clock, screen }, state, db, reportProblem },
  { queue, jobs },
) {
  let isAwake = false;

  function showProgress() {
    const progress = queue.progress();
    for (const job of jobs.values()) {
      if (queue.get(job.file.checksum)) progress.doneBytes += job.bytes;
    }
    state.downloads.set(progress);
  }

  const progress = createThrottle(clock, PROGRESS_INTERVAL, showProgress);
  const content = createThrottle(clock, CONTENT_INTERVAL, db.announceChange);

  function keepAwake(shouldBeAwake) {
    if (shouldBeAwake === isAwake) return;
    isAwake = shouldBeAwake;
    (isAwake ? screen.keepAwake(KEEP_AWAKE_TAG) : screen.allowSleep(KEEP_AWAKE_TAG)).catch(
      reportProblem,
    );
  }

  return {
    showProgress,
    progress,
    content,

    /** To be called whenever a job has begun or ended. */
    followJobs() {
      keepAwake([...jobs.values()].some((job) => isUpcoming(job.file)));
      progress.ask();
      if (jobs.size > 0) return;
      progress.flush();
      content.flush();
    },
  };
}
