import { NOW, setUpImport, titlesOf } from '@margenda/dev/testing/oparl/setUpImport.js';
import { answerWith, failWith, startEndpoint } from '@margenda/dev/testing/oparl/startEndpoint.js';
import { changesAnything } from '../publishing/summary.js';
import { answerTask } from '../task.service.js';

const COUNCIL_MEETING = 'Rat (12. Sitzung)';
const COMMITTEE_MEETING = 'Bauausschuss (4. Sitzung)';
const DRAFT = 'Radweg zum Bahnhof';

const oparl = setUpImport();

test.each(['system', 'bodies', 'bodies/1'])('the address of %s brings the papers', async (path) => {
  await oparl.run({ url: oparl.town.at(path) });

  const { bodies, meetings, drafts } = await oparl.council();
  expect(bodies.map(({ name }) => name).sort()).toEqual(['Bauausschuss', 'Rat']);
  expect(titlesOf(meetings).sort()).toEqual([COMMITTEE_MEETING, COUNCIL_MEETING]);
  expect(drafts).toMatchObject([
    { title: DRAFT, documents: [{ kind: 'draft', pageCount: 1 }, { kind: 'attachment' }] },
  ]);
});

test('an address that is no OParl endpoint is refused with a hint', async () => {
  oparl.endpoint.answers.system = answerWith({ message: 'Welcome' });
  await expect(oparl.run()).rejects.toThrow('usually ends in /system');
});

