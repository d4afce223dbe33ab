import { MOBILE_DATA } from '@margenda/dev/stand-ins/network.js';
import { showApp, tap, typeInto } from '@margenda/dev/testing/showApp.js';
import { setUpTown, syncedTablet, writeNoteOnMap } from '@margenda/dev/testing/town.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const council = setUpTown();
let tablet;

const settings = () => tablet.state.settings.get();
const ids = async (statement) => (await tablet.rows(statement)).map(({ id }) => id);
const storedMeetings = () => ids('SELECT id FROM meetings ORDER BY id');

async function choose(setting, option) {
  await tap(setting);
  await tap(option, 'radio');
}

async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

describe('Settings', () => {
  beforeEach(async () => {
    tablet = await syncedTablet(council);
    showApp(tablet, { location: '/settings' });
    await screen.findByText('All bodies');
  });

  test.each([
    ['retentionMonths', 24, () => choose(/Retention period/, '24 months')],
    ['futureMonths', 1, () => choose(/Future window/, '1 month')],
    ['autoLockMin', 60, () => choose(/Auto-lock/, '60 minutes')],
    ['wifiOnly', true, () => setSwitch('Sync only on Wi-Fi', true)],
    ['biometric', true, () => setSwitch('Biometric sign-in', true)],
    ['pushEnabled', false, () => setSwitch('Push notifications', false)],
  ])('%s set to %s survives a restart', async (name, value, change) => {
    await change();
    await waitFor(() => expect(settings()[name]).toBe(value));
    screen.unmount();
    await tablet.restart();
    expect(settings()[name]).toBe(value);
  });

  test('a setting that cannot be stored says so, and keeps its value', async () => {
    jest.spyOn(tablet.services.settings, 'update').mockRejectedValue(new Error('Disk fault'));
    await choose(/Auto-lock/, '60 minutes');
    await screen.findByText(/Something went wrong.*Disk fault/);
    expect(screen.getByText('15 minutes')).toBeOnTheScreen();
  });

  test('a shorter retention says what will go before it removes anything', async () => {
    await choose(/Retention period/, '3 months');
    await screen.findByText(/1 meeting and \d+ kB of papers will be removed/);
    expect(settings().retentionMonths).toBe(12);
    await tap('Remove from tablet');
    await waitFor(async () => expect(await storedMeetings()).toEqual(['next']));
  });

  test('a shorter retention says so when no meeting will go', async () => {
    await choose(/Retention period/, '6 months');
    await screen.findByText(/none will be removed now/);
    await tap('Shorten period');
    await waitFor(() => expect(settings().retentionMonths).toBe(6));
  });

  test('Sync now says how it ended', async () => {
    await council.setFaults([{ path: '/sync', fault: 'unavailable', times: 1 }]);
    await tap(/Sync now/);
    await screen.findByText('Server unreachable. Margenda will keep trying.');
    await tap(/Sync now/);
    expect(await screen.findByText('Up to date.')).toBeOnTheScreen();
  });

  test('Wi-Fi only holds a note back until mobile data is allowed, and only that once', async () => {
    await tablet.services.settings.update({ wifiOnly: true });
    tablet.goOffline();
    await writeNoteOnMap(tablet, 'Ask about the bridge');
    tablet.adapters.network.set(MOBILE_DATA);
    await tap('Use mobile data this once');
    await waitFor(() => expect(tablet.state.uploads.get().pendingNotes).toBe(0));
    expect(await screen.findByText('Use mobile data this once')).toBeOnTheScreen();
  });

  test('blocked notifications are named, with a way to the system’s settings', async () => {
    tablet.push.permission = 'denied';
    tablet.adapters.appState.set('active');
    await screen.findByText(/blocked in system settings/);
    await tap('Open system settings');
    expect(tablet.adapters.system.opened).toEqual(['settings']);
  });

  test('biometrics cannot be switched on while none are enrolled', async () => {
    tablet.adapters.biometrics.isEnrolled = false;
    tablet.adapters.appState.set('active');
    await screen.findByText(/First enrol a fingerprint/);
    // Each system's native switch names this differently, so React Native's own is asked.
    const control = screen.UNSAFE_getByProps({ accessibilityLabel: 'Biometric sign-in' });
    expect(control.props.disabled).toBe(true);
  });

  test('the server, the group, both versions and the storage used are shown', async () => {
    expect(screen.getByText(council.url)).toBeOnTheScreen();
    expect(screen.getByText('Green List')).toBeOnTheScreen();
    expect(screen.getAllByText('1.0.0')).toHaveLength(2);
    expect(await screen.findByText(/^[\d.]+ [kM]B$/)).toBeOnTheScreen();
  });

  test('signing out first sends what waits', async () => {
    tablet.goOffline();
    await writeNoteOnMap(tablet, 'Ask about the bridge');
    await council.setFaults([{ path: '/', fault: 'unavailable' }]);
    tablet.goOnline();
    await tablet.services.sync.run();
    await council.setFaults([]);
    await tap(/Sign out/);
    expect(await screen.findByText('No note or answer is waiting to be sent.')).toBeOnTheScreen();
  });

  test('signing out offline names what would be lost, and asks', async () => {
    tablet.goOffline();
    await writeNoteOnMap(tablet, 'Ask about the bridge');
    await writeNoteOnMap(tablet, 'And about the cost');
    const [{ checksum }] = await tablet.rows("SELECT checksum FROM documents WHERE id = 'map'");
    await tablet.services.answers.give('vote', { response: 'yes', documentChecksum: checksum });

    await tap(/Sign out/);
    await screen.findByText(/2 notes that have not been sent\s1 answer to a task/);
    expect(await tablet.adapters.database.exists()).toBe(true);
    await tap('Sign out anyway');
    expect(await screen.findByLabelText('Username')).toHaveDisplayValue('');
    expect(await tablet.adapters.database.exists()).toBe(false);
  });

  test('signing out need not wait for a server that never answers', async () => {
    tablet.goOffline();
    await writeNoteOnMap(tablet, 'Ask about the bridge');
    await council.setFaults([{ path: '/', fault: 'hang' }]);
    tablet.goOnline();
    await tap(/Sign out/);
    await tap('Do not wait');
    await tap('Sign out anyway');
    expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
  });
});

