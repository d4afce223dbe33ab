import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats.js';
import { useLayout } from '../../hooks/useLayout.js';
import { ACCENTS, COLORS, RADIUS, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';

const WIDTH = 56;
const MAX_TEXT_SCALE = 1.4;

export function DateSquare({ instant, isToday }) {
  const formats = useFormats();
  const minWidth = WIDTH * Math.min(useLayout().textScale, MAX_TEXT_SCALE);
  const ink = isToday ? COLORS.onStrong : ACCENTS.blue.ink;
  return (
    <View style={[styles.square, { minWidth }, isToday && styles.today]}>
      <AppText variant="title" color={ink} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {formats.day(instant)}
      </AppText>
      <AppText variant="label" color={ink} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {formats.shortMonth(instant)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: ACCENTS.blue.wash,
  },
  today: { backgroundColor: ACCENTS.blue.strong },
});
