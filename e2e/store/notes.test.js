import { callServer, logIn, noteOn } from '@margenda/dev/testing/council/client.js';
import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import {
  idsIn,
  paperOf,
  rowOf,
  settle,
  until,
  writeNote,
} from '@margenda/dev/testing/inspectTablet.js';
import { syncedTablet, syncFully } from '@margenda/dev/testing/town.js';
import { DAY, SECOND } from '@margenda/mobile/src/config/time.js';
import { pathsAskedOf, setUpCouncil, whileInFlight, withdrawn, withMember } from './support.js';

const council = setUpCouncil();
const WITHOUT_SUMMONS = { meetings: [withdrawn('next')] };

const noteOf = (tablet, id) => rowOf(tablet, 'notes', id);
const allSent = (tablet) => until(() => tablet.state.uploads.get().pendingNotes === 0);

async function textsOnServer() {
  const rows = await (
    await syncedTablet(council)
  ).rows('SELECT text FROM notes WHERE NOT deleted ORDER BY text');
  return rows.map((row) => row.text);
}

describe('a note is sent', () => {
  test('by itself, once, when the typing pauses', async () => {
    const tablet = await syncedTablet(council);
    await council.requests();
    const id = await writeNote(tablet, 'map', '');
    await Promise.all(['W', 'Wh', 'Why'].map((text) => tablet.services.notes.edit(id, { text })));

    tablet.adapters.clock.advance(2 * SECOND);
    await allSent(tablet);

    expect(await pathsAskedOf(council)).toEqual([`/notes/${id}`]);
    expect(await textsOnServer()).toEqual(['Why']);
  });

  test('on reconnecting, after it has waited through a restart', async () => {
    const tablet = await syncedTablet(council);
    tablet.goOffline();
    await writeNote(tablet, 'map', 'Written offline');
    await tablet.restart();
    expect(tablet.state.uploads.get().pendingNotes).toBe(1);

    tablet.goOnline();
    await allSent(tablet);

    expect(await textsOnServer()).toEqual(['Written offline']);
  });

  test('though the tablet is too full for downloads', async () => {
    const tablet = await syncedTablet(council);
    tablet.disk.freeBytes = 100e6;
    await writeNote(tablet, 'map', 'Still goes');
    await syncFully(tablet);
    expect(await textsOnServer()).toEqual(['Still goes']);
  });

  test.each([
    ['503', 'unavailable'],
    ['a hotspot’s login page', 'portal'],
    ['a reply without the note', { status: 200, body: { ok: true } }],
    ['a busy server', { status: 429, body: { code: 'too_many_attempts' } }],
  ])('again after %s', async (_what, fault) => {
    const tablet = await syncedTablet(council);
    await council.setFaults([{ path: '/notes', fault, times: 1 }]);
    await writeNote(tablet, 'map', 'Second try');
    tablet.adapters.clock.advance(2 * SECOND);
    await until(async () =>
      (await pathsAskedOf(council)).some((path) => path.startsWith('/notes')),
    );

    await until(() => {
      tablet.adapters.clock.advance(SECOND);
      return tablet.state.uploads.get().pendingNotes === 0;
    });

    expect(await textsOnServer()).toEqual(['Second try']);
  });

  test('again when the server is restored from a backup that lacks it', async () => {
    const backup = await council.backup();
    const tablet = await syncedTablet(council);
    await writeNote(tablet, 'map', 'After the backup');
    await syncFully(tablet);

    await council.restore(backup);
    await syncFully(tablet);

    expect(await textsOnServer()).toEqual(['After the backup']);
  });
});

