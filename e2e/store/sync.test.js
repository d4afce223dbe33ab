import { callServer, logIn } from '@margenda/dev/testing/council/client.js';
import { createTablet, PASSWORD } from '@margenda/dev/testing/createTablet.js';
import {
  expectEveryPaperToOpen,
  filesOn,
  idsIn,
  settle,
  until,
} from '@margenda/dev/testing/inspectTablet.js';
import { launchKillable } from '@margenda/dev/testing/launchKillable.js';
import { syncedTablet, syncFully } from '@margenda/dev/testing/town.js';
import { DAY, SECOND } from '@margenda/mobile/src/config/time.js';
import {
  ALL_PAPERS,
  longMeeting,
  meetingIn,
  pathsAskedOf,
  setUpCouncil,
  signedInTablet,
  withMember,
} from './support.js';

const council = setUpCouncil();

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
  test('leaves the papers indexed by checksum', async () => {
    const tablet = await syncedTablet(council);
    expect(await tablet.rows("SELECT name FROM pragma_index_info('documentsByChecksum')")).toEqual([
      { name: 'checksum' },
    ]);
  });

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

  test('by giving the same page again and again, as a cache might, the sync ends', async () => {
    const tablet = await syncedTablet(council);
    const fault = await pageWith(() => ({ hasMore: true, removed: [] }));
    await council.setFaults([{ path: '/sync', fault, times: 5 }]);
    expect(await tablet.services.sync.run()).toBe('unreachable');
  });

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
