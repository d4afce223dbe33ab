import { AppError } from '../AppError.js';
import { createLane } from '../timing.js';
import { movePosition, readPosition } from './position.js';

/** One sync: answers go up, changes come down, notes go up, and then the papers are fetched. */
export function createSync(services) {
  const { state, db, connection, reportProblem, syncTurn } = services;
  const { feed, cleanUp, storedFiles, uploads, downloads } = services;
  const { hindrance } = connection;
  const newsListeners = new Set();

  async function pullChanges(signal) {
    if (hindrance()) return hindrance();
    try {
      await feed.pull(signal);
      return 'done';
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      return (
        hindrance() ?? (['cancelled', 'unreachable'].includes(error.code) ? error.code : 'failed')
      );
    }
  }

  async function showLastSync() {
    const position = await db.read(readPosition);
    state.sync.set({ lastSyncedAt: position.syncedAt && Date.parse(position.syncedAt) });
    return position;
  }

  async function tellOfNews() {
    await db.write(movePosition, { hasNews: false });
    await Promise.all([...newsListeners].map((listener) => listener()));
  }

  /** A file that cannot be removed must not keep new papers away. The next sync tries again. */
  const keepHouse = (chore) => chore().catch(reportProblem);

  async function synchronise(signal) {
    // Answers have deadlines. Notes wait for the changes, which bring the server's time.
    await uploads.sendAnswers();
    // Before the network is needed, so that a shorter retention takes effect offline too.
    await keepHouse(cleanUp.runIfDue);
    const outcome = await pullChanges(signal);
    await keepHouse(cleanUp.runIfDue);
    await uploads.count();
    if (outcome === 'cancelled') return outcome;

    await keepHouse(storedFiles.checkAgainstDisk);
    await downloads.plan();
    const { isComplete, hasNews } = await showLastSync();
    if (outcome === 'done') uploads.retryRefusedNext();
    await uploads.send();
    downloads.proceed();
    if (isComplete && hasNews) await tellOfNews();
    await keepHouse(cleanUp.compactIfDue);
    return outcome;
  }

  async function runOnce(signal) {
    if (signal.aborted) return 'cancelled';
    state.sync.set({ isRunning: true, progress: 0 });
    const outcome = await synchronise(signal).catch((error) => {
      reportProblem(error);
      return 'failed';
    });
    state.sync.set({ isRunning: false, outcome });
    return outcome;
  }

  const lane = createLane((signal) => syncTurn(runOnce, signal));
  let isStarted = false;

  return {
    async load() {
      state.sync.reset();
      cleanUp.makeDue();
      await showLastSync();
      await feed.load();
    },

    start() {
      isStarted = true;
    },

    async stop() {
      isStarted = false;
      lane.cancel();
      await lane.whenIdle();
    },

    /** Gives the outcome, and never rejects. A call during a run causes one more. */
    run: async () => (isStarted ? lane.run() : 'cancelled'),
    cancel: lane.cancel,
    whenIdle: lane.whenIdle,

    readCursor: async () => (await db.read(readPosition)).cursor || null,

    /** Calls `listener` after a sync that stored something new. Returns the function that stops it. */
    onNews(listener) {
      newsListeners.add(listener);
      return () => newsListeners.delete(listener);
    },
  };
}