describe('the last action stands when a note', () => {
  test.each([
    ['is edited', (notes, id) => notes.edit(id, { text: 'Second' }), ['Second']],
    ['is deleted', (notes, id) => notes.remove(id), []],
  ])('%s while its upload is in flight', async (_what, act, texts) => {
    const tablet = await syncedTablet(council);
    const id = await writeNote(tablet, 'map', 'First');
    whileInFlight(tablet, '/notes', () => act(tablet.services.notes, id));

    await tablet.services.uploads.send();
    await syncFully(tablet);

    expect(await textsOnServer()).toEqual(texts);
    expect(await noteOf(tablet, id)).toMatchObject({ text: texts[0] ?? '', syncState: 'synced' });
  });

  test('is un-shared while its sharing is in flight', async () => {
    const tablet = await syncedTablet(council);
    const id = await writeNote(tablet, 'map', 'Better not');
    await tablet.services.notes.setShared(id, true);
    whileInFlight(tablet, '/notes', () => tablet.services.notes.setShared(id, false));

    await tablet.services.uploads.send();
    await syncFully(tablet);

    expect(await idsIn(await syncedTablet(council, 'ben'), 'notes')).toEqual([]);
  });

  test('is edited after the server’s answer was lost, with no conflict copy', async () => {
    const tablet = await syncedTablet(council);
    await council.setFaults([{ path: '/notes', fault: 'dropAnswer', times: 1 }]);
    const id = await writeNote(tablet, 'map', 'First');
    await tablet.services.uploads.send();

    await tablet.services.notes.edit(id, { text: 'Second' });
    await syncFully(tablet);

    expect(await textsOnServer()).toEqual(['Second']);
  });

  test('is typed on while a sync brings its earlier text', async () => {
    const tablet = await syncedTablet(council);
    const id = await writeNote(tablet, 'map', 'Half');
    await tablet.services.uploads.send();
    whileInFlight(tablet, '/sync', () =>
      tablet.services.notes.edit(id, { text: 'Half typed', replacing: 'Half' }),
    );

    await syncFully(tablet);

    expect(await tablet.rows('SELECT text FROM notes')).toEqual([{ text: 'Half typed' }]);
  });
});

describe('a note that the server refuses', () => {
  async function tabletWithRefusedNote() {
    const tablet = await syncedTablet(council);
    const backup = await council.backup();
    await council.publish(WITHOUT_SUMMONS);
    const id = await writeNote(tablet, 'summons', 'Refused');
    await writeNote(tablet, 'minutes', 'Accepted');
    await syncFully(tablet);
    return { tablet, id, backup };
  }

  test('is kept with the reason and no longer counts as pending, and the others are sent', async () => {
    const { tablet, id } = await tabletWithRefusedNote();
    expect(await noteOf(tablet, id)).toMatchObject({
      text: 'Refused',
      syncState: 'refused',
      refusal: 'not_found',
    });
    expect(tablet.state.uploads.get()).toMatchObject({ pendingNotes: 0, refusedNotes: 1 });
    expect(await textsOnServer()).toEqual(['Accepted']);
  });

  test('is sent with a later sync, once its paper is back', async () => {
    const { tablet, backup } = await tabletWithRefusedNote();
    await council.restore(backup);
    await syncFully(tablet);
    expect(await textsOnServer()).toEqual(['Accepted', 'Refused']);
  });

  test('stops asking for attention once the member deletes it', async () => {
    const { tablet, id } = await tabletWithRefusedNote();
    await tablet.services.notes.remove(id);
    await syncFully(tablet);
    expect(tablet.state.uploads.get()).toMatchObject({ pendingNotes: 0, refusedNotes: 0 });
  });

  test.each([
    ['with a fault of its own', { status: 500, body: { code: 'server_error' } }],
    ['through a firewall that objects to its words', { status: 403, body: 'Forbidden' }],
  ])('%s holds up no other', async (_how, fault) => {
    const tablet = await syncedTablet(council);
    tablet.goOffline();
    const id = await writeNote(tablet, 'map', 'Trips the server');
    await writeNote(tablet, 'map', 'Harmless');
    await council.setFaults([{ path: id, fault }]);

    tablet.goOnline();
    await settle(tablet);

    expect(await textsOnServer()).toEqual(['Harmless']);
    expect(await noteOf(tablet, id)).toMatchObject({ syncState: 'local' });
  });
});

