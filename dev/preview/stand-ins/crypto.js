const { subtle } = window.crypto;
const NONCE_BYTES = 12;

const randomBytes = (count) => window.crypto.getRandomValues(new Uint8Array(count));

function importKey(hex) {
  const bytes = Uint8Array.from(hex.match(/../g), (pair) => parseInt(pair, 16));
  return subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

export const crypto = {
  randomBytes,

  async encrypt(bytes, key, additionalData) {
    const cipher = { name: 'AES-GCM', iv: randomBytes(NONCE_BYTES), additionalData };
    const encrypted = await subtle.encrypt(cipher, await importKey(key), bytes);
    return new Uint8Array(await new Blob([cipher.iv, encrypted]).arrayBuffer());
  },

  async decrypt(sealed, key, additionalData) {
    const cipher = { name: 'AES-GCM', iv: sealed.subarray(0, NONCE_BYTES), additionalData };
    const plain = await subtle.decrypt(cipher, await importKey(key), sealed.subarray(NONCE_BYTES));
    return new Uint8Array(plain);
  },
};
