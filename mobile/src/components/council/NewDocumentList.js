import { groupBy } from '@margenda/shared/groupBy.js';
import { useTranslation } from 'react-i18next';
import { SECTIONS } from '../../config/sections.js';
import { useAction } from '../../hooks/useAction.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useServices } from '../../hooks/useRuntime.js';
import { joinDetails } from '../../i18n/formats.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { ColumnSections } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { Wrap } from '../common/Wrap.js';
import { headingOf } from '../viewer/headingOf.js';
import { FilterNotice } from './FilterNotice.js';
import { PaperRow } from './PaperRow.js';

function MarkSeenButton({ label, papers }) {
  const services = useServices();
  const markSeen = useAction(() => services.papers.markSeen(papers.map((paper) => paper.id)));
  return (
    <Wrap>
      <Button kind="secondary" icon="checkmark-done" label={label} onPress={markSeen.run} />
      <ErrorBanner error={markSeen.error} />
    </Wrap>
  );
}

export function NewDocumentList({ papers, hiddenCount }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const sections = [...groupBy(papers, (paper) => paper.meetingId)].map(([meetingId, data]) => ({
    title: meetingId
      ? joinDetails(formats.date(data[0].start), data[0].meetingTitle)
      : t('council.newDocuments.withoutMeeting'),
    data: data.sort((a, b) => a.itemPosition - b.itemPosition),
  }));

  return (
    <ColumnSections
      sections={sections}
      renderItem={({ item }) => (
        <Card>
          <PaperRow
            paper={item}
            source={headingOf(t, item)}
            among={{ meetingId: item.meetingId }}
          />
        </Card>
      )}
      renderSectionFooter={({ section }) =>
        sections.length > 1 ? (
          <MarkSeenButton label={t('council.newDocuments.markThese')} papers={section.data} />
        ) : null
      }
      ListHeaderComponent={
        <>
          <FilterNotice what="documents" count={hiddenCount} />
          {papers.length > 0 ? (
            <MarkSeenButton label={t('council.newDocuments.markAll')} papers={papers} />
          ) : null}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          {...SECTIONS.newDocuments}
          message={t('council.newDocuments.none')}
          hint={t('council.newDocuments.hint')}
        />
      }
    />
  );
}
