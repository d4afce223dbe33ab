import { withId } from '@margenda/dev/testing/council/client.js';
import { describeServers } from '@margenda/dev/testing/council/describeServers.js';
import {
  AFTER_DEADLINE,
  MAP_REPLACED,
  MAP_WITHDRAWN,
  VOTE,
  withdrawn,
} from '@margenda/dev/testing/council/smallTown.js';

describeServers((council) => {
  let anna;
  let documentChecksum;
  beforeEach(async () => {
    anna = await council.signIn('anna');
    documentChecksum = withId((await anna.sync()).documents, 'map').checksum;
  });

  const answer = (member, response, comment = null) =>
    member.answer('vote', { response, comment, documentChecksum });

  test("a vote is shown as done on the member's other tablet", async () => {
    const { body } = await answer(await council.signIn('anna'), 'yes');
    expect(body.task).toMatchObject({
      state: 'done',
      response: 'yes',
      answeredAt: expect.any(String),
    });
    expect((await anna.sync()).tasks).toEqual([body.task]);
  });

  test('the other members learn nothing of a vote', async () => {
    await answer(await council.signIn('clara'), 'no');
    expect((await anna.sync()).tasks).toEqual([]);
    expect((await anna.nextPage({ cursor: '' })).tasks).toMatchObject([
      { state: 'open', response: null },
    ]);
  });

  test('a vote repeated after the deadline is done, and counted once', async () => {
    const first = await answer(anna, 'yes');
    await council.setTime(AFTER_DEADLINE);
    expect(await answer(anna, 'yes', '')).toMatchObject({ status: 200, body: first.body });
    expect((await council.responses('vote')).totals).toEqual({ yes: 1, no: 0, abstain: 0 });
  });

  test('a first vote after the deadline is refused', async () => {
    await council.setTime(AFTER_DEADLINE);
    expect(await answer(anna, 'yes')).toMatchObject({
      status: 409,
      body: { code: 'deadline_passed', task: { state: 'expired', response: null } },
    });
  });

  test('of different answers at once exactly one stands, and all are told which', async () => {
    const results = await Promise.all(['yes', 'no', 'abstain'].map((vote) => answer(anna, vote)));
    const { answers } = await council.responses('vote');
    expect(answers).toHaveLength(1);
    expect(results.filter(({ body }) => body.code === 'already_answered')).toHaveLength(2);
    for (const { body } of results) expect(body.task.response).toBe(answers[0].response);
  });

  test.each([
    ['replaced', MAP_REPLACED],
    ['withdrawn', MAP_WITHDRAWN],
  ])('a vote on a paper that has since been %s is refused', async (_name, publication) => {
    await council.publish(publication);
    expect(await answer(anna, 'yes')).toMatchObject({
      status: 409,
      body: { code: 'document_changed', task: { state: 'open' } },
    });
  });

  test('the member can vote on the new version of a replaced paper', async () => {
    await council.publish(MAP_REPLACED);
    await answer(anna, 'yes');
    documentChecksum = withId((await anna.sync()).documents, 'map').checksum;
    expect((await answer(anna, 'no')).body.task.response).toBe('no');
  });

  test('a signature is no answer to a vote', async () => {
    const { status, body } = await answer(anna, 'signed');
    expect([status, body.message]).toEqual([
      400,
      'response: This task takes one of: yes, no, abstain',
    ]);
  });

  test('an objection to the minutes needs a comment', async () => {
    await council.publish({ tasks: [{ ...VOTE, type: 'minutesApproval' }] });
    expect((await answer(anna, 'objected', '  ')).body.message).toMatch(/^comment/);
    expect((await answer(anna, 'objected', 'I was there')).body.task.comment).toBe('I was there');
  });

  test('an answer whose comment ends in half an emoji can be repeated', async () => {
    await answer(anna, 'yes', 'Gladly \ud83d');
    expect((await answer(anna, 'yes', 'Gladly \ud83d')).status).toBe(200);
  });

  test('the administration sees who answered what, and who has not', async () => {
    await answer(anna, 'no', 'Zu teuer 💶');
    expect(await council.responses('vote')).toMatchObject({
      task: { title: VOTE.title },
      answers: [{ username: 'anna', name: 'Anna Adler', response: 'no', comment: 'Zu teuer 💶' }],
      missing: [{ username: 'clara', name: 'Clara Conti' }],
    });
  });

  test('an answer outlives its paper, its task and its member', async () => {
    await answer(anna, 'yes');
    await council.publish({
      ...MAP_WITHDRAWN,
      tasks: [withdrawn('vote')],
      members: [{ username: 'anna', withdrawn: true }],
    });
    expect((await council.responses('vote')).answers).toMatchObject([
      { name: 'Anna Adler', response: 'yes' },
    ]);
  });
});