describe('a shared note', () => {
  async function shareWithBen(documentId) {
    const anna = await syncedTablet(council);
    const id = await writeNote(anna, documentId, 'For the group', { quote: 'Some words' });
    await anna.services.notes.setShared(id, true);
    await writeNote(anna, documentId, 'For myself');
    await syncFully(anna);
    return { anna, ben: await syncedTablet(council, 'ben'), id };
  }

  test('reaches the group with its author’s name, unlike a private one', async () => {
    const { ben } = await shareWithBen('map');
    expect(await ben.rows('SELECT text, authorName, isOwn FROM notes')).toEqual([
      { text: 'For the group', authorName: 'Anna Adler', isOwn: 0 },
    ]);
  });

  test('cannot be changed by its reader, on the tablet or at the server', async () => {
    const { ben, id } = await shareWithBen('map');
    const { sessionToken: token } = (await logIn(council.url, 'ben', PASSWORD)).body;
    const body = noteOn(await paperOf(ben, 'map'));

    await expect(ben.services.notes.edit(id, { text: 'Mine now' })).rejects.toMatchObject({
      code: 'not_found',
    });
    const reply = await callServer(council.url, `/notes/${id}`, { method: 'PUT', token, body });

    expect(reply.body).toEqual({ code: 'not_found', message: 'Not found.' });
    expect(await textsOnServer()).toEqual(['For myself', 'For the group']);
  });

  test.each([
    ['it is un-shared', ({ anna, id }) => anna.services.notes.setShared(id, false)],
    ['it is deleted', ({ anna, id }) => anna.services.notes.remove(id)],
    ['the reader leaves the group', () => council.publish(withMember('ben', { groupId: null }))],
    ['its paper is withdrawn', () => council.publish(WITHOUT_SUMMONS)],
  ])('leaves the reader’s tablet when %s', async (_what, act) => {
    const { anna, ben, id } = await shareWithBen('summons');
    expect(await idsIn(ben, 'notes')).toEqual([id]);

    await act({ anna, id });
    await syncFully(anna);
    await syncFully(ben);

    expect(await idsIn(ben, 'notes')).toEqual([]);
  });

  test('can be un-shared though the clock was a year ahead when it was shared', async () => {
    const anna = await syncedTablet(council);
    const id = await writeNote(anna, 'map', 'For the group');
    anna.adapters.clock.setWrongBy(365 * DAY);
    await anna.services.notes.setShared(id, true);
    await anna.services.uploads.send();
    await syncFully(anna);

    await anna.services.notes.setShared(id, false);
    await syncFully(anna);

    expect(await idsIn(await syncedTablet(council, 'ben'), 'notes')).toEqual([]);
  });

  test('on a non-public paper never reaches a colleague outside that body', async () => {
    await council.publish(withMember('ben', { bodyIds: [] }));
    const { ben } = await shareWithBen('valuation');
    expect(await idsIn(ben, 'notes')).toEqual([]);
  });
});

test('when a paper is withdrawn, the typed text stays, and its quote and title go', async () => {
  const tablet = await syncedTablet(council);
  const id = await writeNote(tablet, 'valuation', 'Far too cheap', { quote: 'worth a million' });
  await syncFully(tablet);

  await council.publish(WITHOUT_SUMMONS);
  await syncFully(tablet);
  await council.resync();
  await syncFully(tablet);

  expect(await noteOf(tablet, id)).toMatchObject({
    text: 'Far too cheap',
    quote: null,
    documentTitle: null,
  });
});

test('a note takes 4,000 characters, and one more is refused without harm', async () => {
  const tablet = await syncedTablet(council);
  const longest = '🌳'.repeat(4000);
  const id = await writeNote(tablet, 'map', longest);

  await expect(tablet.services.notes.edit(id, { text: `${longest}!` })).rejects.toMatchObject({
    code: 'text_too_long',
  });
  await syncFully(tablet);

  expect(await textsOnServer()).toEqual([longest]);
});

test.each([
  ['half an emoji', '\ud83c'],
  ['a null character', '\0'],
])('typing on after pasting %s loses nothing and makes no conflict copy', async (_what, odd) => {
  const tablet = await syncedTablet(council);
  const pasted = `Oak${odd}`;
  const id = await writeNote(tablet, 'map', pasted);

  await tablet.services.notes.edit(id, { text: `${pasted} trees`, replacing: pasted });
  await syncFully(tablet);

  expect(await textsOnServer()).toEqual(['Oak\ufffd trees']);
});

test('a highlight dragged past the edge of the page is still accepted', async () => {
  const tablet = await syncedTablet(council);
  const id = await writeNote(tablet, 'map', '', {
    type: 'highlight',
    rect: { x: -0.01, y: 0, w: 1.02, h: 1 },
  });
  await syncFully(tablet);
  expect(await noteOf(tablet, id)).toMatchObject({ syncState: 'synced' });
});

test('a quote too long for a note is sent shortened, and says so', async () => {
  const tablet = await syncedTablet(council);
  const id = await writeNote(tablet, 'map', '', { quote: 'x'.repeat(9000) });
  await syncFully(tablet);
  expect(await noteOf(tablet, id)).toMatchObject({
    syncState: 'synced',
    quote: `${'x'.repeat(3999)}…`,
  });
});
