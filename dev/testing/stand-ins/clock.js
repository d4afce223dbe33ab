/** Real time that a test can skip ahead in, or set wrong. */
export function createClockStandIn() {
  let skipped = 0;
  let error = 0;
  const timers = new Set();
  const trueTime = () => Date.now() + skipped;

  function cancel(timer) {
    clearTimeout(timer.handle);
    timers.delete(timer);
  }

  function fire(timer) {
    cancel(timer);
    timer.callback();
  }

  function schedule(timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(() => fire(timer), timer.dueAt - trueTime());
  }

  return {
    now: () => trueTime() + error,
    uptime: trueTime,

    after(delay, callback) {
      const timer = { dueAt: trueTime() + delay, callback };
      timers.add(timer);
      schedule(timer);
      return () => cancel(timer);
    },

    /** Lets time pass at once. The timers that fall due run, each once. */
    advance(milliseconds) {
      skipped += milliseconds;
      for (const timer of [...timers].sort((a, b) => a.dueAt - b.dueAt)) {
        if (!timers.has(timer)) continue;
        if (timer.dueAt <= trueTime()) fire(timer);
        else schedule(timer);
      }
    },

    /** Sets the tablet's clock ahead or behind. No time passes, so no timer runs. */
    setWrongBy(milliseconds) {
      error = milliseconds;
    },

    cancelAll: () => timers.forEach(cancel),
  };
}
