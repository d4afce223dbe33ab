import { TASK_RESPONSES } from '@margenda/shared/tasks.js';
import { nameOf, problemWith } from '../entries.js';

const ADVICE = 'withdraw the task and publish it under a new id';

const paperOf = (task, entries) => entries.get(nameOf('document', task.documentId))?.record;

/** The running tasks that the publication starts, reopens, or gives another question. */
export function listTasksAtStake({ council, before, after, now }) {
  const isRunning = (task) => Date.parse(task?.deadline) >= now;
  const questionOf = (task, entries) => `${task.type} ${paperOf(task, entries)?.checksum}`;

  return council.tasks.filter(isRunning).filter((task) => {
    const earlier = before.get(nameOf('task', task.id))?.record;
    return !isRunning(earlier) || questionOf(earlier, before) !== questionOf(task, after);
  });
}

/** Nobody's vote or signature may end up under a paper that they did not see. */
export function findOvertakenAnswers(task, answers, { after }) {
  const name = nameOf('task', task.id);
  const paper = paperOf(task, after);
  if (paper?.checksum && answers.some((answer) => answer.documentChecksum !== paper.checksum)) {
    const message = `is not the one on which members have answered the running ${name}; ${ADVICE}`;
    return [problemWith(nameOf('document', paper.id), 'file', message)];
  }
  if (task.type && answers.some(({ response }) => !TASK_RESPONSES[task.type].includes(response))) {
    return [problemWith(name, 'type', `cannot change once members have answered; ${ADVICE}`)];
  }
  return [];
}
