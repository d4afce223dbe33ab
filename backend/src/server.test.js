import { once } from 'node:events';
import { rename, rm } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { createDatabase, dropDatabase, temporaryDatabaseUrl } from '@margenda/dev/database.js';
import {
  PASSWORD,
  callServer,
  logIn,
  noteOn,
  signIn,
  withId,
} from '@margenda/dev/testing/council/client.js';
import { openSmallTown } from '@margenda/dev/testing/council/openSmallTown.js';
import { relayDatabase } from '@margenda/dev/testing/council/relayDatabase.js';
import {
  runServerProcess,
  startServerProcess,
} from '@margenda/dev/testing/council/startServerProcess.js';
import { createConnection } from 'mysql2/promise';

let town;
let cleanUps;

beforeEach(async () => {
  town = await openSmallTown();
  cleanUps = [town.close];
});

afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

async function start(settings) {
  const server = await startServerProcess({ ...town, ...settings });
  cleanUps.push(server.stop);
  return server;
}

async function refusalOf(environment) {
  const server = runServerProcess({
    DATABASE_URL: town.databaseUrl,
    FILES_DIR: town.filesDir,
    ...environment,
  });
  expect(await server.exitCode).toBe(1);
  return server.output();
}

async function runSql(statement) {
  const connection = await createConnection(town.databaseUrl);
  const [rows] = await connection.query(statement).finally(() => connection.end());
  return rows;
}

describe('the server refuses to start', () => {
  test('with a list of every problem in its settings', async () => {
    const output = await refusalOf({ DATABASE_URL: '', FILES_DIR: '', PORT: 'eighty' });
    expect(output).toMatch(
      /^DATABASE_URL is not set.*\nFILES_DIR is not set.*\nPORT is not usable.*\n$/,
    );
  });

  test('on a database that needs migrating', async () => {
    const databaseUrl = temporaryDatabaseUrl();
    await createDatabase(databaseUrl);
    cleanUps.push(() => dropDatabase(databaseUrl));
    expect(await refusalOf({ DATABASE_URL: databaseUrl })).toContain('npm run admin -- migrate');
  });

  test('on a database that a later release has migrated', async () => {
    await runSql('update migrations set created_at = created_at + 1');
    expect(await refusalOf()).toContain('a later release');
  });

  test('on a database that does not exist', async () => {
    expect(await refusalOf({ DATABASE_URL: temporaryDatabaseUrl() })).toContain(
      'does not exist. Create it',
    );
  });

  test('on a files folder that the papers were not published to', async () => {
    const output = await refusalOf({ FILES_DIR: path.join(town.filesDir, 'mistyped') });
    expect(output).toContain('FILES_DIR holds none of the published papers');
  });

  test('on a port that is taken', async () => {
    const { port } = new URL((await start()).url);
    expect(await refusalOf({ PORT: port })).toContain(`PORT ${port} cannot be used`);
  });
});

test('the server reports a database that is down, and carries on when it is back', async () => {
  const database = await relayDatabase(town.databaseUrl);
  cleanUps.push(database.stop);
  const anna = await signIn((await start({ databaseUrl: database.databaseUrl })).url, 'anna');
  const note = noteOn((await anna.sync()).documents[0]);
  const statuses = async () =>
    (await Promise.all([anna.call('/health'), anna.call('/sync'), anna.putNote(note)])).map(
      ({ status }) => status,
    );

  await database.stop();
  expect(await statuses()).toEqual([503, 503, 503]);
  await database.start();
  expect(await statuses()).toEqual([200, 200, 200]);
});

describe('on SIGTERM', () => {
  /** Resolves once the server has the request's head. `finish` sends the body. */
  async function openRequest(url, options) {
    const open = request(url, {
      ...options,
      headers: { ...options.headers, Expect: '100-continue' },
    });
    const answered = once(open, 'response');
    await once(open, 'continue');
    return async function finish(body) {
      open.end(JSON.stringify(body));
      const [response] = await answered;
      return response.resume().statusCode;
    };
  }

  test('an open request is finished before the server ends', async () => {
    const server = await start();
    const headers = { 'Content-Type': 'application/json' };
    const finish = await openRequest(`${server.url}/auth/login`, { method: 'POST', headers });
    const exitCode = server.stop();
    await server.waitForOutput(/Stopping/);
    expect(await finish({ username: 'anna', password: PASSWORD })).toBe(200);
    expect(await exitCode).toBe(0);
  });

  test('a tablet that waits for a change gets its answer', async () => {
    const server = await start();
    const anna = await signIn(server.url, 'anna');
    const { cursor } = await anna.sync();
    const headers = { Authorization: `Bearer ${anna.account.sessionToken}` };
    const finish = await openRequest(`${server.url}/push/wait?cursor=${cursor}`, { headers });
    expect(await Promise.all([finish(), server.stop()])).toEqual([204, 0]);
  });
});

