import { useRef, useState } from 'react';

/** Runs what a button asks for: once at a time, keeping its error for the screen to show. */
export function useAction(action) {
  const isRunning = useRef(false);
  const [status, setStatus] = useState({ isBusy: false, error: null });

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus({ isBusy: true, error: null });
    try {
      await action(...args);
      setStatus({ isBusy: false, error: null });
    } catch (error) {
      setStatus({ isBusy: false, error });
    } finally {
      isRunning.current = false;
    }
  }

  return { run, ...status };
}
