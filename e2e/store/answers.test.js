import { paperOf, rowOf, settle, until, writeNote } from '@margenda/dev/testing/inspectTablet.js';
import { inDays, syncedTablet, syncFully, VOTE_TASK } from '@margenda/dev/testing/town.js';
import { DAY } from '@margenda/mobile/src/config/time.js';
import { meetingIn, NEW_MAP, pathsAskedOf, setUpCouncil, withdrawn } from './support.js';

const council = setUpCouncil();

const voteOn = (tablet) => rowOf(tablet, 'memberTasks', 'vote');
const countedVotes = async () =>
  (await council.responses('vote')).answers.map((answer) => answer.response);
const passDeadline = () => council.setTime(inDays(4));

async function vote(tablet, response) {
  const { storedChecksum } = await paperOf(tablet, 'map');
  await tablet.services.answers.give('vote', { response, documentChecksum: storedChecksum });
}

async function reconnect(tablet) {
  tablet.goOnline();
  await settle(tablet);
}

async function tabletWithQueuedVote(response = 'yes') {
  const tablet = await syncedTablet(council);
  tablet.goOffline();
  await vote(tablet, response);
  return tablet;
}

test('an answer given online is sent at once', async () => {
  const tablet = await syncedTablet(council);
  await vote(tablet, 'yes');
  await until(async () => (await voteOn(tablet)).state === 'done');
  expect(await countedVotes()).toEqual(['yes']);
});

describe('an answer given offline', () => {
  test('is pending, also after a restart, and done after reconnecting', async () => {
    const tablet = await tabletWithQueuedVote();
    await tablet.restart();
    expect(await voteOn(tablet)).toMatchObject({ state: 'pendingUpload', response: 'yes' });
    expect(tablet.state.uploads.get().pendingAnswers).toBe(1);

    await reconnect(tablet);

    expect(await voteOn(tablet)).toMatchObject({
      state: 'done',
      response: 'yes',
      needsAttention: 0,
    });
    expect(tablet.state.uploads.get().pendingAnswers).toBe(0);
  });

  test('is sent before notes, and notes before downloads', async () => {
    const tablet = await tabletWithQueuedVote();
    await writeNote(tablet, 'map', 'A note');
    await council.publish({ meetings: [meetingIn(2, 'extra')] });
    await council.requests();

    await reconnect(tablet);

    const kinds = (await pathsAskedOf(council)).map((path) => path.split('/')[1]);
    expect(kinds.filter((kind) => kind !== 'sync')).toEqual([
      'workflows',
      'notes',
      'documents',
      'documents',
    ]);
  });

  test('stays pending when a sync brings its task again', async () => {
    const tablet = await tabletWithQueuedVote();
    await council.publish({ tasks: [{ ...VOTE_TASK, title: 'Reworded' }] });
    await council.resync();
    await council.setFaults([{ path: '/workflows', fault: 'unavailable' }]);

    await reconnect(tablet);

    expect(await voteOn(tablet)).toMatchObject({
      title: 'Reworded',
      state: 'pendingUpload',
      response: 'yes',
    });
  });

  test('has expired if the deadline passes first, and the member is told until they take note', async () => {
    const tablet = await tabletWithQueuedVote();
    await passDeadline();

    await reconnect(tablet);
    expect(await voteOn(tablet)).toMatchObject({
      state: 'expired',
      refusal: 'deadline_passed',
      needsAttention: 1,
    });
    expect(tablet.state.uploads.get()).toMatchObject({ pendingAnswers: 0, failedAnswers: 1 });

    await tablet.services.answers.acknowledge('vote');
    expect(tablet.state.uploads.get().failedAnswers).toBe(0);
  });

  test('that has expired can be given again when the deadline is extended', async () => {
    const tablet = await tabletWithQueuedVote();
    await passDeadline();
    await reconnect(tablet);
    await council.publish({ tasks: [{ ...VOTE_TASK, deadline: inDays(9) }] });
    await syncFully(tablet);

    await vote(tablet, 'no');
    await syncFully(tablet);

    expect(await countedVotes()).toEqual(['no']);
  });

  test('counts though the tablet’s clock has since run past the deadline', async () => {
    const tablet = await tabletWithQueuedVote();
    tablet.adapters.clock.setWrongBy(30 * DAY);
    await reconnect(tablet);
    expect(await countedVotes()).toEqual(['yes']);
  });

  test('is refused when the paper was replaced, and can be given again on the new version', async () => {
    const tablet = await tabletWithQueuedVote();
    await council.publish(NEW_MAP);

    await reconnect(tablet);
    expect(await voteOn(tablet)).toMatchObject({
      state: 'rejectedByServer',
      refusal: 'document_changed',
      needsAttention: 1,
    });
    expect(await countedVotes()).toEqual([]);

    await vote(tablet, 'no');
    await syncFully(tablet);
    expect(await voteOn(tablet)).toMatchObject({ state: 'done', response: 'no', refusal: null });
  });

  test('to a task that was withdrawn is shown as refused, and leaves once the member knows', async () => {
    const tablet = await tabletWithQueuedVote();
    await council.publish({ tasks: [withdrawn('vote')] });

    await reconnect(tablet);
    expect(await voteOn(tablet)).toMatchObject({
      state: 'rejectedByServer',
      refusal: 'not_found',
      needsAttention: 1,
    });

    await tablet.services.answers.acknowledge('vote');
    expect(await voteOn(tablet)).toBeUndefined();
  });

  test('to a task that was withdrawn by mistake can be given again once it is back', async () => {
    const tablet = await tabletWithQueuedVote();
    await council.publish({ tasks: [withdrawn('vote')] });
    await reconnect(tablet);
    await tablet.services.answers.acknowledge('vote');

    await council.publish({ tasks: [VOTE_TASK] });
    await syncFully(tablet);

    expect(await voteOn(tablet)).toMatchObject({ state: 'open', response: null });
  });
});

