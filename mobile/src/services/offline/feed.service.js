import { retentionStart } from '../../config/meetingWindow.js';
import { countArrivals, NO_ARRIVALS } from '../../db/records.js';
import { checked, isSyncPage } from '../replies.js';
import { correctNoteTimes } from '../uploads/serverNotes.js';
import { readPosition } from './position.js';
import { needsCleanUpAfter, storePage } from './storePage.js';

const ACCOUNT_FIELDS = ['serverVersion', 'groupId', 'groupName'];

const dateOf = (instant) => instant.split('T')[0];

/** Asked from the beginning, the server starts a full pass; and a page with more must lead on. */
function follows(cursor, page) {
  if (cursor === '' && !page.full) return false;
  return !page.hasMore || page.cursor !== cursor;
}

/** Fetches and stores the server's changes, page by page. */
export function createFeed({ state, db, api, account, serverClock, serverTurn, cleanUp }) {
  const wantedFrom = () =>
    retentionStart(state.settings.get().retentionMonths, serverClock.lastHeard());

  async function fetchPage(cursor, from, signal) {
    const params = { cursor, from: dateOf(from) };
    const reply = await api.request({ method: 'GET', path: '/sync', params, signal });
    return checked(state, reply, (page) => isSyncPage(page) && follows(cursor, page));
  }

  /** False for a page that leaves out too much, after a change of retention or with a wrong clock. */
  async function takePage(sql, page, from) {
    const lead = await serverClock.learn(sql, page.serverTime);
    await correctNoteTimes(sql, { lead, now: page.serverTime });
    if (wantedFrom() < from) return false;
    await storePage(sql, page, { from, memberId: state.account.get().memberId });
    return true;
  }

  async function updateAccount(page) {
    const changed = ACCOUNT_FIELDS.filter((field) => page[field] !== state.account.get()[field]);
    if (changed.length === 0) return;
    await account.update(Object.fromEntries(changed.map((field) => [field, page[field]])));
  }

  /** True while there is more to fetch. */
  async function pullPage(signal) {
    const position = await db.read(readPosition);
    const from = wantedFrom();
    const page = await fetchPage(from < position.from ? '' : position.cursor, from, signal);
    if (needsCleanUpAfter(page)) cleanUp.makeDue();
    if (!(await db.write(takePage, page, from))) return true;
    await updateAccount(page);
    state.sync.set({ progress: page.progress ?? 0 });
    return page.hasMore;
  }

  async function showArrivals(earlier) {
    const arrivals = await db.read(countArrivals, earlier);
    const { lastRowid, ...counts } = arrivals;
    state.sync.set(counts);
    return arrivals;
  }

  const isFirstSync = () => state.sync.get().lastSyncedAt === null;

  return {
    async load() {
      if (isFirstSync()) await showArrivals(NO_ARRIVALS);
    },

    async pull(signal) {
      let arrivals = NO_ARRIVALS;
      let hasMore = true;
      while (hasMore) {
        hasMore = await serverTurn(pullPage, signal);
        if (isFirstSync()) arrivals = await showArrivals(arrivals);
      }
    },
  };
}
