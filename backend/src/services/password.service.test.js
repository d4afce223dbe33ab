import { CHEAPEST_PASSWORD_COST as COST } from '@margenda/dev/testing/council/client.js';
import { openSmallTown } from '@margenda/dev/testing/council/openSmallTown.js';
import bcrypt from 'bcryptjs';
import { sha256 } from '../sha256.js';
import { isRightPassword, makeFirstPasswords, setPassword } from './password.service.js';

let town;
beforeAll(async () => {
  town = await openSmallTown();
  await town.publish({ members: [{ username: 'dora', withdrawn: true }] });
});
afterAll(() => town.close());

test('an unknown name costs the same hashing as a wrong password', async () => {
  const hash = jest.spyOn(bcrypt, 'hash');
  expect(await isRightPassword('a guess', undefined, COST)).toBe(false);
  expect(hash).toHaveBeenCalledWith(expect.any(String), COST);
  hash.mockRestore();
});

test('two clerks who make first passwords at once hand out one, and it works', async () => {
  await town.publish({ members: [{ username: 'emil', name: 'Emil Ernst' }] });
  const lists = await Promise.all([1, 2].map(() => makeFirstPasswords(town.store, COST)));
  expect(lists.flat()).toMatchObject([{ username: 'emil', name: 'Emil Ernst' }]);
  const { passwordHash } = await town.store.findMember('emil');
  expect(await isRightPassword(lists.flat()[0].password, passwordHash)).toBe(true);
});

test('a withdrawn member cannot be given a password', async () => {
  await expect(setPassword(town.store, 'dora', 'long enough', COST)).rejects.toThrow('No member');
});

test('a sign-in that is under way while the password is changed opens no session', async () => {
  const { passwordHash: checkedHash } = await town.store.findMember('anna');
  await setPassword(town.store, 'anna', 'a new password', COST);
  const session = {
    tokenHash: sha256('token'),
    username: 'anna',
    expiresAt: '2099-01-01T00:00:00.000Z',
  };
  expect(await town.store.addSession(session, checkedHash)).toBe(false);
  expect(await town.store.findSession(session.tokenHash)).toBeUndefined();
});
