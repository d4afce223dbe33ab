import { idsOf, noteOn, withId } from '@margenda/dev/testing/council/client.js';
import { describeServers } from '@margenda/dev/testing/council/describeServers.js';
import { ANNA, BEN, MAP_REPLACED, VOTE } from '@margenda/dev/testing/council/smallTown.js';

const SHARED = { shared: true, sharedAt: '2027-01-10T11:00:00.000Z' };
const UNSHARED = { shared: false, sharedAt: '2027-01-10T12:00:00.000Z' };

describeServers((council) => {
  let anna;
  let ben;
  let documents;
  let note;
  beforeEach(async () => {
    [anna, ben] = await Promise.all(['anna', 'ben'].map(council.signIn));
    ({ documents } = await anna.sync());
    await ben.sync();
    note = noteOn(withId(documents, 'map'), { ...SHARED, quote: 'The text of map' });
  });

  const notesOf = async (username) => (await (await council.signIn(username)).sync()).notes;

  async function shareWithBen() {
    await anna.putNote(note);
    expect(idsOf((await ben.sync()).notes)).toEqual([note.id]);
  }

  test("a shared note reaches the author's group and nobody else", async () => {
    await shareWithBen();
    expect(await notesOf('ben')).toMatchObject([{ ...note, authorName: 'Anna Adler' }]);
    expect([await notesOf('clara'), await notesOf('dora')]).toEqual([[], []]);
  });

  test('members without a group are not a group', async () => {
    await council.publish({ members: [{ ...ANNA, groupId: null }] });
    await anna.putNote(note);
    expect(await notesOf('dora')).toEqual([]);
  });

  test('a colleague does not even learn that a private note exists', async () => {
    await anna.putNote({ ...note, ...UNSHARED });
    expect(await ben.sync()).toMatchObject({ notes: [], removed: [] });
    expect(await notesOf('ben')).toEqual([]);
  });

  test.each([
    ['un-shared', UNSHARED],
    ['deleted', { deleted: true, edits: { kitchen: 2 } }],
    ['un-shared on a tablet whose copy is out of date', { ...UNSHARED, edits: {} }],
  ])('a colleague loses a note that is %s', async (_name, change) => {
    await shareWithBen();
    await anna.putNote({ ...note, ...change });
    expect(await ben.sync()).toMatchObject({ notes: [], removed: [{ type: 'note', id: note.id }] });
    expect(await notesOf('ben')).toEqual([]);
  });

  test('an edit from a tablet that missed the un-sharing does not share the note again', async () => {
    await anna.putNote({ ...note, ...UNSHARED });
    const { body } = await anna.putNote({ ...note, text: 'Edited', edits: { kitchen: 2 } });
    expect(body.note).toMatchObject({ text: 'Edited', ...UNSHARED });
  });

  test('a colleague does not notice edits to a note that is private again', async () => {
    await shareWithBen();
    await anna.putNote({ ...note, ...UNSHARED });
    await ben.sync();
    await anna.putNote({ ...note, ...UNSHARED, text: 'Private now', edits: { kitchen: 2 } });
    expect(await ben.sync()).toMatchObject({ notes: [], removed: [] });
  });

  test('a reader who leaves the group gets a full pass without its notes', async () => {
    await shareWithBen();
    await council.publish({ members: [{ ...BEN, groupId: 'blue' }] });
    expect(await ben.sync()).toMatchObject({ full: true, notes: [] });
  });

  test("a withdrawn member's shared notes leave the group", async () => {
    await shareWithBen();
    await council.publish({ members: [{ username: 'anna', withdrawn: true }] });
    expect(await ben.sync()).toMatchObject({ full: true, notes: [] });
  });

  test("an author's new name reaches the notes they have shared", async () => {
    await shareWithBen();
    await council.publish({ members: [{ ...ANNA, name: 'Anna Arndt' }] });
    expect((await ben.sync()).notes).toMatchObject([{ authorName: 'Anna Arndt' }]);
  });

  test('a note on a non-public paper reaches a colleague only together with the paper', async () => {
    const onBids = noteOn(withId(documents, 'secret-bids'), SHARED);
    await anna.putNote(onBids);
    expect(await ben.sync()).toMatchObject({ notes: [], removed: [] });
    await council.publish({ tasks: [{ ...VOTE, documentId: 'secret-bids', usernames: ['ben'] }] });
    expect(idsOf((await ben.sync()).notes)).toEqual([onBids.id]);
  });

  test('once a paper is replaced, only the author still gets the quote from it', async () => {
    await shareWithBen();
    await council.publish(MAP_REPLACED);
    expect((await ben.sync()).notes).toMatchObject([{ text: note.text, quote: null }]);
    expect((await anna.sync()).notes).toMatchObject([{ quote: note.quote }]);
  });
});
