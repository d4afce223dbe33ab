import { ERROR_CODES } from '@margenda/shared/errors.js';
import { SECOND } from '../../config/time.js';
import { AppError } from '../AppError.js';
import { createGuessDelay } from './guessDelay.js';
import { createIdleWatch } from './idleWatch.js';

// Android's prompt can itself send the app to the background, and answer just before it is back.
const RETURN_FROM_PROMPT = 2 * SECOND;

function isInFrontSoon({ appState, clock }) {
  if (appState.current() !== 'background') return true;
  return new Promise((resolve) => {
    const cancelTimer = clock.after(RETURN_FROM_PROMPT, decide);
    const unsubscribe = appState.subscribe(decide);
    const answeredAt = clock.now();
    // Timers rest in the background, so a late return must be told by the time.
    function decide() {
      cancelTimer();
      unsubscribe();
      const isSoon = Math.abs(clock.now() - answeredAt) < RETURN_FROM_PROMPT;
      resolve(isSoon && appState.current() !== 'background');
    }
  });
}

/** Decides when the app is locked, and who may open it. `lockWorker` runs while signed in. */
export function createLock(services) {
  const { adapters, state, i18n, account } = services;
  const idleWatch = createIdleWatch(services, engage);
  const guessDelay = createGuessDelay(services);
  let subscriptions = [];

  function engage() {
    idleWatch.stop();
    state.lock.set({ isLocked: true });
  }

  async function release() {
    state.lock.set({ isLocked: false });
    idleWatch.start();
    await guessDelay.forgive();
  }

  // Timers rest while the app is away. The lock is checked before the screens are uncovered.
  function followAppState(status) {
    idleWatch.check();
    guessDelay.countDown();
    state.lock.set({ isAway: status === 'background' });
  }

  const lock = {
    engage,
    release,
    noteActivity: idleWatch.noteActivity,

    /** Compares with the password of the last sign-in, so it needs no network. */
    async unlockWithPassword(typed) {
      if (typed === '') throw new AppError('password_missing');
      const { password } = await account.requireCredentials();
      if (guessDelay.isWaiting()) throw new AppError(ERROR_CODES.tooManyAttempts);
      if (typed.normalize() !== password.normalize()) {
        await guessDelay.noteWrongGuess();
        throw new AppError('password_wrong');
      }
      await release();
    },

    /** Gives `success`, `cancelled` or `failed`. */
    async unlockWithBiometrics() {
      if (!state.settings.get().biometric) return 'failed';
      const outcome = await adapters.biometrics.prompt({
        message: i18n.t('account.lock.prompt'),
        cancelLabel: i18n.t('account.lock.usePassword'),
      });
      if (outcome !== 'success') return outcome;
      if (!(await isInFrontSoon(adapters))) return 'cancelled';
      await release();
      return outcome;
    },
  };

  const lockWorker = {
    load: guessDelay.load,

    start() {
      if (subscriptions.length > 0) return;
      subscriptions = [
        adapters.appState.subscribe(followAppState),
        state.settings.subscribe(idleWatch.check),
      ];
      followAppState(adapters.appState.current());
    },

    stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      idleWatch.stop();
      guessDelay.stop();
      state.lock.set({ isAway: false });
    },
  };

  return { lock, lockWorker };
}
