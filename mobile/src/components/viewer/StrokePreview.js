import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { positionOf } from '../../hooks/viewer/camera.js';
import { snapStroke } from '../../services/notes/highlights.js';
import { boxOnScreen } from '../../services/viewer/position.js';
import { rowOf } from '../../services/viewer/rows.js';
import { noteColor } from '../../theme/viewer.js';

/** Shows under the finger what will be highlighted when it lifts. */
export function StrokePreview({ camera, stroke, lines, color }) {
  const placed = useAnimatedStyle(() => {
    const drawn = stroke.get();
    const row = drawn?.to ? rowOf(camera.layout.get(), drawn) : -1;
    if (row < 0) return { left: 0, top: 0, width: 0, height: 0 };
    return boxOnScreen(
      camera.layout.get(),
      positionOf(camera),
      row,
      snapStroke(drawn, lines.get()),
    );
  });
  return (
    <Animated.View style={[styles.stroke, { backgroundColor: noteColor(color).wash }, placed]} />
  );
}

const styles = StyleSheet.create({
  stroke: { position: 'absolute', pointerEvents: 'none' },
});
