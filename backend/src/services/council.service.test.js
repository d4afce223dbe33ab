import { openSmallTown } from '@margenda/dev/testing/council/openSmallTown.js';
import { VOTE } from '@margenda/dev/testing/council/smallTown.js';
import { upToDate } from '../rules/cursor.js';
import { readSyncPage } from './sync.service.js';
import { answerTask } from './task.service.js';

let town;
beforeEach(async () => {
  town = await openSmallTown();
});
afterEach(() => town.close());

test("a vote cast while a publication compares reaches the member's other tablet", async () => {
  const { store } = town;
  const member = await store.findMember('anna');
  const { checksum } = await store.findDocument(VOTE.documentId);
  const { deadline } = await store.findRecord('tasks', VOTE.id);
  const cursor = upToDate(await store.readCounter());
  const headsBeforeVote = await store.listHeads();
  store.listHeads = async () => {
    const answer = { response: 'yes', comment: null, documentChecksum: checksum };
    await answerTask(store, member, { taskId: VOTE.id, answer, now: Date.now() });
    return headsBeforeVote;
  };

  await town.publish({ tasks: [{ ...VOTE, deadline, usernames: [...VOTE.usernames, 'ben'] }] });

  const session = { member, counter: await store.readCounter() };
  const { tasks } = await readSyncPage(store, session, { cursor, now: Date.now() });
  expect(tasks).toMatchObject([{ state: 'done', response: 'yes' }]);
});
