import { MINUTE, SECOND } from '../../config/time.js';
import { AppError } from '../AppError.js';
import { callForPush } from './callForPush.js';

// The pause before the next wait, by how many in a row have failed.
const PAUSES = [SECOND, 10 * SECOND, MINUTE, 5 * MINUTE];

function pause(clock, delay, signal) {
  return new Promise((resolve) => {
    const cancelTimer = clock.after(delay, end);
    function end() {
      cancelTimer();
      signal.removeEventListener('abort', end);
      resolve();
    }
    signal.addEventListener('abort', end);
    if (signal.aborted) end();
  });
}

/** Says whether all went well. */
async function waitOnce(services, handler, signal) {
  const { sync, reportProblem } = services;
  try {
    const cursor = await sync.readCursor();
    const message = await callForPush(services, { path: '/push/wait', params: { cursor }, signal });
    if (!message) return true;
    await handler(message);
    // If the sync got nowhere, the server would answer the next wait at once, and so on for ever.
    return (await sync.readCursor()) !== cursor;
  } catch (error) {
    if (!(error instanceof AppError)) reportProblem(error);
    return false;
  }
}

/** Calls `handler` whenever the server has something for this member, until `signal` aborts. */
export async function waitForMessages(services, handler, signal) {
  let failures = 0;
  while (!signal.aborted) {
    const wentWell = await waitOnce(services, handler, signal);
    failures = wentWell ? 0 : Math.min(failures + 1, PAUSES.length - 1);
    await pause(services.adapters.clock, PAUSES[failures], signal);
  }
}
