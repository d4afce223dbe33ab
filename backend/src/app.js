import { SERVER_VERSION } from '@margenda/shared/versions.js';
import compression from 'compression';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import express from 'express';
import helmet from 'helmet';
import { notFound } from './errors.js';
import { loginRoutes, logoutRoutes } from './routes/auth.routes.js';
import { documentRoutes } from './routes/documents.routes.js';
import { healthRoutes } from './routes/health.routes.js';
import { answerErrors, forbidCaching, logRequests, requireSession } from './routes/middleware.js';
import { noteRoutes } from './routes/notes.routes.js';
import { onlineRoutes } from './routes/online.routes.js';
import { pushRoutes } from './routes/push.routes.js';
import { syncRoutes } from './routes/sync.routes.js';
import { workflowRoutes } from './routes/workflows.routes.js';
import { createAuthService } from './services/auth.service.js';
import { PASSWORD_COST } from './services/password.service.js';
import { createPushService } from './services/push.service.js';

const DEFAULTS = {
  now: Date.now,
  logger: console,
  serverVersion: SERVER_VERSION,
  trustProxy: false,
  passwordCost: PASSWORD_COST,
  sessionLifetimeMs: hoursToMilliseconds(12),
  pushWaitMs: 25_000,
};

/**
 * The HTTP interface. It needs `store` and `files`, and takes any of the defaults above.
 * `syncPageRecords` changes the size of a sync's pages. Once `stopSignal` aborts, tablets that
 * wait for a change are let go.
 */
export function createApp(options) {
  const given = { ...DEFAULTS, ...options };
  const context = { ...given, auth: createAuthService(given), push: createPushService(given) };

  const app = express();
  app.set('trust proxy', context.trustProxy);
  app.disable('etag');
  app.use(logRequests(context.logger), helmet(), forbidCaching, compression());
  app.use(healthRoutes(context), loginRoutes(context));

  app.use(requireSession(context.auth));
  app.use(syncRoutes(context), documentRoutes(context), pushRoutes(context));
  app.use(noteRoutes(context), workflowRoutes(context), onlineRoutes(context));
  app.use(logoutRoutes(context));
  app.use(() => {
    throw notFound();
  });

  app.use(answerErrors(context.logger));
  return app;
}
