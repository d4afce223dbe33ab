import { ERROR_CODES } from '@margenda/shared/errors.js';
import { idsOf, LISTED, runForListed, upsertRows } from './batches.js';

const LASTING_REFUSALS = [
  ERROR_CODES.deadlinePassed,
  ERROR_CODES.alreadyAnswered,
  ERROR_CODES.documentChanged,
];

const TASK_FIELDS = [
  'id',
  'type',
  'title',
  'documentId',
  'deadline',
  'state',
  'response',
  'comment',
  'answeredAt',
];

export async function storeTasks(sql, tasks) {
  const rows = tasks.map((task) => [...TASK_FIELDS.map((field) => task[field]), false]);
  await upsertRows(sql, 'tasks', [...TASK_FIELDS, 'isWithdrawn'], rows);
  // The server has lost these answers, as after a restore from a backup.
  await runForListed(
    sql,
    `UPDATE answers SET state = 'pending' WHERE state = 'accepted' AND taskId IN ${LISTED}`,
    idsOf(tasks.filter((task) => !task.response)),
  );
}

function deleteSettledWithdrawnTasks(sql) {
  return sql.run(
    `DELETE FROM tasks WHERE isWithdrawn
     AND id NOT IN (SELECT taskId FROM answers WHERE state = 'pending' OR needsAttention)`,
  );
}

export async function deleteTasks(sql, ids) {
  const count = await runForListed(
    sql,
    `UPDATE tasks SET isWithdrawn = 1, documentId = NULL WHERE id IN ${LISTED}`,
    ids,
  );
  if (count === 0) return;
  await deleteSettledWithdrawnTasks(sql);
  sql.markChanged();
}

/** The task as the member sees it, with the published and the stored version of its paper. */
export function readTaskToAnswer(sql, taskId) {
  return sql.get(
    `SELECT memberTasks.*, checksum, storedChecksum
     FROM memberTasks LEFT JOIN documents ON documents.id = documentId WHERE memberTasks.id = ?`,
    [taskId],
  );
}

export async function queueAnswer(sql, taskId, { response, comment, documentChecksum }) {
  await sql.run(
    `INSERT OR REPLACE INTO answers (taskId, response, comment, documentChecksum, state)
     VALUES (?, ?, ?, ?, 'pending')`,
    [taskId, response, comment, documentChecksum],
  );
  sql.markChanged();
}

/** The nearest deadline comes first. */
export function listPendingAnswers(sql) {
  return sql.all(
    `SELECT taskId, answers.response, answers.comment, documentChecksum
     FROM answers JOIN tasks ON tasks.id = taskId WHERE answers.state = 'pending' ORDER BY deadline`,
  );
}

/** Stores the server's reply to an answer: its `task`, and its `refusal`. Either may be null. */
export async function settleAnswer(sql, taskId, { task, refusal }) {
  await sql.run('UPDATE answers SET state = ?, refusal = ?, needsAttention = ? WHERE taskId = ?', [
    refusal ? 'refused' : 'accepted',
    refusal,
    Boolean(refusal),
    taskId,
  ]);
  if (task) {
    await sql.run(
      'UPDATE tasks SET deadline = ?, state = ?, response = ?, comment = ?, answeredAt = ? WHERE id = ?',
      [task.deadline, task.state, task.response, task.comment, task.answeredAt, taskId],
    );
  }
  await deleteSettledWithdrawnTasks(sql);
  sql.markChanged();
}

/** A refusal whose cause may pass, as when a task is withdrawn by mistake, is then forgotten. */
export async function acknowledgeAnswer(sql, taskId) {
  const { changes } = await sql.run(
    'UPDATE answers SET needsAttention = 0 WHERE taskId = ? AND needsAttention',
    [taskId],
  );
  await sql.run(`DELETE FROM answers WHERE taskId = ? AND refusal NOT IN ${LISTED}`, [
    taskId,
    JSON.stringify(LASTING_REFUSALS),
  ]);
  await deleteSettledWithdrawnTasks(sql);
  if (changes > 0) sql.markChanged();
}

export function countUnsettledAnswers(sql) {
  return sql.get(
    `SELECT count(*) FILTER (WHERE state = 'pending') AS pendingAnswers,
       count(*) FILTER (WHERE needsAttention) AS failedAnswers
     FROM answers`,
  );
}
