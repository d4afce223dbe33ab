import { useEffect, useState } from 'react';
import { useAdapters } from './useRuntime.js';

/** The value, once it has stayed the same for `delay` milliseconds. */
export function useSettled(value, delay) {
  const { clock } = useAdapters();
  const [settled, setSettled] = useState(value);
  useEffect(() => clock.after(delay, () => setSettled(value)), [clock, delay, value]);
  return settled;
}
