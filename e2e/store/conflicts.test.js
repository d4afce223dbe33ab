import { idsIn, settle, writeNote } from '@margenda/dev/testing/inspectTablet.js';
import { syncedTablet, syncFully } from '@margenda/dev/testing/town.js';
import { DAY, HOUR, MINUTE } from '@margenda/mobile/src/config/time.js';
import { createNoteDraft } from '@margenda/mobile/src/services/notes/noteDraft.js';
import { setUpCouncil } from './support.js';

const council = setUpCouncil();
const LEADS = [
  ['an hour', HOUR],
  ['a year', 365 * DAY],
];

// Anna's two tablets. Both are offline, and have her one note.
let home;
let office;
let noteId;
let elapsed;

beforeEach(async () => {
  home = await syncedTablet(council);
  noteId = await writeNote(home, 'map', 'Original');
  await syncFully(home);
  office = await syncedTablet(council);
  home.goOffline();
  office.goOffline();
  elapsed = 0;
});

async function aMinuteLater() {
  elapsed += MINUTE;
  for (const tablet of [home, office]) {
    tablet.adapters.clock.advance(MINUTE);
    await settle(tablet);
  }
  await council.setTime(Date.now() + elapsed);
}

async function type(tablet, text) {
  await tablet.services.notes.edit(noteId, { text });
  await aMinuteLater();
}

async function connect(...tablets) {
  for (const tablet of tablets) {
    tablet.goOnline();
    await settle(tablet);
    tablet.goOffline();
  }
}

/** `note` is the text of the note itself, and `copies` are those of its conflict copies. */
async function expectOnBoth({ note, copies = [] }) {
  const expected = [
    ...(note ? [{ text: note, conflict: 0 }] : []),
    ...copies.map((text) => ({ text, conflict: 1 })),
  ];
  for (const tablet of [home, office]) {
    expect(
      await tablet.rows(
        'SELECT text, conflict FROM notes WHERE NOT deleted ORDER BY conflict, text',
      ),
    ).toEqual(expected);
    expect(tablet.state.uploads.get().pendingNotes).toBe(0);
  }
}

test('edits made one after the other leave no conflict copy', async () => {
  await type(home, 'First');
  await connect(home, office);
  await type(office, 'Second');
  await connect(office, home);
  await expectOnBoth({ note: 'Second' });
});

describe('of two edits made apart', () => {
  test.each([
    ['the earlier', () => [home, office, home]],
    ['the later', () => [office, home, office]],
  ])('the later wins and the other is kept once, when %s arrives first', async (_which, order) => {
    await type(home, 'Earlier');
    await type(office, 'Later');
    await connect(...order());
    await expectOnBoth({ note: 'Later', copies: ['Earlier'] });
  });

  test('the loser is kept once, though answers are lost and the server is restored', async () => {
    await type(home, 'Earlier');
    await type(office, 'Later');
    await connect(home);
    const backup = await council.backup();
    await council.setFaults([{ path: '/notes', fault: 'dropAnswer', times: 2 }]);
    await connect(office, office);
    await council.restore(backup);
    await connect(home, office, office, home);
    await expectOnBoth({ note: 'Later', copies: ['Earlier'] });
  });

  test('the conflict is also settled by an upload alone, with no sync before it', async () => {
    office.goOnline();
    await settle(office);
    await type(home, 'Earlier');
    await connect(home);
    await office.services.notes.edit(noteId, { text: 'Later' });

    await office.services.uploads.send();
    await connect(home);

    await expectOnBoth({ note: 'Later', copies: ['Earlier'] });
  });

  test('the same text leaves no copy', async () => {
    await type(home, 'Same');
    await type(office, 'Same');
    await connect(home, office, home);
    await expectOnBoth({ note: 'Same' });
  });

  test('the losing text of a shared note stays private', async () => {
    await home.services.notes.setShared(noteId, true);
    await connect(home, office);
    await type(home, 'Earlier');
    await type(office, 'Later');
    await connect(home, office);
    expect(await idsIn(await syncedTablet(council, 'ben'), 'notes')).toEqual([noteId]);
  });
});

describe('a text edited offline survives a deletion on the other tablet', () => {
  test('as the note, if it was typed later', async () => {
    await home.services.notes.remove(noteId);
    await aMinuteLater();
    await type(office, 'Edited');
    await connect(home, office, home);
    await expectOnBoth({ note: 'Edited' });
  });

  test('as a conflict copy, if it was typed earlier', async () => {
    await type(office, 'Edited');
    await home.services.notes.remove(noteId);
    await connect(home, office, home);
    await expectOnBoth({ copies: ['Edited'] });
  });
});

test('a later edit on a tablet that still thinks the note shared does not share it again', async () => {
  await home.services.notes.setShared(noteId, true);
  await connect(home, office);
  await home.services.notes.setShared(noteId, false);
  await aMinuteLater();
  await type(office, 'Private thoughts');

  await connect(home, office, home);

  await expectOnBoth({ note: 'Private thoughts' });
  expect(await idsIn(await syncedTablet(council, 'ben'), 'notes')).toEqual([]);
});

describe('in an editor that was open when the other tablet’s change arrived', () => {
  test('typing on keeps the text that the member never saw', async () => {
    await type(office, 'From the office');
    await connect(office, home);
    await home.services.notes.edit(noteId, { text: 'Original!', replacing: 'Original' });
    await connect(home, office);
    await expectOnBoth({ note: 'Original!', copies: ['From the office'] });
  });

  test('deleting keeps the text that the member never saw', async () => {
    const draft = createNoteDraft(home.services.notes, { id: noteId, text: 'Original' });
    await type(office, 'From the office');
    await connect(office, home);
    await draft.remove();
    await connect(home, office);
    await expectOnBoth({ copies: ['From the office'] });
  });

  test('typing on brings a deleted note back', async () => {
    await office.services.notes.remove(noteId);
    await connect(office, home);
    await home.services.notes.edit(noteId, { text: 'Original!', replacing: 'Original' });
    await connect(home, office);
    await expectOnBoth({ note: 'Original!' });
  });
});

describe.each(LEADS)('with one clock %s ahead, the edit really made later wins', (_lead, lead) => {
  test('when the clock was wrong at the last sync', async () => {
    home.adapters.clock.setWrongBy(lead);
    await connect(home);
    await type(home, 'Earlier');
    await type(office, 'Later');
    await connect(office, home, office);
    await expectOnBoth({ note: 'Later', copies: ['Earlier'] });
  });

  test.each([
    ['the earlier', () => home],
    ['the later', () => office],
  ])('when the clock behind %s edit was put forward offline', async (_which, wrongTablet) => {
    wrongTablet().adapters.clock.setWrongBy(lead);
    await type(home, 'Earlier');
    await type(office, 'Later');
    await connect(office, home, office);
    await expectOnBoth({ note: 'Later', copies: ['Earlier'] });
  });

  test('when the wrong time has already reached the server', async () => {
    home.goOnline();
    await settle(home);
    home.adapters.clock.setWrongBy(lead);
    await home.services.notes.edit(noteId, { text: 'Earlier' });
    await home.services.uploads.send();
    home.goOffline();
    await aMinuteLater();
    await type(office, 'Later');

    await connect(office, home);

    await expectOnBoth({ note: 'Later', copies: ['Earlier'] });
  });
});
