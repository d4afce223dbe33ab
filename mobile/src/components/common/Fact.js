import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** A line of text behind an icon. Shows nothing without a text. */
export function Fact({ icon, text, variant }) {
  if (!text) return null;
  return (
    <View style={styles.fact}>
      <Icon name={icon} />
      <AppText variant={variant}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
