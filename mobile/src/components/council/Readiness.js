import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge.js';

function PapersBadge({ paperCount, readyCount }) {
  const { t } = useTranslation();
  if (paperCount === 0) return <Badge label={t('council.noPapers')} />;
  if (readyCount === paperCount) {
    return <Badge label={t('council.readyOffline')} icon="checkmark-circle" accent="green" />;
  }
  return (
    <Badge
      label={t('council.papersReady', { ready: readyCount, count: paperCount })}
      icon="cloud-download"
      accent="amber"
    />
  );
}

/** Whether a meeting takes place, and whether its papers are on the tablet. */
export function Readiness({ meeting }) {
  const { t } = useTranslation();
  return (
    <>
      {meeting.status === 'cancelled' ? (
        <Badge label={t('council.cancelled')} icon="close-circle" accent="red" />
      ) : null}
      <PapersBadge paperCount={meeting.paperCount} readyCount={meeting.readyCount} />
    </>
  );
}
