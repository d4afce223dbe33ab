import { useTranslation } from 'react-i18next';
import { awaitsAnswer } from '../../config/taskState.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useNow } from '../../hooks/useNow.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Column } from '../common/Column.js';
import { Fact } from '../common/Fact.js';
import { PaperGroup } from '../council/PaperGroup.js';
import { WifiHoldBanner } from '../settings/WifiHoldBanner.js';
import { AnswerForm } from './AnswerForm.js';
import { TaskOutcome } from './TaskOutcome.js';
import { TaskStateBadge } from './TaskStateBadge.js';

export function TaskDetails({ task }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();

  // Only the scroll view's own adjustment lifts the comment field above an iPad's keyboard.
  return (
    <Column automaticallyAdjustKeyboardInsets>
      <Card isPadded>
        <AppText variant="title" role="heading">
          {task.title}
        </AppText>
        <Fact
          icon="time-outline"
          text={t('workflows.deadline', { when: formats.dateTime(task.deadline) })}
        />
        <TaskStateBadge task={task} now={now} />
      </Card>
      <TaskOutcome task={task} now={now} />
      {task.state === 'pendingUpload' ? <WifiHoldBanner /> : null}
      <PaperGroup title={t('workflows.document')} papers={task.paper ? [task.paper] : []} />
      {awaitsAnswer(task, now) ? <AnswerForm task={task} /> : null}
    </Column>
  );
}
