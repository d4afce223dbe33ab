import { randomInt } from 'node:crypto';
import { normalizeUsername } from '@margenda/shared/usernames.js';
import bcrypt from 'bcryptjs';
import { SetupError } from '../errors.js';
import { sha256 } from '../sha256.js';

export const PASSWORD_COST = 10;
export const MAX_PASSWORD_LENGTH = 1024;
const MIN_PASSWORD_LENGTH = 8;

// Nothing that is mistaken for another character on paper, and nothing that needs the shift key.
const FIRST_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const FIRST_PASSWORD_BLOCKS = 4;
const FIRST_PASSWORD_BLOCK_LENGTH = 4;

// bcrypt reads only 72 bytes, so it is given a digest of the whole password.
const digestOf = (password) => sha256(password.normalize('NFC'));

const hashPassword = (password, cost) => bcrypt.hash(digestOf(password), cost);

/** Takes as long without a stored hash as with one, so that the time gives no name away. */
export async function isRightPassword(password, passwordHash, cost) {
  if (passwordHash) return bcrypt.compare(digestOf(password), passwordHash);
  await hashPassword(password, cost);
  return false;
}

/** Also signs the member out everywhere, and lets them in again if they had guessed too often. */
export async function setPassword(store, typedUsername, password, cost = PASSWORD_COST) {
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    throw new SetupError(
      `A password needs ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
    );
  }
  const username = normalizeUsername(typedUsername);
  const passwordHash = await hashPassword(password, cost);
  await store.write(async (writer) => {
    const member = await writer.findMember(username);
    if (!member || member.isWithdrawn) {
      throw new SetupError(`No member has the username ${JSON.stringify(username)}.`);
    }
    await writer.saveMembers([{ ...member, passwordHash }]);
    await writer.deleteSessionsOf(username);
    await writer.deleteFailedLoginsOf(sha256(username));
  });
}

function makePassword() {
  const character = () => FIRST_PASSWORD_ALPHABET[randomInt(FIRST_PASSWORD_ALPHABET.length)];
  const block = () => Array.from({ length: FIRST_PASSWORD_BLOCK_LENGTH }, character).join('');
  return Array.from({ length: FIRST_PASSWORD_BLOCKS }, block).join('-');
}

const needsPassword = (member) => !member.isWithdrawn && !member.passwordHash;

/** Gives a password to every member who has none. The result is the only record of them. */
export async function makeFirstPasswords(store, cost = PASSWORD_COST) {
  // Hashing is slow, so it is done before other writers are held up.
  const candidates = [];
  for (const { username } of (await store.listMembers()).filter(needsPassword)) {
    const password = makePassword();
    candidates.push({ username, password, passwordHash: await hashPassword(password, cost) });
  }

  return store.write(async (writer) => {
    const given = [];
    for (const { username, password, passwordHash } of candidates) {
      const member = await writer.findMember(username);
      if (!needsPassword(member)) continue;
      await writer.saveMembers([{ ...member, passwordHash }]);
      given.push({ username, name: member.name, password });
    }
    return given;
  });
}
