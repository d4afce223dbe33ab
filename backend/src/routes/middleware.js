import { ERROR_CODES } from '@margenda/shared/errors.js';
import express from 'express';
import morgan from 'morgan';
import { ApiError, describeError, invalidRequest, isDatabaseUnreachable } from '../errors.js';

const MAX_BODY_SIZE = '256kb';

export const readJson = express.json({ limit: MAX_BODY_SIZE });

export function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

// Without the query and the headers, a line cannot hold a token even if a client misplaces one.
morgan.token('path', (request) => request.originalUrl.split('?')[0]);

export const logRequests = (logger) =>
  morgan(':date[iso] :method :path :status :response-time[0] ms', {
    stream: { write: (line) => logger.info(line.trimEnd()) },
  });

/** Puts `token` and `session` into `response.locals`, or answers 401. */
export const requireSession = (auth) => async (request, response, next) => {
  const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization'))?.[1];
  response.locals.session = await auth.authenticate(token);
  response.locals.token = token;
  next();
};

function toApiError(error, logger) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') return invalidRequest(`body: At most ${MAX_BODY_SIZE}`);
  // The parser's own message quotes the body, which may hold a password.
  if (error.type === 'entity.parse.failed') return invalidRequest('body: Expected a JSON object');
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, ERROR_CODES.invalidRequest, error.message);
  }
  logger.error(describeError(error));
  const status = isDatabaseUnreachable(error) ? 503 : 500;
  return new ApiError(status, ERROR_CODES.serverError, 'The server cannot answer just now.');
}

export const answerErrors = (logger) => (error, _request, response, _next) => {
  const { status, code, message, details } = toApiError(error, logger);
  // Half of a file has gone out: only a broken connection tells the tablet that it is not whole.
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (details.retryAfter) response.set('Retry-After', details.retryAfter);
  response
    .status(status)
    .type('json')
    .json({ code, message, ...details });
};
