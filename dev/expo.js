import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// With these, Expo's command line contacts nobody and downloads nothing.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
// Jest sets these, which would change how the app is compiled.
const OUTSIDE_JEST = { NODE_ENV: undefined, JEST_WORKER_ID: undefined };

/** Starts `expo <args>` in a project's folder. `output()` is what it has printed so far. */
export function spawnExpo(project, args) {
  const child = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: project,
    env: { ...process.env, ...OFFLINE, ...OUTSIDE_JEST },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const printed = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (piece) => printed.push(piece));
  }
  return { child, exited: once(child, 'exit'), output: () => Buffer.concat(printed).toString() };
}

/** Runs `expo <args>` to its end, and fails with its output. */
export async function runExpo(project, args) {
  const { exited, output } = spawnExpo(project, args);
  const [status] = await exited;
  if (status !== 0) throw new Error(`expo ${args[0]} failed:\n${output()}`);
}
