import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats.js';
import { ACCENTS, COLORS, RADIUS, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';

export function DateSquare({ instant, isToday }) {
  const formats = useFormats();
  const ink = isToday ? COLORS.onStrong : ACCENTS.blue.ink;
  return (
    <View style={[styles.square, isToday && styles.today]}>
      <AppText variant="title" color={ink} maxFontSizeMultiplier={1.4}>
        {formats.day(instant)}
      </AppText>
      <AppText variant="label" color={ink} maxFontSizeMultiplier={1.4}>
        {formats.shortMonth(instant)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    minWidth: 56,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: ACCENTS.blue.wash,
  },
  today: { backgroundColor: ACCENTS.blue.strong },
});
