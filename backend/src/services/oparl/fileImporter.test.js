import { readdir, rm } from 'node:fs/promises';
import { setUpImport, titlesOf } from '@margenda/dev/testing/oparl/setUpImport.js';
import { answerWith, failWith } from '@margenda/dev/testing/oparl/startEndpoint.js';

const PLAN = 'download/plan.pdf';
const LATER = '2027-01-14T10:00:00+01:00';

const oparl = setUpImport();
const planAtSource = () => oparl.town.paper.auxiliaryFile[0];
const publishedPlan = () => oparl.find('document', 'Lageplan');

test.each([
  ['missing', failWith(404), 'status 404'],
  ['no PDF', answerWith(Buffer.from('GIF89a')), 'is not a PDF'],
])('a file that is %s is reported, and the rest is imported', async (_what, answer, reason) => {
  oparl.endpoint.answers[PLAN] = answer;

  const { failedFiles } = await oparl.run();

  expect(failedFiles).toMatchObject([
    { document: { title: 'Lageplan' }, reason: expect.stringContaining(reason), isKept: false },
  ]);
  expect(titlesOf((await oparl.council()).drafts[0].documents)).toEqual(['Beschlussvorlage']);
});

test('a file without an address is reported', async () => {
  delete planAtSource().accessUrl;
  expect((await oparl.run()).failedFiles).toMatchObject([{ reason: 'The file has no address' }]);
});

test('a file whose download address is dead comes from its other address', async () => {
  planAtSource().downloadUrl = oparl.town.at('nowhere');
  await oparl.run();
  expect(await publishedPlan()).toMatchObject({ pageCount: 1 });
});

test('a file that failed arrives on the next night', async () => {
  oparl.endpoint.answers[PLAN] = failWith(500);
  await oparl.run();
  delete oparl.endpoint.answers[PLAN];
  expect(titlesOf((await oparl.run()).summary.added)).toEqual(['Lageplan']);
});

describe('an interrupted run', () => {
  const interruptAt = (count) => ({
    filesPerBatch: 1,
    onProgress({ done }) {
      if (done === count) throw new Error('Interrupted');
    },
  });

  beforeEach(async () => {
    oparl.town.committeeMeeting.resultsProtocol = oparl.town.file('protokoll', 'Niederschrift');
    await expect(oparl.run(interruptAt(4))).rejects.toThrow('Interrupted');
    oparl.takeDownloads();
  });

  test('has already published the coming meeting', async () => {
    expect(titlesOf((await oparl.council()).meetings)).toEqual(['Rat (12. Sitzung)']);
  });

  test('is carried on without fetching any file twice, and leaves no downloads behind', async () => {
    await oparl.run();
    expect(await oparl.find('document', 'Niederschrift')).toMatchObject({ kind: 'minutes' });
    expect(oparl.takeDownloads()).toEqual([]);
    expect(await readdir(oparl.context.downloadsDir)).toEqual([]);
  });
});

test('at most three files are fetched at once', async () => {
  const keys = Array.from({ length: 12 }, (_, index) => `anlage-${index}`);
  oparl.town.paper.auxiliaryFile = keys.map((key) => oparl.town.file(key, key));
  let finished = 0;
  let mostAtOnce = 0;
  const onProgress = () => {
    const started = oparl.endpoint.requests.filter(({ address }) => address.endsWith('.pdf'));
    mostAtOnce = Math.max(mostAtOnce, started.length - finished);
    finished += 1;
  };
  await oparl.run({ onProgress });
  expect(finished).toBe(14);
  expect(mostAtOnce).toBeLessThanOrEqual(3);
});

describe('a file that was imported before', () => {
  beforeEach(async () => {
    await oparl.run();
    oparl.takeDownloads();
    planAtSource().modified = LATER;
  });

  test('is replaced under the same id, and no other is fetched', async () => {
    const before = await publishedPlan();
    oparl.endpoint.texts.plan = 'Neuer Plan';
    const { summary } = await oparl.run();
    expect(summary.changed).toMatchObject([{ id: before.id }]);
    expect((await publishedPlan()).checksum).not.toBe(before.checksum);
    expect(oparl.takeDownloads()).toEqual(['plan.pdf 200']);
  });

  test('is asked about once, and not sent again, when only its date has moved', async () => {
    await oparl.run();
    await oparl.run();
    expect(oparl.takeDownloads()).toEqual(['plan.pdf 304']);
  });

  test.each([
    ['the source is busy', failWith(503)],
    ['a firewall refuses it', failWith(403)],
    ['a maintenance page comes in its place', answerWith('<h1>Wartung</h1>')],
    ['the connection breaks', (request) => request.socket.destroy()],
  ])('keeps its stored version when %s', async (_when, answer) => {
    const before = await publishedPlan();
    oparl.endpoint.answers[PLAN] = answer;
    const { failedFiles } = await oparl.run();
    expect(failedFiles).toMatchObject([{ isKept: true }]);
    expect(await publishedPlan()).toEqual(before);
    expect(await oparl.context.files.has(before.checksum)).toBe(true);
  });

  test('is withdrawn when the source says that it is gone', async () => {
    oparl.endpoint.answers[PLAN] = failWith(410);
    expect(titlesOf((await oparl.run()).summary.withdrawn)).toEqual(['Lageplan']);
  });

  test('is fetched again when it is missing from the files folder', async () => {
    const { checksum } = await oparl.find('document', 'Einladung');
    await rm(oparl.context.files.pdfPath(checksum));
    await oparl.run();
    expect(await oparl.context.files.has(checksum)).toBe(true);
  });
});

describe.each([
  ['no date of change', undefined],
  ['a filler date', '2000-01-01T00:00:00+01:00'],
])('a replaced file with %s', (_what, modified) => {
  async function importAndReplace() {
    planAtSource().modified = modified;
    await oparl.run();
    oparl.endpoint.texts.plan = 'Neuer Plan';
  }

  test('arrives unannounced while its meeting lies ahead', async () => {
    await importAndReplace();
    expect(titlesOf((await oparl.run()).summary.changed)).toEqual(['Lageplan']);
  });

  test('arrives after its meeting only once its paper has a new date', async () => {
    oparl.town.councilMeeting.start = '2027-01-05T17:00:00+01:00';
    await importAndReplace();
    expect((await oparl.run()).summary.changed).toEqual([]);
    oparl.town.paper.modified = LATER;
    expect(titlesOf((await oparl.run()).summary.changed)).toEqual(['Lageplan']);
  });
});
