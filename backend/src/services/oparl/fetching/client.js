import { createWriteStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { MAX_MEGABYTES } from '../../pdf/limits.js';
import { outermostZone, resolveAddresses } from './addresses.js';
import { FetchFailed } from './FetchFailed.js';
import { request } from './request.js';
import { createRetrier } from './retries.js';

const DEFAULTS = {
  now: Date.now,
  sleep: setTimeout,
  // Council systems can think for most of a minute before they send a page.
  silenceMs: 5 * 60_000,
  transferMs: 60 * 60_000,
  maxPageMegabytes: 100,
  maxFileMegabytes: MAX_MEGABYTES,
};

/** Where an endpoint lies: 'public', 'private' or 'loopback'. */
export async function findZone(url) {
  try {
    return outermostZone(await resolveAddresses(url));
  } catch (error) {
    throw error.code ? new FetchFailed(url, `names an unknown host (${error.code})`) : error;
  }
}

/** Fetches for an endpoint that lies in `zone`. Takes any of the defaults above. */
export function createClient(zone, options) {
  const settings = { ...DEFAULTS, ...options };
  const { silenceMs, transferMs } = settings;
  const withRetries = createRetrier(settings);
  const get = (url, wanted) =>
    withRetries(url, () => request(url, { zone, silenceMs, transferMs, ...wanted }));

  return {
    async getJson(url) {
      const { body } = await get(url, {
        headers: { Accept: 'application/json' },
        maxMegabytes: settings.maxPageMegabytes,
        openSink: () => text,
      });
      try {
        return JSON.parse(body);
      } catch {
        throw new FetchFailed(url, 'did not answer with JSON');
      }
    },

    /**
     * Saves a file and gives its `{ etag, lastModified }`. With those of an earlier download it
     * gives null, and saves nothing, if the file is still the same.
     */
    async download(url, path, earlier) {
      const { status, headers } = await get(url, {
        headers: {
          Accept: '*/*',
          'If-None-Match': earlier?.etag,
          'If-Modified-Since': earlier?.lastModified,
        },
        maxMegabytes: settings.maxFileMegabytes,
        openSink: () => createWriteStream(path),
      });
      if (status === 200) return { etag: headers.etag, lastModified: headers['last-modified'] };
      if (earlier) return null;
      throw new FetchFailed(url, `answered with status ${status}`, status);
    },
  };
}
