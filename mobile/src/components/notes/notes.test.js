import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import {
  drag,
  findOnPage,
  HIDDEN_TOO,
  highlight,
  layOutViewer,
  pointOf,
  showViewer,
  tapAt,
  writeMarginNote,
} from '@margenda/dev/testing/driveViewer.js';
import { showApp, tap, typeInto } from '@margenda/dev/testing/showApp.js';
import {
  CYCLE_PATH_DRAFT,
  setUpTown,
  syncedTablet,
  syncFully,
  TOWN,
} from '@margenda/dev/testing/town.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { HOUR } from '../../config/time.js';

const council = setUpTown();

const [PROPOSAL] = CYCLE_PATH_DRAFT.documents;
const FIRST_LINE = 'The council is asked to build a cycle path.';
const BLANK_SPOT = { x: 0.5, y: 0.25 };

const publishProposal = (document) =>
  council.publish({ drafts: [{ ...CYCLE_PATH_DRAFT, documents: [document] }] });
const field = () => screen.getByLabelText('Note text');

const expectStored = (tablet, notes) =>
  waitFor(async () =>
    expect(
      await tablet.rows('SELECT * FROM notes WHERE NOT deleted ORDER BY conflict'),
    ).toMatchObject(notes),
  );

async function read(tablet) {
  await showViewer(tablet, { meetingId: 'next', documentId: 'proposal' });
  await findOnPage('page-view', 'proposal', 1);
  return tablet;
}

async function tabletWithNote(fields, username = 'anna') {
  const tablet = await syncedTablet(council, username);
  const [{ checksum }] = await tablet.rows("SELECT checksum FROM documents WHERE id = 'proposal'");
  const note = {
    documentId: 'proposal',
    documentChecksum: checksum,
    page: 1,
    type: 'margin',
    rect: null,
    color: 'yellow',
  };
  const id = await tablet.services.notes.create({ ...note, text: 'Who pays?', ...fields });
  return { tablet, id };
}

describe('marking a page', () => {
  test('a highlight keeps the lines that it covers as its quote', async () => {
    const tablet = await read(await syncedTablet(council));
    await highlight('proposal', 1);
    await expectStored(tablet, [{ type: 'highlight', page: 1, quote: FIRST_LINE }]);
  });

  test('a highlight on a rotated page finds the same words', async () => {
    const tablet = await read(await syncedTablet(council));
    await tap('Rotate');
    await waitFor(() => expect(pointOf('proposal', 1, { x: 0, y: 0 }).x).toBeGreaterThan(1000));
    await highlight('proposal', 1);
    await expectStored(tablet, [{ quote: FIRST_LINE }]);
  });

  test('with the highlighter in hand, two fingers mark nothing', async () => {
    const tablet = await read(await syncedTablet(council));
    await tap('Highlight');
    await drag({ x: 600, y: 500 }, { x: 600, y: 400 }, { numberOfPointers: 2 });
    await tap('Done');
    await highlight('proposal', 1);
    await expectStored(tablet, [{ quote: FIRST_LINE }]);
  });

  test('an annotation is stored where it was placed, as it is typed', async () => {
    const tablet = await read(await syncedTablet(council));
    await tap('Annotation');
    await tapAt(pointOf('proposal', 1, BLANK_SPOT));
    await typeInto('Note text', 'Which spring?');
    await expectStored(tablet, [{ type: 'annotation', text: 'Which spring?' }]);
    const [{ rect }] = await tablet.rows('SELECT rect FROM notes');
    expect(JSON.parse(rect)).toMatchObject({ x: expect.closeTo(0.5), y: expect.closeTo(0.25) });
  });

  test('a margin note shows on its page and on its thumbnail', async () => {
    await read(await syncedTablet(council));
    await writeMarginNote('Who pays?');
    expect(await findOnPage('note-pin', 'proposal', 1)).toHaveLength(1);
    expect(screen.getByLabelText('Report on the cycle path, page 1 · 1 note')).toBeVisible();
  });

  test('a note that is left without a word is not kept', async () => {
    const tablet = await read(await syncedTablet(council));
    await tap('Margin note');
    await typeInto('Note text', 'W');
    await expectStored(tablet, [{ text: 'W' }]);
    await typeInto('Note text', '');
    await tap('Done');
    await screen.findByText('No notes yet');
    await expectStored(tablet, []);
  });

  test('a tap on a highlight lets the member change its colour', async () => {
    const tablet = await read(await syncedTablet(council));
    await highlight('proposal', 1);
    await tapAt(pointOf('proposal', 1, { x: 0.3, y: 0.065 }));
    await tap('Green', 'radio');
    await expectStored(tablet, [{ color: 'green' }]);
  });

  test('a highlight without text is deleted at once', async () => {
    const tablet = await read(await syncedTablet(council));
    await highlight('proposal', 1);
    await tap('Notes');
    await tap('Delete note');
    await expectStored(tablet, []);
  });

  test('a note with text is deleted only after a question', async () => {
    const tablet = await read((await tabletWithNote()).tablet);
    await tap('Notes');
    await tap('Edit note');
    await tap('Delete note');
    await screen.findByText('Delete this note?');
    await expectStored(tablet, [{ text: 'Who pays?' }]);
    await tap('Delete');
    await expectStored(tablet, []);
  });
});

