import { useState } from 'react';
import { keepTypedComment } from '../db/taskLists.js';
import { useServices } from './useRuntime.js';

/** The comment that is being typed. It is kept, so the member can leave to look something up. */
export function useTaskComment(task) {
  const { db, reportProblem } = useServices();
  const [comment, setComment] = useState(task.typedComment ?? '');

  function change(text) {
    setComment(text);
    db.write(keepTypedComment, task.id, text).catch(reportProblem);
  }

  return [comment, change];
}
