import { SECOND } from '../../../config/time.js';
import { AppError } from '../../AppError.js';
import { checked, isPagesReply } from '../../replies.js';
import { createTimer } from '../../timing.js';
import { scratchPath } from '../paths.js';

// A limit on silence, not on the whole transfer, so that a large file on a slow line succeeds.
const SILENCE_LIMIT = 30 * SECOND;

const failure = (cause) => new AppError('download_failed', { status: cause?.status, cause });
const routeOf = (file, part) => `/documents/${encodeURIComponent(file.documentId)}/${part}`;

async function fetchFile(
  { adapters: { files, clock }, api },
  file,
  { to, controller, onProgress },
) {
  const watchdog = createTimer(clock, () => controller.abort());

  function noteProgress(bytes) {
    if (controller.signal.aborted) return;
    if (bytes > file.sizeBytes) {
      controller.abort();
      return;
    }
    watchdog.start(SILENCE_LIMIT);
    onProgress(bytes);
  }

  try {
    await api.withSession(({ serverUrl, headers }) => {
      noteProgress(0);
      const url = serverUrl + routeOf(file, 'file');
      return files.download({
        url,
        headers,
        to,
        signal: controller.signal,
        onProgress: noteProgress,
      });
    });
  } catch (error) {
    throw failure(error);
  } finally {
    watchdog.stop();
  }
}

async function fetchPages({ api, state }, file, signal) {
  const reply = await api.request({ method: 'GET', path: routeOf(file, 'pages'), signal });
  const { checksum, pages } = checked(state, reply, isPagesReply);
  if (checksum !== file.checksum) throw failure();
  return pages;
}

/** Fetches the file and its pages side by side. When one fails, the other is stopped and awaited. */
async function transfer(services, file, { to, signal, onProgress }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal.addEventListener('abort', abort);
  const parts = [
    fetchPages(services, file, controller.signal),
    fetchFile(services, file, { to, controller, onProgress }),
  ];
  try {
    const [pages] = await Promise.all(parts);
    return pages;
  } catch (error) {
    abort();
    await Promise.allSettled(parts);
    throw error;
  }
}

/**
 * Fetches, verifies and stores one paper. Calls `onProgress(bytes)` while it arrives, and
 * `onArrived()` once it no longer needs the line.
 */
export async function fetchPaper(services, file, { signal, onProgress, onArrived }) {
  const { files, crypto } = services.adapters;
  if (signal.aborted) throw new AppError('cancelled');
  const part = scratchPath(crypto);
  try {
    const pages = await transfer(services, file, { to: part, signal, onProgress });
    onArrived();
    if ((await files.sha256(part)) !== file.checksum) throw failure();
    return await services.storedFiles.add(file, part, pages);
  } finally {
    await files.remove(part);
  }
}
