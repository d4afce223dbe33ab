import { ERROR_CODES } from '@margenda/shared/errors.js';

const isPastDeadline = (task, now) => now > Date.parse(task.deadline);

/** A stored task stays open until a sync says otherwise, but its deadline passes offline too. */
export function taskStateAt(task, now) {
  return task.state === 'open' && isPastDeadline(task, now) ? 'expired' : task.state;
}

/** An answer that was refused because the paper had changed may be given again. */
export function awaitsAnswer(task, now) {
  const mayAnswerAgain =
    task.state === 'rejectedByServer' && task.refusal === ERROR_CODES.documentChanged;
  return (task.state === 'open' || mayAnswerAgain) && !isPastDeadline(task, now);
}
