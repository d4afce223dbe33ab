import { AppError } from '../AppError.js';

const KEY_BYTES = 32;
const ENTRIES = ['keys', 'token', 'credentials'];

const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

function asRefusal(cause) {
  throw new AppError('keychain_refused', { cause });
}

/**
 * What the app keeps in the tablet's secure store. An entry that is gone reads as null, while
 * `keychain_refused` means that it may still be there.
 */
export function createKeychain({ adapters: { secrets, crypto } }) {
  const read = (name) => secrets.get(name).then(JSON.parse, asRefusal);
  const write = (name, value) => secrets.set(name, JSON.stringify(value)).catch(asRefusal);
  const newKey = () => toHex(crypto.randomBytes(KEY_BYTES));

  return {
    /** `{ databaseKey, fileKey }` in hex, or null before the first sign-in. */
    readKeys: () => read('keys'),
    async createKeys() {
      const keys = { databaseKey: newKey(), fileKey: newKey() };
      await write('keys', keys);
      return keys;
    },

    /** `{ serverUrl, username, password }`: a password is kept with the one server it may go to. */
    readCredentials: () => read('credentials'),
    writeCredentials: (credentials) => write('credentials', credentials),

    readToken: () => read('token'),
    writeToken: (token) => write('token', token),

    async clear() {
      for (const name of ENTRIES) await secrets.remove(name).catch(asRefusal);
    },
  };
}
