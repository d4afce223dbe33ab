import { Pressable, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { COLORS, SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/**
 * A line of a list: `leading`, a title over `detail` and `children`, and `trailing`.
 * With `onPress` it is a button that ends in a chevron; other props go to that button.
 */
export function Row({ leading, title, detail, trailing, children, onPress, ...buttonProps }) {
  const { isCramped } = useLayout();
  const content = (
    <>
      {isCramped ? null : leading}
      <View style={styles.texts}>
        {isCramped && leading ? <View style={styles.above}>{leading}</View> : null}
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...buttonProps}
    >
      {content}
      {trailing === undefined ? <Icon name="chevron-forward" color={COLORS.textFaint} /> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  texts: { flex: 1, gap: SPACE.xs },
  above: { alignItems: 'flex-start' },
  pressed: { backgroundColor: COLORS.pressed },
});
