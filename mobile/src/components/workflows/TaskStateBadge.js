import { useTranslation } from 'react-i18next';
import { taskStateAt } from '../../config/taskState.js';
import { Badge } from '../common/Badge.js';

const LOOKS = {
  open: { icon: 'ellipse-outline', accent: 'blue' },
  pendingUpload: { icon: 'cloud-upload', accent: 'amber' },
  done: { icon: 'checkmark-circle', accent: 'green' },
  expired: { icon: 'time', accent: 'red' },
  rejectedByServer: { icon: 'alert-circle', accent: 'red' },
};

export function TaskStateBadge({ task, now }) {
  const { t } = useTranslation();
  const state = taskStateAt(task, now);
  return <Badge {...LOOKS[state]} label={t(`workflows.states.${state}`)} />;
}
