import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useRowStyle } from '../../hooks/viewer/useRowStyle.js';
import { addressOf, heightOf } from '../../services/viewer/rows.js';

/** A divider or a notice. It scrolls with the pages, and keeps its size at every zoom. */
export function TextRow({ camera, scene: { layout, first, last }, row, children }) {
  const size = { width: layout.columnWidth, height: heightOf(layout, row, 1) };
  const placed = useRowStyle(camera, { ...addressOf(layout, row), ...size });
  return (
    <Animated.View style={[styles.row, size, placed]} aria-hidden={row < first || row > last}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, top: 0 },
});
