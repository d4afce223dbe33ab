import { useAnimatedStyle } from 'react-native-reanimated';
import { frameOf } from '../../services/viewer/position.js';
import { addressOf, isPage, rowOf } from '../../services/viewer/rows.js';
import { positionOf } from './camera.js';

/** How much a view of this size is scaled, to fill its page on the screen. Text is never scaled. */
function scaleOf(layout, frame, row, longSide) {
  'worklet';
  return isPage(layout, row) ? Math.max(frame.width, frame.height) / longSide : 1;
}

/**
 * Moves, turns and scales a view of a constant size, from the window's top left onto its row.
 * Each row moves by itself: one tall container would exceed what native floats hold exactly.
 */
export function useRowStyle(camera, { paperKey, page, width, height }) {
  return useAnimatedStyle(() => {
    const layout = camera.layout.get();
    const row = rowOf(layout, { paperKey, page });
    // React hears of a new layout a frame after the UI thread.
    if (row < 0 || addressOf(layout, row).page !== page) return { opacity: 0 };
    const frame = frameOf(layout, positionOf(camera), row);
    return {
      opacity: 1,
      transform: [
        { translateX: frame.left + (frame.width - width) / 2 },
        { translateY: frame.top + (frame.height - height) / 2 },
        { rotate: `${layout.turns[row] * 90}deg` },
        { scale: scaleOf(layout, frame, row, Math.max(width, height)) },
      ],
    };
  });
}

/** Undoes the turning and scaling of that view, for something on it that keeps its size. */
export function useUprightStyle({ layout, zoom }, { paperKey, page, width, height }) {
  return useAnimatedStyle(() => {
    const row = Math.max(0, rowOf(layout.get(), { paperKey, page }));
    const frame = frameOf(layout.get(), { x: 0, y: 0, zoom: zoom.get() }, row);
    return {
      transform: [
        { rotate: `${layout.get().turns[row] * -90}deg` },
        { scale: 1 / scaleOf(layout.get(), frame, row, Math.max(width, height)) },
      ],
    };
  });
}
