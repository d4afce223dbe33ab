import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAction } from './useAction.js';
import { useHasBiometrics } from './useHasBiometrics.js';
import { useAdapters, useServices } from './useRuntime.js';

/** Prompts once by itself, as soon as the locked app is in front, and again on `prompt()`. */
export function useBiometricUnlock() {
  const { lock } = useServices();
  const { appState } = useAdapters();
  const isEnabled = useSelector((state) => state.settings.biometric);
  const isOffered = useHasBiometrics() && isEnabled;
  const [outcome, setOutcome] = useState(null);
  const unlock = useAction(async () => setOutcome(await lock.unlockWithBiometrics()));
  const prompt = useEffectEvent(unlock.run);

  useEffect(() => {
    if (!isOffered) return undefined;
    // The prompt itself makes the app inactive, so prompting on every return would never end.
    const unsubscribe = appState.subscribe(promptIfInFront);
    function promptIfInFront() {
      if (appState.current() !== 'active') return;
      unsubscribe();
      prompt();
    }
    promptIfInFront();
    return unsubscribe;
  }, [isOffered, appState]);

  return {
    isEnabled,
    isOffered,
    hasFailed: outcome === 'failed' || unlock.error !== null,
    prompt: unlock.run,
  };
}
