import { setPassword } from '@margenda/backend/src/services/password.service.js';
import { createPdfReader } from '@margenda/backend/src/services/pdf/pdfReader.js';
import { publishFolder } from '@margenda/backend/src/services/publishing/publishFolder.js';
import { openTestStore } from '../openTestStore.js';
import { CHEAPEST_PASSWORD_COST, PASSWORD } from './client.js';
import { SMALL_TOWN, VOTE } from './smallTown.js';
import { writeFolder } from './writeFolder.js';

// These tests run on the real clock.
const OPEN_VOTE = { ...VOTE, deadline: '2099-01-01T00:00:00Z' };

/** A test store with the small town published, for tests that start their own server processes. */
export async function openSmallTown() {
  const town = await openTestStore();
  const pdfReader = createPdfReader();

  async function publish(council) {
    await writeFolder(town.filesDir, council);
    await publishFolder({ ...town, pdfReader, now: Date.now }, town.filesDir);
  }

  await publish({ ...SMALL_TOWN, tasks: [OPEN_VOTE] });
  for (const { username } of SMALL_TOWN.members) {
    await setPassword(town.store, username, PASSWORD, CHEAPEST_PASSWORD_COST);
  }
  return { ...town, publish, close: () => pdfReader.close().finally(town.close) };
}
