import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime.js';
import { joinDetails } from '../../i18n/formats.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { PaperRow } from '../council/PaperRow.js';
import { itemLabelOf } from '../viewer/headingOf.js';

export function FailedPaper({ paper }) {
  const { t } = useTranslation();
  return (
    <Card>
      <PaperRow
        paper={paper}
        source={joinDetails(itemLabelOf(t, paper), paper.meetingTitle)}
        among={{ meetingId: paper.meetingId }}
      />
    </Card>
  );
}

export function RetryAllButton() {
  const { t } = useTranslation();
  const { downloads, sync } = useServices();

  function retryAll() {
    downloads.forgiveFailures();
    sync.run();
  }

  return <Button icon="refresh" label={t('status.waiting.retryAll')} onPress={retryAll} />;
}
