import { callServer, idsOf, noteOn, withId } from '@margenda/dev/testing/council/client.js';
import { describeServers } from '@margenda/dev/testing/council/describeServers.js';
import {
  ANNA,
  BEN,
  MEETING,
  PUBLIC_DRAFT,
  SECRET_DRAFT,
  SMALL_TOWN,
  VOTE,
  paper,
  withPublicItem,
  withSecretItem,
  withdrawn,
} from '@margenda/dev/testing/council/smallTown.js';

const SECRET_PAPERS = ['secret-minutes', 'secret-valuation', 'secret-contract', 'secret-bids'];

const ROUTES = [
  'POST /auth/logout',
  'GET /sync',
  'GET /documents/agenda/file',
  'GET /documents/agenda/pages',
  'PUT /notes/0b0e3c4e-52b6-4b9c-9d0a-7c1f6f1d2a11',
  'POST /workflows/vote/response',
  'PUT /push/token',
  'GET /push/wait',
  'GET /online/allowance',
];

const buildingMeetingOn = (draft, isPublic) => ({
  ...MEETING,
  id: 'site-visit',
  bodyId: 'building',
  documents: [],
  items: [{ id: 'site-item', title: 'At the site', isPublic, draftId: draft.id }],
});

const fileStatus = async (member, id) => (await member.call(`/documents/${id}/file`)).status;

