import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormats } from '../../hooks/useFormats.js';
import { useServices } from '../../hooks/useRuntime.js';
import { joinDetails } from '../../i18n/formats.js';
import { SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { WifiHoldBanner } from '../settings/WifiHoldBanner.js';
import { ProblemBanner } from './ProblemBanner.js';
import { ProgressRing } from './ProgressRing.js';

const TONE_OF_OUTCOME = {
  cancelled: 'info',
  offline: 'warning',
  unreachable: 'error',
  failed: 'error',
};

function Interruption({ outcome }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const tone = TONE_OF_OUTCOME[outcome];
  return (
    <>
      {tone ? <Banner tone={tone} message={t(`status.firstSync.${outcome}`)} /> : null}
      <ProblemBanner />
      <WifiHoldBanner />
      <Button label={t('status.firstSync.continue')} onPress={sync.run} />
    </>
  );
}

export function FirstSync() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { sync } = useServices();
  const progress = useSelector((state) => state.sync);
  const counts = joinDetails(
    t('status.firstSync.meetings', { count: progress.meetingCount }),
    t('status.firstSync.items', { count: progress.itemCount }),
    t('council.paperCount', { count: progress.documentCount }),
    formats.bytes(progress.documentBytes),
  );

  return (
    <>
      <View style={styles.progress}>
        <ProgressRing
          fraction={progress.progress}
          size={96}
          label={t('status.firstSync.title')}
          showsPercent
        />
        <AppText variant="strong" style={styles.text}>
          {counts}
        </AppText>
      </View>
      {progress.isRunning ? (
        <Button kind="secondary" label={t('common.cancel')} onPress={sync.cancel} />
      ) : (
        <Interruption outcome={progress.outcome} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: SPACE.m },
  text: { textAlign: 'center' },
});
