import { readPaper } from './paperLists.js';

export function listTasks(sql) {
  return sql.all('SELECT * FROM memberTasks ORDER BY deadline');
}

/** A task with its `paper` and `typedComment`. Null if it is gone. */
export async function readTask(sql, taskId) {
  const task = await sql.get(
    'SELECT memberTasks.*, typedComment FROM memberTasks LEFT JOIN typedComments ON taskId = id WHERE id = ?',
    [taskId],
  );
  return task && { ...task, paper: await readPaper(sql, task.documentId) };
}

export function keepTypedComment(sql, taskId, text) {
  return sql.run('INSERT OR REPLACE INTO typedComments SELECT id, ? FROM tasks WHERE id = ?', [
    text,
    taskId,
  ]);
}
