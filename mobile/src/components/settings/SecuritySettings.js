import { useTranslation } from 'react-i18next';
import { AUTO_LOCK_MINUTES } from '../../config/settings.js';
import { useHasBiometrics } from '../../hooks/useHasBiometrics.js';
import { useSetting } from '../../hooks/useSetting.js';
import { Group } from '../common/Group.js';
import { ChoiceRow } from './ChoiceRow.js';
import { SettingSwitch } from './SettingSwitch.js';

export function SecuritySettings() {
  const { t } = useTranslation();
  const autoLock = useSetting('autoLockMin');
  const biometric = useSetting('biometric');
  const isUnavailable = useHasBiometrics() === false;

  return (
    <Group title={t('settings.groups.security')}>
      <ChoiceRow
        title={t('settings.autoLock.title')}
        detail={t('settings.autoLock.detail')}
        options={AUTO_LOCK_MINUTES}
        labelOf={(count) => t('settings.minutes', { count })}
        setting={autoLock}
      />
      <SettingSwitch
        title={t('settings.biometric.title')}
        detail={t(isUnavailable ? 'settings.biometric.unavailable' : 'account.biometrics.warning')}
        setting={biometric}
        disabled={isUnavailable ? !biometric.value : false}
      />
    </Group>
  );
}
