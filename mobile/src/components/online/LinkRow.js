import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../config/routes.js';
import { SECTIONS } from '../../config/sections.js';
import { useDestinations } from '../../hooks/useDestinations.js';
import { useLinkObstacle } from '../../hooks/useLinkObstacle.js';
import { AppText } from '../common/AppText.js';
import { IconSquare } from '../common/IconSquare.js';
import { Row } from '../common/Row.js';

export function LinkRow({ link }) {
  const { t } = useTranslation();
  const destinations = useDestinations();
  const obstacle = useLinkObstacle()(link);
  const serverVersion = useSelector((state) => state.account.serverVersion);
  const isOutside = destinations.find(link.url).kind === 'outside';
  const icon = isOutside ? 'open-outline' : SECTIONS.online.icon;

  const showPage = () => router.navigate(ROUTES.onlinePage({ linkId: link.id }));
  const row = { title: link.label, onPress: () => destinations.open(link.url, showPage) };

  if (!obstacle) {
    return (
      <Row
        {...row}
        leading={<IconSquare icon={icon} accent={SECTIONS.online.accent} />}
        detail={isOutside ? t('online.opensInBrowser') : null}
      />
    );
  }
  return (
    <Row
      {...row}
      disabled
      leading={<IconSquare icon={icon} accent="slate" />}
      detail={t(`online.obstacles.${obstacle}`)}
      trailing={null}
    >
      {obstacle === 'serverTooOld' ? (
        <AppText variant="detail">
          {t('online.versions', { needed: link.minServerVersion, current: serverVersion })}
        </AppText>
      ) : null}
    </Row>
  );
}
