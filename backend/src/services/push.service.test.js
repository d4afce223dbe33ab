import { upToDate } from '../rules/cursor.js';
import { createPushService } from './push.service.js';

const counter = { epoch: 'first', lastNumber: 7 };
const session = { member: { username: 'anna', groupId: null, bodyIds: [] }, counter };

function setUp() {
  const readCounter = jest.fn(async () => ({ ...counter, epoch: 'second' }));
  const push = createPushService({ store: { readCounter }, pushWaitMs: 25_000 });
  const wait = (isCalledOff) => push.waitForChange(session, upToDate(counter), () => isCalledOff);
  return { readCounter, wait };
}

test('200 waiting tablets share one query', async () => {
  const { readCounter, wait } = setUp();
  const answers = await Promise.all(Array.from({ length: 200 }, () => wait(false)));
  expect(answers).not.toContain(false);
  expect(readCounter).toHaveBeenCalledTimes(1);
});

test('nothing is asked of the database for a tablet that has left', async () => {
  const { readCounter, wait } = setUp();
  expect(await wait(true)).toBe(false);
  expect(readCounter).not.toHaveBeenCalled();
});
