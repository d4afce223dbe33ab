// What must hold once nothing goes wrong any more.
import path from 'node:path';
import { PASSWORD } from '@margenda/dev/testing/createTablet.js';
import {
  expectEveryPaperToOpen,
  filesOn,
  idsIn,
  plainCopiesOf,
  settle,
} from '@margenda/dev/testing/inspectTablet.js';
import { MINUTE } from '@margenda/mobile/src/config/time.js';
import { startDevice } from './device.js';

const LONGEST_RETRY_DELAY = 5 * MINUTE;
const DAYS_PER_MONTH = 30;

// Left out is what depends on a tablet's past: what is new to it, and texts whose paper is gone.
const COMPARED = [
  'SELECT * FROM bodies ORDER BY id',
  'SELECT * FROM meetings ORDER BY id',
  'SELECT * FROM items ORDER BY id',
  'SELECT * FROM drafts ORDER BY id',
  'SELECT * FROM documentLists',
  'SELECT * FROM decisions ORDER BY id',
  'SELECT * FROM news ORDER BY id',
  'SELECT * FROM tasks WHERE NOT isWithdrawn ORDER BY id',
  'SELECT * FROM files ORDER BY checksum',
  'SELECT checksum, page, text FROM pages ORDER BY checksum, page',
  'SELECT id, parentId, title, checksum, storedChecksum, isPublic, publishedAt FROM documents ORDER BY id',
  `SELECT id, text, quote, shared, conflict, updatedAt, edits, isOwn, syncState FROM notes
   WHERE NOT deleted AND (documentId IN (SELECT id FROM documents) OR quote IS NOT NULL OR NOT isOwn)
   ORDER BY id`,
];

async function contentsOf(tablet) {
  const contents = { disk: filesOn(tablet).map((file) => path.basename(file)) };
  for (const query of COMPARED) contents[query] = await tablet.rows(query);
  return contents;
}

export async function calmDown({ devices }) {
  for (const { tablet } of devices) {
    // A shorter future window deletes no files, so tablets are compared at the longest.
    await tablet.services.settings.update({ futureMonths: 12 });
    await settle(tablet);
    tablet.adapters.clock.advance(LONGEST_RETRY_DELAY);
  }
  // The first round sends all that waits, and the second brings it to the others.
  for (const device of [...devices, ...devices]) await device.connect();
}

async function contentsOfFreshTablet(server, username, settings) {
  const { tablet, connect } = await startDevice(server, username);
  await tablet.services.settings.update(settings);
  await settle(tablet);
  await connect();
  return contentsOf(tablet);
}

export async function expectLikeFreshlySynced({ server, devices }) {
  const fresh = {};
  for (const { tablet, username } of devices) {
    const settings = tablet.state.settings.get();
    const kind = `${username} with ${settings.retentionMonths} months`;
    fresh[kind] ??= await contentsOfFreshTablet(server, username, settings);
    expect(await contentsOf(tablet)).toEqual(fresh[kind]);
  }
}

/** What a comparison would miss, if a fresh tablet were wrong in the same way. */
export async function expectCompleteAndSafe({ clerk }, { tablet }) {
  const keptDays = tablet.state.settings.get().retentionMonths * DAYS_PER_MONTH;
  const kept = clerk.meetings().filter(({ days }) => days > -keptDays);
  expect(await idsIn(tablet, 'meetings')).toEqual(kept.map(({ id }) => id));

  await tablet.services.lock.unlockWithPassword(PASSWORD);
  await expectEveryPaperToOpen(tablet);
  for (const { checksum } of await tablet.rows(
    'SELECT checksum FROM documents WHERE NOT isPublic',
  )) {
    expect(plainCopiesOf(tablet, checksum)).toEqual([]);
  }

  expect(tablet.state.uploads.get()).toMatchObject({ pendingNotes: 0, pendingAnswers: 0 });
  const forgottenVotes = await tablet.rows(
    "SELECT id FROM tasks JOIN answers ON taskId = id WHERE answers.state = 'accepted' AND tasks.state <> 'done'",
  );
  expect(forgottenVotes).toEqual([]);
}
