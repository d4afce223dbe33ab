import { MINUTE, SECOND } from '../../config/time.js';
import { AppError } from '../AppError.js';
import { waitForMessages } from './waitForMessages.js';

const NOTHING_NEW = async () => null;
const CHANGED = async () => ({ type: 'changed' });
const DOWN = () => Promise.reject(new AppError('unreachable'));

/** The pause that follows each of the server's answers. */
async function pausesAfter(answers, { isSyncFailing = false, reportProblem } = {}) {
  const stopping = new AbortController();
  const pauses = [];
  let cursor = 1;

  function after(delay, callback) {
    pauses.push(delay);
    const isLast = pauses.length === answers.length;
    const timer = setImmediate(isLast ? () => stopping.abort() : callback);
    return () => clearImmediate(timer);
  }
  function runSync() {
    if (!isSyncFailing) cursor += 1;
  }

  const services = {
    adapters: { clock: { after } },
    api: { withSession: () => answers[pauses.length]() },
    sync: { readCursor: async () => cursor },
    reportProblem,
  };
  await waitForMessages(services, runSync, stopping.signal);
  return pauses;
}

test('even a server that answers at once is asked at most once a second', async () => {
  expect(await pausesAfter([NOTHING_NEW, CHANGED])).toEqual([SECOND, SECOND]);
});

test('a server that is down is asked less and less often', async () => {
  expect(await pausesAfter([DOWN, DOWN, DOWN, DOWN])).toEqual([
    10 * SECOND,
    MINUTE,
    5 * MINUTE,
    5 * MINUTE,
  ]);
});

test('a server that is back is listened to as before', async () => {
  expect((await pausesAfter([DOWN, DOWN, NOTHING_NEW])).at(-1)).toBe(SECOND);
});

test('a sync that keeps failing is tried less and less often', async () => {
  expect(await pausesAfter([CHANGED, CHANGED], { isSyncFailing: true })).toEqual([
    10 * SECOND,
    MINUTE,
  ]);
});

test('an unexpected failure is reported, and the listening goes on', async () => {
  const reportProblem = jest.fn();
  const failure = new Error('The keychain is locked.');

  const pauses = await pausesAfter([() => Promise.reject(failure), DOWN], { reportProblem });

  expect(reportProblem.mock.calls).toEqual([[failure]]);
  expect(pauses).toHaveLength(2);
});
