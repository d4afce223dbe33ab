import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

// Not found through import.meta, which the iOS and Android presets do not have.
const PROCESS_FILE = createRequire(path.resolve('package.json')).resolve(
  '@margenda/dev/testing/council/process.js',
);

const COMMANDS = [
  'publish',
  'publishFolder',
  'setPassword',
  'resync',
  'responses',
  'setTime',
  'setVersion',
  'setFaults',
  'requests',
  'backup',
  'restore',
  'reset',
];

/**
 * Starts an empty council's server in a process of its own, with the commands of
 * council/process.js. `kind` is 'real' or 'fake'; other options go to `createApp`.
 */
export async function startCouncil(options = {}) {
  const child = fork(PROCESS_FILE, [JSON.stringify(options)], {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = new Promise((resolve) => child.once('exit', resolve));
  const waiting = new Map();
  let lastId = 0;

  function settle({ id, result, error }) {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(Object.assign(new Error(error.message), error));
    else resolve(result);
  }

  function failAll() {
    for (const id of waiting.keys()) settle({ id, error: { message: 'The server has stopped.' } });
  }

  const replyTo = (id) => new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));

  function call(name, ...parameters) {
    lastId += 1;
    child.send({ id: lastId, name, parameters });
    return replyTo(lastId);
  }

  child.on('message', settle).on('error', failAll).on('exit', failAll);
  return {
    url: await replyTo('started'),
    ...Object.fromEntries(COMMANDS.map((name) => [name, call.bind(null, name)])),
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
