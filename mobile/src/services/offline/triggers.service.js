import { MINUTE } from '../../config/time.js';
import { createTimer } from '../timing.js';

const SYNC_INTERVAL = 15 * MINUTE;
// Nothing tells the tablet when a server is back, or when a hotspot's login has been passed.
const RETRY_INTERVAL = MINUTE;

/** Starts a sync on launch, on resume, on reconnecting, on a change of settings, and regularly. */
export function createTriggers({
  adapters: { appState, clock },
  state,
  connection,
  sync,
  downloads,
}) {
  const timer = createTimer(clock, () => {
    if (appState.current() !== 'background') sync.run();
  });
  let unsubscribes = [];

  /** The system breaks off downloads while the app is away, which is no fault of the files. */
  function syncAfresh() {
    downloads.forgiveFailures();
    sync.run();
  }

  function followRuns() {
    return state.sync.subscribe(({ isRunning, outcome }, previous) => {
      if (isRunning || !previous.isRunning) return;
      timer.start(outcome === 'unreachable' ? RETRY_INTERVAL : SYNC_INTERVAL);
    });
  }

  /** A system prompt makes the app inactive for a moment, which is no reason to sync. */
  function followResumes() {
    let wasAway = appState.current() === 'background';
    return appState.subscribe((current) => {
      if (current === 'inactive') return;
      if (current === 'active' && wasAway) syncAfresh();
      wasAway = current === 'background';
    });
  }

  async function spendMobileDataOnce() {
    sync.run();
    do {
      await sync.whenIdle();
      await downloads.whenIdle();
    } while (state.sync.get().isRunning);
    connection.endMobileDataOnce();
  }

  function followNetwork() {
    let couldUseNetwork = connection.mayUseNetwork();

    function onChange({ isOtherNetwork }) {
      const mayUseNetwork = connection.mayUseNetwork();
      if (mayUseNetwork === couldUseNetwork && !isOtherNetwork) return;
      couldUseNetwork = mayUseNetwork;
      if (mayUseNetwork) {
        sync.run();
      } else {
        sync.cancel();
        downloads.interrupt();
      }
    }

    return [
      state.settings.subscribe(() => onChange({ isOtherNetwork: false })),
      state.connection.subscribe((current, previous) => {
        onChange({ isOtherNetwork: current.isMobileData !== previous.isMobileData });
        if (current.isMobileDataAllowed && !previous.isMobileDataAllowed) spendMobileDataOnce();
      }),
    ];
  }

  function followSettings() {
    return state.settings.subscribe((current, previous) => {
      if (current.retentionMonths !== previous.retentionMonths) {
        sync.cancel();
        sync.run();
      }
      if (
        current.futureMonths !== previous.futureMonths ||
        current.wifiOnly !== previous.wifiOnly
      ) {
        downloads.replan();
      }
    });
  }

  /** The server knows something that the tablet does not, such as a new version of the paper. */
  function followRefusals() {
    return state.uploads.subscribe((current, previous) => {
      if (current.failedAnswers > previous.failedAnswers && !state.sync.get().isRunning) sync.run();
    });
  }

  function stop() {
    for (const unsubscribe of unsubscribes) unsubscribe();
    unsubscribes = [];
    timer.stop();
  }

  return {
    stop,
    start() {
      stop();
      unsubscribes = [
        followRuns(),
        followResumes(),
        ...followNetwork(),
        followSettings(),
        followRefusals(),
      ];
      syncAfresh();
    },
  };
}
