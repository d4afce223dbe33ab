import { amendFact, readFact } from '../../db/facts.js';

/** Whose store this is. */
export function createAccount({ db, state }) {
  return {
    read: () => db.read(readFact, 'account'),

    async update(changes) {
      await db.write(amendFact, 'account', changes);
      state.account.set(changes);
    },
  };
}
