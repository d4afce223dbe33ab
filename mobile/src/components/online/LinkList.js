import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SECTIONS } from '../../config/sections.js';
import { useServices } from '../../hooks/useRuntime.js';
import { selectObstacle } from '../../store/selectors.js';
import { Banner } from '../common/Banner.js';
import { Column } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { Group } from '../common/Group.js';
import { WifiHoldBanner } from '../settings/WifiHoldBanner.js';
import { LinkRow } from './LinkRow.js';

function ConnectionAdvice() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const obstacle = useSelector(selectObstacle);
  if (!obstacle) return null;
  if (obstacle === 'heldForWifi') return <WifiHoldBanner />;
  const retry = { label: t('common.retry'), onPress: sync.run };
  return (
    <Banner
      message={t(`online.advice.${obstacle}`)}
      action={obstacle === 'unreachable' ? retry : null}
    />
  );
}

export function LinkList({ links }) {
  const { t } = useTranslation();
  if (links.length === 0) {
    return (
      <Column>
        <EmptyState {...SECTIONS.online} message={t('online.empty')} hint={t('online.emptyHint')} />
      </Column>
    );
  }
  return (
    <Column>
      <ConnectionAdvice />
      <Group>
        {links.map((link) => (
          <LinkRow key={link.id} link={link} />
        ))}
      </Group>
    </Column>
  );
}
