import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../hooks/useRuntime.js';
import { useUnsentWork } from '../../hooks/useUnsentWork.js';
import { COLORS } from '../../theme/index.js';
import { UnsentWork } from '../account/UnsentWork.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { Sheet } from '../common/Sheet.js';
import { WifiHoldBanner } from './WifiHoldBanner.js';

/** Tries to send what waits, then names what would be lost, and asks. */
export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { session, uploads } = useServices();
  const { hasAny } = useUnsentWork();
  const [isSending, setIsSending] = useState(hasAny);

  useEffect(() => {
    if (!isSending) return;
    uploads.send().then(() => setIsSending(false));
  }, [isSending, uploads]);

  if (isSending) {
    return (
      <Sheet title={t('settings.signOut.question')} onClose={onClose}>
        <AppText>{t('settings.signOut.sending')}</AppText>
        <ActivityIndicator size="large" color={COLORS.primary} aria-hidden />
        <Button
          kind="secondary"
          label={t('settings.signOut.skip')}
          onPress={() => setIsSending(false)}
        />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      kind={hasAny ? 'danger' : 'primary'}
      title={t('settings.signOut.question')}
      message={t('settings.signOut.message')}
      confirmLabel={t(hasAny ? 'settings.signOut.anyway' : 'settings.signOut.title')}
      onConfirm={session.signOut}
      onClose={onClose}
    >
      <UnsentWork />
      {hasAny ? <WifiHoldBanner /> : null}
    </ConfirmSheet>
  );
}
