import { Pressable, StyleSheet } from 'react-native';
import { ACCENTS, COLORS, OPACITY, RADIUS, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { TextIcon } from './TextIcon.js';

/** One of a few choices shown side by side. */
export function Chip({ label, isSelected, onPress, role = 'radio' }) {
  const ink = isSelected ? ACCENTS.blue.ink : COLORS.textSoft;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {isSelected ? <TextIcon name="checkmark" size={18} color={ink} /> : null}
      <AppText variant="strong" color={ink}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: ACCENTS.blue.strong, backgroundColor: ACCENTS.blue.wash },
  pressed: { opacity: OPACITY.pressed },
});
