import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useServices } from '../../hooks/useRuntime.js';
import { selectObstacle } from '../../store/selectors.js';
import { ACCENTS, COLORS } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';

const RESULT_COLORS = {
  done: ACCENTS.green.ink,
  unreachable: ACCENTS.red.ink,
  failed: ACCENTS.red.ink,
};

export function SyncNowRow() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { sync } = useServices();
  const { isRunning, outcome, lastSyncedAt } = useSelector((state) => state.sync);
  const syncNow = useAction(sync.run);
  // "Up to date" stops being true when the connection goes.
  const obstacle = useSelector(selectObstacle);
  const result = isRunning ? 'running' : (obstacle ?? outcome);

  return (
    <Row
      title={t('settings.sync.title')}
      detail={
        lastSyncedAt ? t('settings.sync.last', { time: formats.dateTime(lastSyncedAt) }) : null
      }
      aria-busy={isRunning}
      onPress={syncNow.run}
      trailing={
        isRunning ? (
          <ActivityIndicator color={COLORS.primary} aria-hidden />
        ) : (
          <Icon name="sync" color={COLORS.primary} />
        )
      }
    >
      {result ? (
        <AppText variant="detail" color={RESULT_COLORS[result]} aria-live="polite">
          {t(`settings.sync.results.${result}`)}
        </AppText>
      ) : null}
      <ErrorBanner error={syncNow.error} />
    </Row>
  );
}
