// The twelve acceptance checks, through the real screens and against the real server.
import { createTablet, PASSWORD } from '@margenda/dev/testing/createTablet.js';
import {
  findOnPage,
  highlight,
  layOutViewer,
  showViewer,
  writeMarginNote,
} from '@margenda/dev/testing/driveViewer.js';
import { showApp, tap, typeInto } from '@margenda/dev/testing/showApp.js';
import {
  ALLOWANCE_LINK,
  NEXT_MEETING,
  PAST_MEETING,
  setUpTown,
  syncedTablet,
  syncFully,
  writeNoteOnMap,
} from '@margenda/dev/testing/town.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const council = setUpTown();

async function signInOnFreshTablet(password) {
  const tablet = createTablet();
  await tablet.launch();
  showApp(tablet);
  await typeInto('Server address', council.url);
  await typeInto('Username', 'anna');
  await typeInto('Password', password);
  await tap('Sign in');
  return tablet;
}

async function offlineTablet() {
  const tablet = await syncedTablet(council);
  tablet.goOffline();
  await council.setFaults([{ path: '/', fault: 'dropRequest' }]);
  return tablet;
}

async function reconnect(tablet) {
  await council.setFaults([]);
  tablet.goOnline();
}

async function openReportFromHome() {
  await tap(/12th meeting/);
  await tap(/2027\/014/);
  await tap(/Report on the cycle path/);
  await layOutViewer();
}

async function returnAfterAutoLock(biometricAnswer) {
  const tablet = await syncedTablet(council);
  const { appState, biometrics, clock } = tablet.adapters;
  showApp(tablet, { location: '/settings' });
  fireEvent(await screen.findByLabelText('Biometric sign-in'), 'valueChange', true);
  await waitFor(() => expect(tablet.state.settings.get().biometric).toBe(true));

  let answer;
  biometrics.answer = new Promise((resolve) => (answer = resolve));
  appState.set('background');
  clock.advance(15 * 60_000);
  appState.set('active');
  await screen.findByText('Margenda is locked');
  await waitFor(() => expect(biometrics.promptCount).toBe(1));
  answer(biometricAnswer);
}

test('acceptance check 1: signing in on a fresh install starts First Sync', async () => {
  await council.setFaults([{ path: '/sync', fault: 'hang' }]);
  await signInOnFreshTablet(PASSWORD);
  expect(await screen.findByText('Fetching your meetings')).toBeVisible();
});

test('acceptance check 1: after signing in, Home shows the next meetings', async () => {
  await signInOnFreshTablet(PASSWORD);
  await screen.findByRole('heading', { name: 'Home' });
  expect(await screen.findByText(NEXT_MEETING.title)).toBeVisible();
});

test('acceptance check 2: a wrong password is rejected, and nothing is stored', async () => {
  const { adapters } = await signInOnFreshTablet('wrong password');
  expect(await screen.findByText(/Credentials rejected/)).toBeVisible();
  expect(await adapters.database.exists()).toBe(false);
  expect(adapters.secrets.entries.size).toBe(0);
});

test('acceptance check 3: offline, a document is drawn three taps from Home', async () => {
  showApp(await offlineTablet());
  await openReportFromHome();
  expect(await findOnPage('page-view', 'proposal', 1)).toHaveLength(1);
});

test('acceptance check 4: a highlight and a margin note made offline survive a restart, as 2 pending uploads', async () => {
  const tablet = await offlineTablet();
  await showViewer(tablet, { meetingId: 'next', documentId: 'proposal' });
  await highlight('proposal', 1);
  await writeMarginNote('Ask about lamps');

  screen.unmount();
  await tablet.restart();
  showApp(tablet);
  await typeInto('Password', PASSWORD);
  await tap('Unlock');
  expect(await screen.findByText('2 pending uploads')).toBeVisible();

  await openReportFromHome();
  expect(await findOnPage('highlight', 'proposal', 1)).toHaveLength(1);
  await tap('Notes');
  expect(await screen.findByText('Ask about lamps')).toBeVisible();
});

