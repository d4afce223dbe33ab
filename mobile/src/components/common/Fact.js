import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { TextIcon } from './TextIcon.js';
import { Wrap } from './Wrap.js';

/** A line of text behind an icon. Shows nothing without a text. */
export function Fact({ icon, text, variant }) {
  if (!text) return null;
  return (
    <View style={styles.fact}>
      <TextIcon name={icon} />
      <AppText variant={variant}>{text}</AppText>
    </View>
  );
}

export const Facts = ({ children }) => <Wrap style={styles.facts}>{children}</Wrap>;

const styles = StyleSheet.create({
  facts: { columnGap: SPACE.l },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