describe('the meeting filter, with 100 bodies', () => {
  const WARDS = Array.from({ length: 97 }, (_, index) => ({
    id: `ward-${index + 1}`,
    name: `Area Board ${index + 1}`,
  }));
  const selectedBodies = () => ids('SELECT id FROM bodies WHERE selected ORDER BY id');

  beforeEach(async () => {
    await council.publish({ bodies: [...WARDS, { id: 'roads', name: 'Straßen und Brücken' }] });
    tablet = await syncedTablet(council);
    showApp(tablet, { location: '/meeting-filter' });
    await screen.findByText('100 of 100 selected');
  });

  test('lists the member’s own bodies first, and numbers in their order', () => {
    const rows = screen.getAllByRole('checkbox');
    const names = ['Building Committee', 'Town Council', 'Area Board 1', 'Area Board 2'];
    names.forEach((name, index) => expect(rows[index]).toHaveAccessibleName(name));
  });

  test('finds a body however its umlauts are typed', async () => {
    await typeInto('Search bodies', ' BRUECKEN strassen');
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Straßen und Brücken');
  });

  test('selects only the member’s own bodies with one tap', async () => {
    await tap('Only mine');
    await screen.findByText('2 of 100 selected');
    expect(await selectedBodies()).toEqual(['building', 'council']);
  });

  test('deletes no meeting when no body is selected', async () => {
    await tap('None');
    await screen.findByText('0 of 100 selected');
    await tablet.services.sync.run();
    expect(await storedMeetings()).toEqual(['next', 'past']);
  });

  test('during a search changes only the bodies found', async () => {
    await typeInto('Search bodies', 'area');
    await tap('None of these');
    await screen.findByText('3 of 100 selected');
    expect(await selectedBodies()).toEqual(['building', 'council', 'roads']);
  });

  test('loses no tick of several made in quick succession', async () => {
    for (const row of screen.getAllByRole('checkbox').slice(0, 5)) fireEvent.press(row);
    expect(await screen.findByText('95 of 100 selected')).toBeOnTheScreen();
  });

  test('keeps the selection through a full pass', async () => {
    await tap('Only mine');
    await screen.findByText('2 of 100 selected');
    await council.resync();
    await tablet.services.sync.run();
    expect(await selectedBodies()).toEqual(['building', 'council']);
  });
});
