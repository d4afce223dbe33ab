import { once } from 'node:events';
import express from 'express';
import { makePdf } from '../makePdf.js';
import { inventTown } from './town.js';

function oparlRoutes({ town, texts }) {
  const { at } = town;
  const body = {
    id: at('bodies/1'),
    name: 'Gemeinde Erlenbrück',
    organization: at('organizations'),
    meeting: at('meetings'),
    paper: at('papers'),
  };
  const routes = express.Router();
  routes.get('/system', (_request, response) =>
    response.json({ id: at('system'), body: at('bodies') }),
  );
  routes.get('/bodies', (_request, response) => response.json({ data: [body] }));
  routes.get('/bodies/1', (_request, response) => response.json(body));

  // One object a page, so that every list of a small town has several pages.
  for (const list of ['organizations', 'meetings', 'papers']) {
    routes.get(`/${list}`, (request, response) => {
      const page = Number(request.query.page ?? 1);
      const next = page < town[list].length ? at(`${list}?page=${page + 1}`) : undefined;
      response.json({ data: town[list].slice(page - 1, page), links: { next } });
    });
  }
  routes.get('/download/:key.pdf', async ({ params: { key } }, response) => {
    response.type('pdf').send(await makePdf([texts[key] ?? key]));
  });
  return routes;
}

/**
 * An OParl endpoint on loopback. Tests change its `town`, the `texts` of its files by key, and
 * `answers`: Express handlers that take the place of an address such as 'meetings?page=2'.
 */
export async function startEndpoint(rootPath = '/oparl') {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  const town = inventTown(`http://127.0.0.1:${server.address().port}${rootPath}`);
  const endpoint = {
    url: town.at('system'),
    town,
    texts: {},
    answers: {},
    requests: [],
    stop: () => server.close().closeAllConnections(),
  };

  function recordAndOverride(request, response, next) {
    const address = request.url.slice(1);
    endpoint.requests.push({ address, headers: request.headers, response });
    return address in endpoint.answers
      ? endpoint.answers[address](request, response, next)
      : next();
  }

  app.use(rootPath, recordAndOverride, oparlRoutes(endpoint));
  return endpoint;
}

export const answerWith = (body) => (_request, response) => response.send(body);

export const failWith =
  (status, headers = {}) =>
  (_request, response) =>
    response.status(status).set(headers).end();
