import { useTranslation } from 'react-i18next';
import { useHasBiometrics } from '../../hooks/useHasBiometrics.js';
import { Card } from '../common/Card.js';
import { SwitchRow } from '../common/SwitchRow.js';

/** "Use biometrics next time", on a tablet that has them. */
export function BiometricSwitch({ value, onChange, children }) {
  const { t } = useTranslation();
  if (!useHasBiometrics()) return null;
  return (
    <Card>
      <SwitchRow
        title={t('account.biometrics.nextTime')}
        detail={t('account.biometrics.warning')}
        value={value}
        onChange={onChange}
      />
      {children}
    </Card>
  );
}
