import { Pressable, StyleSheet } from 'react-native';
import {
  ACCENTS,
  COLORS,
  MAX_BAR_TEXT_SCALE,
  OPACITY,
  RADIUS,
  SIZES,
  SPACE,
} from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/**
 * A button that shows an icon, over its label if it `hasCaption`.
 * `isSelected` is for those that switch something on.
 */
export function IconButton({
  icon,
  label,
  onPress,
  isSelected,
  hasCaption = false,
  disabled = false,
  style,
}) {
  const selectedInk = isSelected ? ACCENTS.blue.ink : null;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        hasCaption && styles.captioned,
        pressed && styles.pressed,
        isSelected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={hasCaption ? SIZES.icon : 24} color={selectedInk ?? COLORS.text} />
      {hasCaption ? (
        <AppText
          variant="label"
          color={selectedInk ?? COLORS.textSoft}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.caption}
        >
          {label}
        </AppText>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touch,
    minHeight: SIZES.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLORS.clear,
    borderRadius: RADIUS.control,
  },
  captioned: { minWidth: SIZES.touch + SPACE.s, paddingHorizontal: SPACE.s, paddingVertical: 3 },
  caption: { fontSize: 13, lineHeight: 18 },
  pressed: { backgroundColor: COLORS.pressed },
  selected: { backgroundColor: ACCENTS.blue.wash, borderColor: COLORS.primary },
  disabled: { opacity: OPACITY.disabled },
});
