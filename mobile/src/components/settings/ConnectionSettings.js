import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useSetting.js';
import { Group } from '../common/Group.js';
import { PushRow } from './PushRow.js';
import { SettingSwitch } from './SettingSwitch.js';
import { SyncNowRow } from './SyncNowRow.js';
import { WifiHoldBanner } from './WifiHoldBanner.js';

export function ConnectionSettings() {
  const { t } = useTranslation();
  const wifiOnly = useSetting('wifiOnly');
  return (
    <>
      <Group title={t('settings.groups.connection')}>
        <PushRow />
        <SettingSwitch
          title={t('settings.wifiOnly.title')}
          detail={t('settings.wifiOnly.detail')}
          setting={wifiOnly}
        />
        <SyncNowRow />
      </Group>
      <WifiHoldBanner />
    </>
  );
}
