import { millisecondsInSecond } from 'date-fns/constants';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import ipaddr from 'ipaddr.js';

export const FAILURE_WINDOW_MS = minutesToMilliseconds(15);

// A refused attempt is no failure, so one member's typing adds at most ten to their address.
const LIMITS = [
  { sameIn: ['usernameHash', 'addressHash'], failures: 10 },
  { sameIn: ['usernameHash'], failures: 20 },
  { sameIn: ['addressHash'], failures: 200 },
];

// One household has a whole /56 of IPv6 addresses. An IPv4 address is shorter, and counts whole.
const HOUSEHOLD_BYTES = 7;

/** The part of an IP address by which failures are counted. */
export function householdOf(address) {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, HOUSEHOLD_BYTES).join('.');
}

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
