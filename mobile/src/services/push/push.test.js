import { MOBILE_DATA } from '@margenda/dev/stand-ins/network.js';
import { createTablet } from '@margenda/dev/testing/createTablet.js';
import {
  inDays,
  LAND_SALE_ITEM,
  PAST_MEETING,
  setUpTown,
  syncedTablet,
  syncFully,
  writeNoteOnMap,
} from '@margenda/dev/testing/town.js';
import { waitFor } from '@testing-library/react-native';
import { createRuntime } from '../../runtime.js';
import { createServerPush } from './serverPush.service.js';

const council = setUpTown();

const NOTIFICATION = { title: 'News from your council', body: 'Open Margenda to see what is new.' };
const LEAFLET = { id: 'leaflet', title: 'Leaflet', pages: ['The bridge is closed.'] };
const NEWS = {
  news: [
    {
      id: 'works',
      title: 'Road works',
      body: 'From Monday.',
      publishedAt: inDays(0),
      documents: [LEAFLET],
    },
  ],
};

function withServerPush(permission = 'granted') {
  const shown = [];
  const notifications = {
    shown,
    show: async (notification) => shown.push(notification),
    prepare: jest.fn(),
    requestPermission: jest.fn(),
    permissionState: async () => permission,
  };
  return { adapters: { createPushService: createServerPush, notifications } };
}

const listeningTablet = (username, permission) =>
  syncedTablet(council, username, withServerPush(permission));
const shownOn = (tablet) => tablet.adapters.notifications.shown;
const runBackgroundTask = ({ services }) => services.push.syncInBackground(services.session);

async function pushCalls() {
  const paths = (await council.requests()).map((request) => request.path);
  return paths.filter((path) => path.startsWith('/push/'));
}

async function untilCalled(...paths) {
  const calls = [];
  await waitFor(async () => {
    calls.push(...(await pushCalls()));
    expect(calls).toEqual(expect.arrayContaining(paths));
  });
}

const untilListening = () => untilCalled('/push/token', '/push/wait');

async function untilNewsArrived(tablet) {
  await waitFor(async () => expect(await tablet.rows('SELECT id FROM news')).toHaveLength(1));
  await tablet.services.sync.whenIdle();
}

describe('while the app is open', () => {
  test('news arrives unasked, with one notification that names nothing', async () => {
    const tablet = await listeningTablet();

    await council.publish(NEWS);

    await untilNewsArrived(tablet);
    expect(shownOn(tablet)).toEqual([NOTIFICATION]);
  });

  test('a change to a non-public item notifies only the members of its body', async () => {
    const anna = await syncedTablet(council, 'anna');
    const ben = await syncedTablet(council, 'ben');
    const item = { ...LAND_SALE_ITEM, id: 'secret', documents: [] };

    await council.publish({ meetings: [{ ...PAST_MEETING, items: [item] }] });
    for (const tablet of [anna, ben]) {
      tablet.push.emit();
      await tablet.services.sync.whenIdle();
    }

    expect([shownOn(anna), shownOn(ben)]).toEqual([[NOTIFICATION], []]);
  });

  test('the member’s own note is no news to them', async () => {
    const tablet = await syncedTablet(council);
    await writeNoteOnMap(tablet, 'Ask about the cost.');
    await syncFully(tablet);

    tablet.push.emit();
    await tablet.services.sync.whenIdle();

    expect(shownOn(tablet)).toEqual([]);
  });

  test('a sync that the member started shows no notification', async () => {
    const tablet = await syncedTablet(council);
    await council.publish(NEWS);

    await syncFully(tablet);

    expect(shownOn(tablet)).toEqual([]);
  });

  test('news still arrives when notifications are blocked in the system settings', async () => {
    const tablet = await listeningTablet('anna', 'denied');

    await council.publish(NEWS);

    await untilNewsArrived(tablet);
    expect(shownOn(tablet)).toEqual([]);
  });

  test('a member who declines notifications is asked once, and then sees them as blocked', async () => {
    const tablet = await listeningTablet('anna', 'undetermined');
    await untilListening();

    await tablet.services.settings.update({ pushEnabled: false });
    await tablet.services.settings.update({ pushEnabled: true });
    await untilListening();

    expect(tablet.adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(await tablet.services.push.permissionState()).toBe('denied');
  });

  test('a message does not carry on a first sync that has not ended', async () => {
    await council.setFaults([{ path: '/sync', fault: 'unavailable', times: 1 }]);
    const tablet = createTablet();
    await tablet.launch();
    await tablet.signIn(council, 'anna');
    await tablet.services.sync.whenIdle();

    tablet.push.emit();
    await tablet.services.sync.whenIdle();

    expect(tablet.state.sync.get().lastSyncedAt).toBeNull();
  });

  test('a token that the server missed is sent again after a sync', async () => {
    await council.setFaults([{ path: '/push/token', fault: 'unavailable' }]);
    const tablet = await syncedTablet(council);
    await untilCalled('/push/token');

    await syncFully(tablet);

    await waitFor(async () => expect(await pushCalls()).toContain('/push/token'));
  });
});

test.each([
  ['switched off', (tablet) => tablet.services.settings.update({ pushEnabled: false })],
  ['held for Wi-Fi', (tablet) => tablet.adapters.network.set(MOBILE_DATA)],
  ['in the background', (tablet) => tablet.adapters.appState.set('background')],
])('push makes no calls while %s', async (_situation, bringAbout) => {
  const tablet = await listeningTablet();
  await tablet.services.settings.update({ wifiOnly: true });
  await untilListening();

  await bringAbout(tablet);
  await tablet.restart();
  await syncFully(tablet);

  expect(await pushCalls()).toEqual([]);
});

test('a message that comes after push was switched off starts nothing', async () => {
  const tablet = await syncedTablet(council);
  await tablet.services.settings.update({ pushEnabled: false });
  await council.publish(NEWS);

  tablet.push.emit();
  await tablet.services.sync.whenIdle();

  expect(await tablet.rows('SELECT id FROM news')).toEqual([]);
});

describe('the background task', () => {
  const hasLeaflet = async () =>
    (await council.requests()).some(({ path }) => path === '/documents/leaflet/file');

  test('opens a closed app’s store, fetches the new papers and notifies the member', async () => {
    const tablet = await syncedTablet(council);
    await tablet.quit();
    await council.publish(NEWS);
    tablet.adapters.appState.set('background');
    tablet.runtime = createRuntime(tablet.adapters);

    expect(await runBackgroundTask(tablet.runtime)).toBe(true);

    expect(await hasLeaflet()).toBe(true);
    expect(shownOn(tablet)).toEqual([NOTIFICATION]);
    expect(tablet.runtime.state.lock.get().isLocked).toBe(true);
  });

  test('fetches papers silently when push is off', async () => {
    const tablet = await syncedTablet(council);
    await tablet.services.settings.update({ pushEnabled: false });
    await council.publish(NEWS);

    await runBackgroundTask(tablet);

    expect(await hasLeaflet()).toBe(true);
    expect(shownOn(tablet)).toEqual([]);
  });

  test('calls nobody before a member has signed in', async () => {
    const tablet = createTablet();
    await tablet.launch();

    expect(await runBackgroundTask(tablet)).toBe(false);
    expect(await council.requests()).toEqual([]);
  });
});
