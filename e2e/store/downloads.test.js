import { truncateSync } from 'node:fs';
import { MOBILE_DATA } from '@margenda/dev/stand-ins/network.js';
import {
  filesOn,
  openedChecksum,
  paperOf,
  pathOfUri,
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
import { DAY, MINUTE, SECOND } from '@margenda/mobile/src/config/time.js';
import {
  filesAskedOf,
  hasSearchText,
  meetingIn,
  NEW_MAP,
  paper,
  setUpCouncil,
  signedInTablet,
} from './support.js';

const council = setUpCouncil();
const EXTRA = { meetings: [meetingIn(2, 'extra')] };
const EXTRA_FILE = '/documents/extra/file';
const [LITTLE_SPACE, MUCH_SPACE] = [499e6, 5e9];

const stateOf = async (tablet, id) => (await paperOf(tablet, id)).downloadState;
const papers = (count) => Array.from({ length: count }, (_, index) => paper(`paper-${index}`));

async function wait(tablet, delay) {
  tablet.adapters.clock.advance(delay);
  await settle(tablet);
}

/** Keeps each file's transfer on the line until `release()`. `started` lists their documents. */
function holdTransfers({ adapters: { files } }) {
  const { download } = files;
  const line = { started: [], requests: [] };
  const released = new Promise((resolve) => {
    line.release = resolve;
  });
  files.download = async (request) => {
    line.started.push(request.url.split('/').at(-2));
    line.requests.push(request);
    await Promise.race([
      released,
      new Promise((resolve) => request.signal.addEventListener('abort', resolve)),
    ]);
    return download(request);
  };
  return line;
}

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

describe('a download that goes wrong', () => {
  async function tabletAfter(faults, publication = EXTRA) {
    const tablet = await syncedTablet(council);
    await council.publish(publication);
    await council.setFaults(faults);
    await syncFully(tablet);
    await council.requests();
    return tablet;
  }

  async function useUpRetries(tablet) {
    for (const delay of [10 * SECOND, MINUTE, 5 * MINUTE]) await wait(tablet, delay);
  }

  test.each([
    ['a changed byte', EXTRA_FILE, 'corrupt'],
    ['half a file', EXTRA_FILE, 'cutShort'],
    ['a file without its text', '/extra/pages', 'dropAnswer'],
    [
      'the text of another version',
      '/extra/pages',
      { status: 200, body: { checksum: 'a'.repeat(64), pages: [] } },
    ],
  ])('with %s does not count as ready, and leaves nothing behind', async (_what, path, fault) => {
    const tablet = await tabletAfter([{ path, fault }]);
    expect(await paperOf(tablet, 'extra')).toMatchObject({ isReady: 0, downloadState: 'queued' });
    expect(filesOn(tablet)).toHaveLength(5);
    expect(await hasSearchText(tablet, 'extra')).toBe(false);
  });

  test('with a hotspot’s login page stores nothing, and shows the server as unreachable', async () => {
    const tablet = await tabletAfter([{ path: '^/(?!sync)', fault: 'portal' }]);
    expect(filesOn(tablet)).toHaveLength(5);
    expect(tablet.state.connection.get().isReachable).toBe(false);
  });

  test('is tried again after 10 seconds, a minute and five minutes, and then has failed', async () => {
    const tablet = await tabletAfter([{ path: EXTRA_FILE, fault: 'corrupt' }]);

    for (const delay of [10 * SECOND, MINUTE, 5 * MINUTE]) {
      await wait(tablet, delay / 4);
      expect(await filesAskedOf(council)).toEqual([]);
      await wait(tablet, (3 * delay) / 4);
      expect(await filesAskedOf(council)).toEqual(['extra']);
    }
    await wait(tablet, DAY);

    expect(await filesAskedOf(council)).toEqual([]);
    expect(await stateOf(tablet, 'extra')).toBe('failed');
    expect(tablet.state.downloads.get().failedCount).toBe(1);
  });

  test.each([
    ['Retry', (tablet) => tablet.services.downloads.request('extra')],
    ['the next launch', (tablet) => tablet.restart()],
  ])('for good is fetched on %s', async (_when, act) => {
    const tablet = await tabletAfter([{ path: EXTRA_FILE, fault: 'corrupt', times: 4 }]);
    await useUpRetries(tablet);
    expect(await stateOf(tablet, 'extra')).toBe('failed');

    await act(tablet);
    await settle(tablet);

    expect(await stateOf(tablet, 'extra')).toBe('done');
    expect(tablet.state.downloads.get().failedCount).toBe(0);
  });

  test('uses up no retry while the server cannot be reached', async () => {
    const tablet = await tabletAfter([{ path: '^/(?!sync)', fault: 'dropRequest' }]);
    await useUpRetries(tablet);
    await useUpRetries(tablet);

    await council.setFaults([]);
    await wait(tablet, 30 * SECOND);

    expect(await stateOf(tablet, 'extra')).toBe('done');
  });

  test('uses up no retry when the network goes', async () => {
    const tablet = await syncedTablet(council);
    const line = holdTransfers(tablet);
    tablet.goOffline();
    await council.publish(EXTRA);
    for (let losses = 1; losses <= 5; losses += 1) {
      tablet.goOnline();
      await until(() => line.started.length === losses);
      tablet.goOffline();
      await settle(tablet);
    }

    line.release();
    tablet.goOnline();
    await settle(tablet);

    expect(await stateOf(tablet, 'extra')).toBe('done');
  });

  test('by stalling holds up no other, not even of a later meeting', async () => {
    const tablet = await syncedTablet(council);
    await council.publish({ meetings: [meetingIn(2, 'extra'), meetingIn(-20, 'other')] });
    await council.setFaults([{ path: EXTRA_FILE, fault: 'stall' }]);

    await tablet.services.sync.run();
    await until(async () => (await stateOf(tablet, 'other')) === 'done');

    expect(await stateOf(tablet, 'extra')).toBe('downloading');
  });

  test('is given up after 30 seconds without progress, but never for being slow', async () => {
    const tablet = await syncedTablet(council);
    const line = holdTransfers(tablet);
    await council.publish(EXTRA);
    const pagesCall = jest.spyOn(tablet.services.api, 'request');
    await tablet.services.sync.run();
    await until(() => line.started.length > 0);
    await pagesCall.mock.results.at(-1).value;
    const [{ onProgress, signal }] = line.requests;

    for (let bytes = 1; bytes <= 10; bytes += 1) {
      onProgress(bytes);
      tablet.adapters.clock.advance(25 * SECOND);
    }
    expect(signal.aborted).toBe(false);

    tablet.adapters.clock.advance(5 * SECOND);
    expect(signal.aborted).toBe(true);
  });

  test('because the disk fills leaves no half file, and succeeds once there is space', async () => {
    const tablet = await syncedTablet(council);
    const { files } = tablet.adapters;
    const { download } = files;
    jest.spyOn(files, 'download').mockImplementationOnce(async (request) => {
      await download(request);
      truncateSync(pathOfUri(files.uriOf(request.to)), 500);
      tablet.disk.freeBytes = 0;
      throw new Error('No space left on device');
    });
    await council.publish(EXTRA);

    await syncFully(tablet);
    expect(await paperOf(tablet, 'extra')).toMatchObject({ isReady: 0 });
    expect(filesOn(tablet)).toHaveLength(5);

    tablet.disk.freeBytes = MUCH_SPACE;
    await wait(tablet, 30 * SECOND);
    expect(await paperOf(tablet, 'extra')).toMatchObject({ isReady: 1 });
  });
});

test('below 500 MB free, downloads stop and say so, and later resume by themselves', async () => {
  const tablet = await syncedTablet(council);
  tablet.disk.freeBytes = LITTLE_SPACE;
  await council.publish(EXTRA);
  await council.requests();

  await syncFully(tablet);
  expect(await filesAskedOf(council)).toEqual([]);
  expect(tablet.state.downloads.get().isLowOnSpace).toBe(true);

  tablet.disk.freeBytes = MUCH_SPACE;
  await wait(tablet, 30 * SECOND);
  expect(await stateOf(tablet, 'extra')).toBe('done');
  expect(tablet.state.downloads.get().isLowOnSpace).toBe(false);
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
