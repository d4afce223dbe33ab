import { AppError } from '../AppError.js';
import { createLane } from '../timing.js';
import { callForPush } from './callForPush.js';

/** Keeps the PushService listening while push is on, the app is open and the network may be used. */
export function createPushWorker(services, pushService, onMessage) {
  const { adapters, state, connection, reportProblem } = services;
  const registration = createLane(register);
  let isRegistered = false;
  let stopListening = null;
  let listeningEnded = null;
  let unsubscribes = [];

  const mayCall = () =>
    state.settings.get().pushEnabled &&
    connection.mayUseNetwork() &&
    adapters.appState.current() !== 'background';

  async function register(signal) {
    if (isRegistered || signal.aborted) return;
    try {
      const data = { token: await pushService.register() };
      await callForPush(services, { method: 'PUT', path: '/push/token', data, signal });
      isRegistered = true;
    } catch (error) {
      // A failed call is made again after the next complete sync.
      if (!(error instanceof AppError)) reportProblem(error);
    }
  }

  function fallSilent() {
    registration.cancel();
    if (stopListening) listeningEnded = Promise.all([listeningEnded, stopListening()]);
    stopListening = null;
  }

  function adjust() {
    if (!state.settings.get().pushEnabled) isRegistered = false;
    if (!mayCall()) {
      fallSilent();
      return;
    }
    registration.run();
    // A message must not carry on a first sync that the member has cancelled.
    if (state.sync.get().lastSyncedAt) stopListening ??= pushService.onMessage(onMessage);
  }

  function stopFollowing() {
    for (const unsubscribe of unsubscribes.splice(0)) unsubscribe();
  }

  return {
    load() {},

    start() {
      stopFollowing();
      unsubscribes = [
        state.settings.subscribe(adjust),
        state.connection.subscribe(adjust),
        adapters.appState.subscribe(adjust),
        state.sync.subscribe(({ lastSyncedAt }, previous) => {
          if (lastSyncedAt !== previous.lastSyncedAt) adjust();
        }),
      ];
      isRegistered = false;
      adjust();
    },

    async stop() {
      stopFollowing();
      fallSilent();
      await Promise.all([registration.whenIdle(), listeningEnded]);
    },
  };
}
