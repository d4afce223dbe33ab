import { Router } from 'express';
import { readJson } from './middleware.js';
import { parseRequest, pushQuery, pushTokenBody } from './requests.js';

export function pushRoutes({ auth, push, stopSignal }) {
  return Router()
    .put('/push/token', readJson, async (request, response) => {
      const { token: pushToken } = parseRequest(pushTokenBody, request.body);
      await auth.setPushToken(response.locals.token, pushToken);
      response.status(204).end();
    })
    .get('/push/wait', async (request, response) => {
      const { session, token } = response.locals;
      const { cursor } = parseRequest(pushQuery, request.query);
      const isCalledOff = () => request.socket.destroyed || stopSignal?.aborted;
      if (await push.waitForChange(session, cursor, isCalledOff)) {
        // The session may have ended during the wait.
        await auth.authenticate(token);
        response.json({ type: 'changed' });
      } else {
        response.status(204).end();
      }
    });
}
