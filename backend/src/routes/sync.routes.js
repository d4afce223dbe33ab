import { Router } from 'express';
import { readSyncPage } from '../services/sync.service.js';
import { parseRequest, syncQuery } from './requests.js';

export function syncRoutes({ store, now, serverVersion, syncPageRecords }) {
  return Router().get('/sync', async (request, response) => {
    const query = parseRequest(syncQuery, request.query);
    const page = await readSyncPage(store, response.locals.session, {
      ...query,
      pageRecords: syncPageRecords,
      now: now(),
    });
    response.json({ ...page, serverTime: new Date(now()).toISOString(), serverVersion });
  });
}
