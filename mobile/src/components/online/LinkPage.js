import { useTranslation } from 'react-i18next';
import { SECTIONS } from '../../config/sections.js';
import { useDestinations } from '../../hooks/useDestinations.js';
import { useLinkObstacle } from '../../hooks/useLinkObstacle.js';
import { EmptyState } from '../common/EmptyState.js';
import { LinkList } from './LinkList.js';
import { ServerPage } from './ServerPage.js';

/** The page behind a link, or else the link's row, which says why there is none to show. */
export function LinkPage({ link }) {
  const { t } = useTranslation();
  const destinations = useDestinations();
  const obstacleOf = useLinkObstacle();
  if (!link) return <EmptyState {...SECTIONS.online} message={t('online.withdrawn')} />;

  const { kind, url } = destinations.find(link.url);
  if (kind !== 'page' || obstacleOf(link)) return <LinkList links={[link]} />;
  return <ServerPage key={url} firstUrl={url} label={link.label} />;
}
