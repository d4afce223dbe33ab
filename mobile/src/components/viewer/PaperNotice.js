import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useRuntime.js';
import { fileKeyOf } from '../../services/viewer/scene.js';
import { selectIsHeldForWifi, selectObstacle } from '../../store/selectors.js';
import { SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { IconSquare } from '../common/IconSquare.js';
import { Wrap } from '../common/Wrap.js';

const STATE_HINTS = { downloading: 'downloading', failed: 'failed' };

const selectHindrance = (state) =>
  selectObstacle(state) ?? (state.downloads.isLowOnSpace ? 'lowOnSpace' : null);

function Notice({ icon, accent, message, hint, error, children }) {
  const { t } = useTranslation();
  const { connection } = useServices();
  const isHeld = useSelector(selectIsHeldForWifi);
  return (
    <Card style={styles.notice}>
      <IconSquare icon={icon} accent={accent} size={56} />
      <AppText variant="heading" style={styles.text}>
        {message}
      </AppText>
      {error ? (
        <ErrorBanner error={error} />
      ) : (
        <AppText variant="detail" style={styles.text}>
          {hint}
        </AppText>
      )}
      <Wrap style={styles.buttons}>
        {children}
        {isHeld ? (
          <Button
            kind="secondary"
            label={t('settings.wifiHold.allow')}
            onPress={connection.allowMobileDataOnce}
          />
        ) : null}
      </Wrap>
    </Card>
  );
}

function Missing({ paper }) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const hindrance = useSelector(selectHindrance);
  const download = useAction(() => downloads.request(paper.documentId));
  const state = hindrance ?? STATE_HINTS[paper.downloadState] ?? 'waiting';
  return (
    <Notice
      icon="cloud-offline"
      accent="amber"
      message={t('council.marks.missing')}
      hint={t(`viewer.missing.${state}`)}
      error={download.error}
    >
      <Button
        icon="cloud-download-outline"
        label={t('viewer.missing.download')}
        onPress={download.run}
        disabled={hindrance !== null}
        isBusy={download.isBusy || state === 'downloading'}
      />
    </Notice>
  );
}

function Broken({ paper, setFailure }) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const hindrance = useSelector(selectHindrance);
  const retry = () => setFailure(fileKeyOf(paper), null);
  const download = useAction(() => downloads.fetchAgain(paper.documentId).then(retry));
  return (
    <Notice
      icon="alert-circle"
      accent="red"
      message={t('viewer.broken.message')}
      hint={t('viewer.broken.hint')}
      error={download.error ?? paper.failure.error}
    >
      <Button
        label={t('viewer.broken.download')}
        onPress={download.run}
        disabled={hindrance !== null}
        isBusy={download.isBusy}
      />
      <Button kind="secondary" label={t('common.retry')} onPress={retry} />
    </Notice>
  );
}

/** Holds the place of a paper that is not on the tablet, or cannot be drawn. */
export function PaperNotice({ paper, setFailure }) {
  return paper.failure ? (
    <Broken paper={paper} setFailure={setFailure} />
  ) : (
    <Missing paper={paper} />
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    padding: SPACE.l,
  },
  text: { textAlign: 'center' },
  buttons: { justifyContent: 'center', maxWidth: '100%', marginTop: SPACE.xs },
});
