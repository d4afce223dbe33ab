import { readFact, writeFact } from './facts.js';
import { readPaper } from './paperLists.js';

const typedCommentOf = (taskId) => `typedComment:${taskId}`;

export function listTasks(sql) {
  return sql.all('SELECT * FROM memberTasks ORDER BY deadline');
}

/** A task with its `paper` and `typedComment`. Null if it is gone. */
export async function readTask(sql, taskId) {
  const task = await sql.get('SELECT * FROM memberTasks WHERE id = ?', [taskId]);
  if (!task) return null;
  return {
    ...task,
    paper: await readPaper(sql, task.documentId),
    typedComment: await readFact(sql, typedCommentOf(taskId)),
  };
}

export function keepTypedComment(sql, taskId, text) {
  return writeFact(sql, typedCommentOf(taskId), text);
}
