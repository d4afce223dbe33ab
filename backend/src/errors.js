import { ERROR_CODES } from '@margenda/shared/errors.js';
import { DrizzleQueryError } from 'drizzle-orm';

const LOGGED_QUERY_LENGTH = 200;

/** The ways in which a database turns a connection away, and what to do about each. */
const REFUSALS = {
  ER_ACCESS_DENIED_ERROR: 'The database does not accept the user and password in DATABASE_URL.',
  ER_DBACCESS_DENIED_ERROR:
    "The user in DATABASE_URL may not use that database. Check its name and the user's grants.",
  ER_BAD_DB_ERROR: 'The database in DATABASE_URL does not exist. Create it, or correct its name.',
  ER_CON_COUNT_ERROR: 'The database has too many connections. Raise its max_connections.',
  ER_SERVER_SHUTDOWN: 'The database is shutting down. Try again once it runs.',
  PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED:
    'MySQL takes a password only over its socket or TLS. Add ?socketPath=/run/mysqld/mysqld.sock or ?ssl={} to DATABASE_URL.',
};

/** A refusal that the app is meant to see. `details` are added to the answer. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Also the answer for what a member may not see, so that the two cannot be told apart. */
export const notFound = () => new ApiError(404, ERROR_CODES.notFound, 'Not found.');

export const invalidRequest = (message) => new ApiError(400, ERROR_CODES.invalidRequest, message);

export const sessionExpired = () =>
  new ApiError(401, ERROR_CODES.sessionExpired, 'The session has ended. Sign in again.');

/** A problem that the administration can put right. Its message says how, and needs no stack. */
export class SetupError extends Error {}

const driverErrorOf = (error) => (error instanceof DrizzleQueryError ? error.cause : error);

export function isDatabaseUnreachable(error) {
  const { code, fatal } = driverErrorOf(error);
  return Boolean(fatal) || code in REFUSALS;
}

/** A text that is safe to log. A failed query quotes its parameters, which may hold a note. */
export function describeError(error) {
  if (error instanceof SetupError) return error.message;
  const { code = 'a closed connection' } = driverErrorOf(error);
  if (code in REFUSALS) return REFUSALS[code];
  if (isDatabaseUnreachable(error)) {
    return `The database cannot be reached (${code}). Check that it runs, and check DATABASE_URL.`;
  }
  if (error instanceof DrizzleQueryError) {
    return `The database failed with ${code} on: ${error.query.slice(0, LOGGED_QUERY_LENGTH)}`;
  }
  return error.stack ?? String(error);
}
