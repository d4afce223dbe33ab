import { amendFact, readFact } from '../../db/facts.js';
import { AppError } from '../AppError.js';

/** Whose store this is. */
export function createAccount({ db, state, keychain }) {
  async function update(changes) {
    await db.write(amendFact, 'account', changes);
    state.account.set(changes);
  }

  /** Leads to Sign-in, also after a restart, and keeps the data. Always rejects. */
  async function demandSignIn() {
    await update({ status: 'refused' });
    throw new AppError('sign_in_needed');
  }

  return {
    read: () => db.read(readFact, 'account'),
    update,
    demandSignIn,
    requireCredentials: async () => (await keychain.readCredentials()) ?? demandSignIn(),

    isOwner(member) {
      const { serverUrl, memberId } = state.account.get();
      return member.serverUrl === serverUrl && member.memberId === memberId;
    },
  };
}
