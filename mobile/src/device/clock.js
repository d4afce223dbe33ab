export const clock = {
  now: () => Date.now(),

  /** Milliseconds that setting the date cannot move. */
  uptime: () => performance.now(),

  after(delay, callback) {
    const timer = setTimeout(callback, delay);
    return () => clearTimeout(timer);
  },
};
