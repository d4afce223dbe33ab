import { and, eq, inArray } from 'drizzle-orm';
import { taskAnswers } from './schema.js';

export const answerQueries = (db) => ({
  listAnswersBy: (username, taskIds) =>
    db
      .select()
      .from(taskAnswers)
      .where(and(eq(taskAnswers.username, username), inArray(taskAnswers.taskId, taskIds))),

  listAnswersTo: (taskId) =>
    db
      .select()
      .from(taskAnswers)
      .where(eq(taskAnswers.taskId, taskId))
      .orderBy(taskAnswers.answeredAt),

  addAnswer: (answer) => db.insert(taskAnswers).values(answer),
});
