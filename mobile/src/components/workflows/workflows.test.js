import { showApp, tap, typeInto } from '@margenda/dev/testing/showApp.js';
import {
  CYCLE_PATH_DRAFT,
  inDays,
  setUpTown,
  syncedTablet,
  syncFully,
} from '@margenda/dev/testing/town.js';
import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

const council = setUpTown();
const COMMENT = 'Comment (needed for an objection)';

async function showTask(taskId) {
  const tablet = await syncedTablet(council);
  showApp(tablet, { location: `/task?taskId=${taskId}` });
  return tablet;
}

async function answerOffline(tablet, action) {
  tablet.goOffline();
  await tap(action);
  await tap('Confirm');
  await screen.findByText('Pending');
}

async function reconnect(tablet) {
  tablet.goOnline();
  await syncFully(tablet);
}

const replaceReport = () =>
  council.publish({
    drafts: [
      {
        ...CYCLE_PATH_DRAFT,
        documents: [{ ...CYCLE_PATH_DRAFT.documents[0], pages: ['Build a road.'] }],
      },
    ],
  });

test('a member without tasks is told so', async () => {
  showApp(await syncedTablet(council, 'clara'), { location: '/workflows' });
  expect(await screen.findByText('No open tasks')).toBeVisible();
});

test('a vote that is not confirmed is not given', async () => {
  const tablet = await showTask('vote');
  await tap('Vote yes');
  await tap('Cancel');
  expect(await tablet.rows("SELECT state FROM memberTasks WHERE id = 'vote'")).toEqual([
    { state: 'open' },
  ]);
});

test('a confirmed vote is shown as recorded', async () => {
  await showTask('vote');
  await tap('Vote no');
  await tap('Confirm');
  await screen.findByText('The server has recorded it.');
  expect(screen.getByText('Your answer: No')).toBeVisible();
});

test('an objection without a comment asks for one', async () => {
  await showTask('approve');
  await tap('Object');
  expect(await screen.findByText(/An objection needs a comment/)).toBeVisible();
});

test('the keyboard closes before it can hide the question about an objection', async () => {
  await showTask('approve');
  await typeInto(COMMENT, 'Item 3 is misquoted.');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('Object');
  await screen.findByRole('button', { name: 'Confirm' });
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a member who approves after all is shown the comment that would go with it', async () => {
  await showTask('approve');
  await typeInto(COMMENT, 'Item 3 is nonsen');
  await tap('Approve');
  expect(await screen.findByText('Your comment is sent with it: “Item 3 is nonsen”')).toBeVisible();
});

test('a half-typed objection is still there after leaving the task', async () => {
  showApp(await syncedTablet(council), { location: '/workflows' });
  await tap(/Approve the minutes/);
  await typeInto(COMMENT, 'Item 3 was defe');
  await tap('Back');
  await tap(/Approve the minutes/);
  expect(await screen.findByLabelText(COMMENT)).toHaveDisplayValue('Item 3 was defe');
});

test('a task cannot be answered while its paper is not on the tablet', async () => {
  await council.setFaults([{ path: '/documents/proposal/file', fault: 'corrupt' }]);
  await showTask('sign');
  expect(await screen.findByRole('button', { name: 'Sign' })).toBeDisabled();
});

test('offline, the member is told that an answer counts only once it arrives', async () => {
  await answerOffline(await showTask('sign'), 'Sign');
  expect(await screen.findByText(/counts only once it reaches the server/)).toBeVisible();
});

test('the member is told when a queued vote missed the deadline', async () => {
  const tablet = await showTask('vote');
  await answerOffline(tablet, 'Vote yes');
  await council.setTime(inDays(4));
  await reconnect(tablet);
  expect(await screen.findByText(/deadline passed before it reached the server/)).toBeVisible();
  expect(await screen.findByText('1 answer did not count')).toBeVisible();
});

test('a member whose signature was refused for a replaced paper can sign again', async () => {
  const tablet = await showTask('sign');
  await answerOffline(tablet, 'Sign');
  await replaceReport();
  await reconnect(tablet);
  await screen.findByText(/The document has been replaced/);

  await tap('Sign');
  await tap('Confirm');
  expect(await screen.findByText('The server has recorded it.')).toBeVisible();
});

test('a paper that is replaced while the member confirms is not signed unseen', async () => {
  const tablet = await showTask('sign');
  await tap('Sign');
  await replaceReport();
  await syncFully(tablet);
  await tap('Confirm');
  expect(await screen.findByText(/The document has been replaced/)).toBeVisible();
});
