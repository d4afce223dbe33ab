import { MOBILE_DATA } from '@margenda/dev/stand-ins/network.js';
import { callServer, logIn, noteOn } from '@margenda/dev/testing/council/client.js';
import { createTablet, PASSWORD } from '@margenda/dev/testing/createTablet.js';
import {
  expectEveryPaperToOpen,
  filesOn,
  idsIn,
  paperOf,
  rowOf,
  settle,
  until,
} from '@margenda/dev/testing/inspectTablet.js';
import { launchKillable } from '@margenda/dev/testing/launchKillable.js';
import {
  CYCLE_PATH_ITEM,
  LAND_SALE_ITEM,
  NEXT_MEETING,
  syncedTablet,
  syncFully,
} from '@margenda/dev/testing/town.js';
import { DAY, MINUTE, SECOND } from '@margenda/mobile/src/config/time.js';
import {
  filesAskedOf,
  hasSearchText,
  longMeeting,
  meetingIn,
  pathsAskedOf,
  setUpCouncil,
  signedInTablet,
  whileInFlight,
  withdrawn,
  withMember,
} from './support.js';

const council = setUpCouncil();
const ALL_PAPERS = ['map', 'minutes', 'proposal', 'summons', 'valuation'];

describe('a sync starts', () => {
  const leaveAndReturn = ({ adapters: { appState } }) =>
    ['inactive', 'background', 'active'].forEach(appState.set);

  function reconnect(tablet) {
    tablet.goOffline();
    tablet.goOnline();
  }

  test.each([
    ['on launch', (tablet) => tablet.restart()],
    ['when the member returns to the app', leaveAndReturn],
    ['on reconnecting', reconnect],
    ['after 15 minutes in the foreground', (tablet) => tablet.adapters.clock.advance(15 * MINUTE)],
  ])('%s', async (_when, trigger) => {
    const tablet = await syncedTablet(council);
    await council.publish({ meetings: [meetingIn(9, 'extra')] });

    await trigger(tablet);
    await settle(tablet);

    expect(await paperOf(tablet, 'extra')).toMatchObject({ isReady: 1 });
  });

  test.each([
    ['after a system prompt', ['inactive', 'active'], 0],
    ['by the clock while the app is in the background', ['background'], 15 * MINUTE],
  ])('not %s', async (_when, appStates, delay) => {
    const tablet = await syncedTablet(council);
    await council.requests();

    appStates.forEach(tablet.adapters.appState.set);
    tablet.adapters.clock.advance(delay);
    await settle(tablet);

    expect(await pathsAskedOf(council)).not.toContain('/sync');
  });

  test('a minute after the server could not be reached', async () => {
    const tablet = await syncedTablet(council);
    await council.setFaults([{ path: '/sync', fault: 'unavailable', times: 1 }]);
    expect(await tablet.services.sync.run()).toBe('unreachable');

    tablet.adapters.clock.advance(MINUTE);
    await settle(tablet);

    expect(tablet.state.sync.get().outcome).toBe('done');
  });

  test('once more, however often it is asked for during a run', async () => {
    const tablet = await syncedTablet(council);
    const { sync } = tablet.services;
    whileInFlight(tablet, '/sync', () => [sync.run(), sync.run(), sync.run()]);
    await council.requests();

    await sync.run();
    await settle(tablet);

    expect(await pathsAskedOf(council)).toEqual(['/sync', '/sync']);
  });
});

test('a sync with nothing new is one request, and no list is drawn again', async () => {
  const tablet = await syncedTablet(council);
  const { version } = tablet.state.content.get();
  await council.requests();

  await syncFully(tablet);

  expect(await pathsAskedOf(council)).toEqual(['/sync']);
  expect(tablet.state.content.get().version).toBe(version);
});

test('each sync refreshes the version of the server and the group of the member', async () => {
  const tablet = await syncedTablet(council);
  await council.setVersion('1.10.0');
  await council.publish(withMember('anna', { groupId: 'blue' }));

  await syncFully(tablet);

  expect(tablet.state.account.get()).toMatchObject({
    serverVersion: '1.10.0',
    groupName: 'Blue List',
  });
});

