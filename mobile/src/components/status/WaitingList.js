import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useRuntime.js';
import { selectObstacle } from '../../store/selectors.js';
import { Banner } from '../common/Banner.js';
import { ColumnSections } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { WifiHoldBanner } from '../settings/WifiHoldBanner.js';
import { TaskCard } from '../workflows/TaskCard.js';
import { FailedPaper, RetryAllButton } from './FailedPapers.js';
import { ProblemBanner } from './ProblemBanner.js';
import { WaitingNote } from './WaitingNote.js';

function Reason() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const obstacle = useSelector(selectObstacle);
  const retry = useAction(sync.run);
  if (obstacle === null) return null;
  if (obstacle === 'heldForWifi') return <WifiHoldBanner />;

  const retryAction = { label: t('common.retry'), onPress: retry.run, isBusy: retry.isBusy };
  return (
    <Banner
      tone="warning"
      message={t(`status.waiting.${obstacle}`)}
      action={obstacle === 'unreachable' ? retryAction : null}
    />
  );
}

export function WaitingList({ waiting }) {
  const { t } = useTranslation();
  const now = useNow();
  const renderers = {
    answers: ({ item }) => <TaskCard task={item} now={now} />,
    notes: ({ item }) => <WaitingNote note={item} />,
    papers: ({ item }) => <FailedPaper paper={item} />,
  };
  const sections = Object.entries(renderers)
    .map(([key, renderItem]) => ({
      key,
      renderItem,
      title: t(`status.waiting.${key}`),
      data: waiting[key],
    }))
    .filter((section) => section.data.length > 0);

  return (
    <ColumnSections
      sections={sections}
      ListHeaderComponent={
        <>
          <ProblemBanner />
          <Reason />
          {waiting.papers.length > 1 ? <RetryAllButton /> : null}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done"
          accent="green"
          message={t('status.waiting.none')}
          hint={t('status.waiting.noneHint')}
        />
      }
    />
  );
}
