import { TASK_RESPONSES } from '@margenda/shared/tasks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTaskComment } from '../../hooks/useTaskComment.js';
import { findCommentFault } from '../../services/uploads/answers.service.js';
import { SPACE } from '../../theme/index.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Heading } from '../common/Heading.js';
import { TextField } from '../common/TextField.js';
import { Wrap } from '../common/Wrap.js';
import { AnswerSheet } from './AnswerSheet.js';

const ICONS = {
  signed: 'pencil',
  yes: 'checkmark',
  no: 'close',
  abstain: 'remove',
  approved: 'checkmark',
  objected: 'close',
};

export function AnswerForm({ task }) {
  const { t } = useTranslation();
  const [comment, setComment] = useTaskComment(task);
  const [fault, setFault] = useState(null);
  const [answer, setAnswer] = useState(null);
  const hasPaper = Boolean(task.paper?.isReady);

  // The answer names the version that is on the tablet now, not one that arrives before Confirm.
  function choose(response) {
    const chosen = { response, comment, documentChecksum: task.paper.checksum };
    const found = findCommentFault(chosen);
    setFault(found);
    if (!found) setAnswer(chosen);
  }

  function changeComment(text) {
    setComment(text);
    setFault(null);
  }

  return (
    <>
      <Heading title={t('workflows.yourAnswer')} />
      <Card isPadded style={styles.spaced}>
        {hasPaper ? null : (
          <Banner
            tone="warning"
            message={t(task.paper ? 'workflows.needsPaper' : 'workflows.paperWithdrawn')}
          />
        )}
        {task.type === 'minutesApproval' ? (
          <TextField
            label={t('workflows.comment')}
            value={comment}
            onChangeText={changeComment}
            error={fault ? t(`errors.${fault}`) : null}
            multiline
          />
        ) : null}
        <Wrap style={styles.spaced}>
          {TASK_RESPONSES[task.type].map((response) => (
            <Button
              key={response}
              icon={ICONS[response]}
              label={t(`workflows.actions.${response}`)}
              disabled={!hasPaper}
              onPress={() => choose(response)}
              style={styles.action}
            />
          ))}
        </Wrap>
      </Card>
      {answer ? <AnswerSheet task={task} answer={answer} onClose={() => setAnswer(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: SPACE.l },
  action: { flexGrow: 1 },
});
