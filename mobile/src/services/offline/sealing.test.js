import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createTablet } from '@margenda/dev/testing/createTablet.js';
import { pathOfUri } from '@margenda/dev/testing/inspectTablet.js';
import { sealFile, unsealFile } from './sealing.js';

const PIECE = 1024 * 1024;
const SEALED_PIECE = PIECE + 28;
const JOB = { checksum: 'a'.repeat(64), key: 'b'.repeat(64) };

let adapters;
const pathOf = (name) => pathOfUri(adapters.files.uriOf(name));

async function seal(bytes) {
  ({ adapters } = createTablet());
  await adapters.files.makeFolder('');
  writeFileSync(pathOf('plain'), bytes);
  await sealFile(adapters, { ...JOB, from: 'plain', to: 'sealed' });
  return readFileSync(pathOf('sealed'));
}

async function unseal(bytes, job) {
  writeFileSync(pathOf('sealed'), bytes);
  await unsealFile(adapters, { ...JOB, ...job, from: 'sealed', to: 'opened' });
  return readFileSync(pathOf('opened'));
}

test.each([1, PIECE - 1, PIECE, PIECE + 1, 2 * PIECE])(
  'a paper of %i bytes comes back as it was',
  async (size) => {
    const paper = randomBytes(size);
    expect((await unseal(await seal(paper))).equals(paper)).toBe(true);
  },
);

test('a paper that lost its last piece does not open as a shorter one', async () => {
  const sealed = await seal(randomBytes(PIECE + 100));
  await expect(unseal(sealed.subarray(0, SEALED_PIECE))).rejects.toMatchObject({
    message: expect.stringContaining('authenticate'),
  });
});

test('one paper cannot be passed off as another', async () => {
  const sealed = await seal(randomBytes(100));
  await expect(unseal(sealed, { checksum: 'c'.repeat(64) })).rejects.toMatchObject({
    message: expect.stringContaining('authenticate'),
  });
});
