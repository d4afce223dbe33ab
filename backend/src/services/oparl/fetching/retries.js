import { FetchFailed } from './FetchFailed.js';

const RETRY_DELAYS_MS = [1000, 5000, 20_000];
const LONGEST_WAIT_MS = 15 * 60_000;
const OUTAGES_BEFORE_GIVING_UP = 5;

const SUCCESSES = [200, 304];
// These speak of the whole server, whereas a 500 may concern one broken file.
const BUSY = [408, 429, 502, 503, 504];

const isDiskError = (error) => 'path' in error || ['ENOSPC', 'EDQUOT'].includes(error.code);

/** `Retry-After` gives seconds or a date. */
function askedWaitMs(retryAfter, now) {
  const waitMs = /^\d+$/.test(retryAfter) ? retryAfter * 1000 : Date.parse(retryAfter) - now;
  return waitMs || 0;
}

/**
 * Gives a function that sends a request until it succeeds or throws `FetchFailed`. A host that
 * keeps failing is left alone for the rest of the run, however many of its files are still wanted.
 */
export function createRetrier({ now, sleep }) {
  const outagesByHost = new Map();

  async function attempt(url, send) {
    try {
      const response = await send();
      const { status, headers } = response;
      if (SUCCESSES.includes(status)) return { response };
      const failure = new FetchFailed(url, `answered with status ${status}`, status);
      const isOutage = BUSY.includes(status);
      if (!isOutage && status < 500) throw failure;
      return { failure, isOutage, waitMs: askedWaitMs(headers['retry-after'], now()) };
    } catch (error) {
      if (!error.code || isDiskError(error)) throw error;
      const failure = new FetchFailed(url, `could not be fetched (${error.message || error.code})`);
      return { failure, isOutage: true, waitMs: 0 };
    }
  }

  return async function withRetries(url, send) {
    const host = URL.parse(url)?.host;
    const outages = () => outagesByHost.get(host) ?? 0;

    for (let retries = 0; outages() < OUTAGES_BEFORE_GIVING_UP; retries += 1) {
      const { response, failure, isOutage, waitMs } = await attempt(url, send);
      if (response) {
        if (outages() < OUTAGES_BEFORE_GIVING_UP) outagesByHost.delete(host);
        return response;
      }
      if (waitMs > LONGEST_WAIT_MS) {
        outagesByHost.set(host, OUTAGES_BEFORE_GIVING_UP);
        throw failure;
      }
      if (retries === RETRY_DELAYS_MS.length) {
        if (isOutage) outagesByHost.set(host, outages() + 1);
        throw failure;
      }
      await sleep(Math.max(waitMs, RETRY_DELAYS_MS[retries]));
    }
    throw new FetchFailed(url, 'was not fetched, because its server is down or busy');
  };
}
