import { idsOf, noteOn } from '@margenda/dev/testing/council/client.js';
import { openSmallTown } from '@margenda/dev/testing/council/openSmallTown.js';
import { openStore } from '../db/store.js';
import { parseCursor, upToDate } from '../rules/cursor.js';
import { putNote } from './note.service.js';
import { readSyncPage } from './sync.service.js';

const NOTE_WRITERS = 7;
const NOTES_EACH = 90;
const PUBLICATIONS = 12;
const NEWS_EACH = 100;

const count = (length) => Array.from({ length }, (_, index) => index);

let town;
beforeEach(async () => {
  town = await openSmallTown();
});
afterEach(() => town.close());

const sessionOf = async (username) => ({
  member: await town.store.findMember(username),
  counter: await town.store.readCounter(),
});

/** Writes through a store of its own, as another server process would. */
async function writeSharedNotes() {
  const store = openStore(town.databaseUrl);
  const [anna, map] = await Promise.all([store.findMember('anna'), store.findDocument('map')]);
  const notes = count(NOTES_EACH).map(() => noteOn(map, { shared: true }));
  for (const { id, ...note } of notes) await putNote(store, anna, id, note);
  await store.close();
  return idsOf(notes);
}

async function publishNews(rounds) {
  const ids = [];
  for (const round of rounds) {
    const news = count(NEWS_EACH).map((number) => ({
      id: `news-${round}-${number}`,
      title: 'News',
      body: 'Text',
      publishedAt: '2027-01-01T00:00:00Z',
    }));
    await town.publish({ news });
    ids.push(...idsOf(news));
  }
  return ids;
}

test('a tablet that pages while eight writers change the server misses no change', async () => {
  const rounds = count(PUBLICATIONS);
  const earlierIds = await publishNews(rounds.splice(0, PUBLICATIONS / 2));
  let isWriting = true;
  const writers = [publishNews(rounds), ...count(NOTE_WRITERS).map(writeSharedNotes)];
  const writing = Promise.all(writers).finally(() => (isWriting = false));

  const received = new Set();
  let page = { cursor: '' };
  let isLastChance;
  do {
    isLastChance = !isWriting;
    const request = { cursor: parseCursor(page.cursor), now: Date.now() };
    page = await readSyncPage(town.store, await sessionOf('ben'), request);
    for (const id of idsOf([...page.notes, ...page.news])) received.add(id);
  } while (page.hasMore || !isLastChance);

  expect(received).toEqual(new Set(['welcome', ...earlierIds, ...(await writing).flat()]));
});

test('a sync with nothing new needs no query beyond the one for the session', async () => {
  const session = await sessionOf('ben');
  const storeWithoutQueries = {};
  const page = await readSyncPage(storeWithoutQueries, session, {
    cursor: upToDate(session.counter),
  });
  expect(page).toMatchObject({ full: false, hasMore: false });
});

test('a tablet that is ahead of a restored server does a full pass, even without resync', async () => {
  const session = await sessionOf('ben');
  const cursor = upToDate({ ...session.counter, lastNumber: session.counter.lastNumber + 1 });
  expect((await readSyncPage(town.store, session, { cursor })).full).toBe(true);
});

test('a member who leaves the body while their request is under way gets nothing of it', async () => {
  const session = await sessionOf('anna');
  await town.publish({ members: [{ username: 'anna', name: 'Anna Adler', bodyIds: [] }] });
  const page = await readSyncPage(town.store, session, { cursor: null });
  expect(idsOf(page.items)).toEqual(['public-item']);
});
