import { Router } from 'express';
import { answerTask } from '../services/task.service.js';
import { readJson } from './middleware.js';
import { answerBody, parseRequest } from './requests.js';

export function workflowRoutes({ store, now }) {
  return Router().post('/workflows/:id/response', readJson, async (request, response) => {
    const task = await answerTask(store, response.locals.session.member, {
      taskId: request.params.id,
      answer: parseRequest(answerBody, request.body),
      now: now(),
    });
    response.json({ task });
  });
}
