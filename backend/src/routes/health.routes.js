import { setTimeout as sleep } from 'node:timers/promises';
import { ERROR_CODES } from '@margenda/shared/errors.js';
import { Router } from 'express';
import { ApiError, describeError } from '../errors.js';

const PATIENCE_MS = 5000;

/** What is wrong with the database, or null. */
const findProblem = (store) =>
  Promise.race([
    store.readCounter().then(() => null, describeError),
    sleep(PATIENCE_MS, 'The database is too slow to answer.', { ref: false }),
  ]);

export function healthRoutes({ store, logger }) {
  return Router().get('/health', async (_request, response) => {
    const problem = await findProblem(store);
    if (problem) {
      logger.error(problem);
      throw new ApiError(503, ERROR_CODES.serverError, 'The database does not answer.');
    }
    response.json({ status: 'ok' });
  });
}
