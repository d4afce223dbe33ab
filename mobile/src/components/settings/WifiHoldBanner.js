import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useRuntime.js';
import { selectIsHeldForWifi } from '../../store/selectors.js';
import { Banner } from '../common/Banner.js';

/** Offers mobile data while "Wi-Fi only" holds something up. Otherwise it shows nothing. */
export function WifiHoldBanner() {
  const { t } = useTranslation();
  const { connection } = useServices();
  const isHeld = useSelector(selectIsHeldForWifi);
  if (!isHeld) return null;
  return (
    <Banner
      tone="warning"
      message={t('settings.wifiHold.message')}
      action={{ label: t('settings.wifiHold.allow'), onPress: connection.allowMobileDataOnce }}
    />
  );
}
