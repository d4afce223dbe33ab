import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useBiometricUnlock } from '../../hooks/useBiometricUnlock.js';
import { useServices } from '../../hooks/useRuntime.js';
import { SPACE } from '../../theme/index.js';
import { BiometricSwitch } from '../account/BiometricSwitch.js';
import { EntryPage } from '../account/EntryPage.js';
import { PasswordField } from '../account/PasswordField.js';
import { AppText } from '../common/AppText.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { ErrorBanner } from '../common/ErrorBanner.js';

export function LockScreen({ passwordField }) {
  const { t } = useTranslation();
  const { lock, settings, reportProblem } = useServices();
  const waitSeconds = useSelector((state) => state.lock.waitSeconds);
  const biometrics = useBiometricUnlock();
  const [password, setPassword] = useState('');
  const [wantsBiometrics, setWantsBiometrics] = useState(false);
  const isWaiting = waitSeconds > 0;

  // Back leaves the app. It must not close a sheet or a screen beneath the lock.
  useBackButton(true, BackHandler.exitApp);

  const { run: unlock, error } = useAction(async () => {
    if (isWaiting) return;
    setPassword('');
    await lock.unlockWithPassword(password);
    if (wantsBiometrics) settings.update({ biometric: true }).catch(reportProblem);
  });
  const isFieldAtFault = ['password_missing', 'password_wrong'].includes(error?.code);

  return (
    <EntryPage
      title={t('account.lock.title')}
      subtitle={t('account.lock.subtitle')}
      footnote={t('account.lock.help')}
    >
      {biometrics.hasFailed ? <Banner message={t('account.lock.biometricsFailed')} /> : null}
      <PasswordField
        ref={passwordField}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={unlock}
        submitBehavior="submit"
        error={isFieldAtFault ? t(`errors.${error.code}`) : null}
      />
      {isFieldAtFault ? null : <ErrorBanner error={error} />}
      {isWaiting ? (
        <Banner
          tone="warning"
          title={t('account.lock.waitTitle')}
          message={t('account.lock.waitMessage')}
        />
      ) : null}
      {isWaiting ? (
        <AppText variant="strong" role="timer" style={styles.countdown}>
          {t('account.lock.wait', { count: waitSeconds })}
        </AppText>
      ) : (
        <Button icon="lock-open-outline" label={t('account.lock.unlock')} onPress={unlock} />
      )}
      {biometrics.isOffered ? (
        <Button
          kind="secondary"
          icon="finger-print"
          label={t('account.lock.useBiometrics')}
          onPress={biometrics.prompt}
        />
      ) : null}
      {biometrics.isEnabled ? null : (
        <BiometricSwitch value={wantsBiometrics} onChange={setWantsBiometrics} />
      )}
    </EntryPage>
  );
}

const styles = StyleSheet.create({
  countdown: { textAlign: 'center', paddingVertical: SPACE.m },
});
