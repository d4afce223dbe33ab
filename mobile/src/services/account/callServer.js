import axios from 'axios';
import { SECOND } from '../../config/time.js';
import { AppError } from '../AppError.js';
import { createTimer } from '../timing.js';

const LONGEST_SILENCE = 30 * SECOND;

// Both systems would otherwise keep answers in an unencrypted cache.
const NO_STORE = { 'Cache-Control': 'no-store' };

export const headersFor = (token) => ({ ...NO_STORE, Authorization: `Bearer ${token}` });

/** Only the council's server answers with our JSON. A hotspot or a proxy in between does not. */
function bodyOf({ status, data }) {
  if (status === 204) return null;
  const isJson = typeof data === 'object' && data !== null;
  if (isJson && status === 200) return data;
  if (isJson && status < 500 && typeof data.code === 'string') {
    throw new AppError(data.code, { status, body: data });
  }
  throw new AppError('unreachable', { status });
}

/** Android's fetch never settles when the line breaks in the middle of an answer. */
const failureOnAbort = (signal) =>
  new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The call was broken off.')));
  });

/** One call. It fails with the server's code, or with `unreachable` or `cancelled`. */
export async function callServer(clock, { signal, headers, ...request }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  // axios's own timeout means the whole call on Android but only silence on iOS.
  const silence = createTimer(clock, abort);
  silence.start(LONGEST_SILENCE);
  function noteProgress() {
    // axios reports progress with a delay, which can outlast the call.
    if (silence.isSet()) silence.start(LONGEST_SILENCE);
  }
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  let response;
  try {
    const answering = axios.request({
      ...request,
      headers: { ...NO_STORE, ...headers },
      signal: controller.signal,
      onDownloadProgress: noteProgress,
      maxRedirects: 0,
      withCredentials: false,
      validateStatus: null,
    });
    response = await Promise.race([answering, failureOnAbort(controller.signal)]);
  } catch (cause) {
    throw new AppError(signal?.aborted ? 'cancelled' : 'unreachable', { cause });
  } finally {
    silence.stop();
    signal?.removeEventListener('abort', abort);
  }
  return bodyOf(response);
}
