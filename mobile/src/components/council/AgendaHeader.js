import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormats } from '../../hooks/useFormats.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Fact, Facts } from '../common/Fact.js';
import { Wrap } from '../common/Wrap.js';
import { bodyNameOf } from './bodyNameOf.js';
import { Readiness } from './Readiness.js';

export function AgendaHeader({ meeting }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const lastSyncedAt = useSelector((state) => state.sync.lastSyncedAt);
  const times = [meeting.start, meeting.end].filter(Boolean).map(formats.time).join('–');

  return (
    <Card isPadded>
      <AppText variant="title" role="heading">
        {meeting.title}
      </AppText>
      <Facts>
        <Fact icon="time-outline" text={`${formats.longDate(meeting.start)}, ${times}`} />
        <Fact icon="location-outline" text={meeting.location} />
        <Fact icon="people-outline" text={bodyNameOf(meeting)} />
      </Facts>
      <Wrap>
        <Readiness meeting={meeting} />
        {lastSyncedAt ? (
          <AppText variant="detail">
            {t('council.lastChecked', { when: formats.dateTime(lastSyncedAt) })}
          </AppText>
        ) : null}
      </Wrap>
    </Card>
  );
}
