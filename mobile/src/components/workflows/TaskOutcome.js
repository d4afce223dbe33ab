import { useTranslation } from 'react-i18next';
import { taskStateAt } from '../../config/taskState.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useRuntime.js';
import { joinDetails } from '../../i18n/formats.js';
import { Banner } from '../common/Banner.js';
import { ErrorBanner } from '../common/ErrorBanner.js';

const TONES = {
  pendingUpload: 'warning',
  done: 'success',
  expired: 'error',
  rejectedByServer: 'error',
};

function messageKeyOf(state, task) {
  if (state === 'pendingUpload') return 'workflows.countsOnArrival';
  if (state === 'expired' && !task.response) return 'workflows.outcomes.unanswered';
  return `workflows.outcomes.${state}`;
}

/** What became of the member's answer. Shows nothing while the task is open. */
export function TaskOutcome({ task, now }) {
  const { t } = useTranslation();
  const { answers } = useServices();
  const acknowledge = useAction(() => answers.acknowledge(task.id));
  const state = taskStateAt(task, now);
  if (state === 'open') return null;

  const reason = t([`errors.${task.refusal}`, 'errors.invalid_request']);
  const answer =
    task.response && joinDetails(t(`workflows.responses.${task.response}`), task.comment);
  return (
    <>
      <Banner
        tone={TONES[state]}
        title={answer ? t('workflows.answered', { answer }) : null}
        message={t(messageKeyOf(state, task), { reason })}
        action={
          task.needsAttention ? { label: t('status.understood'), onPress: acknowledge.run } : null
        }
      />
      <ErrorBanner error={acknowledge.error} />
    </>
  );
}
