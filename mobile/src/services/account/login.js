import { ERROR_CODES } from '@margenda/shared/errors.js';
import { AppError } from '../AppError.js';
import { callServer, headersFor } from './callServer.js';

const TELLING_CODES = [ERROR_CODES.credentialsRejected, ERROR_CODES.invalidRequest, 'cancelled'];

// axios would choose a tablet's XMLHttpRequest, which takes the password along to wherever a
// redirect leads.
const WITHOUT_REDIRECTS = { adapter: ['http', 'fetch'], fetchOptions: { redirect: 'manual' } };

function codeOfFailedLogin({ code, status }) {
  if (TELLING_CODES.includes(code)) return code;
  if (status === 429) return ERROR_CODES.tooManyAttempts;
  return status === null || status >= 500 ? 'address_unreachable' : 'not_margenda';
}

const isLogin = (answer) =>
  ['sessionToken', 'memberId', 'serverVersion'].every((name) => typeof answer?.[name] === 'string');

/** Gives `{ token, member }`, and stores nothing. */
export async function logIn(clock, { serverUrl, username, password }, signal) {
  const url = `${serverUrl}/auth/login`;
  const request = { method: 'POST', url, data: { username, password }, ...WITHOUT_REDIRECTS };
  const answer = await callServer(clock, { ...request, signal }).catch((cause) => {
    throw new AppError(codeOfFailedLogin(cause), { cause });
  });
  if (!isLogin(answer)) throw new AppError('not_margenda');

  const { sessionToken, serverVersion, memberId, memberName, groupId, groupName } = answer;
  return {
    token: sessionToken,
    member: { serverUrl, serverVersion, username, memberId, memberName, groupId, groupName },
  };
}

/** Ends a token. Where the server cannot be told, the token runs out by itself. */
export async function logOut(clock, { serverUrl, token }) {
  const request = { method: 'POST', url: `${serverUrl}/auth/logout`, headers: headersFor(token) };
  try {
    await callServer(clock, request);
  } catch (error) {
    if (!['unreachable', ERROR_CODES.sessionExpired].includes(error.code)) throw error;
  }
}
