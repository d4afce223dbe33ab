import { MOBILE_DATA } from '@margenda/dev/stand-ins/network.js';
import { paperOf, settle, until, writeNote } from '@margenda/dev/testing/inspectTablet.js';
import { syncedTablet } from '@margenda/dev/testing/town.js';
import { MINUTE } from '@margenda/mobile/src/config/time.js';
import { leaveAndReturn, meetingIn, pathsAskedOf, setUpCouncil, whileInFlight } from './support.js';

const council = setUpCouncil();

describe('a sync starts', () => {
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
    await writeNote(tablet, 'map', 'Waits for Wi-Fi');
    expect(await tablet.services.sync.run()).toBe('heldForWifi');
    expect(await pathsAskedOf(council)).toEqual([]);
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
