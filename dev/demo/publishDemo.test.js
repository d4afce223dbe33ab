import { publishRecords } from '@margenda/backend/src/services/publishing/publishRecords.js';
import { answerTask, listResponses } from '@margenda/backend/src/services/task.service.js';
import { listDocuments } from '@margenda/backend/src/services/publishing/entries.js';
import { TASK_RESPONSES } from '@margenda/shared/tasks.js';
import { addDays } from 'date-fns';
import { idsOf, withId } from '../testing/council/client.js';
import { openTestStore } from '../testing/openTestStore.js';
import { publishDemo } from './publishDemo.js';

const FIRST_DAY = new Date('2027-12-22T10:00:00+01:00');
const LATER_DAY = addDays(FIRST_DAY, 12);

let server;
let firstSummary;

beforeAll(async () => {
  server = await openTestStore();
  firstSummary = await publishDemo(server, FIRST_DAY);
});
afterAll(() => server.close());

test('of all the demo’s papers only the scan cannot be searched', () => {
  expect(idsOf(firstSummary.unsearchable)).toEqual(['cycle-path-letter']);
});

describe('started again on a later day', () => {
  let ruth;
  let summary;
  let council;

  async function answerEveryTask() {
    const published = await server.store.loadCouncil();
    for (const { id, type, documentId } of published.tasks) {
      const documentChecksum = withId(listDocuments(published), documentId).record.checksum;
      const answer = { response: TASK_RESPONSES[type][0], comment: null, documentChecksum };
      await answerTask(server.store, ruth, { taskId: id, answer, now: FIRST_DAY.getTime() });
    }
  }

  beforeAll(async () => {
    ruth = await server.store.findMember('ruth');
    await answerEveryTask();
    await publishRecords(
      { ...server, now: () => FIRST_DAY.getTime() },
      {
        bodies: [{ id: 'finance', name: 'Ways and Means' }],
        drafts: [{ id: 'parking', withdrawn: true }],
        members: [{ username: 'tom', withdrawn: true }],
      },
    );
    summary = await publishDemo(server, LATER_DAY);
    council = await server.store.loadCouncil();
  });

  test('the next council meeting has moved on with the calendar', () => {
    expect(withId(council.meetings, 'council-49').start).toBe('2028-01-11T18:00:00.000Z');
  });

  test('reports keep their files, so notes on them stay in place', () => {
    const replaced = idsOf(summary.changed.filter(({ type }) => type === 'document'));
    expect(replaced).toContain('council-49-agenda');
    expect(replaced.filter((id) => !/-(agenda|minutes)$/.test(id))).toEqual([]);
  });

  test('the answers that a developer gave still stand', async () => {
    const results = await Promise.all(
      council.tasks.map(({ id }) => listResponses(server.store, id)),
    );
    expect(results.map(({ answers }) => answers.length)).toEqual([1, 1, 1]);
  });

  test('what a developer published or withdrew stays that way', () => {
    expect(withId(council.bodies, 'finance').name).toBe('Ways and Means');
    expect(idsOf(council.drafts)).not.toContain('parking');
    expect(council.members.map(({ username }) => username)).not.toContain('tom');
  });

  test('passwords are not set again, which would sign everyone out', async () => {
    expect(ruth.passwordHash).toEqual(expect.any(String));
    expect(await server.store.findMember('ruth')).toEqual(ruth);
  });
});
