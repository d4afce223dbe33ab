import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes.js';
import { useFormats } from '../../hooks/useFormats.js';
import { joinDetails } from '../../i18n/formats.js';
import { Badge } from '../common/Badge.js';
import { Card } from '../common/Card.js';
import { NonPublicBadge } from '../common/NonPublicBadge.js';
import { Row } from '../common/Row.js';
import { Wrap } from '../common/Wrap.js';

const STATUS_LOOKS = {
  open: { icon: 'ellipse-outline', accent: 'blue' },
  inProgress: { icon: 'construct', accent: 'teal' },
  done: { icon: 'checkmark-circle', accent: 'green' },
};

export function DecisionCard({ decision, today }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { meetingId, meetingTitle, meetingStart, status, dueDate } = decision;
  const isOverdue = status !== 'done' && dueDate !== null && parseISO(dueDate) < parseISO(today);

  return (
    <Card>
      <Row
        title={decision.decisionText}
        detail={joinDetails(meetingTitle, meetingStart && formats.date(meetingStart))}
        onPress={decision.hasMeeting ? () => router.navigate(ROUTES.agenda({ meetingId })) : null}
      >
        <Wrap>
          <Badge {...STATUS_LOOKS[status]} label={t(`council.decisions.${status}`)} />
          {dueDate ? (
            <Badge
              icon="calendar-outline"
              label={t('council.decisions.due', { date: formats.date(dueDate) })}
            />
          ) : null}
          {isOverdue ? (
            <Badge icon="alert-circle" accent="red" label={t('council.decisions.overdue')} />
          ) : null}
          {decision.isPublic ? null : <NonPublicBadge />}
        </Wrap>
      </Row>
    </Card>
  );
}
