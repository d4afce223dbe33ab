import { randomBytes } from 'node:crypto';
import { ERROR_CODES } from '@margenda/shared/errors.js';
import { normalizeUsername } from '@margenda/shared/usernames.js';
import pLimit from 'p-limit';
import { ApiError, sessionExpired } from '../errors.js';
import { FAILURE_WINDOW_MS, householdOf, secondsToWait } from '../rules/loginLimits.js';
import { sha256 } from '../sha256.js';
import { isRightPassword } from './password.service.js';

const TOKEN_BYTES = 32;

const isoText = (time) => new Date(time).toISOString();

const credentialsRejected = () =>
  new ApiError(401, ERROR_CODES.credentialsRejected, 'The username or the password is wrong.');

export function createAuthService({ store, now, passwordCost, sessionLifetimeMs }) {
  // Each guess is counted before the next is looked at, so that a burst cannot slip past the limit.
  const oneAtATime = pLimit(1);
  const windowStart = () => isoText(now() - FAILURE_WINDOW_MS);

  async function refuseIfThrottled(attempt) {
    const failures = await store.listFailedLogins(attempt, windowStart());
    const retryAfter = secondsToWait(attempt, failures, now());
    if (retryAfter <= 0) return;
    const message = 'Too many failed attempts. Try again later.';
    throw new ApiError(429, ERROR_CODES.tooManyAttempts, message, { retryAfter });
  }

  async function checkCredentials(username, password, address) {
    const attempt = { usernameHash: sha256(username), addressHash: sha256(householdOf(address)) };
    await refuseIfThrottled(attempt);
    const member = await store.findMember(username);
    if (await isRightPassword(password, member?.passwordHash, passwordCost)) {
      await store.deleteFailedLoginsOf(attempt.usernameHash);
      return member;
    }
    await store.addFailedLogin({ ...attempt, failedAt: isoText(now()) });
    await store.deleteFailedLoginsUntil(windowStart());
    throw credentialsRejected();
  }

  async function logIn({ username: typedUsername, password, address }) {
    const username = normalizeUsername(typedUsername);
    const member = await oneAtATime(() => checkCredentials(username, password, address));
    await store.deleteExpiredSessionsOf(username, isoText(now()));

    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    const expiresAt = isoText(now() + sessionLifetimeMs);
    const session = { tokenHash: sha256(token), username, expiresAt };
    if (!(await store.addSession(session, member.passwordHash))) throw credentialsRejected();
    return { token, expiresAt, member };
  }

  /** The token's member, and the change counter as it stood at that moment. */
  async function authenticate(token) {
    const session = token && (await store.findSession(sha256(token)));
    if (!session || Date.parse(session.expiresAt) <= now()) throw sessionExpired();
    return session;
  }

  return {
    logIn,
    authenticate,
    logOut: (token) => store.deleteSession(sha256(token)),
    setPushToken: (token, pushToken) => store.setPushToken(sha256(token), pushToken),
  };
}
