import { truncateSync } from 'node:fs';
import {
  filesOn,
  openedChecksum,
  paperOf,
  pathOfUri,
  settle,
  until,
} from '@margenda/dev/testing/inspectTablet.js';
import { syncedTablet, syncFully } from '@margenda/dev/testing/town.js';
import { DAY, MINUTE, SECOND } from '@margenda/mobile/src/config/time.js';
import {
  filesAskedOf,
  hasSearchText,
  leaveAndReturn,
  meetingIn,
  paper,
  setUpCouncil,
  withdrawn,
} from './support.js';
import { holdTransfers, stateOf, wait } from './transfers.js';

const council = setUpCouncil();
const EXTRA = { meetings: [meetingIn(2, 'extra')] };
const EXTRA_FILE = '/documents/extra/file';
const [LITTLE_SPACE, MUCH_SPACE] = [499e6, 5e9];

/** Adapters on which no row can be written and no new folder made. */
function onFullDisk({ database, files, ...others }) {
  const refuse = () => Promise.reject(new Error('database or disk is full'));
  const open = async (key) => ({ ...(await database.open(key)), run: refuse });
  async function makeFolder(folder) {
    if ((await files.sizeOf(folder)) === null) await refuse();
  }
  return { ...others, database: { ...database, open }, files: { ...files, makeFolder } };
}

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
    ['returning to the app', leaveAndReturn],
  ])('for good is fetched on %s', async (_when, act) => {
    const tablet = await tabletAfter([{ path: EXTRA_FILE, fault: 'corrupt', times: 4 }]);
    await useUpRetries(tablet);
    expect(await stateOf(tablet, 'extra')).toBe('failed');

    await act(tablet);
    await settle(tablet);

    expect(await stateOf(tablet, 'extra')).toBe('done');
    expect(tablet.state.downloads.get().failedCount).toBe(0);
  });

  test('has all its retries again after the app was put to sleep', async () => {
    const tablet = await tabletAfter([{ path: EXTRA_FILE, fault: 'cutShort', times: 4 }]);
    for (const delay of [10 * SECOND, MINUTE]) await wait(tablet, delay);

    leaveAndReturn(tablet);
    await settle(tablet);
    await useUpRetries(tablet);

    expect(await stateOf(tablet, 'extra')).toBe('done');
  });

  test('does not delay another document with the same file', async () => {
    const tablet = await tabletAfter([{ path: EXTRA_FILE, fault: 'corrupt' }]);
    const documents = [withdrawn('extra'), paper('extra', { id: 'twin' })];
    await council.publish({ meetings: [meetingIn(2, 'extra', { documents })] });

    await syncFully(tablet);

    expect(await stateOf(tablet, 'twin')).toBe('done');
  });

  test('uses up no retry while the server cannot be reached', async () => {
    const tablet = await tabletAfter([{ path: '^/(?!sync)', fault: 'dropRequest' }]);
    await useUpRetries(tablet);
    await useUpRetries(tablet);

    await council.setFaults([]);
    await wait(tablet, 30 * SECOND);

    expect(await stateOf(tablet, 'extra')).toBe('done');
  });

  test('uses up no retry while the server lets nobody log in', async () => {
    const tablet = await tabletAfter([{ path: EXTRA_FILE, fault: 'corrupt' }]);
    await council.setTime(Date.now() + 7 * DAY);
    await council.setFaults([{ path: '/auth/login', fault: 'unavailable' }]);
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

  test('by growing beyond its published size is broken off', async () => {
    const tablet = await syncedTablet(council);
    const line = holdTransfers(tablet);
    await council.publish(EXTRA);
    await tablet.services.sync.run();
    await until(() => line.started.length > 0);
    const [{ onProgress, signal }] = line.requests;

    onProgress((await paperOf(tablet, 'extra')).sizeBytes + 1);

    expect(signal.aborted).toBe(true);
  });

  test('keeps no stored paper closed at a launch on a full disk', async () => {
    const tablet = await tabletAfter([{ path: EXTRA_FILE, fault: 'corrupt' }]);
    await useUpRetries(tablet);
    await tablet.quit();

    await tablet.launch(onFullDisk(tablet.adapters));

    expect(tablet.state.account.get().status).toBe('signedIn');
    expect(await openedChecksum(tablet, 'map')).toBe((await paperOf(tablet, 'map')).checksum);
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
