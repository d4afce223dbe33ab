import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../theme/index.js';

/** A white surface. Rows bring their own padding; other content asks for `isPadded`. */
export function Card({ isPadded = false, style, ...props }) {
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.surface,
    borderColor: COLORS.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.l, gap: SPACE.s },
});
