import { paperOf, settle, writeNote } from '@margenda/dev/testing/inspectTablet.js';
import {
  CYCLE_PATH_ITEM,
  inDays,
  LAND_SALE_ITEM,
  NEXT_MEETING,
  syncedTablet,
  syncFully,
  VOTE_TASK,
} from '@margenda/dev/testing/town.js';
import {
  meetingIn,
  NEW_MAP,
  setUpCouncil,
  signedInTablet,
  withdrawn,
  withMember,
} from './support.js';

const council = setUpCouncil();
const EXTRA = { meetings: [meetingIn(-9, 'extra')] };

const unseenOn = (tablet) =>
  tablet.rows('SELECT id, novelty FROM documents WHERE novelty IS NOT NULL ORDER BY id');

/** Anna's tablet after its first sync, and a listener that has been there from the start. */
async function listeningTablet() {
  const tablet = await signedInTablet(council);
  const listener = jest.fn();
  tablet.services.sync.onNews(listener);
  await settle(tablet);
  return { tablet, listener };
}

describe('nothing is new, and nobody is told, after', () => {
  async function lengthenRetention(tablet) {
    await tablet.services.settings.update({ retentionMonths: 24 });
    await settle(tablet);
    expect(await paperOf(tablet, 'ancient')).toBeDefined();
  }

  async function writeAndVote(tablet) {
    const { checksum } = await paperOf(tablet, 'map');
    await writeNote(tablet, 'map', 'My own');
    await tablet.services.answers.give('vote', { response: 'yes', documentChecksum: checksum });
    await tablet.services.uploads.send();
  }

  const changeHiddenItem = () =>
    council.publish({
      meetings: [
        { ...NEXT_MEETING, items: [CYCLE_PATH_ITEM, { ...LAND_SALE_ITEM, title: 'Lease' }] },
      ],
    });

  test.each([
    ['the first sync', syncFully],
    ['a longer retention has brought old papers', lengthenRetention],
    ['a full pass that brought nothing else', () => council.resync()],
    ['the member’s own note and answer', writeAndVote],
    ['a withdrawal', () => council.publish({ meetings: [withdrawn('past')] })],
    ['a change to a non-public item of another body', changeHiddenItem],
  ])('%s', async (_what, act) => {
    await council.publish({
      meetings: [meetingIn(-500, 'ancient')],
      ...withMember('anna', { bodyIds: ['building'] }),
    });
    const { tablet, listener } = await listeningTablet();

    await act(tablet);
    await syncFully(tablet);

    expect(await unseenOn(tablet)).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the member is told once of', () => {
  async function shareNote() {
    const ben = await syncedTablet(council, 'ben');
    await ben.services.notes.setShared(await writeNote(ben, 'map', 'Look here'), true);
    await ben.services.uploads.send();
  }

  const NEWS = [
    ['a meeting', () => council.publish(EXTRA)],
    ['a replaced paper', () => council.publish(NEW_MAP)],
    ['a task', () => council.publish({ tasks: [{ ...VOTE_TASK, id: 'extra' }] })],
    [
      'a news item',
      () => council.publish({ news: [{ id: 'news', title: 'Hello', publishedAt: inDays(-1) }] }),
    ],
    ['a note that a colleague shares', shareNote],
  ];

  describe.each([
    ['in an ordinary sync', false],
    ['in a full pass', true],
  ])('%s', (_how, isFullPass) => {
    test.each(NEWS)('%s', async (_what, publish) => {
      const { tablet, listener } = await listeningTablet();
      await publish();
      if (isFullPass) await council.resync();

      await syncFully(tablet);
      await syncFully(tablet);

      expect(listener).toHaveBeenCalledTimes(1);
    });
  });
});

describe('a paper is new', () => {
  test('from its publication until it is seen, also across a full pass', async () => {
    const tablet = await syncedTablet(council);
    await council.publish(EXTRA);
    await syncFully(tablet);
    await council.resync();
    await syncFully(tablet);
    expect(await unseenOn(tablet)).toEqual([{ id: 'extra', novelty: 'new' }]);

    await tablet.services.papers.markSeen(['extra']);

    expect(await unseenOn(tablet)).toEqual([]);
  });

  test('when it was published since the last sync and a full pass brings it', async () => {
    const tablet = await syncedTablet(council);
    await council.publish(EXTRA);
    await council.resync();
    await syncFully(tablet);
    expect(await unseenOn(tablet)).toEqual([{ id: 'extra', novelty: 'new' }]);
  });

  test('to a member who joins a body, if its meeting is still to come', async () => {
    await council.publish(withMember('anna', { bodyIds: [] }));
    const tablet = await syncedTablet(council);
    await council.publish(withMember('anna', { bodyIds: ['council'] }));
    await syncFully(tablet);
    expect(await unseenOn(tablet)).toEqual([{ id: 'valuation', novelty: 'new' }]);
  });
});
