import { ERROR_CODES } from '@margenda/shared/errors.js';
import { AppError } from '../AppError.js';
import { callServer, NO_STORE } from './callServer.js';

/** Calls to the council's server as the signed-in member. */
export function createApi({ adapters: { clock }, state, keychain, account }) {
  let renewal = null;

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

  const logIn = (serverUrl, credentials) =>
    call({ method: 'POST', url: `${serverUrl}/auth/login`, data: credentials });

  async function logInAgain() {
    try {
      const login = await logIn(state.account.get().serverUrl, await keychain.readCredentials());
      await keychain.writeToken(login.sessionToken);
    } catch (error) {
      if (error.code === ERROR_CODES.tooManyAttempts)
        throw new AppError('unreachable', { cause: error });
      if (error.code !== ERROR_CODES.credentialsRejected) throw error;
      await account.update({ status: 'refused' });
      throw new AppError('sign_in_needed', { cause: error });
    }
  }

  /** However many calls meet the expired token, they share one login. */
  async function renew(expiredToken) {
    if ((await keychain.readToken()) !== expiredToken) return;
    renewal ??= logInAgain().finally(() => {
      renewal = null;
    });
    await renewal;
  }

  /**
   * Runs `attempt({ serverUrl, headers })`, and once more with a new token if it fails with
   * status 401.
   */
  async function withSession(attempt) {
    const attemptWith = (token) =>
      attempt({
        serverUrl: state.account.get().serverUrl,
        headers: { ...NO_STORE, Authorization: `Bearer ${token}` },
      });
    const token = await keychain.readToken();
    try {
      return await attemptWith(token);
    } catch (error) {
      if (error.status !== 401) throw error;
      await renew(token);
      return attemptWith(await keychain.readToken());
    }
  }

  return {
    logIn,
    withSession,

    /** Takes `{ method, path, params, data, signal }` and gives the answer's JSON. */
    request: ({ path, ...request }) =>
      withSession(({ serverUrl, headers }) => call({ ...request, url: serverUrl + path, headers })),
  };
}