describe('on a later night', () => {
  beforeEach(async () => {
    await oparl.run();
    oparl.takeDownloads();
  });

  test('an unchanged source changes nothing and costs no download', async () => {
    const { summary } = await oparl.run();
    expect(changesAnything(summary)).toBe(false);
    expect(oparl.takeDownloads()).toEqual([]);
  });

  test('a change arrives although the source has not moved its date', async () => {
    oparl.town.councilMeeting.agendaItem[0].name = 'Fragestunde';
    expect(titlesOf((await oparl.run()).summary.changed)).toEqual(['Fragestunde']);
  });

  test('an item and a file that vanish from their parents are withdrawn', async () => {
    oparl.town.councilMeeting.agendaItem.shift();
    oparl.town.paper.auxiliaryFile = [];
    const { summary } = await oparl.run();
    expect(titlesOf(summary.withdrawn).sort()).toEqual(['Einwohnerfragen', 'Lageplan']);
  });

  test.each([
    ['marked as deleted', ({ id }) => [{ id, deleted: true }]],
    ['no longer listed', () => []],
  ])('meetings, papers and bodies that are %s are withdrawn', async (_how, remove) => {
    for (const list of ['organizations', 'meetings', 'papers']) {
      oparl.town[list] = oparl.town[list].flatMap(remove);
    }
    await oparl.run();
    expect(await oparl.council()).toMatchObject({ bodies: [], meetings: [], drafts: [] });
  });

  test('a meeting that has aged out of the period stays', async () => {
    const { summary } = await oparl.run({ since: '2027-01-01' });
    expect(changesAnything(summary)).toBe(false);
  });

  test('old meetings and their papers stay when the source stops listing them', async () => {
    Object.assign(oparl.town, { meetings: [], papers: [] });
    const { summary } = await oparl.run({ since: '2027-06-01' });
    expect(changesAnything(summary)).toBe(false);
  });

  test.each([
    ['fails halfway', 'meetings?page=2', failWith(500)],
    ['loses a page', 'meetings?page=2', failWith(404)],
    ['turns into an error object', 'meetings?page=2', answerWith({ message: 'Fehler' })],
    ['turns into a bare array', 'meetings?page=2', answerWith([])],
    ['is suddenly a bare array', 'papers', answerWith([])],
    ['is suddenly not found', 'meetings', failWith(404)],
    ['is a maintenance page', 'papers', answerWith('<h1>Wartung</h1>')],
  ])('a list that %s changes nothing', async (_how, address, answer) => {
    const before = await oparl.council();
    oparl.endpoint.answers[address] = answer;
    await expect(oparl.run()).rejects.toThrow(oparl.town.at(address));
    expect(await oparl.council()).toEqual(before);
  });

  test('a paper missing from a list that is shorter than it says stays on its items', async () => {
    const data = [{ id: oparl.town.at('papers/2'), name: 'Neue Vorlage' }];
    oparl.endpoint.answers.papers = answerWith({ data, pagination: { totalElements: 2 } });

    const { summary, unconfirmed } = await oparl.run();

    expect(summary).toMatchObject({
      added: [{ title: 'Neue Vorlage' }],
      changed: [],
      withdrawn: [],
    });
    expect(unconfirmed).toEqual([expect.stringContaining(DRAFT)]);
  });

  describe('at another address', () => {
    let other;
    beforeEach(async () => {
      other = await startEndpoint('/ris/oparl/v1.1');
    });
    afterEach(() => other.stop());

    test('a council that has moved keeps its ids, so members keep their notes', async () => {
      const { summary } = await oparl.run({ url: other.url });
      expect(changesAnything(summary)).toBe(false);
    });

    test('a council that has moved is recognised although it was empty at first', async () => {
      other.answers = { meetings: answerWith([]), papers: answerWith([]) };
      await oparl.run({ url: other.url });
      other.answers = {};
      expect((await oparl.run({ url: other.url })).summary.added).toEqual([]);
    });

    test('a second council with the same numbering is kept apart', async () => {
      for (const meeting of other.town.meetings) meeting.name = 'Kreistag';
      const { summary } = await oparl.run({ url: other.url });
      expect(summary).toMatchObject({ changed: [], withdrawn: [] });
      expect((await oparl.council()).meetings).toHaveLength(4);
    });
  });

  describe('the clerk comes first:', () => {
    test('their own meeting stays, with its body, when the source is emptied', async () => {
      const bodyId = (await oparl.find('body', 'Rat')).id;
      const own = { id: 'own', bodyId, title: 'Klausur', start: '2027-03-01T09:00:00Z' };
      await oparl.publishAsClerk({ meetings: [own] });
      Object.assign(oparl.town, { organizations: [], meetings: [], papers: [] });

      await oparl.run();

      expect(await oparl.council()).toMatchObject({
        bodies: [{ id: bodyId }],
        meetings: [{ id: 'own' }],
      });
    });

    test('their version of an imported draft is not overwritten', async () => {
      const { id } = await oparl.find('draft', DRAFT);
      await oparl.publishAsClerk({ drafts: [{ id, withdrawn: true }] });
      await oparl.publishAsClerk({ drafts: [{ id, title: 'Neufassung' }] });

      await oparl.run();

      expect(titlesOf((await oparl.council()).drafts)).toEqual(['Neufassung']);
      expect((await oparl.find('item', 'Radweg')).draftId).toBe(id);
    });

    test('a draft that they retracted is neither fetched nor brought back', async () => {
      const { id } = await oparl.find('draft', DRAFT);
      await oparl.publishAsClerk({ drafts: [{ id, withdrawn: true }] });
      oparl.town.councilMeeting.agendaItem[1].id += '-new';

      await oparl.run();

      expect((await oparl.council()).drafts).toEqual([]);
      expect(oparl.takeDownloads()).toEqual([]);
    });

    test('a paper that members are signing is replaced only after the deadline', async () => {
      const { store } = oparl.context;
      const { id: documentId, checksum } = await oparl.find('document', 'Beschlussvorlage');
      const deadline = '2027-01-20T12:00:00Z';
      await oparl.publishAsClerk({
        members: [{ username: 'anna', name: 'Anna Adler' }],
        tasks: [
          { id: 'sign', type: 'cosign', title: 'Sign', documentId, deadline, usernames: ['anna'] },
        ],
      });
      const answer = { response: 'signed', comment: null, documentChecksum: checksum };
      await answerTask(store, await store.findMember('anna'), { taskId: 'sign', answer, now: NOW });
      oparl.endpoint.texts.vorlage = 'Neue Fassung';
      oparl.town.paper.mainFile.modified = '2027-01-14T10:00:00+01:00';

      const during = await oparl.run();
      oparl.context.now = () => Date.parse(deadline) + 1;
      const afterwards = await oparl.run();

      expect(during.summary.changed).toEqual([]);
      expect(during.failedFiles).toMatchObject([
        { reason: expect.stringContaining('task "sign"') },
      ]);
      expect(titlesOf(afterwards.summary.changed)).toEqual(['Beschlussvorlage']);
    });
  });
});
