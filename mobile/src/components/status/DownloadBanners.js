import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useServices } from '../../hooks/useRuntime.js';
import { AppText } from '../common/AppText.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { Wrap } from '../common/Wrap.js';
import { WifiHoldBanner } from '../settings/WifiHoldBanner.js';

function MobileDataQuestion() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { downloads, settings } = useServices();
  const bytes = useSelector((state) => state.downloads.totalBytes - state.downloads.doneBytes);
  const choose = useAction(async (wifiOnly) => {
    await settings.update({ wifiOnly });
    await downloads.consent();
  });

  return (
    <Card isPadded>
      <AppText variant="strong">{t('status.mobileData.title')}</AppText>
      <AppText>{t('status.mobileData.message', { size: formats.bytes(bytes) })}</AppText>
      <ErrorBanner error={choose.error} />
      <Wrap>
        <Button label={t('status.mobileData.download')} onPress={() => choose.run(false)} />
        <Button
          kind="secondary"
          label={t('status.mobileData.wait')}
          onPress={() => choose.run(true)}
        />
      </Wrap>
    </Card>
  );
}

/** Whatever is holding the downloads up, with the way out. */
export function DownloadBanners() {
  const { t } = useTranslation();
  const isLowOnSpace = useSelector((state) => state.downloads.isLowOnSpace);
  const isAwaitingConsent = useSelector((state) => state.downloads.isAwaitingConsent);
  return (
    <>
      {isLowOnSpace ? (
        <Banner
          tone="error"
          title={t('status.lowSpace.title')}
          message={t('status.lowSpace.message')}
        />
      ) : null}
      {isAwaitingConsent ? <MobileDataQuestion /> : null}
      <WifiHoldBanner />
    </>
  );
}
