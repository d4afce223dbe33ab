import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useRuntime.js';
import { selectObstacle } from '../../store/selectors.js';
import { AppText } from '../common/AppText.js';
import { Banner } from '../common/Banner.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';

/** Asks once more before a binding answer is given. */
export function AnswerSheet({ task, answer, onClose }) {
  const { t } = useTranslation();
  const { answers } = useServices();
  const obstacle = useSelector(selectObstacle);

  const comment = answer.comment.trim();
  return (
    <ConfirmSheet
      title={t('workflows.confirm.title', { action: t(`workflows.actions.${answer.response}`) })}
      message={t('workflows.confirm.message', { title: task.title })}
      confirmLabel={t('workflows.confirm.button')}
      onConfirm={() => answers.give(task.id, answer)}
      onClose={onClose}
    >
      {comment ? <AppText>{t('workflows.confirm.comment', { comment })}</AppText> : null}
      {obstacle ? <Banner tone="warning" message={t('workflows.countsOnArrival')} /> : null}
    </ConfirmSheet>
  );
}
