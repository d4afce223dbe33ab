import { SECOND } from '../../../config/time.js';
import { countFailedFiles, setDownloadState } from '../../../db/downloads.js';
import { SESSION_ENDED } from '../../account/api.service.js';
import { AppError } from '../../AppError.js';
import { createTimer } from '../../timing.js';
import { fetchPaper } from './fetchPaper.js';
import { createJob, hasRoomFor } from './job.js';
import { isRequested } from './order.js';
import { createQueue } from './queue.js';
import { createSigns } from './signs.js';

const MIN_FREE_BYTES = 500_000_000;
// How long downloads rest before they look again for free space, or for the server.
const REST = 30 * SECOND;

/** Works through the queue, a few files at a time. `track(promise)` is given all work under way. */
export function createRunner(services, track) {
  const { adapters, state, db, api, connection, cleanUp, reportProblem } = services;
  const jobs = new Map();
  const queue = createQueue(adapters.clock, startJobs);
  const signs = createSigns(services, { queue, jobs });
  const rest = createTimer(adapters.clock, proceed);
  let isStarted = false;
  let hasReplacedPapers = false;

  async function hasSpace() {
    const isLowOnSpace = (await adapters.files.freeBytes()) < MIN_FREE_BYTES;
    if (isLowOnSpace !== state.downloads.get().isLowOnSpace) state.downloads.set({ isLowOnSpace });
    if (isLowOnSpace) rest.start(REST);
    return !isLowOnSpace;
  }

  async function isServerThere(signal) {
    try {
      await api.request({ method: 'GET', path: '/health', signal });
      return true;
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      return false;
    }
  }

  /** Not when offline, on a full disk, or while the server is away or lets nobody log in. */
  async function mayLieWithFile(error, signal) {
    if (signal.aborted || !(await hasSpace())) return false;
    if (error.status !== SESSION_ENDED && (await isServerThere(signal))) return true;
    if (!signal.aborted) rest.start(REST);
    return false;
  }

  /** A retry is used up only if the fault can lie with the file. */
  async function handleFailure({ file, signal }, error) {
    const mayBeTheFile = await mayLieWithFile(error, signal);
    if (mayBeTheFile && !(error instanceof AppError)) reportProblem(error);
    const hasFailed = mayBeTheFile && !queue.retryLater(file);
    await db.write(setDownloadState, file.checksum, hasFailed ? 'failed' : 'queued');
    if (hasFailed) state.downloads.set(await db.read(countFailedFiles));
  }

  async function download(job) {
    const { replacesAnother } = await fetchPaper(services, job.file, {
      signal: job.signal,
      onProgress(bytes) {
        job.noteProgress(bytes);
        signs.progress.ask();
      },
      onArrived() {
        job.leaveTheLine();
        startJobs();
      },
    });
    if (replacesAnother) hasReplacedPapers = true;
    queue.finish(job.file);
  }

  async function attempt(job) {
    if (!(await hasSpace())) return;
    if (!(await db.write(setDownloadState, job.file.checksum, 'downloading'))) {
      queue.drop(job.file);
      return;
    }
    signs.content.ask();
    await download(job).catch((error) => handleFailure(job, error));
    signs.content.ask();
    if (isRequested(job.file)) signs.content.flush();
  }

  async function runJob(file) {
    const job = createJob(adapters.clock, file, startJobs);
    jobs.set(file.checksum, job);
    try {
      await attempt(job);
    } catch (error) {
      rest.start(REST);
      reportProblem(error);
    }
    job.leaveTheLine();
    jobs.delete(file.checksum);
    startJobs();
  }

  function nextToStart() {
    if (!isStarted || rest.isSet() || !connection.mayUseNetwork()) return null;
    const file = queue.next(jobs);
    if (!file || (state.downloads.get().isAwaitingConsent && !isRequested(file))) return null;
    return hasRoomFor(file, [...jobs.values()]) ? file : null;
  }

  function startJobs() {
    for (let file = nextToStart(); file; file = nextToStart()) track(runJob(file));
    signs.followJobs();
    if (isStarted && jobs.size === 0 && hasReplacedPapers) {
      hasReplacedPapers = false;
      track(cleanUp.afterReplacement());
    }
  }

  function proceed() {
    if (!isStarted) return;
    rest.stop();
    track(hasSpace().then(startJobs));
  }

  function interrupt() {
    for (const job of jobs.values()) job.abort();
  }

  return {
    proceed,
    interrupt,
    forgetFailures: queue.forgetFailures,
    forgetAllFailures: queue.forgetAllFailures,

    /** Takes a new plan. A download that is no longer in it stops. */
    follow(planned) {
      queue.replace(planned);
      for (const [checksum, job] of jobs) {
        if (queue.get(checksum)) job.file = queue.get(checksum);
        else job.abort();
      }
      signs.showProgress();
    },

    start() {
      isStarted = true;
    },

    halt() {
      isStarted = false;
      interrupt();
    },

    /** Once nothing runs any more. */
    clear() {
      rest.stop();
      queue.clear();
      signs.showProgress();
    },
  };
}
