import { existsSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { drag, findOnPage, pointOf, showViewer } from '@margenda/dev/testing/driveViewer.js';
import { tap } from '@margenda/dev/testing/showApp.js';
import { pageViews } from '@margenda/dev/testing/stand-ins/views.js';
import {
  CYCLE_PATH_DRAFT,
  NEXT_MEETING,
  setUpTown,
  syncedTablet,
  syncFully,
} from '@margenda/dev/testing/town.js';
import { screen, waitFor } from '@testing-library/react-native';
import { HOUR } from '../../config/time.js';
import { pathOf, SCRATCH_FOLDER } from '../../services/offline/paths.js';
import { THUMBNAIL_SIDE } from '../../services/viewer/thumbnails.js';

const council = setUpTown();

const [PROPOSAL] = CYCLE_PATH_DRAFT.documents;
const NO_FILES = [{ path: '/file$', fault: 'unavailable' }];

const publishProposal = (document) =>
  council.publish({ drafts: [{ ...CYCLE_PATH_DRAFT, documents: [document] }] });
const publishBudget = (pageCount) => {
  const budget = { id: 'budget', title: 'Budget', pages: Array(pageCount).fill('') };
  return council.publish({
    meetings: [{ ...NEXT_MEETING, documents: [...NEXT_MEETING.documents, budget] }],
  });
};

async function read(tablet, documentId, page = 1) {
  await showViewer(tablet, { meetingId: 'next', documentId, page });
  const [view] = await findOnPage('page-view', documentId, page);
  return view.props.uri;
}

async function storedFileOf(tablet, documentId) {
  const [file] = await tablet.rows(
    'SELECT files.* FROM files JOIN documents ON storedChecksum = files.checksum WHERE id = ?',
    [documentId],
  );
  return fileURLToPath(tablet.adapters.files.uriOf(pathOf(file)));
}

async function lock(tablet) {
  tablet.adapters.clock.advance(2 * HOUR);
  await screen.findByText('Margenda is locked');
}

describe('memory', () => {
  test('a fling through 2,000 pages stays within the budget of live views, and Back leaves none', async () => {
    await publishBudget(2000);
    await read(await syncedTablet(council), 'budget');
    for (const velocityY of [-3000, -50_000, -50_000_000]) {
      const loadCount = pageViews.history.length;
      await drag({ x: 600, y: 700 }, { x: 600, y: 100 }, { velocityY });
      await waitFor(() => expect(pageViews.history.length).toBeGreaterThan(loadCount));
    }
    await findOnPage('page-view', 'valuation', 1);
    await tap('Back');

    await waitFor(() => expect(pageViews.live.size).toBe(0));
    const mostAtOnce = (isOfKind) =>
      Math.max(...pageViews.history.map((live) => live.filter(isOfKind).length));
    expect(mostAtOnce(({ height }) => height > THUMBNAIL_SIDE)).toBeLessThanOrEqual(5);
    expect(mostAtOnce(({ height }) => height <= THUMBNAIL_SIDE)).toBeLessThanOrEqual(8);
    expect(pageViews.history.length).toBeLessThan(100);
  });

  test('scrolling, rotating and taking a tool never make a page load its file again', async () => {
    const uri = await read(await syncedTablet(council), 'proposal', 2);
    const loads = () =>
      new Set(
        pageViews.history
          .flat()
          .filter((view) => view.uri === uri && view.page === 2 && view.height > THUMBNAIL_SIDE),
      );
    await drag({ x: 600, y: 500 }, { x: 600, y: 400 });
    await tap('Rotate');
    await tap('Rotate the whole document');
    await tap('Highlight');
    await screen.findByText(/Drag over the text/);
    expect(loads().size).toBe(1);
  });

  test('a 200 MB file is handed to the page view by its path, and never read', async () => {
    const tablet = await syncedTablet(council);
    const file = await storedFileOf(tablet, 'summons');
    truncateSync(file, 200e6);
    const openForReading = jest.spyOn(tablet.adapters.files, 'openForReading');
    await showViewer(tablet, { documentId: 'summons' });
    const [view] = await findOnPage('page-view', 'summons', 1);
    expect(fileURLToPath(view.props.uri)).toBe(file);
    expect(openForReading).not.toHaveBeenCalled();
  });
});

describe('a non-public paper', () => {
  test.each([
    ['the viewer closes', () => tap('Back')],
    ['the app locks', lock],
    ['the member leaves the app', (tablet) => tablet.adapters.appState.set('background')],
  ])('when %s, no plain copy remains, and the stored file does', async (_event, leave) => {
    const tablet = await syncedTablet(council);
    const copy = fileURLToPath(await read(tablet, 'valuation'));
    expect(existsSync(copy)).toBe(true);
    await leave(tablet);
    await waitFor(() =>
      expect(readdirSync(path.join(tablet.disk.folder, 'files', SCRATCH_FOLDER))).toEqual([]),
    );
    expect(existsSync(copy)).toBe(false);
    expect(existsSync(await storedFileOf(tablet, 'valuation'))).toBe(true);
    await waitFor(() => expect(pageViews.live.size).toBe(0));
  });

  test('the paper is drawn again when the member returns to the app', async () => {
    const tablet = await syncedTablet(council);
    const copy = fileURLToPath(await read(tablet, 'valuation'));
    tablet.adapters.appState.set('background');
    await waitFor(() => expect(existsSync(copy)).toBe(false));
    tablet.adapters.appState.set('active');
    const [view] = await findOnPage('page-view', 'valuation', 1);
    expect(existsSync(fileURLToPath(view.props.uri))).toBe(true);
  });

  test('a paper that becomes non-public while it is read stays readable, and is marked', async () => {
    const tablet = await syncedTablet(council);
    const publicUri = await read(tablet, 'proposal');
    await publishProposal({ ...PROPOSAL, isPublic: false });
    await syncFully(tablet);
    await screen.findByText('Non-public');
    await tap('Report on the cycle path, page 3');
    await waitFor(async () =>
      expect((await findOnPage('page-view', 'proposal', 3))[0].props.uri).not.toBe(publicUri),
    );
  });
});

describe('a sync while reading', () => {
  test('a paper that is replaced by a shorter one shows a notice and its new last page', async () => {
    const tablet = await syncedTablet(council);
    const oldUri = await read(tablet, 'proposal', 3);
    await publishProposal({ ...PROPOSAL, pages: ['Shorter.', 'The end.'] });
    await syncFully(tablet);
    await screen.findByText(/“Report on the cycle path” has been replaced/);
    expect(screen.getByText('Page 2 of 2')).toBeVisible();
    const [view] = await findOnPage('page-view', 'proposal', 2);
    expect(view.props.uri).not.toBe(oldUri);
  });

  test('a paper that is withdrawn gives way to a notice and the next paper', async () => {
    const tablet = await syncedTablet(council);
    await read(tablet, 'proposal', 3);
    await publishProposal({ id: 'proposal', withdrawn: true });
    await syncFully(tablet);
    await screen.findByText('“Report on the cycle path” has been withdrawn.');
    expect(screen.getByRole('heading', { name: 'Map of the route' })).toBeVisible();
    expect(screen.getByText('Page 1 of 1')).toBeVisible();
  });

  test('a meeting that is withdrawn says so', async () => {
    const tablet = await syncedTablet(council);
    await read(tablet, 'summons');
    await council.publish({ meetings: [{ id: 'next', withdrawn: true }] });
    await syncFully(tablet);
    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  test('until its new version arrives, a paper stays readable and is marked as outdated', async () => {
    const tablet = await syncedTablet(council);
    await read(tablet, 'proposal', 3);
    await publishProposal({ ...PROPOSAL, pages: ['Shorter.'] });
    await council.setFaults(NO_FILES);
    await syncFully(tablet);
    await screen.findByText('Outdated on this tablet');
    expect(screen.getByText('Page 3 of 3')).toBeVisible();
  });

  test('reading an outdated paper does not mark it as seen', async () => {
    const tablet = await syncedTablet(council);
    await publishProposal({ ...PROPOSAL, pages: ['A version that the member has not opened.'] });
    await syncFully(tablet);
    await publishProposal({ ...PROPOSAL, pages: ['Shorter.'] });
    await council.setFaults(NO_FILES);
    await syncFully(tablet);
    await read(tablet, 'proposal');
    expect(await tablet.rows("SELECT seenAt FROM documents WHERE id = 'proposal'")).toEqual([
      { seenAt: null },
    ]);
  });
});

describe('a paper that is not on the tablet', () => {
  async function tabletWithoutBudget() {
    const tablet = await syncedTablet(council);
    await publishBudget(300);
    await council.setFaults([{ path: '/file$', fault: 'corrupt' }]);
    await syncFully(tablet);
    await council.setFaults([]);
    return tablet;
  }

  test('it holds its place, and cannot be downloaded offline', async () => {
    const tablet = await tabletWithoutBudget();
    tablet.goOffline();
    await showViewer(tablet, { meetingId: 'next', documentId: 'budget' });
    await screen.findByText('Not available offline');
    expect(screen.getByLabelText('Download')).toBeDisabled();
  });

  test('Download brings it into its place', async () => {
    await showViewer(await tabletWithoutBudget(), { meetingId: 'next', documentId: 'budget' });
    await tap('Download');
    expect(await screen.findByText('Page 1 of 300')).toBeVisible();
  });

  test('when it arrives just above, the page being read does not move', async () => {
    const tablet = await tabletWithoutBudget();
    await read(tablet, 'proposal');
    await drag({ x: 600, y: 400 }, { x: 600, y: 500 });
    const before = pointOf('proposal', 1, { x: 0, y: 0 });
    await tablet.services.downloads.request('budget');
    await findOnPage('page-view', 'budget', 300);
    expect(pointOf('proposal', 1, { x: 0, y: 0 })).toEqual(before);
  });
});

describe('a file that cannot be drawn', () => {
  async function readDamagedSummons() {
    const tablet = await syncedTablet(council);
    writeFileSync(await storedFileOf(tablet, 'summons'), 'ruined', { flag: 'r+' });
    await showViewer(tablet, { meetingId: 'next', documentId: 'summons' });
    await screen.findByText('This paper cannot be shown');
  }

  test('the rest of the meeting still reads', async () => {
    await readDamagedSummons();
    await tap('Next page');
    expect(await findOnPage('page-view', 'proposal', 1)).toHaveLength(1);
  });

  test('"Download again" mends it', async () => {
    await readDamagedSummons();
    await tap('Download again');
    await waitFor(async () => {
      const [view] = await findOnPage('page-view', 'summons', 1);
      expect(readFileSync(fileURLToPath(view.props.uri), 'latin1')).toMatch(/^%PDF/);
    });
  });
});

test('the screen stays awake while the member reads, until the app locks', async () => {
  const tablet = await syncedTablet(council);
  await read(tablet, 'summons');
  expect(tablet.adapters.screen.keptAwakeBy).toContain('viewer');
  await lock(tablet);
  await waitFor(() => expect(tablet.adapters.screen.keptAwakeBy).not.toContain('viewer'));
});

test('a new paper counts as seen once the reader rests on it', async () => {
  const tablet = await syncedTablet(council);
  await publishBudget(2);
  await syncFully(tablet);
  const unseen = () => tablet.rows('SELECT id FROM documents WHERE novelty IS NOT NULL');
  await read(tablet, 'summons');
  expect(await unseen()).toContainEqual({ id: 'budget' });
  await tap('Next page');
  await waitFor(async () => expect(await unseen()).not.toContainEqual({ id: 'budget' }));
});
