import { StyleSheet, View } from 'react-native';
import { ACCENTS, COLORS } from '../../theme/index.js';
import { Icon } from './Icon.js';

export function IconSquare({ icon, accent = 'blue', size = 40 }) {
  const look = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: ACCENTS[accent].strong,
  };
  return (
    <View style={[styles.square, look]}>
      <Icon name={icon} size={size / 2} color={COLORS.onStrong} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