describe('typing', () => {
  async function startTyping() {
    const { tablet, id } = await tabletWithNote();
    await syncFully(tablet);
    await read(tablet);
    await tap('Notes');
    await tap('Edit note');
    await typeInto('Note text', 'Who pays for');
    await expectStored(tablet, [{ text: 'Who pays for' }]);
    return { tablet, id };
  }

  // A native field keeps its caret for as long as it stays mounted and is handed the same text.
  test('a sync that replaces the paper leaves the text and the caret alone', async () => {
    const { tablet } = await startTyping();
    const before = field();
    await publishProposal({ ...PROPOSAL, pages: ['All new.'] });
    await syncFully(tablet);
    await screen.findByText('From an earlier version');
    expect(field() === before).toBe(true);
    expect(field()).toHaveDisplayValue('Who pays for');
  });

  test('an edit from the member’s other tablet neither disturbs the typing nor is lost', async () => {
    const { tablet, id } = await startTyping();
    await syncFully(tablet);
    const other = await syncedTablet(council);
    await other.services.notes.edit(id, { text: 'Ask the treasurer.' });
    await syncFully(other);
    await syncFully(tablet);
    expect(field()).toHaveDisplayValue('Who pays for');

    await typeInto('Note text', 'Who pays for it?');
    await tap('Done');
    await screen.findByText('Conflict copy');
    await expectStored(tablet, [{ text: 'Who pays for it?' }, { text: 'Ask the treasurer.' }]);
  });

  test('the lock leaves the text and the caret alone', async () => {
    const { tablet } = await startTyping();
    const before = field();
    tablet.adapters.clock.advance(2 * HOUR);
    await screen.findByText('Margenda is locked');
    await tablet.services.lock.unlockWithPassword(PASSWORD);
    expect((await screen.findByDisplayValue('Who pays for')) === before).toBe(true);
  });

  test('a failed save is shown, keeps the text, and can be tried again', async () => {
    const { tablet } = await startTyping();
    jest.spyOn(tablet.services.notes, 'edit').mockRejectedValueOnce(new Error('disk is full'));
    await typeInto('Note text', 'Who pays for it?');
    await screen.findByText('The latest change is not saved yet.');
    await tap('Retry');
    await expectStored(tablet, [{ text: 'Who pays for it?' }]);
  });

  test('a paste beyond the limit stays whole, and the member is told how much to cut', async () => {
    await startTyping();
    await typeInto('Note text', 'x'.repeat(4012));
    await screen.findByText(/12 characters too long/);
    expect(field().props).toMatchObject({ value: 'x'.repeat(4012) });
    expect(field().props.maxLength).toBeUndefined();
  });

  test.each(['Done', 'Back', 'Contents', 'Margin note'])(
    '"%s" asks before unsaved text is lost',
    async (button) => {
      await startTyping();
      await typeInto('Note text', 'x'.repeat(4012));
      await tap(button);
      await screen.findByText('Discard the unsaved text?');
      await tap('Cancel');
      expect(await screen.findByDisplayValue('x'.repeat(4012))).toBeVisible();
    },
  );

  if (Platform.OS === 'android') {
    test('Android’s Back button closes the panel before the viewer', async () => {
      await startTyping();
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await waitFor(() => expect(screen.queryAllByLabelText('Note text').length).toBe(0));
      expect(screen.getByText('Page 1 of 3')).toBeVisible();
    });
  }
});

