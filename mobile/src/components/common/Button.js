import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { ACCENTS, COLORS, OPACITY, RADIUS, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { TextIcon } from './TextIcon.js';

const KINDS = {
  primary: { ground: ACCENTS.blue.strong, edge: ACCENTS.blue.strong, ink: COLORS.onStrong },
  secondary: { ground: COLORS.surface, edge: COLORS.border, ink: ACCENTS.blue.ink },
  danger: { ground: ACCENTS.red.strong, edge: ACCENTS.red.strong, ink: COLORS.onStrong },
};

/** `spokenLabel` tells a screen reader more, where several buttons show the same label. */
export function Button({
  label,
  spokenLabel,
  icon,
  kind = 'primary',
  onPress,
  disabled = false,
  isBusy = false,
  style,
}) {
  const { ground, edge, ink } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: ground, borderColor: edge },
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={ink} aria-hidden /> : null}
      {icon && !isBusy ? <TextIcon name={icon} size={20} color={ink} /> : null}
      <AppText variant="strong" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
