import { aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { biometrics } from './biometrics.js';
import { crypto } from './crypto.js';
import { secrets } from './secrets.js';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => bytes.fill(7),
  AESEncryptionKey: { import: async (text, encoding) => ({ text, encoding }) },
  AESSealedData: { fromCombined: (combined) => ({ combined, ivSize: 12, tagSize: 16 }) },
  aesEncryptAsync: jest.fn(),
  aesDecryptAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('encryption', () => {
  const PLAIN = Uint8Array.of(1);
  const SEALED = new Uint8Array(12 + PLAIN.length + 16);
  const LABEL = Uint8Array.of(3);
  const KEY = { text: 'abcd', encoding: 'hex' };

  test('keys come from the system’s secure random numbers', () => {
    expect(crypto.randomBytes(2)).toEqual(Uint8Array.of(7, 7));
  });

  test('a piece is sealed with the key and its label', async () => {
    aesEncryptAsync.mockResolvedValue({ combined: async () => SEALED });

    expect(await crypto.encrypt(PLAIN, 'abcd', LABEL)).toBe(SEALED);
    expect(aesEncryptAsync).toHaveBeenCalledWith(PLAIN, KEY, { additionalData: LABEL });
  });

  test('a piece is opened with the key and its label', async () => {
    aesDecryptAsync.mockResolvedValue(PLAIN);

    expect(await crypto.decrypt(SEALED, 'abcd', LABEL)).toEqual(PLAIN);
    expect(aesDecryptAsync.mock.lastCall).toMatchObject([
      { combined: SEALED },
      KEY,
      { additionalData: LABEL },
    ]);
  });

  test('a piece keeps its length on an older Android, which pads it with zeros', async () => {
    aesDecryptAsync.mockResolvedValue(Uint8Array.of(...PLAIN, ...new Uint8Array(16)));

    expect(await crypto.decrypt(SEALED, 'abcd', LABEL)).toEqual(PLAIN);
  });
});

describe('secrets', () => {
  test('stay on this tablet, and can be read by a background sync', async () => {
    await secrets.set('keys', 'secret');
    await secrets.remove('keys');

    const options = { keychainAccessible: 'after first unlock, this device only' };
    expect(setItemAsync).toHaveBeenCalledWith('keys', 'secret', options);
    expect(deleteItemAsync).toHaveBeenCalledWith('keys', options);
  });

  test('in a locked keychain are not taken for gone', async () => {
    getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

    await expect(secrets.get('keys')).rejects.toThrow('not allowed');
  });
});

describe('biometrics', () => {
  const prompt = () => biometrics.prompt({ message: 'Unlock', cancelLabel: 'Use password' });

  test.each([
    ['BIOMETRIC_STRONG', true],
    ['BIOMETRIC_WEAK', false],
    ['SECRET', false],
  ])('at the level %s are offered: %s', async (level, isOffered) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

    expect(await biometrics.isAvailable()).toBe(isOffered);
  });

  test('never fall back to the tablet’s passcode', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await prompt()).toBe('success');
    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock',
      cancelLabel: 'Use password',
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
    });
  });

  test.each([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['app_cancel', 'cancelled'],
    ['lockout', 'failed'],
    ['something_new', 'failed'],
  ])('that end in %s count as %s', async (error, outcome) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await prompt()).toBe(outcome);
  });
});
