// Makes the release's iOS and Android bundles, and fails if one holds code that must not ship.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runExpo } from '@margenda/dev/expo.js';

const APP = fileURLToPath(new URL('../../mobile', import.meta.url));
const PLATFORMS = ['ios', 'android'];
// Source maps name files from the project's root.
const MUST_NOT_SHIP = /^\/(dev|e2e|bench|backend)\/|^\/(mobile|shared)\/.*\.test\.js$/;
const MUST_SHIP = ['/mobile/src/device/database.js', '/mobile/app/viewer.js'];

const output = mkdtempSync(path.join(tmpdir(), 'margenda-bundles-'));
const readJson = (file) => JSON.parse(readFileSync(path.join(output, file), 'utf8'));

function checkBundle(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const strays = sources.filter((source) => MUST_NOT_SHIP.test(source));
  const missing = MUST_SHIP.filter((source) => !sources.includes(source));
  assert.ok(strays.length === 0, `The ${platform} bundle holds ${strays.join(', ')}.`);
  assert.ok(missing.length === 0, `The ${platform} bundle lacks ${missing.join(', ')}.`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none of them from dev/.`);
}

try {
  // Hermes's compiler for Linux runs only on x64.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = [
    '--source-maps',
    `--output-dir=${output}`,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ];
  await runExpo(APP, ['export', ...options]);
  PLATFORMS.forEach(checkBundle);
} finally {
  rmSync(output, { recursive: true, force: true });
}
