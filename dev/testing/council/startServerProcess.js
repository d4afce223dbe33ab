import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SERVER_FILE = path.join(import.meta.dirname, '../../../backend/src/server.js');

/** Runs what `npm start` runs, on a free port and away from any .env file. */
export function runServerProcess(environment, nodeArguments = [SERVER_FILE]) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: tmpdir(),
    env: { PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      const hasEnded = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        exitCode.then(() => true),
      ]);
      if (hasEnded) throw new Error(`The server has ended:\n${output}`);
    }
    return pattern.exec(output);
  }

  return {
    pid: child.pid,
    exitCode,
    output: () => output,
    waitForOutput,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

/** The same, once it listens. */
export async function startServerProcess({ databaseUrl, filesDir }, nodeArguments) {
  const server = runServerProcess(
    { DATABASE_URL: databaseUrl, FILES_DIR: filesDir },
    nodeArguments,
  );
  const [, port] = await server.waitForOutput(/listening on port (\d+)/);
  return { ...server, url: `http://127.0.0.1:${port}` };
}
