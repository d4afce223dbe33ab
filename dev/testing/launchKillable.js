// A kill is no quit: the app gets no chance to finish, roll back or clean up. Here its calls to the
// tablet stop being answered, and what the system would close for a dead process is closed.
const never = () => new Promise(() => undefined);

const SYNCHRONOUS = ['uriOf', 'randomBytes'];

/**
 * Launches the app on a tablet so that it can be killed between any two of its calls to the
 * database, the files, the cipher or the keychain.
 */
export async function launchKillable(tablet) {
  const { adapters } = tablet;
  const death = new AbortController();
  const died = new Promise((resolve) => death.signal.addEventListener('abort', resolve));
  const callsUnderWay = new Set();
  const handles = [];
  let alarm = null;

  function countCall() {
    if (!alarm) return;
    alarm.callsLeft -= 1;
    if (alarm.callsLeft < 0) ring();
  }

  function ring() {
    const { action } = alarm;
    alarm = null;
    action();
  }

  async function answerWhileAlive(call) {
    countCall();
    if (death.signal.aborted) return never();
    const answer = call().then(keepIfHandle);
    const settled = Promise.allSettled([answer]);
    callsUnderWay.add(settled);
    await settled;
    callsUnderWay.delete(settled);
    return death.signal.aborted ? never() : answer;
  }

  function keepIfHandle(result) {
    if (!result?.close) return result;
    handles.push(result);
    return mortal(result);
  }

  function mortal(adapter) {
    const entries = Object.entries(adapter).map(([name, member]) => {
      if (typeof member !== 'function' || SYNCHRONOUS.includes(name)) return [name, member];
      return [name, (...args) => answerWhileAlive(() => adapter[name](...args))];
    });
    return Object.fromEntries(entries);
  }

  /** For a method whose last argument is called back later, and that returns how to stop that. */
  function endingWithTheApp(adapter, method) {
    function register(...args) {
      const stop = adapter[method](...args);
      if (death.signal.aborted) stop();
      else handles.push({ close: stop });
      return stop;
    }
    return { ...adapter, [method]: register };
  }

  const download = (request) =>
    adapters.files.download({
      ...request,
      signal: AbortSignal.any([request.signal, death.signal]),
    });

  await tablet.launch({
    ...adapters,
    database: mortal(adapters.database),
    files: mortal({ ...adapters.files, download }),
    crypto: mortal(adapters.crypto),
    secrets: mortal(adapters.secrets),
    clock: endingWithTheApp(adapters.clock, 'after'),
    network: endingWithTheApp(adapters.network, 'subscribe'),
    appState: endingWithTheApp(adapters.appState, 'subscribe'),
    createPushService: () => endingWithTheApp(tablet.push, 'onMessage'),
  });

  /** Runs `work`, and `action` once it has made that many calls, or else at its end. */
  async function interrupt(work, afterCalls, action) {
    const interrupted = new Promise((resolve) => {
      alarm = { callsLeft: afterCalls, action: () => resolve(action()) };
    });
    await Promise.race([work(), died]);
    if (alarm) ring();
    await interrupted;
  }

  return {
    interrupt,

    /** Kills the app that many calls into `work`. True if that was before the work had ended. */
    async killDuring(work, afterCalls) {
      let hasEnded = false;
      await interrupt(
        () => work().then(() => (hasEnded = true)),
        afterCalls,
        () => death.abort(),
      );
      await Promise.all(callsUnderWay);
      for (const handle of handles) await handle.close();
      tablet.runtime = null;
      return !hasEnded;
    },
  };
}
