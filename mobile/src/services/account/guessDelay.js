import { MINUTE, SECOND } from '../../config/time.js';
import { readFact, writeFact } from '../../db/facts.js';
import { createTimer } from '../timing.js';

// The wait after each wrong password in a row. The last one repeats, so that a child at the
// kitchen table cannot shut the member out of a meeting.
const DELAYS = [0, 0, 10 * SECOND, 30 * SECOND, MINUTE, 2 * MINUTE, 5 * MINUTE];
const NO_GUESSES = { count: 0, isWaiting: false };

const delayAfter = (count) => DELAYS[Math.min(count, DELAYS.length) - 1];

/**
 * The growing wait between wrong passwords. It runs on the uptime, which changing the date does
 * not move, and a wait that a restart cuts short begins again.
 */
export function createGuessDelay({ adapters: { clock }, state, db, reportProblem }) {
  const timer = createTimer(clock, countDown);
  let guesses = NO_GUESSES;
  let endsAt = 0;

  // A disk too full for this must not keep the member from the papers.
  function remember(next) {
    guesses = next;
    return db.write(writeFact, 'wrongGuesses', guesses).catch(reportProblem);
  }

  const timeLeft = () => (guesses.isWaiting ? Math.max(endsAt - clock.uptime(), 0) : 0);

  function countDown() {
    const waitSeconds = Math.ceil(timeLeft() / SECOND);
    state.lock.set({ waitSeconds });
    if (waitSeconds > 0) timer.start(SECOND);
    else if (guesses.isWaiting) remember({ ...guesses, isWaiting: false });
  }

  function beginWait() {
    if (guesses.isWaiting) endsAt = clock.uptime() + delayAfter(guesses.count);
  }

  return {
    countDown,
    isWaiting: () => timeLeft() > 0,
    stop: timer.stop,

    async load() {
      guesses = (await db.read(readFact, 'wrongGuesses')) ?? NO_GUESSES;
      beginWait();
    },

    async noteWrongGuess() {
      const count = guesses.count + 1;
      const saving = remember({ count, isWaiting: delayAfter(count) > 0 });
      beginWait();
      countDown();
      await saving;
    },

    async forgive() {
      if (guesses.count > 0) await remember(NO_GUESSES);
      countDown();
    },
  };
}
