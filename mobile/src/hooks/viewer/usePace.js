import { ReduceMotion, useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { SECOND } from '../../config/time.js';

const SETTLING = { duration: 150, reduceMotion: ReduceMotion.Never };
const FAST_SCREENS_PER_SECOND = 2;
const SHORTEST_FRAME_MS = 8;

function rearm(timer) {
  'worklet';
  timer.set(1);
  timer.set(withTiming(0, SETTLING));
}

export function paceOf(camera) {
  'worklet';
  if (camera.rush.get() > 0) return 'fast';
  return camera.motion.get() > 0 ? 'slow' : 'rest';
}

/** Keeps the camera's `motion` and `rush` up to date. */
export function usePace({ layout, aim, x, y, zoom, motion, rush }) {
  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get(), time: performance.now() }),
    (now, before) => {
      if (!before) return;
      rearm(motion);
      // A jump or a zoom also changes y a lot, but passes no pages on the way.
      if (aim.get() || now.zoom !== before.zoom) return;
      const screens = Math.abs(now.y - before.y) / layout.get().viewport.height;
      const seconds = Math.max(now.time - before.time, SHORTEST_FRAME_MS) / SECOND;
      if (screens / seconds > FAST_SCREENS_PER_SECOND) rearm(rush);
    },
  );
}
