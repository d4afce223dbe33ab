import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTablet, PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { startCouncil } from '@margenda/dev/testing/startCouncil.js';
import {
  setUpTown,
  syncedTablet,
  syncFully,
  TOWN,
  writeNoteOnMap,
} from '@margenda/dev/testing/town.js';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';

const NEW_PASSWORD = 'a brand new password';
const council = setUpTown();
let tablet;

const account = () => tablet.state.account.get();
const noteTexts = async (on) => (await on.rows('SELECT text FROM notes')).map(({ text }) => text);
const leftovers = () => [
  ...readdirSync(tablet.disk.folder),
  ...tablet.adapters.secrets.entries.keys(),
];

async function isAccepted(token) {
  const headers = { Authorization: `Bearer ${token}` };
  const { status } = await axios.get(`${council.url}/sync`, { headers, validateStatus: null });
  return status === 200;
}

describe('the first sign-in', () => {
  beforeEach(async () => {
    tablet = createTablet();
    await tablet.launch();
  });

  test('takes the address and the username as people type them', async () => {
    await tablet.signIn({ url: ` ${council.url.toUpperCase()}/ ` }, ' Anna ');
    expect(account()).toMatchObject({
      status: 'signedIn',
      serverUrl: council.url,
      memberName: 'Anna Adler',
      groupName: 'Green List',
    });
  });

  test.each([
    ['credentials_rejected', { status: 401, body: { code: 'credentials_rejected' } }],
    ['too_many_attempts', { status: 429, body: 'Slow down' }],
    ['address_unreachable', 'dropRequest'],
    ['address_unreachable', 'unavailable'],
    ['not_margenda', 'portal'],
    ['not_margenda', { status: 200, body: { hello: 'world' } }],
    ['not_margenda', { status: 404, body: { code: 'rest_no_route' } }],
  ])('fails as %s after %j, and stores nothing', async (code, fault) => {
    await council.setFaults([{ path: '/auth/login', fault }]);
    await expect(tablet.signIn(council, 'anna')).rejects.toMatchObject({ code });
    expect(leftovers()).toEqual([]);
  });

  test('refuses a server that is too old, and stores nothing', async () => {
    await council.setVersion('0.9.0');
    const signingIn = tablet.signIn(council, 'anna');
    await expect(signingIn).rejects.toMatchObject({ code: 'unsupported_server' });
    expect(leftovers()).toEqual([]);
  });

  test('sends no password over http in a release', async () => {
    tablet.adapters.allowsHttp = false;
    await council.requests();
    const signingIn = tablet.signIn(council, 'anna');
    await expect(signingIn).rejects.toMatchObject({ code: 'address_not_https' });
    expect(await council.requests()).toEqual([]);
  });

  test('succeeds at the second try when the keychain refuses a write', async () => {
    jest.spyOn(tablet.adapters.secrets, 'set').mockRejectedValueOnce(new Error('Locked'));
    const signingIn = tablet.signIn(council, 'anna');
    await expect(signingIn).rejects.toMatchObject({ code: 'keychain_refused' });
    await tablet.signIn(council, 'anna');
    expect(await tablet.services.sync.run()).toBe('done');
  });
});

