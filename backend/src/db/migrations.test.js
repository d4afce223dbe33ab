// The fixture is a dump of the demo council as release 1.0.0 stored it, and what a tablet held then.
// It is never written again: every later release has to migrate and serve it.
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { createDatabase, dropDatabase, temporaryDatabaseUrl } from '@margenda/dev/database.js';
import { LOGINS } from '@margenda/dev/demo/logins.js';
import tablet from '@margenda/dev/testing/council/fixtures/server-1.0.0.json';
import { createConnection } from 'mysql2/promise';
import { parseCursor } from '../rules/cursor.js';
import { createAuthService } from '../services/auth.service.js';
import { saveCouncil } from '../services/council.service.js';
import { assertMigrated } from '../services/setup.service.js';
import { readSyncPage } from '../services/sync.service.js';
import { openStore } from './store.js';

const DUMP = require.resolve('@margenda/dev/testing/council/fixtures/server-1.0.0.sql.gz');

const now = () => Date.parse(tablet.time);
const databaseUrl = temporaryDatabaseUrl();
const store = openStore(databaseUrl);
const auth = createAuthService({ store, now, sessionLifetimeMs: 1000 });

beforeAll(async () => {
  await createDatabase(databaseUrl);
  const connection = await createConnection({ uri: databaseUrl, multipleStatements: true });
  await connection.query(String(gunzipSync(await readFile(DUMP)))).finally(() => connection.end());
  await store.migrate();
  await assertMigrated(store);
});

afterAll(async () => {
  await store.close();
  await dropDatabase(databaseUrl);
});

async function pagesAfter(cursor) {
  const session = await auth.authenticate(tablet.token);
  const page = await readSyncPage(store, session, { cursor: parseCursor(cursor), now: now() });
  return page.hasMore ? [page, ...(await pagesAfter(page.cursor))] : [page];
}

describe('after an upgrade from release 1.0.0', () => {
  test('a member signs in with the password they had', async () => {
    const { member } = await auth.logIn({ ...LOGINS[0], address: '192.0.2.1' });
    expect(member.name).toBe(tablet.note.authorName);
  });

  test('the meetings, notes and answers are all there', async () => {
    const pages = await pagesAfter('');
    expect(pages.flatMap((page) => page.meetings)).toHaveLength(tablet.meetingCount);
    expect(pages.flatMap((page) => page.notes)).toContainEqual(
      expect.objectContaining(tablet.note),
    );
    expect(pages.flatMap((page) => page.tasks)).toContainEqual(
      expect.objectContaining(tablet.task),
    );
  });

  test('a tablet carries on where it was, also after the next publication', async () => {
    await saveCouncil(store, await store.loadCouncil(), now());
    expect(await pagesAfter(tablet.cursor)).toMatchObject([
      { full: false, meetings: [], removed: [] },
    ]);
  });
});
