import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes.js';
import { SECTIONS } from '../../config/sections.js';
import { useFormats } from '../../hooks/useFormats.js';
import { joinDetails } from '../../i18n/formats.js';
import { Card } from '../common/Card.js';
import { IconSquare } from '../common/IconSquare.js';
import { Row } from '../common/Row.js';
import { TaskStateBadge } from './TaskStateBadge.js';

const TYPE_ICONS = { cosign: 'pencil', circulation: 'hand-left', minutesApproval: 'reader' };

export function TaskCard({ task, now }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card>
      <Row
        leading={<IconSquare icon={TYPE_ICONS[task.type]} accent={SECTIONS.workflows.accent} />}
        title={task.title}
        detail={joinDetails(
          t(`workflows.types.${task.type}`),
          t('workflows.deadline', { when: formats.dateTime(task.deadline) }),
        )}
        onPress={() => router.navigate(ROUTES.task({ taskId: task.id }))}
      >
        <TaskStateBadge task={task} now={now} />
      </Row>
    </Card>
  );
}
