import { millisecondsInSecond } from 'date-fns/constants';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

export const FAILURE_WINDOW_MS = minutesToMilliseconds(15);

// A refused attempt is no failure, so one member's typing adds at most ten to their address.
const LIMITS = [
  { sameIn: ['usernameHash', 'addressHash'], failures: 10 },
  { sameIn: ['usernameHash'], failures: 20 },
  { sameIn: ['addressHash'], failures: 200 },
];

/** How long this attempt has to wait, or 0. `failures` are those in the window, oldest first. */
export function secondsToWait(attempt, failures, now) {
  const waits = LIMITS.map((limit) => {
    const counted = failures.filter((one) =>
      limit.sameIn.every((key) => one[key] === attempt[key]),
    );
    const blocking = counted.at(-limit.failures);
    return blocking ? Date.parse(blocking.failedAt) + FAILURE_WINDOW_MS - now : 0;
  });
  return Math.ceil(Math.max(...waits) / millisecondsInSecond);
}