describe('the panel', () => {
  test('a note in the list jumps to its page', async () => {
    await read((await tabletWithNote({ page: 3 })).tablet);
    await tap('Notes');
    await tap(/Who pays/);
    expect(await screen.findByText('Page 3 of 3')).toBeVisible();
  });

  test('the notes on the paper being read come first', async () => {
    await read((await tabletWithNote()).tablet);
    await tap('Map of the route, page 1');
    await screen.findByText('Page 1 of 1');
    await writeMarginNote('Who drew this?');
    const listed = screen.getAllByText(/^Who /).map(({ props }) => props.children);
    expect(listed).toEqual(['Who drew this?', 'Who pays?']);
  });

  test('a note is private until its switch is moved', async () => {
    const tablet = await read((await tabletWithNote()).tablet);
    await tap('Notes');
    const share = await screen.findByLabelText('Share with my group');
    await expectStored(tablet, [{ shared: 0 }]);
    fireEvent(share, 'valueChange', true);
    await expectStored(tablet, [{ shared: 1 }]);
  });

  test('a member without a group has no switch', async () => {
    await council.publish({ members: [{ ...TOWN.members[0], groupId: null }] });
    await read((await tabletWithNote()).tablet);
    await tap('Notes');
    await screen.findByText('Who pays?');
    expect(screen.queryByLabelText('Share with my group')).toBeNull();
  });

  test('a colleague’s note names its author and cannot be changed', async () => {
    const { tablet: bens, id } = await tabletWithNote({}, 'ben');
    await bens.services.notes.setShared(id, true);
    await syncFully(bens);
    await read(await syncedTablet(council));
    await tap('Notes');
    await screen.findByText('Shared by Ben Brandt');
    expect(screen.queryByLabelText(/Edit note|Delete note|Share with/)).toBeNull();
  });

  test('on a replaced paper, a highlight leaves the page and stays in the list with its quote', async () => {
    const tablet = await read(await syncedTablet(council));
    await highlight('proposal', 1);
    await publishProposal({ ...PROPOSAL, pages: ['Other words stand here now.'] });
    await syncFully(tablet);
    await screen.findByText(/has been replaced/);
    await tap('Notes');
    await screen.findByText('From an earlier version');
    expect(screen.getByText(FIRST_LINE)).toBeVisible();
    expect(screen.queryByTestId('highlight', HIDDEN_TOO)).toBeNull();
  });

  test('a note that the server refuses is kept, with the reason', async () => {
    const body = { code: 'invalid_request', message: 'No.' };
    await council.setFaults([{ path: '/notes/', fault: { status: 400, body } }]);
    const { tablet } = await tabletWithNote();
    await syncFully(tablet);
    await read(tablet);
    await tap('Notes');
    await screen.findByText(/The server could not accept this/);
    expect(screen.getByText('Who pays?')).toBeVisible();
  });
});

describe('My notes', () => {
  test('without notes, it says so', async () => {
    showApp(await syncedTablet(council), { location: '/notes' });
    expect(await screen.findByText('No notes yet')).toBeVisible();
  });

  test('a note opens the viewer in its meeting, at its page', async () => {
    showApp((await tabletWithNote({ page: 3 })).tablet, { location: '/notes' });
    await tap(/Who pays/);
    await layOutViewer();
    await screen.findByText('Page 3 of 3');
    await screen.findByText('Selected note');
    expect(screen.getByLabelText('Next page')).toBeEnabled();
  });

  test('typed text stays readable when its paper is withdrawn, and its quote does not', async () => {
    const { tablet } = await tabletWithNote({ quote: FIRST_LINE });
    await publishProposal({ id: 'proposal', withdrawn: true });
    await syncFully(tablet);
    showApp(tablet, { location: '/notes' });
    await screen.findByText('Paper no longer available');
    expect(screen.getByText('Who pays?')).toBeVisible();
    expect(screen.queryByText(FIRST_LINE)).toBeNull();
  });
});
