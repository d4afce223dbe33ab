import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS, SPACE } from '../../theme/index.js';

// Larger text in the bars would leave too little room for the page.
export const MAX_BAR_TEXT_SCALE = 1.4;

/** A white bar along the window's `edge`, top or bottom. */
export function Bar({ edge, children }) {
  return (
    <SafeAreaView edges={[edge, 'left', 'right']} style={[styles.bar, styles[edge]]}>
      {children}
    </SafeAreaView>
  );
}

export const BarRow = ({ style, children }) => <View style={[styles.row, style]}>{children}</View>;

export const BarDivider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACE.s,
    paddingVertical: 6,
    gap: SPACE.xs,
    backgroundColor: COLORS.surface,
    borderColor: COLORS.border,
  },
  top: { borderBottomWidth: 1 },
  bottom: { borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  divider: {
    width: 1,
    height: SPACE.xxl,
    marginHorizontal: SPACE.xs,
    backgroundColor: COLORS.border,
  },
});