test('a refusal for a replaced paper brings the new version by itself', async () => {
  const tablet = await syncedTablet(council);
  await council.publish(NEW_MAP);
  await vote(tablet, 'yes');
  await until(async () => (await paperOf(tablet, 'map')).novelty === 'replaced');
  expect(await voteOn(tablet)).toMatchObject({ refusal: 'document_changed' });
});

test('a vote that arrived in time is done, counted once, though its retry comes too late', async () => {
  const tablet = await tabletWithQueuedVote();
  await council.setFaults([{ path: '/workflows', fault: 'dropAnswer' }]);
  await reconnect(tablet);
  expect(await voteOn(tablet)).toMatchObject({ state: 'pendingUpload' });

  await passDeadline();
  await council.setFaults([]);
  await syncFully(tablet);

  expect(await voteOn(tablet)).toMatchObject({ state: 'done', needsAttention: 0 });
  expect(await countedVotes()).toEqual(['yes']);
});

test('a vote is sent again when the server is restored from a backup that lacks it', async () => {
  const backup = await council.backup();
  const tablet = await tabletWithQueuedVote();
  await reconnect(tablet);

  await council.restore(backup);
  await syncFully(tablet);

  expect(await countedVotes()).toEqual(['yes']);
});

describe('exactly one answer stands', () => {
  test('after a double tap, or a second tap on another button', async () => {
    const tablet = await syncedTablet(council);

    const taps = await Promise.allSettled(
      ['yes', 'yes', 'no'].map((response) => vote(tablet, response)),
    );
    await syncFully(tablet);

    expect(taps.map((tap) => tap.reason?.code)).toEqual([undefined, undefined, 'already_answered']);
    expect(await countedVotes()).toEqual(['yes']);
  });

  test('when two tablets answer differently at once, and both show it', async () => {
    const tablets = [await tabletWithQueuedVote('yes'), await tabletWithQueuedVote('no')];

    await Promise.all(tablets.map(reconnect));

    const [response, ...others] = await countedVotes();
    const shown = await Promise.all(tablets.map(voteOn));
    expect(others).toEqual([]);
    expect(shown).toMatchObject([
      { state: 'done', response },
      { state: 'done', response },
    ]);
    expect(shown.flatMap((task) => task.refusal ?? [])).toEqual(['already_answered']);
  });
});

describe('the tablet itself refuses an answer', () => {
  async function passDeadlineAndSetClockBack(tablet) {
    await passDeadline();
    await syncFully(tablet);
    tablet.adapters.clock.setWrongBy(-7 * DAY);
  }

  async function replaceMapWithoutItsFile(tablet) {
    await council.publish(NEW_MAP);
    await council.setFaults([{ path: '/map/file', fault: 'corrupt' }]);
    await syncFully(tablet);
  }

  test.each([
    [
      'after the deadline',
      'deadline_passed',
      (tablet) => passDeadline().then(tablet.services.sync.run),
    ],
    ['after the deadline, with the clock set back', 'deadline_passed', passDeadlineAndSetClockBack],
    ['while only the old version is here', 'document_missing', replaceMapWithoutItsFile],
    [
      'to a version that was replaced while it was being confirmed',
      'document_changed',
      (tablet) => council.publish(NEW_MAP).then(() => syncFully(tablet)),
    ],
  ])('%s', async (_when, code, prepare) => {
    const tablet = await syncedTablet(council);
    const { checksum } = await paperOf(tablet, 'map');
    await prepare(tablet);

    const giving = tablet.services.answers.give('vote', {
      response: 'yes',
      documentChecksum: checksum,
    });

    await expect(giving).rejects.toMatchObject({ code });
    expect(tablet.state.uploads.get().pendingAnswers).toBe(0);
  });

  test('that objects without a comment', async () => {
    const tablet = await syncedTablet(council);
    const { checksum } = await paperOf(tablet, 'minutes');
    const giving = tablet.services.answers.give('approve', {
      response: 'objected',
      comment: '  ',
      documentChecksum: checksum,
    });
    await expect(giving).rejects.toMatchObject({ code: 'comment_required' });
  });
});
