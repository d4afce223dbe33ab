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
    return aesDecryptAsync(sealed, await importKey(key), { additionalData });
  },
};
