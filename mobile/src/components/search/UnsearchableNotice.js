import { useTranslation } from 'react-i18next';
import { countUnsearchable } from '../../db/search.js';
import { useStored } from '../../hooks/useStored.js';
import { Banner } from '../common/Banner.js';
import { ErrorBanner } from '../common/ErrorBanner.js';

export function UnsearchableNotice({ meetingId }) {
  const { t } = useTranslation();
  const { data: counts, error, retry } = useStored(countUnsearchable, meetingId);
  if (!counts) return <ErrorBanner error={error} onRetry={retry} />;

  const reasons = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([reason, count]) => t(`search.unsearchable.${reason}`, { count }));
  return reasons.length > 0 ? <Banner message={reasons.join(' ')} /> : null;
}