test('acceptance check 5: pending notes are sent on reconnecting', async () => {
  const tablet = await offlineTablet();
  await writeNoteOnMap(tablet, 'Ask about lamps');
  showApp(tablet);
  await screen.findByText('1 pending upload');

  await reconnect(tablet);
  await screen.findByText('0 pending uploads');
  const secondTablet = await syncedTablet(council);
  expect(await secondTablet.rows('SELECT text FROM notes')).toEqual([{ text: 'Ask about lamps' }]);
});

test('acceptance check 6: a shared note reaches a member of the group, read-only', async () => {
  const annas = await syncedTablet(council);
  await writeNoteOnMap(annas, 'Ask about lamps');
  await showViewer(annas, { documentId: 'map' });
  await tap('Notes');
  fireEvent(await screen.findByLabelText('Share with my group'), 'valueChange', true);
  await waitFor(async () =>
    expect(await annas.rows('SELECT shared FROM notes')).toEqual([{ shared: 1 }]),
  );
  await syncFully(annas);
  screen.unmount();

  await showViewer(await syncedTablet(council, 'ben'), { documentId: 'map' });
  await tap('Notes');
  expect(await screen.findByText('Ask about lamps')).toBeVisible();
  expect(screen.getByText(/Shared by Anna Adler/)).toBeVisible();
  expect(screen.queryByLabelText(/Edit note|Delete note|Share with my group/)).toBeNull();
});

test('acceptance check 7: a word from page 3 opens the viewer on page 3', async () => {
  showApp(await offlineTablet());
  await tap('Search');
  await typeInto('Search papers, items and notes', 'footbridge');
  await tap(/footbridge/);
  await layOutViewer();
  expect(await screen.findByText('Page 3 of 3')).toBeVisible();
  expect(await findOnPage('search-match', 'proposal', 3)).toHaveLength(1);
});

test('acceptance check 8: a signature given offline is pending, and done after reconnecting', async () => {
  const tablet = await offlineTablet();
  showApp(tablet);
  await tap(/Open Workflows/);
  await tap(/Co-sign the cycle path report/);
  await tap('Sign');
  await tap('Confirm');
  expect(await screen.findByText('Pending')).toBeVisible();

  await reconnect(tablet);
  expect(await screen.findByText('Done')).toBeVisible();
});

test('acceptance check 9: a retention of 3 months takes older meetings off the list', async () => {
  const tablet = await syncedTablet(council);
  showApp(tablet, { location: '/meetings' });
  await screen.findByText(PAST_MEETING.title);

  await tap('Settings', 'link');
  await tap(/Retention period/);
  await tap('3 months', 'radio');
  await tap('Remove from tablet');
  await waitFor(async () =>
    expect(await tablet.rows('SELECT id FROM meetings')).toEqual([{ id: 'next' }]),
  );

  await tap('Meetings', 'link');
  await screen.findByText(NEXT_MEETING.title);
  expect(screen.queryByText(PAST_MEETING.title)).toBeNull();
});

test('acceptance check 10: offline, Online Functions requires a connection and disables its link', async () => {
  showApp(await offlineTablet());
  await tap(/Online Functions/);
  const link = await screen.findByRole('button', { name: /Allowance statement/ });
  expect(link).toBeDisabled();
  expect(screen.getAllByText('Requires connection')[0]).toBeVisible();
});

test('acceptance check 11: after auto-lock, the biometric prompt unlocks the app', async () => {
  await returnAfterAutoLock('success');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('acceptance check 11: cancelling the biometric prompt falls back to the password', async () => {
  await returnAfterAutoLock('cancelled');
  await typeInto('Password', PASSWORD);
  await tap('Unlock');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('acceptance check 12: Home greys out the allowance when the server is too old', async () => {
  await council.publish({ links: [{ ...ALLOWANCE_LINK, minServerVersion: '1.1.0' }] });
  showApp(await syncedTablet(council));
  expect(await screen.findByRole('button', { name: /Online Functions/ })).toHaveTextContent(
    /Needs a newer server/,
  );
});
