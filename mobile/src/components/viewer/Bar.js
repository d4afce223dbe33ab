import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS, SPACE } from '../../theme/index.js';
import { IconButton } from '../common/IconButton.js';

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

export function BarButtons({ tools, ...look }) {
  return tools.filter(Boolean).map((tool) => <IconButton key={tool.label} {...look} {...tool} />);
}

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
