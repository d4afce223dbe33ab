import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../theme/index.js';

/** Draws a line between its children. */
export function Rows({ children }) {
  return Children.toArray(children).map((row, index) => (
    <View key={row.key} style={index > 0 ? styles.divided : null}>
      {row}
    </View>
  ));
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: COLORS.border },
});
