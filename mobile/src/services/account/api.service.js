import { ERROR_CODES } from '@margenda/shared/errors.js';
import { AppError } from '../AppError.js';
import { callServer, headersFor } from './callServer.js';
import { logIn } from './login.js';

/** The status of a call whose token has expired, also when no new one could be had. */
export const SESSION_ENDED = 401;

/** Calls to the council's server as the signed-in member. */
export function createApi({ adapters: { clock }, state, keychain, account }) {
  let renewal = null;

  function requireSignedIn() {
    if (state.account.get().status !== 'signedIn') throw new AppError('sign_in_needed');
  }

  /** Only rejected credentials are a refusal. Any other answer says nothing about the member. */
  function failRenewal(error) {
    if (error.code === ERROR_CODES.credentialsRejected) return account.demandSignIn();
    if (error.code === 'cancelled') throw error;
    state.connection.set({ isReachable: false });
    throw new AppError('unreachable', { status: SESSION_ENDED, cause: error });
  }

  async function logInAgain(expiredToken, signal) {
    requireSignedIn();
    if ((await keychain.readToken()) !== expiredToken) return;
    const credentials = await account.requireCredentials();
    const { token, member } = await logIn(clock, credentials, signal).catch(failRenewal);
    // The username may have passed to someone else, in whose name nothing here may be sent.
    if (!account.isOwner(member)) await account.demandSignIn();
    await keychain.writeToken(token);
  }

  /** However many calls meet the expired token, they share one login. */
  function renew(expiredToken) {
    if (!renewal) {
      const controller = new AbortController();
      const done = logInAgain(expiredToken, controller.signal).finally(() => {
        renewal = null;
      });
      renewal = { controller, done };
    }
    return renewal.done;
  }

  /**
   * Runs `attempt({ serverUrl, headers })`, and once more with a new token if it fails with
   * status 401.
   */
  async function withSession(attempt) {
    const member = state.account.get();
    function attemptWith(token) {
      requireSignedIn();
      // A slow call can outlast its member's time on this tablet.
      if (!account.isOwner(member)) throw new AppError('cancelled');
      return attempt({ serverUrl: member.serverUrl, headers: headersFor(token) });
    }

    const token = await keychain.readToken();
    try {
      return await attemptWith(token);
    } catch (error) {
      if (error.status !== SESSION_ENDED) throw error;
      await renew(token);
      return attemptWith(await keychain.readToken());
    }
  }

  async function call(request) {
    try {
      const body = await callServer(clock, request);
      state.connection.set({ isReachable: true });
      return body;
    } catch (error) {
      if (error.code === 'unreachable') state.connection.set({ isReachable: false });
      throw error;
    }
  }

  return {
    withSession,

    /** Takes `{ method, path, params, data, signal }` and gives the answer's JSON. */
    request: ({ path, ...request }) =>
      withSession(({ serverUrl, headers }) => call({ ...request, url: serverUrl + path, headers })),

    /** Breaks off a silent login. The calls that wait for it fail with `cancelled`. */
    async cancelRenewal() {
      renewal?.controller.abort();
      await Promise.allSettled([renewal?.done]);
    },
  };
}
