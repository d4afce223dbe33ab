import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const cryptoStandIn = {
  randomBytes: (count) => new Uint8Array(randomBytes(count)),

  async encrypt(bytes, key, additionalData) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, Buffer.from(key, 'hex'), nonce).setAAD(additionalData);
    return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  },

  async decrypt(sealed, key, additionalData) {
    const decipher = createDecipheriv(
      CIPHER,
      Buffer.from(key, 'hex'),
      sealed.subarray(0, NONCE_BYTES),
    );
    decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
  },
};
