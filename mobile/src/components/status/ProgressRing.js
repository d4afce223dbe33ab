import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { COLORS } from '../../theme/index.js';

export function ProgressRing({ fraction, size, label }) {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <CircularProgress
        size={size}
        width={size / 8}
        fill={percent}
        rotation={0}
        tintColor={COLORS.primary}
        backgroundColor={COLORS.border}
      />
    </View>
  );
}