describeServers((council) => {
  let anna;
  let ben;
  beforeEach(async () => {
    [anna, ben] = await Promise.all(['anna', 'ben'].map(council.signIn));
  });

  test.each([
    ['without a token', undefined],
    ['with a made-up token', 'made-up'],
  ])('every route refuses a call %s', async (_name, token) => {
    for (const route of ROUTES) {
      const [method, path] = route.split(' ');
      const { status, body } = await callServer(council.url, path, { method, token });
      expect([route, status, body.code]).toEqual([route, 401, 'session_expired']);
    }
  });

  test('no route gives a member outside the body anything non-public', async () => {
    await council.publish({
      tasks: [{ ...VOTE, id: 'secret-vote', documentId: 'secret-bids' }],
      allowances: [
        { id: 'a', username: 'anna', date: '2027-01-05', description: 'secret', amountCents: 1 },
      ],
    });
    const bids = withId((await anna.sync()).documents, 'secret-bids');
    const note = noteOn(bids, { text: 'A secret remark', shared: true });
    await anna.putNote(note);

    const { status, body } = await ben.call('/documents/no-such-paper/file');
    const refused = await Promise.all([
      ...SECRET_PAPERS.flatMap((id) => [
        ben.call(`/documents/${id}/file`),
        ben.call(`/documents/${id}/file`, { headers: { Range: 'bytes=999999-' } }),
        ben.call(`/documents/${id}/pages`),
      ]),
      ben.putNote(noteOn(bids)),
      ben.putNote(note),
      ben.answer('secret-vote', { response: 'yes', documentChecksum: bids.checksum }),
      ben.answer('secret-vote', { response: 'signed', documentChecksum: bids.checksum }),
    ]);
    expect(status).toBe(404);
    for (const answer of refused) expect([answer.status, answer.body]).toEqual([status, body]);
    expect(JSON.stringify(await ben.sync())).not.toContain('secret');
    expect(String((await ben.call('/online/allowance')).body)).not.toContain('secret');
  });

  test('a member of the body gets its non-public papers, marked as such', async () => {
    const { documents } = await anna.sync();
    expect(idsOf(documents.filter(({ isPublic }) => !isPublic))).toEqual(SECRET_PAPERS);
    for (const id of SECRET_PAPERS) expect(await fileStatus(anna, id)).toBe(200);
  });

  test('a member outside the body gets everything public, with no gap in the order', async () => {
    const { items, documents } = await ben.sync();
    expect(items).toMatchObject([{ id: 'public-item', order: 1 }]);
    expect(idsOf(documents)).toEqual(['agenda', 'map', 'proposal', 'rules']);
  });

  test('a change to a non-public item sends nothing to members outside the body', async () => {
    await ben.sync();
    await council.publish(withSecretItem({ title: 'Another secret' }));
    await council.publish({ decisions: [withdrawn('secret-decision')] });
    expect(await ben.sync()).toMatchObject({ meetings: [], removed: [] });
  });

  test('a paper cannot be more public than its item', async () => {
    await council.publish(
      withSecretItem({ documents: [paper('secret-valuation', { isPublic: true })] }),
    );
    expect(await fileStatus(ben, 'secret-valuation')).toBe(404);
  });

  test('an item that becomes non-public takes its draft and papers with it', async () => {
    await ben.sync();
    await council.publish(withPublicItem({ isPublic: false }));
    expect(await ben.sync()).toMatchObject({
      items: [],
      drafts: [],
      documents: [{ id: 'agenda' }],
    });
    expect(await fileStatus(ben, 'proposal')).toBe(404);
  });

  test('a decision that becomes non-public is removed for members outside the body', async () => {
    await ben.sync();
    await council.publish({ decisions: [{ ...SMALL_TOWN.decisions[0], isPublic: false }] });
    expect((await ben.sync()).removed).toEqual([{ type: 'decision', id: 'public-decision' }]);
  });

  test('nobody sees a draft that is on no agenda yet', async () => {
    const documents = [paper('early', { isPublic: true })];
    await council.publish({ drafts: [{ id: 'unlisted', title: 'Unlisted', documents }] });
    expect(idsOf((await anna.sync()).drafts)).not.toContain('unlisted');
    expect(await fileStatus(anna, 'early')).toBe(404);
  });

  test("a draft's non-public papers are for a body only while it deals with the draft", async () => {
    const papersForBen = async () => withId((await ben.sync()).drafts, 'cycle-path').documentIds;
    await council.publish({ meetings: [buildingMeetingOn(PUBLIC_DRAFT, true)] });
    expect(await papersForBen()).toEqual(['proposal', 'secret-bids']);
    await council.publish({ meetings: [withdrawn('site-visit')] });
    expect(await papersForBen()).toEqual(['proposal']);
    expect(await fileStatus(ben, 'secret-bids')).toBe(404);
  });

  test("sharing a draft with another body does not open that body's items", async () => {
    await council.publish({ meetings: [buildingMeetingOn(SECRET_DRAFT, false)] });
    const { items, drafts } = await ben.sync();
    expect(idsOf(drafts)).toContain('secret-draft');
    expect(idsOf(items)).not.toContain('secret-item');
  });

  test('a public draft does not give away the hidden item that names it', async () => {
    const dora = await council.signIn('dora');
    await dora.sync();
    await council.publish({ meetings: [buildingMeetingOn(PUBLIC_DRAFT, false)] });
    expect(await dora.sync()).toMatchObject({
      meetings: [{ id: 'site-visit' }],
      drafts: [],
      documents: [],
    });
  });

  test('a task is for the members it names', async () => {
    expect([idsOf((await anna.sync()).tasks), (await ben.sync()).tasks]).toEqual([['vote'], []]);
  });

  test('a task opens its non-public paper to a member only while it names them', async () => {
    const task = { ...VOTE, documentId: 'secret-contract' };
    await council.publish({ tasks: [{ ...task, usernames: ['ben'] }] });
    expect(withId((await ben.sync()).documents, 'secret-contract').isPublic).toBe(false);
    expect(await fileStatus(ben, 'secret-contract')).toBe(200);

    await council.publish({ tasks: [task] });
    expect((await ben.sync()).removed).toEqual([{ type: 'task', id: 'vote' }]);
    expect(await fileStatus(ben, 'secret-contract')).toBe(404);
  });

  test('a member who joins the body gets its earlier non-public papers', async () => {
    await ben.sync();
    await council.publish({ members: [{ ...BEN, bodyIds: ['council'] }] });
    expect(idsOf((await ben.sync()).documents)).toEqual(expect.arrayContaining(SECRET_PAPERS));
  });

  test('a member who leaves the body loses its non-public papers at once', async () => {
    await anna.sync();
    await council.publish({ members: [{ ...ANNA, bodyIds: [] }] });
    expect(await fileStatus(anna, 'secret-minutes')).toBe(404);
    const page = await anna.sync();
    expect(page.full).toBe(true);
    expect(JSON.stringify(page)).not.toContain('secret');
  });
});
