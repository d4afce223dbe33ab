import { groupBy } from '@margenda/shared/groupBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listMeetings } from '../../db/meetingLists.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useMeetingWindow } from '../../hooks/useMeetingWindow.js';
import { useStored } from '../../hooks/useStored.js';
import { Card } from '../common/Card.js';
import { Chips } from '../common/Chips.js';
import { ColumnSections } from '../common/Column.js';
import { Loaded } from '../common/Loaded.js';
import { FilterNotice } from './FilterNotice.js';
import { MeetingRow } from './MeetingRow.js';
import { NoMeetings } from './NoMeetings.js';

const PERIODS = ['all', 'upcoming', 'past'];
const MEETINGS_PER_READ = 60;

function useMonths({ upcoming = [], past = [] } = {}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const months = [
    ...groupBy(upcoming, ({ start }) => formats.month(start)),
    ...groupBy(past, ({ start }) => t('council.pastMonth', { month: formats.month(start) })),
  ];
  return months.map(([title, data]) => ({ key: title, title, data }));
}

export function MeetingList() {
  const { t } = useTranslation();
  const meetingWindow = useMeetingWindow();
  const [period, setPeriod] = useState('all');
  const [limit, setLimit] = useState(MEETINGS_PER_READ);
  const result = useStored(listMeetings, meetingWindow, period, limit);
  const months = useMonths(result.data);
  const listedCount = months.reduce((count, month) => count + month.data.length, 0);

  return (
    <ColumnSections
      sections={months}
      renderItem={({ item }) => (
        <Card>
          <MeetingRow meeting={item} today={meetingWindow.today} />
        </Card>
      )}
      onEndReached={() => setLimit(listedCount + MEETINGS_PER_READ)}
      ListHeaderComponent={
        <>
          <Chips
            values={PERIODS}
            selected={period}
            onSelect={setPeriod}
            labelOf={(value) => t(`council.periods.${value}`)}
          />
          <FilterNotice what="meetings" count={result.data?.hiddenCount ?? 0} />
        </>
      }
      ListEmptyComponent={
        <Loaded result={result}>
          {({ hiddenCount }) => (hiddenCount > 0 ? null : <NoMeetings />)}
        </Loaded>
      }
    />
  );
}
