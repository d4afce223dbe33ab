import { setTimeout as sleep } from 'node:timers/promises';
import { canResume } from '../rules/cursor.js';
import { planPage } from './sync.service.js';

const POLL_MS = 500;

/** Changes come from other processes too, so the database is the only place to learn of them. */
export function createPushService({ store, pushWaitMs }) {
  let sharedPoll = null;

  /** One query serves every tablet that waits, and none is made while none does. */
  function pollCounter() {
    sharedPoll ??= sleep(POLL_MS).then(() => {
      sharedPoll = null;
      return store.readCounter();
    });
    return sharedPoll;
  }

  /** True as soon as a sync from `start` would bring the member something. */
  async function waitForChange(session, start, isCalledOff) {
    const lastPollAt = performance.now() + pushWaitMs - POLL_MS;
    let { counter } = session;
    let cursor = start;
    while (canResume(cursor, counter)) {
      const plan = await planPage(store, { member: session.member, counter }, { cursor });
      if (plan.changes.length > 0) return true;
      cursor = plan.next;
      if (plan.hasMore) continue;
      if (isCalledOff() || performance.now() > lastPollAt) return false;
      counter = await pollCounter();
    }
    return true;
  }

  return { waitForChange };
}