describe('after the password was changed on the server while a note waited', () => {
  beforeEach(async () => {
    tablet = await syncedTablet(council);
    tablet.goOffline();
    await writeNoteOnMap(tablet, 'Ask about the bridge');
    await council.setPassword('anna', NEW_PASSWORD);
    tablet.goOnline();
    await tablet.services.sync.run();
  });

  test('the new password sends the note', async () => {
    expect(account().status).toBe('refused');
    await tablet.signIn(council, 'anna', NEW_PASSWORD);
    await waitFor(() => expect(tablet.state.uploads.get().pendingNotes).toBe(0));
    await council.setPassword('anna', PASSWORD);
    expect(await noteTexts(await syncedTablet(council))).toEqual(['Ask about the bridge']);
  });

  test('only the new password unlocks afterwards', async () => {
    await tablet.signIn(council, 'anna', NEW_PASSWORD);
    await tablet.restart();
    const { unlockWithPassword } = tablet.services.lock;
    await expect(unlockWithPassword(PASSWORD)).rejects.toMatchObject({ code: 'password_wrong' });
    await unlockWithPassword(NEW_PASSWORD);
    expect(tablet.state.lock.get().isLocked).toBe(false);
  });

  test('a wrong password stores nothing and removes nothing', async () => {
    const keychainBefore = new Map(tablet.adapters.secrets.entries);
    const signingIn = tablet.signIn(council, 'anna', 'a wrong guess');
    await expect(signingIn).rejects.toMatchObject({ code: 'credentials_rejected' });
    expect(tablet.adapters.secrets.entries).toEqual(keychainBefore);
    expect(await noteTexts(tablet)).toEqual(['Ask about the bridge']);
  });

  test('another member’s sign-in removes nothing unasked', async () => {
    await expect(tablet.signIn(council, 'ben')).rejects.toMatchObject({ code: 'other_account' });
    await tablet.restart();
    expect(account()).toMatchObject({ status: 'refused', memberName: 'Anna Adler' });
    expect(await noteTexts(tablet)).toEqual(['Ask about the bridge']);
  });

  test('another member who goes on neither sees nor sends the note', async () => {
    await council.requests();
    const form = { address: council.url, username: 'ben', password: PASSWORD };
    await tablet.services.session.signIn({ ...form, mayReplaceAccount: true });
    await syncFully(tablet);
    expect(await noteTexts(tablet)).toEqual([]);
    expect((await council.requests()).filter((each) => each.path.includes('notes'))).toEqual([]);
  });

  test('the same username on another server counts as another account', async () => {
    const neighbour = await startCouncil({ kind: 'fake' });
    try {
      await neighbour.publish(TOWN);
      await neighbour.setPassword('anna', PASSWORD);
      const signingIn = tablet.signIn(neighbour, 'anna');
      await expect(signingIn).rejects.toMatchObject({ code: 'other_account' });
    } finally {
      await neighbour.stop();
    }
  });
});

