import { MOBILE_DATA } from '@margenda/dev/stand-ins/network.js';
import {
  openedChecksum,
  paperOf,
  plainCopiesOf,
  settle,
  until,
} from '@margenda/dev/testing/inspectTablet.js';
import {
  CYCLE_PATH_ITEM,
  inDays,
  syncedTablet,
  syncFully,
  VOTE_TASK,
} from '@margenda/dev/testing/town.js';
import { DAY, HOUR } from '@margenda/mobile/src/config/time.js';
import {
  filesAskedOf,
  hasSearchText,
  meetingIn,
  NEW_MAP,
  paper,
  setUpCouncil,
  signedInTablet,
} from './support.js';
import { holdTransfers, stateOf } from './transfers.js';

const council = setUpCouncil();
const papers = (count) => Array.from({ length: count }, (_, index) => paper(`paper-${index}`));

describe('papers are fetched', () => {
  async function orderOf(tablet, publication) {
    const line = holdTransfers(tablet);
    line.release();
    await council.publish(publication);
    await syncFully(tablet);
    return line.started;
  }

  test('for the next meeting first, then for open tasks, then by date', async () => {
    const order = await orderOf(await syncedTablet(council), {
      meetings: [
        meetingIn(-90, 'long-ago'),
        meetingIn(40, 'far'),
        meetingIn(-200, 'to-sign'),
        meetingIn(-5, 'recent'),
        meetingIn(2, 'nearest'),
        meetingIn(20, 'soon'),
      ],
      tasks: [{ ...VOTE_TASK, id: 'extra', documentId: 'to-sign' }],
    });
    expect(order).toEqual(['nearest', 'to-sign', 'soon', 'far', 'recent', 'long-ago']);
  });

  test('for a meeting that is under way before the next one', async () => {
    const noon = new Date(inDays(1)).setHours(12);
    await council.setTime(noon);
    const start = new Date(noon - HOUR).toISOString();
    const order = await orderOf(await syncedTablet(council), {
      meetings: [meetingIn(3, 'coming'), meetingIn(1, 'running', { start })],
    });
    expect(order).toEqual(['running', 'coming']);
  });

  test('for selected bodies first, and for the others afterwards', async () => {
    const tablet = await syncedTablet(council);
    await tablet.services.db.write((sql) =>
      sql.run("UPDATE bodies SET selected = 0 WHERE id = 'building'"),
    );
    const order = await orderOf(tablet, {
      meetings: [meetingIn(2, 'hidden', { bodyId: 'building' }), meetingIn(20, 'shown')],
    });
    expect(order).toEqual(['shown', 'hidden']);
  });

  test('a few at a time, and one that the member asks for does not wait its turn', async () => {
    const tablet = await syncedTablet(council);
    const line = holdTransfers(tablet);
    await council.publish({
      meetings: [meetingIn(2, 'large', { documents: papers(9) }), meetingIn(-90, 'asked-for')],
    });
    await tablet.services.sync.run();
    await until(() => line.started.length === 4);

    await tablet.services.downloads.request('asked-for');
    await until(() => line.started.length > 4);

    expect(line.started.slice(4)).toEqual(['asked-for']);
  });

  test('once, when two documents are the same file', async () => {
    const tablet = await syncedTablet(council);
    await council.publish({
      meetings: [
        meetingIn(9, 'extra', { documents: [{ ...CYCLE_PATH_ITEM.documents[0], id: 'twin' }] }),
      ],
    });
    await council.requests();

    await syncFully(tablet);

    expect(await paperOf(tablet, 'twin')).toMatchObject({ isReady: 1 });
    expect(await filesAskedOf(council)).toEqual([]);
  });

  test('whatever characters their ids hold', async () => {
    const id = 'https://oparl.example/file/1?a=b#ä %2F';
    await council.publish({ meetings: [meetingIn(2, id)] });
    expect(await paperOf(await syncedTablet(council), id)).toMatchObject({ isReady: 1 });
  });

  test('for news as well', async () => {
    await council.publish({
      news: [
        { id: 'news', title: 'Rules', publishedAt: inDays(-900), documents: [paper('rules')] },
      ],
    });
    expect(await paperOf(await syncedTablet(council), 'rules')).toMatchObject({ isReady: 1 });
  });

  test('without making the screens read again for each', async () => {
    const tablet = await syncedTablet(council);
    await council.publish({ meetings: [meetingIn(2, 'large', { documents: papers(40) })] });
    const { version } = tablet.state.content.get();
    // Time stands still, so that a slow machine counts the same.
    tablet.adapters.clock.after = () => () => undefined;

    await syncFully(tablet);

    expect(tablet.state.downloads.get()).toMatchObject({ doneCount: 40, totalCount: 40 });
    expect(tablet.state.content.get().version - version).toBe(3);
  });

  test.each([
    ['with the screen awake for a coming meeting', 20, ['downloads']],
    ['with the screen free to sleep for a past one', -20, []],
  ])('%s', async (_how, days, tags) => {
    const tablet = await syncedTablet(council);
    const line = holdTransfers(tablet);
    await council.publish({ meetings: [meetingIn(days, 'extra')] });
    await tablet.services.sync.run();
    await until(() => line.started.length > 0);
    expect([...tablet.adapters.screen.keptAwakeBy]).toEqual(tags);

    line.release();
    await settle(tablet);
    expect([...tablet.adapters.screen.keptAwakeBy]).toEqual([]);
  });
});

