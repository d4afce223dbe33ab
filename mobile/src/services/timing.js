import pLimit from 'p-limit';

/** Runs `work(signal)` one at a time. Calls during a run share one more run. */
export function createLane(work) {
  const queue = pLimit(1);
  let controller = new AbortController();
  let waiting = null;

  return {
    run() {
      const { signal } = controller;
      waiting ??= queue(() => {
        if (!signal.aborted) waiting = null;
        return work(signal);
      });
      return waiting;
    },

    /** Aborts the signal of every run that has been asked for so far. */
    cancel() {
      controller.abort();
      controller = new AbortController();
      waiting = null;
    },

    whenIdle: () => queue(() => undefined),
  };
}

/** A timer of which at most one is set: starting it again moves it. */
export function createTimer(clock, callback) {
  let cancel = null;

  function stop() {
    cancel?.();
    cancel = null;
  }

  return {
    stop,
    isSet: () => cancel !== null,
    start(delay) {
      stop();
      cancel = clock.after(delay, () => {
        cancel = null;
        callback();
      });
    },
  };
}

/** However often it is asked, runs `callback` once an interval, at its end. */
export function createThrottle(clock, interval, callback) {
  const timer = createTimer(clock, callback);
  return {
    ask() {
      if (!timer.isSet()) timer.start(interval);
    },

    /** Does now what has been asked for. */
    flush() {
      if (!timer.isSet()) return;
      timer.stop();
      callback();
    },
  };
}
