import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/index.js';
import { noteColor } from '../../theme/viewer.js';
import { AppText } from '../common/AppText.js';

const SHOWN_LINES = 6;

/** The words that a highlight covers. */
export function Quote({ quote, color }) {
  if (!quote) return null;
  return (
    <View style={[styles.quote, { borderColor: noteColor(color).solid }]}>
      <AppText variant="detail" numberOfLines={SHOWN_LINES}>
        {quote}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: SPACE.xs, paddingLeft: SPACE.s },
});
