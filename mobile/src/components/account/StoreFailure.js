import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useRuntime.js';
import { Button } from '../common/Button.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { EntryPage } from './EntryPage.js';

/** Says why the stored data cannot be opened. Nothing is deleted unless the member asks. */
export function StoreFailure() {
  const { t } = useTranslation();
  const { session } = useServices();
  const failure = useSelector((state) => state.account.failure);
  const retry = useAction(session.launch);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <EntryPage title={t('account.failure.title')} subtitle={t('account.failure.subtitle')}>
      <ErrorBanner error={failure} />
      <Button label={t('common.retry')} onPress={retry.run} isBusy={retry.isBusy} />
      <Button
        kind="secondary"
        label={t('account.failure.startAfresh')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking ? (
        <ConfirmSheet
          kind="danger"
          title={t('account.failure.question')}
          message={t('account.failure.consequence')}
          confirmLabel={t('account.failure.confirm')}
          onConfirm={session.signOut}
          onClose={() => setIsAsking(false)}
        />
      ) : null}
    </EntryPage>
  );
}
