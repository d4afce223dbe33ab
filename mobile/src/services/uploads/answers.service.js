import { ERROR_CODES } from '@margenda/shared/errors.js';
import { lacksComment, MAX_COMMENT_LENGTH, TASK_RESPONSES } from '@margenda/shared/tasks.js';
import { acknowledgeAnswer, queueAnswer, readTaskToAnswer } from '../../db/answers.js';
import { AppError } from '../AppError.js';
import { excessOver, storable } from '../typedText.js';

const isAnswered = (task) => task.state === 'pendingUpload' || task.state === 'done';

/** The code of what is wrong with the answer's comment, or null. */
export function findCommentFault(answer) {
  if (lacksComment(answer)) return 'comment_required';
  return excessOver(MAX_COMMENT_LENGTH, answer.comment ?? '') > 0 ? 'text_too_long' : null;
}

/** The code of what speaks against the answer, or null. */
function findObstacle(task, answer, now) {
  if (isAnswered(task)) return ERROR_CODES.alreadyAnswered;
  if (now > Date.parse(task.deadline)) return ERROR_CODES.deadlinePassed;
  if (!TASK_RESPONSES[task.type]?.includes(answer.response)) return ERROR_CODES.invalidRequest;
  if (!task.checksum || task.storedChecksum !== task.checksum) return 'document_missing';
  if (answer.documentChecksum !== task.checksum) return ERROR_CODES.documentChanged;
  return findCommentFault(answer);
}

/** The member's answers to tasks. One that is queued expires only when the server says so. */
export function createAnswers({ db, serverClock, uploads }) {
  async function queue(sql, taskId, answer) {
    const task = await readTaskToAnswer(sql, taskId);
    if (!task) throw new AppError(ERROR_CODES.notFound);
    const isSecondTap =
      isAnswered(task) && task.response === answer.response && task.comment === answer.comment;
    if (isSecondTap) return;
    const obstacle = findObstacle(task, answer, serverClock.now());
    if (obstacle) throw new AppError(obstacle);
    await queueAnswer(sql, taskId, answer);
  }

  return {
    /** Resolves once the answer is stored. `documentChecksum` is the version that the member saw. */
    async give(taskId, { response, comment, documentChecksum }) {
      await db.write(queue, taskId, {
        response,
        comment: storable(comment ?? '').trim() || null,
        documentChecksum,
      });
      await uploads.count();
      uploads.sendAnswers();
    },

    /** The member has read why their answer does not count. */
    async acknowledge(taskId) {
      await db.write(acknowledgeAnswer, taskId);
      await uploads.count();
    },
  };
}
