import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BiometricOffer } from '../src/components/account/BiometricOffer.js';
import { EntryPage } from '../src/components/account/EntryPage.js';
import { Button } from '../src/components/common/Button.js';
import { SignOutSheet } from '../src/components/settings/SignOutSheet.js';
import { FirstSync } from '../src/components/status/FirstSync.js';

export default function FirstSyncRoute() {
  const { t } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <EntryPage title={t('status.firstSync.title')} subtitle={t('status.firstSync.hint')}>
      <FirstSync />
      <BiometricOffer />
      <Button
        kind="secondary"
        label={t('settings.signOut.title')}
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut ? <SignOutSheet onClose={() => setIsSigningOut(false)} /> : null}
    </EntryPage>
  );
}
