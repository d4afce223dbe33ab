import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { COLORS, SPACE } from '../../theme/index.js';
import { Button } from './Button.js';

const ROOM_BESIDE = 600;

/**
 * A row, and a `button` beside or beneath it. They are siblings, because a screen reader cannot
 * reach a button inside another.
 */
export function RowWithButton({ button, children }) {
  const isBeside = useLayout().room >= ROOM_BESIDE;
  if (!button) return children;
  return (
    <View style={isBeside ? styles.sideBySide : null}>
      <View style={isBeside ? styles.row : null}>{children}</View>
      <Button kind="secondary" {...button} style={isBeside ? styles.beside : styles.beneath} />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, borderRightWidth: 1, borderRightColor: COLORS.border },
  beside: { marginHorizontal: SPACE.m },
  beneath: { margin: SPACE.l, marginTop: 0 },
});
