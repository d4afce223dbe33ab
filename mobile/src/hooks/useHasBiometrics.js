import { useAdapters } from './useRuntime.js';
import { useTabletAnswer } from './useTabletAnswer.js';

/** Whether a fingerprint or a face is enrolled on this tablet. Null until that is known. */
export function useHasBiometrics() {
  const { biometrics } = useAdapters();
  return useTabletAnswer(biometrics.isAvailable);
}
