import { useTranslation } from 'react-i18next';
import { ColumnList } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { Heading } from '../common/Heading.js';
import { DownloadBanners } from '../status/DownloadBanners.js';
import { AgendaHeader } from './AgendaHeader.js';
import { AgendaRow } from './AgendaRow.js';
import { PaperGroup } from './PaperGroup.js';

export function Agenda({ meeting }) {
  const { t } = useTranslation();
  return (
    <ColumnList
      data={meeting.items}
      renderItem={({ item }) => <AgendaRow item={item} meetingId={meeting.id} />}
      ListHeaderComponent={
        <>
          <AgendaHeader meeting={meeting} />
          {meeting.readyCount < meeting.paperCount ? <DownloadBanners /> : null}
          <PaperGroup
            title={t('council.meetingPapers')}
            papers={meeting.papers}
            among={{ meetingId: meeting.id }}
          />
          {meeting.items.length > 0 ? <Heading title={t('council.items')} /> : null}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="list"
          message={t('council.noItems.message')}
          hint={t('council.noItems.hint')}
        />
      }
    />
  );
}
