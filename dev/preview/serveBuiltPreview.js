import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { runExpo } from '../expo.js';
import { copyVendorFiles } from './copyVendorFiles.js';

const PROJECT = fileURLToPath(new URL('.', import.meta.url));

/** Builds the preview as a release is built, and serves it on a free port. */
export async function serveBuiltPreview() {
  copyVendorFiles();
  const root = await mkdtemp(path.join(tmpdir(), 'margenda-preview-'));
  await runExpo(PROJECT, ['export', '--platform=web', `--output-dir=${root}`]);

  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close().closeAllConnections();
      await rm(root, { recursive: true });
    },
  };
}
