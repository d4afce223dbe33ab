import { useTranslation } from 'react-i18next';
import { Badge } from './Badge.js';

export function NonPublicBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.nonPublic')} icon="lock-closed" accent="indigo" />;
}
