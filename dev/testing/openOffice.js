import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PublicationRefused } from '@margenda/backend/src/services/publishing/PublicationRefused.js';
import { publishFolder } from '@margenda/backend/src/services/publishing/publishFolder.js';
import { TODAY } from './council/smallTown.js';
import { writeFolder } from './council/writeFolder.js';
import { openTestStore } from './openTestStore.js';

/** Gives a promise of `{ status, stdout, stderr }` that also carries the running `child`. */
function runAdmin(parameters, { input = '', env }) {
  let child;
  const result = new Promise((resolve) => {
    const command = ['backend/src/admin/cli.js', ...parameters];
    child = execFile(process.execPath, command, { env }, (_error, stdout, stderr) =>
      resolve({ status: child.exitCode, stdout, stderr }),
    );
  });
  child.stdin.end(input);
  return Object.assign(result, { child });
}

/** The problems for which a publication is refused: none if it goes through. */
export async function problemsOf(publishing) {
  try {
    await publishing;
    return [];
  } catch (error) {
    if (error instanceof PublicationRefused) return error.problems;
    throw error;
  }
}

/** What a clerk works with: an empty council's database and files folder, and no server. */
export async function openOffice(pdfReader) {
  const { store, files, databaseUrl, filesDir, close } = await openTestStore();
  const desk = await mkdtemp(path.join(tmpdir(), 'margenda-desk-'));
  const context = { store, files, pdfReader, now: () => Date.parse(TODAY) };
  const settings = { ...process.env, DATABASE_URL: databaseUrl, FILES_DIR: filesDir };

  async function makeFolder(council) {
    const folder = await mkdtemp(path.join(desk, 'folder-'));
    await writeFolder(folder, council);
    return folder;
  }

  return {
    context,
    store,
    makeFolder,
    publish: async (council, options) => publishFolder(context, await makeFolder(council), options),
    admin: (parameters, { input, env } = {}) =>
      runAdmin(parameters, { input, env: { ...settings, ...env } }),
    async listFiles() {
      const entries = await readdir(filesDir, { recursive: true, withFileTypes: true });
      return entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort();
    },
    async close() {
      await close();
      await rm(desk, { recursive: true });
    },
  };
}
