import { readFact, writeFact } from '../db/facts.js';

const NEVER_SYNCED = { offset: 0, lastServerTime: 0 };

/** The server's time as this tablet knows it. Deadlines, retention and conflicts go by it. */
export function createServerClock({ adapters: { clock }, db }) {
  let known = NEVER_SYNCED;

  /** Milliseconds. Never earlier than the last sync, even if the tablet's clock is set back. */
  const now = () => Math.max(clock.now() + known.offset, known.lastServerTime);

  return {
    now,
    instant: () => new Date(now()).toISOString(),

    /** The last time that the server itself gave, which no wrong tablet clock can move. */
    lastHeard: () => known.lastServerTime || clock.now(),

    async load() {
      known = (await db.read(readFact, 'serverClock')) ?? NEVER_SYNCED;
    },

    /** Returns by how many milliseconds the tablet's idea of the time had been ahead. */
    async learn(sql, serverTime) {
      const lastServerTime = Date.parse(serverTime);
      const lead = now() - lastServerTime;
      known = { offset: lastServerTime - clock.now(), lastServerTime };
      await writeFact(sql, 'serverClock', known);
      return lead;
    },
  };
}
