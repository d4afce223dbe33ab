import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../config/routes.js';
import { Button } from '../common/Button.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { EntryPage } from './EntryPage.js';

/** Stands in for a screen, or for the whole app, that failed while it was being drawn. */
export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector((state) => state.account.status === 'signedIn');
  // In place of the whole app it is outside the lock, and an error's text can quote a paper.
  const isLocked = useSelector((state) => state.lock.isLocked);

  async function goHome() {
    await retry();
    router.dismissTo(ROUTES.home());
  }

  return (
    <EntryPage title={t('account.crash.title')} subtitle={t('account.crash.subtitle')}>
      {isLocked ? null : <ErrorBanner error={error} />}
      <Button label={t('common.retry')} onPress={retry} />
      {isSignedIn ? <Button kind="secondary" label={t('account.goHome')} onPress={goHome} /> : null}
    </EntryPage>
  );
}
