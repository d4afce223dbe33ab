import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setPassword } from '@margenda/backend/src/services/password.service.js';
import { createPdfReader } from '@margenda/backend/src/services/pdf/pdfReader.js';
import { publishFolder } from '@margenda/backend/src/services/publishing/publishFolder.js';
import { LOGINS } from './logins.js';
import { writeDemoCouncil } from './writeDemoCouncil.js';

// Setting a password again would sign the member out, or undo a developer's own.
async function setMissingPasswords(store) {
  for (const { username, password } of LOGINS) {
    const member = await store.findMember(username);
    if (!member.isWithdrawn && !member.passwordHash) await setPassword(store, username, password);
  }
}

/**
 * Publishes the demo council, or moves its dates on to `today`. It counts as an import, so every
 * record that a developer has published or withdrawn stays as they left it.
 */
export async function publishDemo({ store, files }, today) {
  const folder = await mkdtemp(path.join(tmpdir(), 'margenda-demo-'));
  const context = { store, files, pdfReader: createPdfReader(), now: () => today.getTime() };
  try {
    await writeDemoCouncil(folder, today);
    const summary = await publishFolder(context, folder, { source: 'demo' });
    await setMissingPasswords(store);
    return summary;
  } finally {
    await context.pdfReader.close();
    await rm(folder, { recursive: true });
  }
}
