import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { readSettings } from './config/settings.js';
import { openStore } from './db/store.js';
import { SetupError, describeError } from './errors.js';
import { openFilesFolder } from './files/filesFolder.js';
import { assertHoldsPapers, assertMigrated } from './services/setup.service.js';

// Longer than reverse proxies keep an idle connection, so that they never reuse a closed one.
const KEEP_ALIVE_MS = 125_000;
// A download to a tablet that has fallen asleep must not hold up a restart for ever.
const STOP_PATIENCE_MS = 60_000;
const IDLE_CHECK_MS = 100;

async function listen(app, port) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new SetupError(`PORT ${port} cannot be used (${error.code}). Give a free port.`);
  }
  return server;
}

async function finishOpenRequests(server) {
  server.close();
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS).unref();
  setTimeout(() => server.closeAllConnections(), STOP_PATIENCE_MS).unref();
  await once(server, 'close');
}

async function serve(store, { filesDir, port, trustProxy }) {
  const files = openFilesFolder(filesDir);
  await assertMigrated(store);
  await assertHoldsPapers(store, files);

  const stopping = new AbortController();
  const app = createApp({ store, files, trustProxy, stopSignal: stopping.signal });
  const server = await listen(app, port);
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => stopping.abort());
  console.log(`Margenda is listening on port ${server.address().port}.`);

  await once(stopping.signal, 'abort');
  console.log('Stopping once the open requests are finished.');
  await finishOpenRequests(server);
}

try {
  const settings = readSettings(['databaseUrl', 'filesDir', 'port', 'trustProxy']);
  const store = openStore(settings.databaseUrl);
  await serve(store, settings).finally(store.close);
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
