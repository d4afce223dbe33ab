import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useSelector } from 'react-redux';
import { ROUTES } from '../../config/routes.js';
import { joinDetails } from '../../i18n/formats.js';
import { selectObstacle } from '../../store/selectors.js';
import { ACCENTS, COLORS, MAX_BAR_TEXT_SCALE, OPACITY, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';

const selectFailures = ({ uploads, downloads, problem }) => ({
  failedAnswers: uploads.failedAnswers,
  refusedNotes: uploads.refusedNotes,
  failedPapers: downloads.failedCount,
  problems: problem.message === null ? 0 : 1,
});
const selectWaiting = ({ uploads: { pendingAnswers, pendingNotes } }) => ({
  pendingAnswers,
  pendingNotes,
});

function useCountTexts(selectCounts) {
  const { t } = useTranslation();
  return Object.entries(useSelector(selectCounts, shallowEqual))
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`status.strip.${name}`, { count }));
}

function lookOf(failures, waiting) {
  if (failures.length > 0) return { icon: 'alert-circle', accent: ACCENTS.red };
  if (waiting.length > 0) return { icon: 'cloud-upload', accent: ACCENTS.amber };
  return { icon: 'cloud-offline', accent: ACCENTS.slate };
}

/** Runs along the bottom. While all is well it only keeps the screens clear of the home bar. */
export function SyncStrip() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isListOpen = usePathname() === ROUTES.waiting().pathname;
  const obstacle = useSelector(selectObstacle);
  const failures = useCountTexts(selectFailures);
  const waiting = useCountTexts(selectWaiting);
  const text = joinDetails(obstacle && t(`status.obstacles.${obstacle}`), ...failures, ...waiting);
  if (!text || isListOpen) return <View style={[styles.clear, { height: bottom }]} />;

  const { icon, accent } = lookOf(failures, waiting);
  return (
    <View style={{ backgroundColor: accent.strong, paddingBottom: bottom }}>
      <Pressable
        role="button"
        aria-live="polite"
        onPress={() => router.navigate(ROUTES.waiting())}
        style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
      >
        <Icon name={icon} color={COLORS.onStrong} />
        <AppText
          variant="strong"
          color={COLORS.onStrong}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-forward" color={COLORS.onStrong} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  clear: { backgroundColor: COLORS.page },
  strip: {
    minHeight: SIZES.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  text: { flex: 1 },
  pressed: { opacity: OPACITY.pressed },
});
