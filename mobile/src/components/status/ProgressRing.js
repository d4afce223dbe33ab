import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { COLORS } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';

export function ProgressRing({ fraction, size, label, showsPercent = false }) {
  const { t } = useTranslation();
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
      >
        {showsPercent
          ? () => (
              <AppText variant="strong" maxFontSizeMultiplier={1}>
                {t('status.percent', { percent })}
              </AppText>
            )
          : null}
      </CircularProgress>
    </View>
  );
}
