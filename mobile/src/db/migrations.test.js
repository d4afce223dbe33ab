// The fixture is a tablet on which release 1.0.0 stored the demo council, with its keychain.
// It is never written again: every later release has to open it.
import { cpSync } from 'node:fs';
import { LOGINS } from '@margenda/dev/demo/logins.js';
import { createTablet } from '@margenda/dev/testing/createTablet.js';
import stored from '@margenda/dev/testing/fixtures/tablet-1.0.0.json';
import { openedChecksum } from '@margenda/dev/testing/inspectTablet.js';
import { search } from '../services/search/search.js';

let tablet;

beforeEach(async () => {
  tablet = createTablet();
  cpSync('dev/testing/fixtures/tablet-1.0.0', tablet.disk.folder, { recursive: true });
  for (const entry of Object.entries(stored.keychain)) await tablet.adapters.secrets.set(...entry);
  tablet.goOffline();
  await tablet.launch();
  await tablet.services.lock.unlockWithPassword(LOGINS[0].password);
  await tablet.services.sync.run();
});

describe('after an upgrade from release 1.0.0', () => {
  test('the member is still signed in, with their settings', () => {
    expect(tablet.state.account.get()).toMatchObject({ status: 'signedIn', username: 'ruth' });
    expect(tablet.state.settings.get()).toMatchObject({ retentionMonths: 3, futureMonths: 1 });
  });

  test('every meeting is there', async () => {
    expect(await tablet.rows('SELECT id FROM meetings')).toHaveLength(stored.meetingCount);
  });

  test('every paper opens byte for byte, the encrypted ones too', async () => {
    const papers = await tablet.rows('SELECT id, checksum FROM papers WHERE isReady');
    expect(papers).toHaveLength(stored.readyPaperCount);
    for (const { id, checksum } of papers) expect(await openedChecksum(tablet, id)).toBe(checksum);
  });

  test('sent and unsent notes are kept', async () => {
    expect(await tablet.rows('SELECT text, syncState FROM notes ORDER BY createdAt')).toEqual([
      { text: 'Who pays for the lamps?', syncState: 'synced' },
      { text: 'Ask about the anglers', syncState: 'local' },
    ]);
  });

  test('a vote still waits to be sent', () => {
    expect(tablet.state.uploads.get().pendingAnswers).toBe(1);
  });

  test('the text of the papers can be searched', async () => {
    const { groups } = await tablet.services.db.read(search, { query: 'boardwalk' });
    expect(groups[0].results[0]).toMatchObject({ documentId: 'cycle-path-report', page: 1 });
  });
});