describe('a paper beyond the future window is fetched only', () => {
  test.each([
    ['when the member asks for it', (tablet) => tablet.services.downloads.request('far')],
    [
      'when the window is widened',
      (tablet) => tablet.services.settings.update({ futureMonths: 12 }),
    ],
    [
      'when time brings it inside',
      (tablet) => council.setTime(Date.now() + 30 * DAY).then(tablet.services.sync.run),
    ],
  ])('%s', async (_when, act) => {
    await council.publish({ meetings: [meetingIn(200, 'far')] });
    const tablet = await syncedTablet(council);
    expect(await stateOf(tablet, 'far')).toBe('none');

    await act(tablet);
    await settle(tablet);

    expect(await stateOf(tablet, 'far')).toBe('done');
  });
});

describe('when a paper is replaced under the same id', () => {
  test('the old file stays readable, marked as outdated, until the new one is verified', async () => {
    const tablet = await syncedTablet(council);
    const old = await paperOf(tablet, 'map');
    await council.publish(NEW_MAP);
    await council.setFaults([{ path: '/map/file', fault: 'corrupt' }]);

    await syncFully(tablet);

    expect(await paperOf(tablet, 'map')).toMatchObject({ isReady: 0, isOutdated: 1 });
    expect(await openedChecksum(tablet, 'map')).toBe(old.checksum);
  });

  test('a stored one is brought up to date even beyond the future window', async () => {
    await council.publish({ meetings: [meetingIn(200, 'far')] });
    const tablet = await syncedTablet(council);
    await tablet.services.downloads.request('far');
    await settle(tablet);
    await tablet.restart();
    const documents = [paper('far', { pages: ['Corrected'] })];
    await council.publish({ meetings: [meetingIn(200, 'far', { documents })] });

    await syncFully(tablet);

    expect(await paperOf(tablet, 'far')).toMatchObject({ isReady: 1 });
  });

  test('the new one opens under another address and counts as replaced, and the old one is gone', async () => {
    const tablet = await syncedTablet(council);
    const old = await paperOf(tablet, 'map');
    const oldUri = await tablet.services.papers.open(old.checksum);
    await council.publish(NEW_MAP);

    await syncFully(tablet);

    const replaced = await paperOf(tablet, 'map');
    expect(replaced).toMatchObject({ isReady: 1, novelty: 'replaced' });
    expect(await openedChecksum(tablet, 'map')).toBe(replaced.checksum);
    expect(await tablet.services.papers.open(replaced.checksum)).not.toBe(oldUri);
    expect(plainCopiesOf(tablet, old.checksum)).toEqual([]);
    expect(await hasSearchText(tablet, 'North')).toBe(false);
  });
});

describe('a first sync on mobile data', () => {
  async function tabletOnMobileData() {
    const tablet = await signedInTablet(council, ({ adapters }) =>
      adapters.network.set(MOBILE_DATA),
    );
    await settle(tablet);
    return tablet;
  }

  test('shows its size and fetches no paper, also after a restart', async () => {
    const tablet = await tabletOnMobileData();
    const totalBytes = tablet.state.sync.get().documentBytes;
    await tablet.restart();
    await settle(tablet);

    expect(tablet.state.downloads.get()).toMatchObject({ isAwaitingConsent: true, totalBytes });
    expect(await filesAskedOf(council)).toEqual([]);
  });

  test.each([
    ['the member agrees', (tablet) => tablet.services.downloads.consent()],
    ['Wi-Fi is there', (tablet) => tablet.goOnline()],
  ])('fetches the papers once %s', async (_when, act) => {
    const tablet = await tabletOnMobileData();
    await act(tablet);
    await settle(tablet);
    expect(tablet.state.downloads.get()).toMatchObject({ isAwaitingConsent: false, doneCount: 5 });
  });

  test('stops asking, and still fetches nothing, once the member chooses Wi-Fi only', async () => {
    const tablet = await tabletOnMobileData();
    await tablet.services.settings.update({ wifiOnly: true });
    await settle(tablet);
    expect(tablet.state.downloads.get().isAwaitingConsent).toBe(false);
    expect(await filesAskedOf(council)).toEqual([]);
  });
});