describe('a launch', () => {
  const databaseFile = () => path.join(tablet.disk.folder, 'margenda.db');

  beforeEach(async () => {
    tablet = await syncedTablet(council);
    await tablet.quit();
  });

  test('does not wait for a server that never answers', async () => {
    await council.setFaults([{ path: '/', fault: 'hang' }]);
    await tablet.launch();
    expect(account().status).toBe('signedIn');
    expect(tablet.state.connection.get().isReachable).toBe(true);
  });

  test('in the background syncs, and leaves the app locked', async () => {
    tablet.adapters.appState.set('background');
    await tablet.launch();
    expect(await tablet.services.sync.run()).toBe('done');
    expect(tablet.state.lock.get().isLocked).toBe(true);
  });

  test('after a reinstall clears the old keychain entries for a clean sign-in', async () => {
    await tablet.adapters.database.remove();
    await tablet.adapters.files.removeAll();
    await tablet.launch();
    expect(account()).toMatchObject({ status: 'signedOut', username: null });
    expect(leftovers()).toEqual([]);
    await tablet.signIn(council, 'ben');
    expect(await tablet.services.sync.run()).toBe('done');
  });

  test('makes no new key when the keychain refuses a read, and the next try opens', async () => {
    const keychainBefore = new Map(tablet.adapters.secrets.entries);
    jest.spyOn(tablet.adapters.secrets, 'get').mockRejectedValueOnce(new Error('Locked'));
    await tablet.launch();
    expect(account().failure.code).toBe('keychain_refused');
    expect(tablet.adapters.secrets.entries).toEqual(keychainBefore);

    await tablet.services.session.launch();
    expect(account().status).toBe('signedIn');
    expect(await tablet.rows('SELECT id FROM meetings')).toHaveLength(2);
  });

  test('says that the database is damaged, and leaves it as it is', async () => {
    const damaged = readFileSync(databaseFile()).fill(7, 0, 4096);
    writeFileSync(databaseFile(), damaged);
    await tablet.launch();
    expect(account().failure.code).toBe('store_damaged');
    expect(readFileSync(databaseFile()).equals(damaged)).toBe(true);
  });

  test('says that the key is gone, and keeps the database', async () => {
    await tablet.adapters.secrets.remove('keys');
    await tablet.launch();
    expect(account().failure.code).toBe('store_key_gone');
    expect(leftovers()).toContain('margenda.db');
  });

  test('that failed lets no sign-in replace the data unasked', async () => {
    jest.spyOn(tablet.adapters.secrets, 'get').mockRejectedValueOnce(new Error('Locked'));
    await tablet.launch();
    await expect(tablet.signIn(council, 'anna')).rejects.toMatchObject({ code: 'other_account' });
  });

  test('asks for an update when a newer app wrote the database', async () => {
    await tablet.launch();
    await tablet.services.db.write((sql) => sql.exec('PRAGMA user_version = 999'));
    await tablet.restart();
    expect(account().failure.code).toBe('store_too_new');
  });

  test('that can never read the keychain again still lets the member start afresh', async () => {
    jest.spyOn(tablet.adapters.secrets, 'get').mockRejectedValue(new Error('Cannot decrypt'));
    await tablet.launch();
    await tablet.services.session.signOut();
    expect(account().status).toBe('signedOut');
    expect(leftovers()).toEqual([]);
  });
});

describe('signing out', () => {
  beforeEach(async () => {
    tablet = await syncedTablet(council);
  });

  test('removes the database, the files, the keys and the credentials', async () => {
    await tablet.services.session.signOut();
    expect(leftovers()).toEqual([]);
  });

  test('ends the token on the server', async () => {
    const token = await tablet.services.keychain.readToken();
    expect(await isAccepted(token)).toBe(true);
    await tablet.services.session.signOut();
    await waitFor(async () => expect(await isAccepted(token)).toBe(false));
  });

  test('works offline', async () => {
    tablet.goOffline();
    await council.setFaults([{ path: '/', fault: 'hang' }]);
    await tablet.services.session.signOut();
    expect(leftovers()).toEqual([]);
  });

  test('works while a sync hangs', async () => {
    await council.setFaults([{ path: '/sync', fault: 'hang' }]);
    const syncing = tablet.services.sync.run();
    await tablet.services.session.signOut();
    await syncing;
    expect(leftovers()).toEqual([]);
  });

  test('is finished by the next launch when it broke off before anything was removed', async () => {
    jest.spyOn(tablet.adapters.database, 'remove').mockRejectedValueOnce(new Error('Busy'));
    await tablet.services.session.signOut();
    expect(leftovers()).toContain('margenda.db');
    await tablet.restart();
    expect(leftovers()).toEqual([]);
  });

  test('works on a full disk', async () => {
    const diskFull = new Error('database or disk is full');
    jest.spyOn(tablet.services.db, 'write').mockRejectedValue(diskFull);
    await tablet.services.session.signOut();
    expect(leftovers()).toEqual([]);
  });

  test('leaves the running app as it is on a new tablet', async () => {
    await tablet.services.settings.update({ wifiOnly: true, biometric: true });
    tablet.goOffline();
    await writeNoteOnMap(tablet, 'Unsent');
    tablet.services.connection.allowMobileDataOnce();
    await tablet.services.session.signOut();
    tablet.goOnline();

    const newTablet = createTablet();
    await newTablet.launch();
    const { content, ...asNew } = newTablet.runtime.store.getState();
    expect(tablet.runtime.store.getState()).toMatchObject(asNew);
  });
});
