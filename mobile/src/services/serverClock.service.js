import { readFact, writeFact } from '../db/facts.js';

const NEVER_SYNCED = { offset: 0, lastServerTime: 0 };

/** The server's time as this tablet knows it. Deadlines, retention and conflicts go by it. */
export function createServerClock({ adapters: { clock }, db }) {
  let known = NEVER_SYNCED;

  return {
    /** Milliseconds. Never earlier than the last sync, even if the tablet's clock is set back. */
    now: () => Math.max(clock.now() + known.offset, known.lastServerTime),

    async load() {
      known = (await db.read(readFact, 'serverClock')) ?? NEVER_SYNCED;
    },

    async learn(sql, serverTime) {
      const lastServerTime = Date.parse(serverTime);
      known = { offset: lastServerTime - clock.now(), lastServerTime };
      await writeFact(sql, 'serverClock', known);
    },
  };
}
