import { isAtLeast, OLDEST_SUPPORTED_SERVER } from '@margenda/shared/versions.js';
import pLimit from 'p-limit';
import { AppError } from '../AppError.js';
import { logIn, logOut } from './login.js';
import { readSignInForm } from './signInForm.js';
import { describeStoreFailure } from './storeFailure.js';

/**
 * Launch, sign-in and sign-out. The stored account is written last when signing in and first when
 * signing out, so after a kill at any step the next launch knows what to keep.
 */
export function createSession(services) {
  const { adapters, state, db, keychain, account, settings, connection } = services;
  const { api, vault, lock, reportProblem } = services;
  const inTurn = pLimit(1);

  // Never waited for: a server that does not answer must hold nobody up.
  function endToken(serverUrl, token) {
    logOut(adapters.clock, { serverUrl, token }).catch(reportProblem);
  }

  async function endStoredToken() {
    const [credentials, token] = [await keychain.readCredentials(), await keychain.readToken()];
    if (credentials && token) endToken(credentials.serverUrl, token);
  }

  async function removeAccount() {
    // Erasing is the way out of a keychain that stays unreadable, so that must not stop it.
    await endStoredToken().catch(reportProblem);
    await vault.erase();
  }

  function showFailure(error) {
    state.account.set({ status: 'storeFailed', failure: describeStoreFailure(error) });
  }

  async function readStoredAccount() {
    // An earlier try may have failed with the database already open.
    await db.close();
    if (!(await vault.exists())) return null;
    await vault.open();
    return account.read();
  }

  async function launch() {
    if (!['launching', 'storeFailed'].includes(state.account.get().status)) return;
    await connection.follow();
    const stored = await readStoredAccount();
    // Without an account, all that is here was left by an earlier install or an interrupted step.
    if (!stored || stored.status === 'signingOut') {
      await removeAccount();
      return;
    }
    lock.engage();
    state.account.set({ ...stored, failure: null });
    if (stored.status === 'signedIn') vault.startWork();
  }

  function objectionTo(member, mayReplaceAccount) {
    if (!isAtLeast(member.serverVersion, OLDEST_SUPPORTED_SERVER)) return 'unsupported_server';
    const isTaken = state.account.get().status !== 'signedOut' && !account.isOwner(member);
    return isTaken && !mayReplaceAccount ? 'other_account' : null;
  }

  async function admit({ credentials, token, member, biometric }) {
    if (!account.isOwner(member)) {
      await removeAccount();
      await vault.create();
    } else if (biometric !== undefined) {
      await settings.update({ biometric });
    }
    await keychain.writeCredentials(credentials);
    await keychain.writeToken(token);
    await lock.release();
    state.connection.set({ isReachable: true });
    await account.update({ ...member, status: 'signedIn' });
    vault.startWork();
  }

  async function signIn({ biometric, mayReplaceAccount = false, ...typed }) {
    const { credentials, faults } = readSignInForm(typed, adapters);
    const fault = Object.values(faults).find(Boolean);
    if (fault) throw new AppError(fault);

    const { token, member } = await logIn(adapters.clock, credentials);
    const objection = objectionTo(member, mayReplaceAccount);
    if (objection) {
      endToken(member.serverUrl, token);
      throw new AppError(objection);
    }
    await admit({ credentials, token, member, biometric });
  }

  async function signOut() {
    state.account.set({ status: 'signingOut' });
    await api.cancelRenewal();
    // A full disk can refuse this mark, and must not keep anyone from signing out.
    if (db.isOpen()) await account.update({ status: 'signingOut' }).catch(reportProblem);
    await removeAccount();
  }

  state.account.subscribe(({ status }, previous) => {
    const isJustRefused = status === 'refused' && previous.status === 'signedIn';
    if (isJustRefused) inTurn(vault.stopWork).catch(reportProblem);
  });

  return {
    /** Opens the store, or sets the status `storeFailed`. Calling it again is then a retry. */
    launch: () => inTurn(() => launch().catch(showFailure)),

    /**
     * Takes `{ address, username, password }`, and from a returning member also `biometric`.
     * While another account's data is here it fails with `other_account`, unless
     * `mayReplaceAccount` is set.
     */
    signIn: (form) => inTurn(signIn, form),

    /** Removes all that the member has on this tablet, sent or not. */
    signOut: () => inTurn(() => signOut().catch(showFailure)),

    /** Stops all work and closes the store. */
    async close() {
      connection.stopFollowing();
      await vault.close();
    },
  };
}
