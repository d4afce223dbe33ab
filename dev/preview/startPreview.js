import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { spawnExpo } from '../expo.js';
import { copyVendorFiles } from './copyVendorFiles.js';

const PROJECT = fileURLToPath(new URL('.', import.meta.url));
const POLL_MS = 250;

const isServing = (url) =>
  fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );

/** Serves the preview from the source files, so that it follows edits. */
export async function startPreview({ port }) {
  copyVendorFiles();
  const url = `http://127.0.0.1:${port}`;
  const { child, exited, output } = spawnExpo(PROJECT, ['start', '--localhost', `--port=${port}`]);

  while (!(await isServing(url))) {
    const hasEnded = child.exitCode !== null || child.signalCode !== null;
    if (hasEnded) throw new Error(`The preview did not start:\n${output()}`);
    await pause(POLL_MS);
  }
  child.stderr.pipe(process.stderr);

  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
