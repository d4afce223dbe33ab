import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import Piscina from 'piscina';
import { checkPdfFile } from './checkPdfFile.js';
import { checkTextLength } from './limits.js';
import { UnreadablePdf } from './UnreadablePdf.js';

const MAX_THREADS = 8;

// Each thread opens the file anew, which fewer pages than this do not repay.
const SHORTEST_RANGE = 16;

// A thread gets this long for up to so many pages. They usually take under a second.
const PATIENCE_MS = 45_000;
const PAGES_PER_PATIENCE = 200;

/** Shares the pages after the first range evenly among the threads. */
function laterRanges(pageCount, threads) {
  const count = Math.max(SHORTEST_RANGE, Math.ceil((pageCount - SHORTEST_RANGE) / threads));
  const ranges = [];
  for (let first = SHORTEST_RANGE; first < pageCount; first += count) ranges.push({ first, count });
  return ranges;
}

/**
 * Reads PDFs on worker threads, which start when needed and stay until `close`.
 * `read(path)` gives `{ pages: [{ width, height, text, lines }] }` or throws `UnreadablePdf`.
 */
export function createPdfReader({ patienceMs = PATIENCE_MS } = {}) {
  const threads = Math.min(availableParallelism(), MAX_THREADS);
  const pool = new Piscina({
    filename: new URL('./readPages.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: Infinity,
  });
  // Ranges wait here and not in the pool, so that waiting does not use up their time.
  const whenThreadIsFree = pLimit(threads);

  async function runOnThread(task) {
    const signal = AbortSignal.timeout(patienceMs * Math.ceil(task.count / PAGES_PER_PATIENCE));
    try {
      return await pool.run(task, { signal });
    } catch (error) {
      if (signal.aborted) return { refusal: 'takes too long to read' };
      if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') return { refusal: 'is too complex to read' };
      throw error;
    }
  }

  async function readRange(path, range) {
    const result = await whenThreadIsFree(runOnThread, { path, ...range });
    if (result.refusal) throw new UnreadablePdf(result.refusal);
    return result;
  }

  async function read(path) {
    await checkPdfFile(path);
    const start = await readRange(path, { first: 0, count: SHORTEST_RANGE });
    const rest = await Promise.all(
      laterRanges(start.pageCount, threads).map((range) => readRange(path, range)),
    );
    const pages = [start, ...rest].flatMap((range) => range.pages);
    checkTextLength(pages.reduce((sum, page) => sum + page.text.length, 0));
    return { pages };
  }

  return { read, close: () => pool.destroy() };
}
