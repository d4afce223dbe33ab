import { pipeline } from 'node:stream/promises';
import { SERVER_VERSION } from '@margenda/shared/versions.js';
import axios from 'axios';
import { MEGABYTE } from '../../pdf/limits.js';
import { absoluteUrl, resolveAllowedAddresses } from './addresses.js';
import { FetchFailed } from './FetchFailed.js';

const USER_AGENT = `Margenda/${SERVER_VERSION} (OParl import)`;
const REDIRECTS = [301, 302, 303, 307, 308];
const MAX_REDIRECTS = 10;

/** Follows redirects itself, so that every step is checked and goes to the address checked. */
async function open(url, { zone, headers, silenceMs, signal }) {
  let target = url;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
    const addresses = await resolveAllowedAddresses(target, zone);
    const response = await axios.get(target, {
      headers: { 'User-Agent': USER_AGENT, ...headers },
      lookup: (_host, _options, done) => done(null, addresses),
      // A proxy would look the name up again, unchecked.
      proxy: false,
      maxRedirects: 0,
      responseType: 'stream',
      validateStatus: null,
      timeout: silenceMs,
      signal,
    });
    if (!REDIRECTS.includes(response.status) || !response.headers.location) return response;
    response.data.destroy();
    target = absoluteUrl(response.headers.location, target);
  }
  throw new FetchFailed(url, `redirects more than ${MAX_REDIRECTS} times`);
}

/**
 * One GET. The body of a 200 goes into `openSink()`, a stream or a function that reads chunks.
 * Gives `{ status, headers, body }`, where `body` is what that function returned.
 */
export async function request(url, { openSink, maxMegabytes, transferMs, ...options }) {
  const signal = AbortSignal.timeout(transferMs);
  const response = await open(url, { ...options, signal });
  const { status, headers, data } = response;

  function checkSize(bytes) {
    if (bytes > maxMegabytes * MEGABYTE) {
      throw new FetchFailed(url, `is over the limit of ${maxMegabytes} MB`);
    }
  }

  // Counts after decompression, so a small download cannot unpack into a huge one.
  async function* bounded(chunks) {
    checkSize(Number(headers['content-length']));
    let bytes = 0;
    for await (const chunk of chunks) {
      checkSize((bytes += chunk.length));
      yield chunk;
    }
  }

  if (status !== 200) {
    data.destroy();
    return { status, headers };
  }
  // Axios stops watching for silence once the headers have come.
  response.request.setTimeout(options.silenceMs, () => response.request.destroy());
  return { status, headers, body: await pipeline(data, bounded, openSink(), { signal }) };
}
