const KEY_BYTES = 32;

const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** What the app keeps in the tablet's secure store. */
export function createKeychain({ adapters: { secrets, crypto } }) {
  const read = async (name) => JSON.parse(await secrets.get(name));
  const write = (name, value) => secrets.set(name, JSON.stringify(value));
  const newKey = () => toHex(crypto.randomBytes(KEY_BYTES));

  return {
    /** `{ databaseKey, fileKey }` in hex, or null before the first sign-in. */
    readKeys: () => read('keys'),
    async createKeys() {
      const keys = { databaseKey: newKey(), fileKey: newKey() };
      await write('keys', keys);
      return keys;
    },

    readCredentials: () => read('credentials'),
    writeCredentials: ({ username, password }) => write('credentials', { username, password }),

    readToken: () => read('token'),
    writeToken: (token) => write('token', token),
  };
}
