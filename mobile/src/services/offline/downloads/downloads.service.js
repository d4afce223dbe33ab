import { countFailedFiles, forgiveFailure, requeueFiles } from '../../../db/downloads.js';
import { readFact, writeFact } from '../../../db/facts.js';
import { readVersions } from '../../../db/files.js';
import { createLane } from '../../timing.js';
import { readPosition } from '../position.js';
import { planDownloads } from './plan.js';
import { createRunner } from './runner.js';

const REMEMBERED_REQUESTS = 100;

/** Fetches the papers that the tablet lacks. */
export function createDownloads(services) {
  const { state, db, storedFiles, reportProblem } = services;
  const underWay = new Set();
  const runner = createRunner(services, track);
  const planning = createLane(plan);
  let requestedIds = [];
  let hasConsent = false;

  /** Work that nobody awaits: `whenIdle` waits for it, and a failure is reported. */
  function track(work) {
    const tracked = work.catch(reportProblem).finally(() => underWay.delete(tracked));
    underWay.add(tracked);
    return tracked;
  }

  async function whenIdle() {
    while (underWay.size > 0) await Promise.all(underWay);
  }

  async function rememberConsent() {
    hasConsent = true;
    state.downloads.set({ isAwaitingConsent: false });
    await db.write(writeFact, 'downloadConsent', true);
  }

  /** The first papers can be gigabytes, so on mobile data they wait until the member has chosen. */
  async function settleConsent(planned) {
    const { isConnected, isMobileData, isMobileDataAllowed } = state.connection.get();
    const hasChosen = state.settings.get().wifiOnly || isMobileDataAllowed;
    const isOnWifi = isConnected && !isMobileData;
    if (hasChosen || isOnWifi || planned.length === 0) await rememberConsent();
    else state.downloads.set({ isAwaitingConsent: true });
  }

  async function plan() {
    // Until the first sync has ended, nobody knows which meeting is the next.
    if (!(await db.read(readPosition)).syncedAt) return;
    const planned = await planDownloads(services, requestedIds);
    if (!hasConsent) await settleConsent(planned);
    runner.follow(planned);
    state.downloads.set(await db.read(countFailedFiles));
  }

  const replan = () => track(planning.run().then(runner.proceed));

  async function request(documentId) {
    const otherIds = requestedIds.filter((id) => id !== documentId);
    requestedIds = [documentId, ...otherIds].slice(0, REMEMBERED_REQUESTS);
    const versions = await db.read(readVersions, documentId);
    if (!versions) return;
    runner.forgetFailures(versions.checksum);
    await db.write(forgiveFailure, versions.checksum);
    await replan();
  }

  return {
    plan: planning.run,
    proceed: runner.proceed,
    interrupt: runner.interrupt,
    start: runner.start,

    /** Resolves when nothing is being fetched. It does not wait for retries. */
    whenIdle,

    /** Decides again what is fetched and in what order, as after a change of the body filter. */
    replan,

    /** Puts a document at the front, also one that has failed or lies beyond the future window. */
    request: (documentId) => track(request(documentId)),

    /** For a stored file that cannot be drawn. */
    async fetchAgain(documentId) {
      const versions = await db.read(readVersions, documentId);
      if (versions?.storedChecksum) await storedFiles.forget(versions.storedChecksum);
      await request(documentId);
    },

    /** Gives every download all its retries again. The next sync starts them. */
    forgiveFailures() {
      runner.forgetAllFailures();
      track(db.write(requeueFiles, 'failed'));
    },

    async consent() {
      await rememberConsent();
      runner.proceed();
    },

    async load() {
      runner.clear();
      state.downloads.reset();
      requestedIds = [];
      hasConsent = Boolean(await db.read(readFact, 'downloadConsent'));
      // A full disk can refuse this, and must not keep the stored papers closed.
      await db.write(requeueFiles, 'downloading').catch(reportProblem);
    },

    async stop() {
      runner.halt();
      await whenIdle();
      runner.clear();
    },
  };
}
