import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

const importKey = (hex) => AESEncryptionKey.import(hex, 'hex');

export const crypto = {
  // Not getRandomBytes, which falls back to Math.random in a development build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),

  async encrypt(bytes, key, additionalData) {
    const sealed = await aesEncryptAsync(bytes, await importKey(key), { additionalData });
    return sealed.combined();
  },

  async decrypt(bytes, key, additionalData) {
    const sealed = AESSealedData.fromCombined(bytes);
    const plain = await aesDecryptAsync(sealed, await importKey(key), { additionalData });
    // Android 9 and older add zeros in place of the tag, which would spoil the file.
    return plain.slice(0, bytes.length - sealed.ivSize - sealed.tagSize);
  },
};
