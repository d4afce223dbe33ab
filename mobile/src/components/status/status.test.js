import { MOBILE_DATA } from '@margenda/dev/stand-ins/network.js';
import { createTablet } from '@margenda/dev/testing/createTablet.js';
import { showApp, tap } from '@margenda/dev/testing/showApp.js';
import {
  NEXT_MEETING,
  setUpTown,
  syncedTablet,
  writeNoteOnMap,
} from '@margenda/dev/testing/town.js';
import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../config/time.js';

const council = setUpTown();

async function showFreshTablet(prepare) {
  const tablet = createTablet();
  prepare?.(tablet);
  await tablet.launch();
  await tablet.signIn(council, 'anna');
  showApp(tablet);
  return tablet;
}

async function showAfterDownloadsFailed(path) {
  await council.setFaults([{ path, fault: 'corrupt' }]);
  const tablet = await syncedTablet(council);
  for (const minutes of [1, 1, 5]) {
    tablet.adapters.clock.advance(minutes * MINUTE);
    await tablet.services.downloads.whenIdle();
  }
  await council.setFaults([]);
  showApp(tablet);
}

describe('First Sync', () => {
  test('can be cancelled and continued', async () => {
    await council.setFaults([{ path: '/sync', fault: 'hang' }]);
    await showFreshTablet();
    await tap('Cancel');
    await screen.findByText('Cancelled. What has arrived is kept.');

    await council.setFaults([]);
    await tap('Continue');
    expect(await screen.findByText(NEXT_MEETING.title)).toBeVisible();
  });

  test('says when the server does not answer', async () => {
    await council.setFaults([{ path: '/sync', fault: 'unavailable' }]);
    await showFreshTablet();
    expect(await screen.findByText(/^Server unreachable/)).toBeVisible();
  });

  test('on mobile data it names the size, and downloads once the member agrees', async () => {
    await showFreshTablet((tablet) => tablet.adapters.network.set(MOBILE_DATA));
    await screen.findByText(/Your papers come to [1-9]\d* kB/);
    await tap('Download now');
    expect(await screen.findByText('Ready offline')).toBeVisible();
  });

  test('a banner says when downloads have stopped for lack of space', async () => {
    await showFreshTablet((tablet) => Object.assign(tablet.disk, { freeBytes: 400e6 }));
    expect(await screen.findByText(/Less than 500 MB free/)).toBeVisible();
  });
});

describe('the sync strip', () => {
  test('opens a list of the notes that wait, and says why', async () => {
    const tablet = await syncedTablet(council);
    tablet.goOffline();
    await writeNoteOnMap(tablet, 'Ask about lamps');
    showApp(tablet);
    await tap('Offline · 1 note waiting to be sent');
    expect(await screen.findByText('Ask about lamps')).toBeVisible();
    expect(screen.getByText(/^The tablet is offline/)).toBeVisible();
  });

  test('leads to Retry for a download that has failed', async () => {
    await showAfterDownloadsFailed('/documents/map/file');
    await tap('1 download failed');
    await tap('Retry');
    await tap('Back');
    expect(await screen.findByText('Ready offline')).toBeVisible();
  });

  test('says which item and meeting a failed paper belongs to', async () => {
    await showAfterDownloadsFailed('/documents/map/file');
    await tap('1 download failed');
    expect(await screen.findByText(`Item 1 · ${NEXT_MEETING.title}`)).toBeVisible();
  });

  test('leads to one button that retries every failed download', async () => {
    await showAfterDownloadsFailed('/documents/(map|summons)/file');
    await tap('2 downloads failed');
    await tap('Retry all downloads');
    await tap('Back');
    expect(await screen.findByText('Ready offline')).toBeVisible();
  });

  test('makes way for the list that it opens', async () => {
    const tablet = await syncedTablet(council);
    tablet.goOffline();
    showApp(tablet);
    await tap('Offline');
    await screen.findByText('Nothing to send');
    expect(screen.queryByRole('button', { name: 'Offline' })).toBeNull();
  });

  test('shows a failure of background work', async () => {
    const tablet = await syncedTablet(council);
    tablet.services.reportProblem(new Error('disk I/O error'));
    showApp(tablet);
    await tap('Something went wrong');
    expect(await screen.findByText(/disk I\/O error/)).toBeVisible();
  });
});
