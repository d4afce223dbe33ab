import { PASSWORD, logIn } from '@margenda/dev/testing/council/client.js';
import { describeServers } from '@margenda/dev/testing/council/describeServers.js';
import { ANNA, TODAY } from '@margenda/dev/testing/council/smallTown.js';

const ANNA_WITHDRAWN = { members: [{ username: 'anna', withdrawn: true }] };
const SESSION_EXPIRED = { status: 401, body: { code: 'session_expired' } };

const from = (address) => ({ 'X-Forwarded-For': address });
const atOnce = (count, attempt) =>
  Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

describeServers((council) => {
  const statusOf = async (...credentials) => (await logIn(council.url, ...credentials)).status;
  const guess = (username, count) => atOnce(count, () => logIn(council.url, username, 'wrong'));

  test('a member who signs in learns their name, their group and the server version', async () => {
    expect((await logIn(council.url, 'anna')).body).toEqual({
      sessionToken: expect.any(String),
      tokenExpiry: expect.stringMatching(/^2027-01-1\dT.*Z$/),
      serverVersion: '1.0.0',
      groupId: 'green',
      groupName: 'Green List',
      memberId: expect.any(String),
      memberName: 'Anna Adler',
    });
  });

  test('a member need not be in a group', async () => {
    expect((await logIn(council.url, 'dora')).body).toMatchObject({
      groupId: null,
      groupName: null,
    });
  });

  test('a username may be typed with capitals and spaces around it', async () => {
    expect(await statusOf('  ANNA ')).toBe(200);
  });

  test('an unknown name and a wrong password get the same answer', async () => {
    const wrongPassword = await logIn(council.url, 'anna', 'wrong');
    const unknownName = await logIn(council.url, 'nobody', 'wrong');
    expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'credentials_rejected' } });
    expect(unknownName).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  test('a member who has no password yet cannot sign in with an empty one', async () => {
    await council.publish({ members: [{ username: 'emil', name: 'Emil Ernst' }] });
    expect(await statusOf('emil', '')).toBe(401);
  });

  test('the end of a long password counts', async () => {
    const beginning = 'a long sentence '.repeat(10);
    await council.setPassword('anna', `${beginning}one`);
    expect(await statusOf('anna', `${beginning}two`)).toBe(401);
    expect(await statusOf('anna', `${beginning}one`)).toBe(200);
  });

  test('an umlaut in a password matches however the keyboard composes it', async () => {
    await council.setPassword('anna', 'Grünfläche'.normalize('NFD'));
    expect(await statusOf('anna', 'Grünfläche'.normalize('NFC'))).toBe(200);
  });

  test('a token stops working at its expiry', async () => {
    const anna = await council.signIn('anna');
    await council.setTime(anna.account.tokenExpiry);
    expect(await anna.call('/sync')).toMatchObject(SESSION_EXPIRED);
  });

  test('signing out on one tablet leaves the other signed in', async () => {
    const [kitchen, chamber] = await atOnce(2, () => council.signIn('anna'));
    expect((await kitchen.call('/auth/logout', { method: 'POST' })).status).toBe(204);
    expect(await kitchen.call('/sync')).toMatchObject(SESSION_EXPIRED);
    expect((await chamber.call('/sync')).status).toBe(200);
  });

  test('calls that arrive together are each answered for their own member', async () => {
    const members = await Promise.all(['anna', 'ben', 'clara', 'dora'].map(council.signIn));
    await council.setPassword('ben', 'a new password');
    const rounds = await atOnce(10, () => Promise.all(members.map(({ call }) => call('/sync'))));
    for (const answers of rounds) {
      const groups = answers.map(({ body }) => body.code ?? body.groupId);
      expect(groups).toEqual(['green', 'session_expired', 'blue', null]);
    }
  });

  test('a new password signs out a lost tablet', async () => {
    const anna = await council.signIn('anna');
    await council.setPassword('anna', 'a new password');
    expect(await anna.call('/sync')).toMatchObject(SESSION_EXPIRED);
    expect(await statusOf('anna', PASSWORD)).toBe(401);
  });

  test('a member who is published again keeps their password and stays signed in', async () => {
    const anna = await council.signIn('anna');
    await council.publish({ members: [{ ...ANNA, name: 'Anna Arndt' }] });
    expect((await anna.call('/sync')).status).toBe(200);
    expect((await logIn(council.url, 'anna')).body.memberId).toBe(anna.account.memberId);
  });

  test('a withdrawn member can neither sync nor sign in', async () => {
    const anna = await council.signIn('anna');
    await council.publish(ANNA_WITHDRAWN);
    expect(await anna.call('/sync')).toMatchObject(SESSION_EXPIRED);
    expect(await anna.call('/documents/agenda/file')).toMatchObject(SESSION_EXPIRED);
    expect(await statusOf('anna')).toBe(401);
  });

  test('a member who returns needs a new password', async () => {
    await council.publish(ANNA_WITHDRAWN);
    await council.publish({ members: [ANNA] });
    expect(await statusOf('anna')).toBe(401);
  });

  test('after ten wrong passwords even the right one has to wait as long as it is told', async () => {
    await guess('anna', 10);
    await council.setTime(TODAY);
    const { status, body, headers } = await logIn(council.url, 'anna');
    expect([status, body.code]).toEqual([429, 'too_many_attempts']);
    await council.setTime(Date.parse(TODAY) + (Number(headers['retry-after']) + 60) * 1000);
    expect(await statusOf('anna')).toBe(200);
  });

  test.each(['anna', 'nobody'])('a burst of guesses at "%s" gets only ten tries', async (name) => {
    const answers = await guess(name, 40);
    expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 30]);
  });

  test('a made-up forwarding address earns no further tries', async () => {
    const answers = await atOnce(15, (n) =>
      logIn(council.url, 'anna', 'wrong', from(`192.0.2.${n}`)),
    );
    expect(countOf(answers, 401)).toBe(10);
  });

  test("one member's typing does not lock out the others in the town hall", async () => {
    await guess('anna', 220);
    expect(await statusOf('ben')).toBe(200);
  });

  test('right passwords are never throttled', async () => {
    expect(countOf(await atOnce(30, () => logIn(council.url, 'anna')), 200)).toBe(30);
  });

  test('a member who was locked out can use a new password at once', async () => {
    await guess('anna', 10);
    await council.setPassword('anna', 'a new password');
    expect(await statusOf('anna', 'a new password')).toBe(200);
  });
});

describe('behind a reverse proxy', () => {
  describeServers(
    (council) => {
      const guessFrom = (address, username = 'anna') =>
        logIn(council.url, username, 'wrong', from(address));

      test('guesses from one address do not lock the member out at another', async () => {
        await atOnce(30, () => guessFrom('192.0.2.1'));
        expect((await logIn(council.url, 'anna', PASSWORD, from('192.0.2.2'))).status).toBe(200);
      });

      test('guesses at one member from many addresses are limited too', async () => {
        expect(countOf(await atOnce(30, (n) => guessFrom(`192.0.2.${n}`)), 401)).toBe(20);
      });

      test('the addresses of one IPv6 network count as one', async () => {
        expect(countOf(await atOnce(15, (n) => guessFrom(`2001:db8::${n}`)), 401)).toBe(10);
      });

      test('one address cannot try a password on name after name', async () => {
        const answers = await atOnce(210, (n) => guessFrom('192.0.2.1', `member${n}`));
        expect(countOf(answers, 401)).toBe(200);
      });
    },
    { trustProxy: 'loopback' },
  );
});
