import { callServer, logIn, noteOn } from '@margenda/dev/testing/council/client.js';
import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { filesOn, idsIn, paperOf, rowOf } from '@margenda/dev/testing/inspectTablet.js';
import {
  CYCLE_PATH_ITEM,
  LAND_SALE_ITEM,
  NEXT_MEETING,
  syncedTablet,
  syncFully,
} from '@margenda/dev/testing/town.js';
import {
  ALL_PAPERS,
  filesAskedOf,
  hasSearchText,
  longMeeting,
  meetingIn,
  setUpCouncil,
  withdrawn,
  withMember,
} from './support.js';

const council = setUpCouncil();

describe('the tablet follows the council', () => {
  test('when an item is dropped and the rest renumbered', async () => {
    const tablet = await syncedTablet(council);
    await council.publish({
      meetings: [
        { ...NEXT_MEETING, items: [withdrawn('item-1'), { ...LAND_SALE_ITEM, number: '1' }] },
      ],
    });

    await syncFully(tablet);

    expect(await tablet.rows('SELECT id, number, position FROM items')).toEqual([
      { id: 'item-2', number: '1', position: 1 },
    ]);
    expect(await idsIn(tablet, 'drafts')).toEqual([]);
  });

  test.each([
    ['a meeting is withdrawn', { meetings: [withdrawn('next')] }],
    ['the member leaves the body', withMember('anna', { bodyIds: [] })],
  ])('when %s: the paper leaves with its file and its search text', async (_what, publication) => {
    const tablet = await syncedTablet(council);
    const { checksum } = await paperOf(tablet, 'valuation');
    expect(await hasSearchText(tablet, 'orchard')).toBe(true);

    await council.publish(publication);
    await syncFully(tablet);

    expect(await rowOf(tablet, 'items', 'item-2')).toBeUndefined();
    expect(await paperOf(tablet, 'valuation')).toBeUndefined();
    expect(filesOn(tablet).join()).not.toContain(checksum);
    expect(await hasSearchText(tablet, 'orchard')).toBe(false);
  });

  test('when the member joins a body: its older papers arrive, and no other is fetched again', async () => {
    await council.publish(withMember('anna', { bodyIds: [] }));
    const tablet = await syncedTablet(council);
    await council.publish(withMember('anna', { bodyIds: ['council'] }));
    await council.requests();

    await syncFully(tablet);

    expect(await filesAskedOf(council)).toEqual(['valuation']);
  });

  test('when an item moves to a meeting on a later page: its paper is not fetched again', async () => {
    const tablet = await syncedTablet(council);
    await council.publish({
      meetings: [{ ...NEXT_MEETING, items: [CYCLE_PATH_ITEM, withdrawn('item-2')] }],
    });
    await council.publish({ meetings: [longMeeting('long')] });
    await council.publish({ meetings: [meetingIn(30, 'later', { items: [LAND_SALE_ITEM] })] });
    await council.setFaults([{ path: '/sync', fault: 'dropAnswer', after: 1, times: 1 }]);
    await council.requests();

    expect(await tablet.services.sync.run()).toBe('unreachable');
    await syncFully(tablet);

    expect(await paperOf(tablet, 'valuation')).toMatchObject({ isReady: 1, novelty: null });
    expect(await filesAskedOf(council)).not.toContain('valuation');
  });

  test('when the server is restored from a backup', async () => {
    const backup = await council.backup();
    await council.publish({ meetings: [meetingIn(9, 'lost')] });
    const tablet = await syncedTablet(council);

    await council.restore(backup);
    await syncFully(tablet);

    expect(await idsIn(tablet, 'meetings')).toEqual(['next', 'past']);
    expect(await idsIn(tablet, 'documents')).toEqual(ALL_PAPERS);
  });

  test('when eight writers change the server while it pages through', async () => {
    const [WRITERS, NOTES_EACH] = [8, 15];
    const longMeetings = (title) => ({
      meetings: ['a', 'b', 'c'].map((id) => longMeeting(id, title)),
    });
    const tablet = await syncedTablet(council);
    await council.publish(longMeetings('Before'));
    const map = await paperOf(tablet, 'map');
    const { sessionToken: token } = (await logIn(council.url, 'ben', PASSWORD)).body;

    async function shareNotes() {
      for (let count = 0; count < NOTES_EACH; count += 1) {
        const { id, ...body } = noteOn(map, { shared: true, sharedAt: new Date().toISOString() });
        await callServer(council.url, `/notes/${id}`, { method: 'PUT', token, body });
      }
    }
    let isWriting = true;
    const writing = Promise.all([
      council.publish(longMeetings('After')),
      ...Array.from({ length: WRITERS }, shareNotes),
    ]).finally(() => {
      isWriting = false;
    });
    while (isWriting) await tablet.services.sync.run();
    await writing;
    await syncFully(tablet);

    expect(await idsIn(tablet, 'notes')).toHaveLength(WRITERS * NOTES_EACH);
    expect(await tablet.rows("SELECT id FROM items WHERE title = 'After'")).toHaveLength(1500);
  });
});
