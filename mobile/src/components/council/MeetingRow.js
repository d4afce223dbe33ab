import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes.js';
import { useFormats } from '../../hooks/useFormats.js';
import { joinDetails } from '../../i18n/formats.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Row.js';
import { Wrap } from '../common/Wrap.js';
import { bodyNameOf } from './bodyNameOf.js';
import { DateSquare } from './DateSquare.js';
import { Readiness } from './Readiness.js';

export function MeetingRow({ meeting, today }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isToday = isSameDay(meeting.start, today);
  const day = isToday ? t('council.today') : formats.weekday(meeting.start);

  return (
    <Row
      leading={<DateSquare instant={meeting.start} isToday={isToday} />}
      title={meeting.title}
      onPress={() => router.navigate(ROUTES.agenda({ meetingId: meeting.id }))}
    >
      <Wrap>
        <AppText variant="detail">
          {joinDetails(`${day}, ${formats.time(meeting.start)}`, bodyNameOf(meeting))}
        </AppText>
        <Readiness meeting={meeting} />
      </Wrap>
    </Row>
  );
}
