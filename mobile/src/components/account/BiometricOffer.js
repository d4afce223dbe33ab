import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useRuntime.js';
import { Button } from '../common/Button.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { BiometricSwitch } from './BiometricSwitch.js';

/** Offers biometrics after the first sign-in, until the member has answered. */
export function BiometricOffer() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { biometric, isBiometricOfferOpen } = useSelector((state) => state.settings);
  // The switch stays in view once it is used, so that the member sees what it did.
  const [isInUse, setIsInUse] = useState(false);

  const answer = useAction(async ({ isWanted, staysInView }) => {
    setIsInUse(staysInView);
    await settings.update({ biometric: isWanted, isBiometricOfferOpen: false });
  });

  const isDue = isBiometricOfferOpen && !biometric;
  if (!isDue && !isInUse) return null;
  return (
    <BiometricSwitch
      value={biometric}
      onChange={(isWanted) => answer.run({ isWanted, staysInView: true })}
    >
      <ErrorBanner error={answer.error} />
      <Button
        kind="secondary"
        label={t(biometric ? 'common.done' : 'account.biometrics.notNow')}
        onPress={() => answer.run({ isWanted: biometric, staysInView: false })}
      />
    </BiometricSwitch>
  );
}
