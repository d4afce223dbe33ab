import { Pressable, StyleSheet } from 'react-native';
import { ACCENTS, COLORS, OPACITY, RADIUS, SIZES } from '../../theme/index.js';
import { Icon } from './Icon.js';

/** A button that shows only an icon. `isSelected` is for those that switch something on. */
export function IconButton({ icon, label, onPress, isSelected, disabled = false }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={isSelected ? COLORS.onStrong : COLORS.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touch,
    height: SIZES.touch,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: COLORS.pressed },
  selected: { backgroundColor: ACCENTS.blue.strong },
  disabled: { opacity: OPACITY.disabled },
});