describe('the first sync', () => {
  test('counts what it has brought', async () => {
    const tablet = await syncedTablet(council);
    const [{ documentBytes }] = await tablet.rows(
      'SELECT sum(sizeBytes) AS documentBytes FROM documents',
    );
    expect(tablet.state.sync.get()).toMatchObject({
      meetingCount: 2,
      itemCount: 2,
      documentCount: 5,
      documentBytes,
    });
  });

  test('can be cancelled, and continues where it stopped', async () => {
    await council.publish({ meetings: [longMeeting('long')] });
    await council.publish({ meetings: [meetingIn(9, 'last')] });
    await council.setFaults([{ path: '/sync', fault: 'hang', after: 1, times: 1 }]);
    const tablet = await signedInTablet(council);
    const asked = [];
    await until(async () => {
      asked.push(...(await pathsAskedOf(council)).filter((path) => path === '/sync'));
      return asked.length === 2;
    });

    tablet.services.sync.cancel();
    await settle(tablet);
    expect(tablet.state.sync.get()).toMatchObject({
      outcome: 'cancelled',
      lastSyncedAt: null,
      itemCount: 502,
    });

    await syncFully(tablet);
    expect((await pathsAskedOf(council)).filter((path) => path === '/sync')).toHaveLength(1);
    expect(await idsIn(tablet, 'meetings')).toEqual(['last', 'long', 'next', 'past']);
  });

  test('ends with every paper, though the app is killed again and again', async () => {
    const tablet = createTablet();
    let app = await launchKillable(tablet);
    await tablet.signIn(council, 'anna');
    let kills = 0;
    while (await app.killDuring(() => settle(tablet), kills * 7)) {
      kills += 1;
      app = await launchKillable(tablet);
    }

    await tablet.launch();
    await settle(tablet);
    await tablet.services.lock.unlockWithPassword(PASSWORD);

    expect(kills).toBeGreaterThan(10);
    expect(filesOn(tablet)).toHaveLength(ALL_PAPERS.length);
    await expectEveryPaperToOpen(tablet);
  });
});

describe('when the server fails', () => {
  test('with 503 and an expired session, everything stored opens and nobody has to sign in', async () => {
    const tablet = await syncedTablet(council);
    await council.setTime(Date.now() + 7 * DAY);
    await council.setFaults([{ path: '/auth/login', fault: 'unavailable' }]);

    await tablet.restart();
    await tablet.services.lock.unlockWithPassword(PASSWORD);

    expect(await tablet.services.sync.run()).toBe('unreachable');
    expect(tablet.state.account.get().status).toBe('signedIn');
    await expectEveryPaperToOpen(tablet);
  });

  test('by never answering, papers open while the sync still waits', async () => {
    const tablet = await syncedTablet(council);
    await council.setFaults([{ fault: 'hang' }]);
    await council.requests();
    const outcome = tablet.services.sync.run();
    await until(async () => (await pathsAskedOf(council)).includes('/sync'));

    await expectEveryPaperToOpen(tablet);

    expect(tablet.state.sync.get().isRunning).toBe(true);
    tablet.adapters.clock.advance(30 * SECOND);
    expect(await outcome).toBe('unreachable');
  });

  async function pageWith(changes) {
    const { sessionToken: token } = (await logIn(council.url, 'anna', PASSWORD)).body;
    const { body } = await callServer(council.url, '/sync', { token });
    return {
      status: 200,
      body: { ...body, removed: [{ type: 'meeting', id: 'past' }], meetings: [], ...changes(body) },
    };
  }

  test.each([
    ['a hotspot’s login page', () => 'portal'],
    ['half an answer', () => 'cutShort'],
    ['JSON of another service', () => ({ status: 200, body: { full: true, hasMore: false } })],
    ['a page that lacks a list', () => pageWith(() => ({ items: undefined }))],
    [
      'a checksum that is a path',
      () => pageWith(({ documents }) => ({ documents: [{ ...documents[0], checksum: '../x' }] })),
    ],
  ])(
    'with %s, nothing is stored or removed, and it shows as unreachable',
    async (_what, makeFault) => {
      const tablet = await syncedTablet(council);
      await council.setFaults([{ path: '/sync', fault: await makeFault() }]);

      expect(await tablet.services.sync.run()).toBe('unreachable');

      expect(tablet.state.connection.get().isReachable).toBe(false);
      expect(await idsIn(tablet, 'meetings')).toEqual(['next', 'past']);
      expect(await idsIn(tablet, 'documents')).toEqual(ALL_PAPERS);
    },
  );
});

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

describe('with Wi-Fi only', () => {
  async function heldTablet() {
    const tablet = await syncedTablet(council);
    await tablet.services.settings.update({ wifiOnly: true });
    tablet.adapters.network.set(MOBILE_DATA);
    await council.publish({ meetings: [meetingIn(9, 'extra')] });
    await council.requests();
    return tablet;
  }

  test('nothing is sent or fetched on mobile data', async () => {
    const tablet = await heldTablet();
    expect(await tablet.services.sync.run()).toBe('heldForWifi');
    expect(await council.requests()).toEqual([]);
  });

  test('"this once" brings the changes with their papers, and then ends', async () => {
    const tablet = await heldTablet();

    tablet.services.connection.allowMobileDataOnce();
    await until(() => !tablet.state.connection.get().isMobileDataAllowed);

    expect(await paperOf(tablet, 'extra')).toMatchObject({ isReady: 1 });
  });

  test('switching it off syncs at once', async () => {
    const tablet = await heldTablet();

    await tablet.services.settings.update({ wifiOnly: false });
    await settle(tablet);

    expect(await paperOf(tablet, 'extra')).toMatchObject({ isReady: 1 });
  });
});
