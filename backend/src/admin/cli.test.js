import { setTimeout as pause } from 'node:timers/promises';
import { createDatabase, dropDatabase, temporaryDatabaseUrl } from '@margenda/dev/database.js';
import { SMALL_TOWN, TODAY, VOTE } from '@margenda/dev/testing/council/smallTown.js';
import { openOffice } from '@margenda/dev/testing/openOffice.js';
import { isRightPassword } from '../services/password.service.js';
import { createPdfReader } from '../services/pdf/pdfReader.js';

const POLL_MS = 20;
const ONE_MEMBER = { members: [{ username: 'anna', name: 'Anna Adler' }] };

const pdfReader = createPdfReader();
let office;

beforeEach(async () => {
  office = await openOffice(pdfReader);
});
afterEach(() => office.close());
afterAll(() => pdfReader.close());

const publish = async (council, ...options) =>
  office.admin(['publish', await office.makeFolder(council), ...options]);
const isAnnasPassword = async (password) =>
  isRightPassword(password, (await office.store.findMember('anna')).passwordHash);

test('an empty database is refused until it is migrated', async () => {
  const env = { DATABASE_URL: temporaryDatabaseUrl() };
  await createDatabase(env.DATABASE_URL);
  const results = [];
  for (const command of ['resync', 'migrate', 'resync']) {
    results.push(await office.admin([command], { env }));
  }
  await dropDatabase(env.DATABASE_URL);

  const refusal = { status: 1, stderr: expect.stringContaining('needs migrating') };
  expect(results).toMatchObject([refusal, { status: 0 }, { status: 0 }]);
});

test('all missing settings are named at once', async () => {
  const env = { DATABASE_URL: '', FILES_DIR: '' };
  const { status, stderr } = await office.admin(['publish', '.'], { env });
  expect([status, stderr]).toEqual([1, expect.stringMatching(/^DATABASE_URL.*\nFILES_DIR.*\n$/)]);
});

describe('publish', () => {
  test('keeps its progress apart from its result', async () => {
    const { status, stdout, stderr } = await publish(SMALL_TOWN);
    expect(status).toBe(0);
    expect(stdout).toMatch(/^Added: 2 groups, 2 bodies, 4 members/);
    expect(stderr).toMatch(/Files read: 8 of 8\n$/);
  });

  test('with --dry-run publishes nothing, and says so', async () => {
    const { stdout } = await publish(ONE_MEMBER, '--dry-run');
    expect(stdout).toMatch(/Added: 1 member.*nothing was published/s);
    expect(await office.store.listMembers()).toEqual([]);
  });

  test('fails with a list of the problems and nothing else', async () => {
    expect(await publish({ groups: [{ id: 'g', name: '' }] })).toEqual({
      status: 1,
      stdout: '',
      stderr: 'Nothing was published, because of 1 problem:\n  group "g": name is empty\n',
    });
  });

  test('lets no title send commands to the terminal', async () => {
    const { stdout } = await publish({ groups: [{ id: 'g', name: 'Green\u001B[2J\nList' }] });
    expect(stdout).toBe('Added: 1 group\n  group "g" Green [2J List\n');
  });

  test('killed halfway leaves nothing for tablets, and the next one clears up', async () => {
    const folder = await office.makeFolder(SMALL_TOWN);
    // While this write is open, the command gets as far as its own transaction and no further.
    await office.store.write(async () => {
      const running = office.admin(['publish', folder]);
      const hasStoredPaper = async () => (await office.listFiles()).join().includes('.pdf');
      while (!(await hasStoredPaper())) await pause(POLL_MS);
      running.child.kill('SIGKILL');
      await running;
    });
    expect(await office.store.listHeads()).toEqual([]);

    await office.publish(ONE_MEMBER);
    expect(await office.listFiles()).toEqual([]);
  });
});

test('set-password takes a line from standard input, spaces included', async () => {
  await office.publish(ONE_MEMBER);
  await office.admin(['set-password', 'Anna'], { input: ' grüner Tee \r\n' });
  expect(await isAnnasPassword(' grüner Tee ')).toBe(true);
});

test('set-password takes a password from a file with a byte-order mark', async () => {
  await office.publish(ONE_MEMBER);
  await office.admin(['set-password', 'anna'], { input: '\uFEFFlong enough' });
  expect(await isAnnasPassword('long enough')).toBe(true);
});

test('set-password fails when the input ends without a password', async () => {
  const { status, stderr } = await office.admin(['set-password', 'anna']);
  expect([status, stderr]).toEqual([1, 'No password was given, so nothing changed.\n']);
});

test('set-password fails for someone who is no member', async () => {
  const { status, stderr } = await office.admin(['set-password', 'eve'], { input: 'long enough' });
  expect([status, stderr]).toEqual([1, 'No member has the username "eve".\n']);
});

test('first-passwords prints working passwords, and only once', async () => {
  await office.publish(ONE_MEMBER);
  const { stdout } = await office.admin(['first-passwords']);
  const [, password] = /^anna +(\S+) +Anna Adler$/m.exec(stdout);

  expect(await office.admin(['first-passwords'])).toMatchObject({ status: 0, stdout: '' });
  expect(await isAnnasPassword(password)).toBe(true);
});

test('first-passwords fails when the passwords reach nobody', async () => {
  await office.publish(ONE_MEMBER);
  const running = office.admin(['first-passwords']);
  running.child.stdout.destroy();
  expect(await running).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('its result could not be written'),
  });
});

test('responses shows who answered what and when, who has not, and the totals', async () => {
  await office.publish(SMALL_TOWN);
  const answer = { taskId: VOTE.id, username: 'anna', response: 'no', comment: 'Too\nnarrow' };
  await office.store.addAnswer({ ...answer, documentChecksum: '0'.repeat(64), answeredAt: TODAY });

  const { stdout } = await office.admin(['responses', VOTE.id]);
  expect(stdout.replace(/ {2,}/g, ' | ').split('\n')).toEqual(
    expect.arrayContaining([
      `anna | Anna Adler | no | ${TODAY} | Too narrow`,
      'clara | Clara Conti | not answered',
      'yes: 0',
      'no: 1',
      'not answered: 1',
    ]),
  );
});
