import { noteOn, withId } from '@margenda/dev/testing/council/client.js';
import { describeServers } from '@margenda/dev/testing/council/describeServers.js';
import { MAP_WITHDRAWN } from '@margenda/dev/testing/council/smallTown.js';

describeServers((council) => {
  let kitchen;
  let chamber;
  let map;
  let note;
  beforeEach(async () => {
    [kitchen, chamber] = await Promise.all(['anna', 'anna'].map(council.signIn));
    map = withId((await chamber.sync()).documents, 'map');
    note = noteOn(map);
  });

  test("a note reaches the member's other tablet exactly as it was written", async () => {
    const written = {
      ...note,
      type: 'highlight',
      rect: { x: 0.1, y: 1 / 3, w: 0.5, h: 0.025 },
      quote: 'The text',
      text: ` "Straße" 😀 \\ ? '; --\n\0<b>\ud83d`,
    };
    const expected = { ...written, authorId: kitchen.account.memberId, authorName: 'Anna Adler' };
    expect((await kitchen.putNote(written)).body).toEqual({ note: expected });
    expect((await chamber.sync()).notes).toEqual([expected]);
  });

  test('a note whose id is written in capitals comes back under that id', async () => {
    const id = 'C9CF938D-BDD3-4E99-9814-3CB1C6E57A7F';
    expect((await kitchen.putNote({ ...note, id })).body.note.id).toBe(id);
    expect((await chamber.sync()).notes).toMatchObject([{ id }]);
  });

  test('the time of a note can do without seconds', async () => {
    const { body } = await kitchen.putNote({ ...note, updatedAt: '2027-01-10T11:30+01:00' });
    expect(body.note.updatedAt).toBe('2027-01-10T10:30:00.000Z');
  });

  test('the server sets the author, whatever the tablet claims', async () => {
    const { body } = await kitchen.putNote({ ...note, authorId: 'ben', authorName: 'Ben' });
    expect(body.note).toMatchObject({
      authorId: kitchen.account.memberId,
      authorName: 'Anna Adler',
    });
  });

  test('sending a note again after a lost answer changes nothing', async () => {
    await kitchen.putNote(note);
    await chamber.sync();
    expect((await kitchen.putNote(note)).status).toBe(200);
    expect((await chamber.sync()).notes).toEqual([]);
  });

  test('an edit that builds on the stored note replaces it', async () => {
    await kitchen.putNote(note);
    await chamber.putNote({ ...note, text: 'Later', edits: { kitchen: 1, chamber: 1 } });
    expect((await kitchen.sync()).notes).toMatchObject([{ text: 'Later' }]);
  });

  test("of two edits at once, one is stored and the other gets the server's copy", async () => {
    await kitchen.putNote(note);
    const answers = await Promise.all([
      kitchen.putNote({ ...note, text: 'In the kitchen', edits: { kitchen: 2 } }),
      chamber.putNote({ ...note, text: 'In the chamber', edits: { kitchen: 1, chamber: 1 } }),
    ]);
    const [stored, refused] = answers.sort((one, other) => one.status - other.status);
    expect(stored.status).toBe(200);
    expect(refused).toMatchObject({
      status: 409,
      body: { code: 'note_conflict', note: stored.body.note },
    });
  });

  test('a deleted note still travels to its author, also in a full pass', async () => {
    await kitchen.putNote({ ...note, deleted: true });
    expect((await kitchen.sync()).notes).toMatchObject([{ id: note.id, deleted: true }]);
  });

  test('a note on a withdrawn paper is kept, and can still be edited', async () => {
    await kitchen.putNote(note);
    await council.publish(MAP_WITHDRAWN);
    await kitchen.putNote({ ...note, text: 'Still mine', edits: { kitchen: 2 } });
    expect((await kitchen.sync()).notes).toMatchObject([{ text: 'Still mine' }]);
  });

  test("a note under someone else's id changes nothing and reveals nothing", async () => {
    await kitchen.putNote(note);
    const ben = await council.signIn('ben');
    const { status, body } = await ben.putNote({ ...note, text: 'Mine', edits: { kitchen: 9 } });
    expect([status, body]).toEqual([404, { code: 'not_found', message: 'Not found.' }]);
    expect((await chamber.sync()).notes).toMatchObject([note]);
  });

  test('a note cannot be moved onto a paper that its author may not see', async () => {
    const ben = await council.signIn('ben');
    await ben.putNote(note);
    const moved = { ...note, documentId: 'secret-bids', edits: { kitchen: 2 } };
    expect((await ben.putNote(moved)).status).toBe(404);
  });

  test('a note that a restored backup lacks is taken again', async () => {
    const backup = await council.backup();
    await kitchen.putNote(note);
    await council.restore(backup);
    expect(await chamber.sync()).toMatchObject({ full: true, notes: [] });
    expect((await kitchen.putNote(note)).status).toBe(200);
  });

  test('4,000 characters fit, even when each is an emoji', async () => {
    expect((await kitchen.putNote({ ...note, text: '😀'.repeat(4000) })).status).toBe(200);
  });

  test('a note that does not fit is refused with the name of the field', async () => {
    const faults = {
      id: 'no-uuid',
      text: 'x'.repeat(4001),
      page: 0,
      type: 'pen',
      rect: { x: 2, y: 0, w: 0, h: 0 },
      documentId: 0,
      documentChecksum: 'abc',
      shared: 'yes',
      updatedAt: 'yesterday',
      createdAt: '9999-12-31T23:59:59-01:00',
      edits: { kitchen: -1 },
    };
    for (const [field, value] of Object.entries(faults)) {
      expect(await kitchen.putNote({ ...note, [field]: value })).toMatchObject({
        status: 400,
        body: { code: 'invalid_request', message: expect.stringMatching(`^${field}`) },
      });
    }
  });
});
