import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCELS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const biometrics = {
  // Not isEnrolledAsync, which also counts a face unlock that a photograph can pass.
  isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

  async prompt({ message, cancelLabel }) {
    const { success, error } = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      biometricsSecurityLevel: 'strong',
      // The fallback is the member's password, never the passcode that the family knows.
      disableDeviceFallback: true,
    });
    if (success) return 'success';
    return CANCELS.includes(error) ? 'cancelled' : 'failed';
  },
};
