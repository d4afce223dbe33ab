import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sha256 } from '@margenda/backend/src/sha256.js';
import { addDays, differenceInDays, subMonths } from 'date-fns';
import { LOGINS } from './logins.js';
import { buildCouncil } from './records/council.js';
import { writeDemoCouncil } from './writeDemoCouncil.js';

const MONDAY_NIGHT = new Date('2027-12-27T23:30:00+01:00');
const WEEK = Array.from({ length: 7 }, (_, day) => addDays(MONDAY_NIGHT, day));

async function checksumsOn(today) {
  const folder = await mkdtemp(path.join(tmpdir(), 'margenda-demo-test-'));
  await writeDemoCouncil(folder, today);
  const checksums = {};
  for (const file of await readdir(folder)) {
    checksums[file] = sha256(await readFile(path.join(folder, file)));
  }
  await rm(folder, { recursive: true });
  return checksums;
}

test('the same day gives the same bytes, morning or night', async () => {
  const morning = await checksumsOn(new Date('2027-12-27T06:00:07.123+01:00'));
  expect(Object.keys(morning)).toContain('council.json');
  expect(await checksumsOn(MONDAY_NIGHT)).toEqual(morning);
});

describe.each(WEEK)('on %s', (today) => {
  const { meetings, tasks, news } = buildCouncil(today).council;
  const isAhead = (instant) => new Date(instant) > today;

  test('at least six meetings lie ahead, and only those behind have been held', () => {
    expect(meetings.filter(({ status }) => status === 'planned').length).toBeGreaterThanOrEqual(6);
    for (const { start, status } of meetings) expect(status === 'held').toBe(!isAhead(start));
  });

  test('every task is still open, and no news comes from the future', () => {
    expect(tasks.map(({ deadline }) => isAhead(deadline))).toEqual([true, true, true]);
    expect(news.filter(({ publishedAt }) => isAhead(publishedAt))).toEqual([]);
  });
});

test('the meetings span 18 months, and some lie beyond the default retention', () => {
  const starts = buildCouncil(MONDAY_NIGHT).council.meetings.map(({ start }) => Date.parse(start));
  expect(differenceInDays(Math.max(...starts), Math.min(...starts))).toBeGreaterThan(18 * 30);
  expect(Math.min(...starts)).toBeLessThan(subMonths(MONDAY_NIGHT, 12).getTime());
});

test('two logins share a group, and the third is in another and on fewer bodies', () => {
  const { members } = buildCouncil(MONDAY_NIGHT).council;
  const [first, second, third] = LOGINS.map((login) =>
    members.find(({ username }) => username === login.username),
  );
  expect(second.groupId).toBe(first.groupId);
  expect(third.groupId).not.toBe(first.groupId);
  expect(third.bodyIds.length).toBeLessThan(first.bodyIds.length);
});
