import { ERROR_CODES } from '@margenda/shared/errors.js';

const hasEnded = (task, now) => now > Date.parse(task.deadline);

const isSameAnswer = (one, other) =>
  ['response', 'comment', 'documentChecksum'].every((field) => one[field] === other[field]);

/** The task with one member's answer, if they have given one. */
export function taskAsAnswered(task, answer, now) {
  const { response = null, comment = null, answeredAt = null } = answer ?? {};
  const unansweredState = hasEnded(task, now) ? 'expired' : 'open';
  return { ...task, state: answer ? 'done' : unansweredState, response, comment, answeredAt };
}

/** Why an answer cannot stand, or null. A repeat always stands: its first reply may have been lost. */
export function findRefusal({ task, document, earlier, answer, now }) {
  if (earlier) {
    if (isSameAnswer(earlier, answer)) return null;
    return { code: ERROR_CODES.alreadyAnswered, message: 'You have already given another answer.' };
  }
  if (hasEnded(task, now)) {
    return { code: ERROR_CODES.deadlinePassed, message: 'The deadline has passed.' };
  }
  if (answer.documentChecksum !== document?.checksum) {
    return { code: ERROR_CODES.documentChanged, message: 'The paper was replaced or withdrawn.' };
  }
  return null;
}
