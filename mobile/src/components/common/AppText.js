import { StyleSheet, Text } from 'react-native';
import { COLORS, TYPE } from '../../theme/index.js';

/** All text in the app. `variant` is a key of the theme's TYPE. */
export function AppText({ variant = 'body', color, style, ...props }) {
  return <Text style={[styles.text, TYPE[variant], color && { color }, style]} {...props} />;
}

const styles = StyleSheet.create({
  text: { color: COLORS.text, flexShrink: 1, minWidth: 0 },
});
