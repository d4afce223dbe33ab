import { MINUTE, SECOND } from '../../config/time.js';
import { createTimer } from '../timing.js';

// The system corrects its clock by a moment now and then, which is nobody setting it back.
const CLOCK_TOLERANCE = 5 * SECOND;

/**
 * Calls `onIdle` once nobody has used the app for the auto-lock time. It goes by two clocks,
 * because the date can be set back, and the uptime may stand still while the tablet sleeps.
 */
export function createIdleWatch({ adapters: { clock }, state }, onIdle) {
  const timer = createTimer(clock, check);
  let lastUse = null;

  function markUse() {
    lastUse = { date: clock.now(), uptime: clock.uptime() };
  }

  function timeLeft() {
    const byDate = clock.now() - lastUse.date;
    const byUptime = clock.uptime() - lastUse.uptime;
    const wasSetBack = byDate < byUptime - CLOCK_TOLERANCE;
    if (wasSetBack) return 0;
    return state.settings.get().autoLockMin * MINUTE - Math.max(byDate, byUptime);
  }

  function check() {
    if (!lastUse) return;
    const left = timeLeft();
    if (left > 0) timer.start(left);
    else onIdle();
  }

  return {
    check,

    start() {
      markUse();
      check();
    },

    stop() {
      timer.stop();
      lastUse = null;
    },

    noteActivity() {
      if (!lastUse) return;
      // After sleep, a touch can arrive before the overdue timer does.
      if (timeLeft() > 0) markUse();
      else onIdle();
    },
  };
}
