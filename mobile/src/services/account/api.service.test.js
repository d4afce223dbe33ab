import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { inDays, setUpTown, syncedTablet } from '@margenda/dev/testing/town.js';
import { waitFor } from '@testing-library/react-native';
import { SECOND } from '../../config/time.js';

const council = setUpTown();
let tablet;

const status = () => tablet.state.account.get().status;
const call = () => tablet.services.api.request({ method: 'GET', path: '/documents/map/pages' });
const failLogins = (fault) => council.setFaults([{ path: '/auth/login', fault }]);

async function countLogins() {
  const requests = await council.requests();
  return requests.filter(({ path }) => path === '/auth/login').length;
}

beforeEach(async () => {
  tablet = await syncedTablet(council);
  await council.requests();
});

describe('with an expired token', () => {
  beforeEach(() => council.setTime(inDays(2)));

  test('ten waiting calls share one silent login', async () => {
    const answers = await Promise.all(Array.from({ length: 10 }, call));
    expect(answers.map(({ pages }) => pages[0].text)).toEqual(Array(10).fill('North is up.'));
    expect(await countLogins()).toBe(1);
  });

  test.each([
    ['a 503', 'unavailable'],
    ['a 500', { status: 500, body: { code: 'server_error' } }],
    ['a 429', { status: 429, body: { code: 'too_many_attempts' } }],
    ['a proxy’s 401', { status: 401, body: 'Proxy login required' }],
    ['a hotspot’s page', 'portal'],
    ['a hotspot’s JSON', { status: 200, body: { captive: true } }],
    ['a lost answer', 'dropAnswer'],
  ])('%s at the silent login is no refusal', async (_name, fault) => {
    await failLogins(fault);
    await expect(call()).rejects.toMatchObject({ code: 'unreachable' });
    await council.setFaults([]);
    await expect(call()).resolves.toHaveProperty('pages');
  });

  test('a silent login that times out is no refusal', async () => {
    await failLogins('hang');
    const calling = call();
    await waitFor(async () => expect(await countLogins()).toBe(1));
    tablet.adapters.clock.advance(30 * SECOND);
    await expect(calling).rejects.toMatchObject({ code: 'unreachable' });
    expect(status()).toBe('signedIn');
  });

  test('signing out does not wait for a silent login that hangs', async () => {
    await failLogins('hang');
    const cancelled = expect(call()).rejects.toMatchObject({ code: 'cancelled' });
    await waitFor(async () => expect(await countLogins()).toBe(1));
    await tablet.services.session.signOut();
    await cancelled;
  });

  test('a username that now belongs to someone else is a refusal', async () => {
    const stranger = { sessionToken: 'theirs', memberId: 'other', serverVersion: '1.0.0' };
    await failLogins({ status: 200, body: stranger });
    await expect(call()).rejects.toMatchObject({ code: 'sign_in_needed' });
    expect(await tablet.services.keychain.readToken()).not.toBe('theirs');
  });
});

describe('after the password was changed on the server', () => {
  beforeEach(async () => {
    await council.setPassword('anna', `new ${PASSWORD}`);
    await expect(call()).rejects.toMatchObject({ code: 'sign_in_needed' });
  });

  test('the member must sign in, also after a restart without a network', async () => {
    tablet.goOffline();
    await tablet.restart();
    expect(status()).toBe('refused');
  });

  test('the meetings are kept', async () => {
    await tablet.restart();
    expect(await tablet.rows('SELECT id FROM meetings')).toHaveLength(2);
  });

  test('the old password is not tried again, so it cannot get the member throttled', async () => {
    await expect(call()).rejects.toMatchObject({ code: 'sign_in_needed' });
    await tablet.restart();
    await expect(call()).rejects.toMatchObject({ code: 'sign_in_needed' });
    expect(await countLogins()).toBe(1);
  });
});
