import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge.js';
import { NonPublicBadge } from '../common/NonPublicBadge.js';

export function ItemPublicity({ item }) {
  const { t } = useTranslation();
  return item.isPublic ? <Badge label={t('council.public')} /> : <NonPublicBadge />;
}
