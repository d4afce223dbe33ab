import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/index.js';

/** Lays badges or buttons side by side, and on further lines when room runs out. */
export function Wrap({ style, ...props }) {
  return <View style={[styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
});