describe('with two processes on one database', () => {
  let urls;
  beforeEach(async () => {
    urls = (await Promise.all([start(), start()])).map(({ url }) => url);
  });

  test('a token from one can be ended on the other', async () => {
    const anna = await signIn(urls[0], 'anna');
    await callServer(urls[1], '/auth/logout', { method: 'POST', token: anna.account.sessionToken });
    expect((await anna.call('/sync')).status).toBe(401);
  });

  test('a note sent to one wakes a tablet that waits on the other', async () => {
    const [kitchen, chamber] = await Promise.all(urls.map((url) => signIn(url, 'anna')));
    const { documents } = await chamber.sync();
    const waiting = chamber.waitForPush();
    await kitchen.putNote(noteOn(documents[0]));
    expect((await waiting).status).toBe(200);
  });

  test('only one of two different votes stands', async () => {
    const [kitchen, chamber] = await Promise.all(urls.map((url) => signIn(url, 'anna')));
    const documentChecksum = withId((await kitchen.sync()).documents, 'map').checksum;
    const answers = await Promise.all([
      kitchen.answer('vote', { response: 'yes', documentChecksum }),
      chamber.answer('vote', { response: 'no', documentChecksum }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('failed sign-ins on both are counted together', async () => {
    for (let guess = 0; guess < 10; guess += 1) await logIn(urls[guess % 2], 'anna', 'wrong');
    expect((await logIn(urls[0], 'anna')).status).toBe(429);
  });
});

test('no log line holds a password, a token or a note, even when things go wrong', async () => {
  const server = await start();
  const anna = await signIn(server.url, 'anna');
  const token = anna.account.sessionToken;
  const note = noteOn((await anna.sync({ token })).documents[0], { text: 'Confidential' });
  await logIn(server.url, PASSWORD, 'typed into the wrong field');
  await callServer(server.url, '/auth/login', { method: 'POST', body: `{"password":${PASSWORD}}` });
  await runSql('alter table notes modify content int');
  expect((await anna.putNote(note)).status).toBe(500);

  await server.stop();
  expect(server.output()).toMatch(/The database failed.*insert into `notes`/);
  expect(server.output()).toMatch(/POST \/auth\/login 401/);
  for (const secret of [PASSWORD, token, note.text]) expect(server.output()).not.toContain(secret);
});

test('the database holds neither a password nor a token', async () => {
  const { url } = await start();
  const token = (await logIn(url, 'anna')).body.sessionToken;
  await logIn(url, PASSWORD, 'typed into the wrong field');
  const stored = JSON.stringify(
    await runSql('select * from members join sessions using (username), failed_logins'),
  );
  expect(stored).toContain('Anna Adler');
  for (const secret of [PASSWORD, token]) expect(stored).not.toContain(secret);
});

test('papers are served from a files folder with a hidden name', async () => {
  const filesDir = path.join(path.dirname(town.filesDir), `.${path.basename(town.filesDir)}`);
  await rename(town.filesDir, filesDir);
  cleanUps.push(() => rename(filesDir, town.filesDir));
  const anna = await signIn((await start({ filesDir })).url, 'anna');
  expect((await anna.call('/documents/map/file')).status).toBe(200);
});

test("a file that is missing from the disk is the server's fault, not a withdrawal", async () => {
  await rm(town.files.pdfPath((await town.store.findDocument('map')).checksum));
  const anna = await signIn((await start()).url, 'anna');
  const { status, body } = await anna.call('/documents/map/file');
  expect([status, body.code]).toEqual([500, 'server_error']);
  expect(body.message).not.toContain(town.filesDir);
});
