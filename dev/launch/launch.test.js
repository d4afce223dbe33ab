import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { dropDatabase, temporaryDatabaseUrl } from '../database.js';
import { LOGINS } from '../demo/logins.js';
import { logIn } from '../testing/council/client.js';

const START_TIMEOUT_MS = 180_000;

let cleanUps;
beforeEach(() => {
  cleanUps = [];
});
afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

function run(script, settings) {
  const env = { ...process.env, HOST: '', PORT: '0', PREVIEW_PORT: '0', ...settings };
  const child = spawn(process.execPath, [script], { env });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[status], stderr]) => ({ status, stderr }),
  );
  const stop = () => {
    child.kill();
    return ended;
  };
  cleanUps.push(stop);
  return { stdout: child.stdout, ended, stop };
}

async function readAddresses({ stdout, ended }) {
  let printed = '';
  for await (const piece of stdout.iterator({ destroyOnReturn: false })) {
    printed += piece;
    const found = printed.match(/^Server: (?<server>.+)\nPreview: (?<preview>.+)\n/m);
    if (found) return found.groups;
  }
  throw new Error((await ended).stderr);
}

async function occupyPort() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  cleanUps.push(() => server.close());
  return server.address().port;
}

test(
  'npm run dev serves the demo from a new database, and leaves nothing running',
  async () => {
    const DATABASE_URL = temporaryDatabaseUrl();
    const FILES_DIR = await mkdtemp(path.join(tmpdir(), 'margenda-dev-'));
    cleanUps.push(() =>
      Promise.all([dropDatabase(DATABASE_URL), rm(FILES_DIR, { recursive: true })]),
    );
    const dev = run('dev/start.js', { DATABASE_URL, FILES_DIR });

    const { server, preview } = await readAddresses(dev);
    expect(new URL(server).hostname).toBe('127.0.0.1');
    for (const { username, password } of LOGINS) {
      expect(await logIn(server, username, password, { Origin: preview })).toMatchObject({
        status: 200,
        headers: { 'access-control-allow-origin': preview },
      });
    }

    expect((await dev.stop()).status).toBe(0);
    for (const url of [server, preview]) await expect(fetch(url)).rejects.toThrow('fetch failed');
  },
  START_TIMEOUT_MS,
);

test.each(['PORT', 'PREVIEW_PORT'])(
  'a busy %s gives one line that says what to set',
  async (name) => {
    const port = await occupyPort();
    expect(await run('dev/start-fake.js', { [name]: port }).ended).toEqual({
      status: 1,
      stderr: `Port ${port} is in use. Stop what is running there, or set ${name} to a free port.\n`,
    });
  },
);

test('without a database, one line names DATABASE_URL and the fake server', async () => {
  const DATABASE_URL = `mysql://root@127.0.0.1:${await occupyPort()}`;
  expect(await run('dev/start.js', { DATABASE_URL }).ended).toEqual({
    status: 1,
    stderr: expect.stringMatching(/^.*DATABASE_URL.*npm run dev:fake.*\n$/),
  });
});
