// The process behind startCouncil(). It runs one server and does what the test's messages ask.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setPassword } from '@margenda/backend/src/services/password.service.js';
import { createPdfReader } from '@margenda/backend/src/services/pdf/pdfReader.js';
import { publishFolder } from '@margenda/backend/src/services/publishing/publishFolder.js';
import { resync } from '@margenda/backend/src/services/sync.service.js';
import { listResponses } from '@margenda/backend/src/services/task.service.js';
import { SERVER_VERSION } from '@margenda/shared/versions.js';
import pLimit from 'p-limit';
import { CHEAPEST_PASSWORD_COST } from './client.js';
import { listen } from './listen.js';
import { SERVERS } from './servers.js';
import { writeFolder } from './writeFolder.js';

const { kind = 'real', ...appOptions } = JSON.parse(process.argv[2]);
const server = await SERVERS[kind]();
const { store, files, filesDir } = server;
const scratch = await mkdtemp(path.join(tmpdir(), 'margenda-council-'));
const pdfReader = createPdfReader();
const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

let clockOffset = 0;
const now = () => Date.now() + clockOffset;

let app;
function setVersion(serverVersion) {
  app = server.createApp({
    now,
    serverVersion,
    passwordCost: CHEAPEST_PASSWORD_COST,
    ...appOptions,
  });
}
setVersion(SERVER_VERSION);
const listener = await listen((request, response) => app(request, response));

const backups = [];

async function backup() {
  const folder = await mkdtemp(path.join(scratch, 'backup-'));
  await cp(filesDir, folder, { recursive: true });
  backups.push({ folder, restoreRows: await server.snapshot() });
  return backups.length - 1;
}

async function restore(token) {
  const { folder, restoreRows } = backups[token];
  await removeFolder(filesDir);
  await cp(folder, filesDir, { recursive: true });
  await restoreRows();
  await resync(store);
}

const emptyCouncil = await backup();

const commands = {
  publishFolder: (folder) => publishFolder({ store, files, pdfReader, now }, folder),
  async publish(council) {
    await writeFolder(scratch, council);
    return commands.publishFolder(scratch);
  },
  setPassword: (username, password) =>
    setPassword(store, username, password, CHEAPEST_PASSWORD_COST),
  resync: () => resync(store),
  responses: (taskId) => listResponses(store, taskId),
  setTime(time) {
    clockOffset = new Date(time) - Date.now();
  },
  setVersion,
  setFaults: listener.setFaults,
  requests: listener.takeRequests,
  backup,
  restore,
  async reset() {
    listener.reset();
    clockOffset = 0;
    setVersion(SERVER_VERSION);
    await restore(emptyCouncil);
    for (const { folder } of backups.splice(emptyCouncil + 1)) await removeFolder(folder);
  },
};

const oneAtATime = pLimit(1);

async function answer({ id, name, parameters }) {
  const reply = await oneAtATime(commands[name], ...parameters).then(
    (result) => ({ result }),
    (error) => ({ error: { message: error.message, problems: error.problems } }),
  );
  if (process.connected) process.send({ id, ...reply });
}

async function stop() {
  listener.close();
  await pdfReader.close();
  await removeFolder(scratch);
  await server.close();
  process.exit();
}

// The channel also closes when the test is killed, so no database is left behind.
for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(event, () => oneAtATime(stop));
process.on('message', answer);
if (process.connected) process.send({ id: 'started', result: listener.url });
else await stop();
