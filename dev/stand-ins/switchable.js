/** A value that the app reads and follows, and that a developer or a test sets. */
export function createSwitchable(initial) {
  let value = initial;
  const listeners = new Set();
  return {
    current: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(next) {
      value = next;
      for (const listener of [...listeners]) listener(next);
    },
  };
}
