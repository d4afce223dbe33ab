import { answerWith, failWith, startEndpoint } from '@margenda/dev/testing/oparl/startEndpoint.js';
import { openOffice } from '@margenda/dev/testing/openOffice.js';
import { subMonths } from 'date-fns/subMonths';

let office;
let endpoint;

beforeEach(async () => {
  office = await openOffice();
  endpoint = await startEndpoint();
});
afterEach(async () => {
  endpoint.stop();
  await office.close();
});

const importSince = (date) => office.admin(['import-oparl', endpoint.url, '--since', date]);
const meetingTitles = async () =>
  (await office.store.loadCouncil()).meetings.map(({ title }) => title);

test('the clerk is told what was added, and the ids of the bodies', async () => {
  const { status, stdout } = await importSince('1.2.2027');
  expect(status).toBe(0);
  expect(stdout).toMatch(/body "oparl-body-\w+" Rat\n/);
  expect(stdout).toContain('Added: 1 body, 1 draft, 3 documents, 1 meeting, 2 items');
});

test('without --since the last 24 months are imported', async () => {
  endpoint.town.councilMeeting.start = subMonths(new Date(), 23).toISOString();
  endpoint.town.committeeMeeting.start = subMonths(new Date(), 25).toISOString();
  await office.admin(['import-oparl', endpoint.url]);
  expect(await meetingTitles()).toEqual(['Rat (12. Sitzung)']);
});

test.each(['01/02/2027', '1.2.27', '2027-02-30'])('--since %s is refused', async (date) => {
  expect(await importSince(date)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Write the date as'),
  });
});

test('a file that is left out is named, and the exit status says so', async () => {
  endpoint.answers['download/plan.pdf'] = failWith(404);
  const { status, stdout } = await importSince('2026-01-01');
  expect(status).toBe(2);
  expect(stdout).toMatch(/Lageplan: http\S+plan.pdf answered with status 404. It is left out./);
});

test.each([
  ['is not found', failWith(404)],
  ['is shorter than it says', answerWith({ data: [], pagination: { totalElements: 2 } })],
  ['holds something without an id', answerWith({ data: [{ name: 'Rat' }] })],
])('a first import whose list of meetings %s is no success', async (_how, answer) => {
  endpoint.answers.meetings = answer;
  expect(await importSince('2026-01-01')).toMatchObject({
    status: 2,
    stdout: expect.stringContaining('/meetings did not give its whole list'),
  });
});

test('after a list that fails halfway the clerk is told that nothing was imported', async () => {
  endpoint.answers['meetings?page=2'] = failWith(403);
  const { status, stderr } = await importSince('2026-01-01');
  expect(status).toBe(1);
  expect(stderr).toContain('page=2 answered with status 403\nNothing was imported.');
});

test('a killed import is finished by the next', async () => {
  const importing = importSince('2026-01-01');
  endpoint.answers['download/plan.pdf'] = (_request, response) =>
    response.write('%PDF-', () => importing.child.kill('SIGKILL'));
  await importing;
  expect(await meetingTitles()).toEqual([]);

  delete endpoint.answers['download/plan.pdf'];

  expect(await importSince('2026-01-01')).toMatchObject({ status: 0 });
  expect(await meetingTitles()).toHaveLength(2);
  expect(await office.listFiles()).toHaveLength(6);
});
