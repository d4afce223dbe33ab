import { readFact, writeFact } from '../../db/facts.js';
import { newId } from '../ids.js';
import { createLane } from '../timing.js';
import { waitForMessages } from './waitForMessages.js';

/** The PushService of a release. It needs nobody but the council's server. */
export function createServerPush(services) {
  const { adapters, db, i18n, state, reportProblem } = services;
  const { notifications } = adapters;
  // On Android the question sends the app to the background, and its return registers again.
  const asking = createLane(askPermission);
  let hasAsked = false;

  async function permissionState() {
    const permission = await notifications.permissionState();
    // Android would let us ask once more, but the member has just said no.
    return permission === 'undetermined' && hasAsked ? 'denied' : permission;
  }

  async function askPermission() {
    await notifications.prepare(i18n.t('push.channel'));
    // The question would push the lock's biometric prompt aside.
    if (state.lock.get().isLocked || (await permissionState()) !== 'undetermined') return;
    await notifications.requestPermission();
    hasAsked = true;
  }

  async function readOrMakeToken(sql) {
    const token = (await readFact(sql, 'pushToken')) ?? newId(adapters.crypto);
    await writeFact(sql, 'pushToken', token);
    return token;
  }

  return {
    permissionState,

    /** Gives this tablet's token. Messages need no permission, so it does not wait for that. */
    register() {
      asking.run().catch(reportProblem);
      return db.write(readOrMakeToken);
    },

    /** Returns the function that stops it, which resolves once no call is left. */
    onMessage(handler) {
      const stopping = new AbortController();
      const waiting = waitForMessages(services, handler, stopping.signal);
      return () => {
        stopping.abort();
        return waiting;
      };
    },
  };
}
