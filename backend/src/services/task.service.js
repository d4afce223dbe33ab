import { TASK_RESPONSES, lacksComment } from '@margenda/shared/tasks.js';
import { ApiError, SetupError, invalidRequest, notFound } from '../errors.js';
import { findRefusal, taskAsAnswered } from '../rules/answers.js';
import { partsSeenBy, restampFor } from '../rules/entries.js';

function assertFits(task, answer) {
  const allowed = TASK_RESPONSES[task.type];
  if (!allowed.includes(answer.response)) {
    throw invalidRequest(`response: This task takes one of: ${allowed.join(', ')}`);
  }
  if (lacksComment(answer)) throw invalidRequest('comment: An objection needs a comment');
}

/** `now` is when the answer arrived: waiting for another writer must not make it late. */
export function answerTask(store, member, { taskId, answer, now }) {
  const { username } = member;
  return store.write(async (writer) => {
    const entry = await writer.findEntry('task', taskId);
    const [task, document] = entry ? partsSeenBy(member, entry).map(({ record }) => record) : [];
    if (!task) throw notFound();
    assertFits(task, answer);

    const [earlier] = await writer.listAnswersBy(username, [taskId]);
    const standing = taskAsAnswered(task, earlier, now);
    const refusal = findRefusal({ task, document, earlier, answer, now });
    if (refusal) throw new ApiError(409, refusal.code, refusal.message, { task: standing });
    if (earlier) return standing;

    const given = { ...answer, taskId, username, answeredAt: new Date(now).toISOString() };
    await writer.addAnswer(given);
    const change = { changeNumber: writer.nextChangeNumber(), changedAt: given.answeredAt };
    await writer.saveEntries([restampFor(member, entry, change)]);
    return taskAsAnswered(task, given, now);
  });
}

/** Who answered what, who has not, and the totals. `task` is null once it has been withdrawn. */
export function listResponses(store, taskId) {
  return store.read(async (reader) => {
    if (!(await reader.findEntry('task', taskId))) {
      throw new SetupError(`No task has the id ${JSON.stringify(taskId)}.`);
    }
    const task = await reader.findRecord('tasks', taskId);
    const answers = await reader.listAnswersTo(taskId);
    const names = new Map((await reader.listMembers()).map((one) => [one.username, one.name]));
    const named = (username) => ({ username, name: names.get(username) ?? username });

    const totals = Object.fromEntries((TASK_RESPONSES[task?.type] ?? []).map((one) => [one, 0]));
    const awaited = new Set(task?.usernames);
    for (const { username, response } of answers) {
      totals[response] = (totals[response] ?? 0) + 1;
      awaited.delete(username);
    }
    return {
      task: task
        ? { id: task.id, type: task.type, title: task.title, deadline: task.deadline }
        : null,
      answers: answers.map(({ username, response, comment, answeredAt }) => ({
        ...named(username),
        response,
        comment,
        answeredAt,
      })),
      missing: [...awaited].map(named),
      totals,
    };
  });
}
