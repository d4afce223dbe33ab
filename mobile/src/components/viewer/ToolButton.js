import { Pressable, StyleSheet } from 'react-native';
import { ACCENTS, COLORS, OPACITY, RADIUS, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { MAX_BAR_TEXT_SCALE } from './Bar.js';

/** A button of the viewer's bars: an icon, over its label where there is room. */
export function ToolButton({ hasCaption = false, style, ...tool }) {
  if (!hasCaption) return <IconButton {...tool} />;
  const { icon, label, onPress, isSelected, disabled = false } = tool;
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
        style,
      ]}
    >
      <Icon name={icon} color={isSelected ? ACCENTS.blue.ink : COLORS.text} />
      <AppText
        variant="label"
        color={isSelected ? ACCENTS.blue.ink : COLORS.textSoft}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.caption}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

export function ToolButtons({ tools, ...look }) {
  return tools.filter(Boolean).map((tool) => <ToolButton key={tool.label} {...look} {...tool} />);
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touch + SPACE.s,
    minHeight: SIZES.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: COLORS.surface,
    borderRadius: RADIUS.control,
  },
  caption: { fontSize: 13, lineHeight: 18 },
  pressed: { backgroundColor: COLORS.pressed },
  selected: { backgroundColor: ACCENTS.blue.wash, borderColor: COLORS.primary },
  disabled: { opacity: OPACITY.disabled },
});
