import { retentionStart } from '../../config/meetingWindow.js';
import { inBatches } from '../../db/batches.js';
import {
  deleteDocuments,
  emptyLog,
  listExpiredMeetings,
  listUnlistedDocuments,
  listUnnamedDrafts,
  purgeFinishedBusiness,
  purgeMeetings,
  vacuumStep,
} from '../../db/cleanUp.js';
import { adoptStoredFiles } from '../../db/files.js';
import { LISTS, listUnmentioned, strikeOff } from '../../db/fullPass.js';
import { deleteRecords } from '../../db/records.js';
import { movePosition, readPosition } from './position.js';
import { withdraw } from './storePage.js';

// Each step is one transaction, short enough that a screen's read hardly waits behind it.
const MEETINGS_PER_STEP = 10;
const RECORDS_PER_STEP = 50;

/**
 * Removes what has expired or been withdrawn, with all that only it needed. Every step can be
 * repeated, and a launch makes a clean-up due, so one that was interrupted is finished.
 */
export function createCleanUp({ state, db, searchIndex, storedFiles, syncTurn }) {
  let isDue = false;
  let isCompactingDue = false;

  async function inSteps(ids, size, work) {
    for (const batch of inBatches(ids, size)) await db.write(work, batch);
  }

  async function purge(from) {
    await inSteps(await db.read(listExpiredMeetings, from), MEETINGS_PER_STEP, purgeMeetings);
    await db.write(purgeFinishedBusiness, from);
  }

  async function dropUnmentioned() {
    for (const list of LISTS) {
      await inSteps(await db.read(listUnmentioned, list), RECORDS_PER_STEP, async (sql, ids) => {
        await withdraw(sql, list, ids);
        await strikeOff(sql, list, ids);
      });
    }
  }

  async function dropUnlisted() {
    const deleteDrafts = (sql, ids) => deleteRecords(sql, 'drafts', ids);
    await inSteps(await db.read(listUnnamedDrafts), RECORDS_PER_STEP, deleteDrafts);
    await inSteps(await db.read(listUnlistedDocuments), RECORDS_PER_STEP, deleteDocuments);
  }

  async function compact() {
    await searchIndex.tidy();
    let hasUnusedSpace = true;
    while (hasUnusedSpace) hasUnusedSpace = await db.write(vacuumStep);
    await db.read(emptyLog);
  }

  return {
    makeDue() {
      isDue = true;
    },

    /** Removes records and files. The time is the server's, so a wrong tablet clock purges nothing. */
    async runIfDue() {
      const position = await db.read(readPosition);
      if (!position.isComplete) {
        // Nothing may be dropped yet, but what has become non-public is encrypted now.
        if (isDue) await storedFiles.tidy();
        return;
      }
      const from = retentionStart(state.settings.get().retentionMonths, position.syncedAt);
      if (from > position.from) isDue = true;
      if (!isDue) return;

      if (from > position.from) await db.write(movePosition, { from });
      await purge(from);
      await dropUnmentioned();
      await dropUnlisted();
      await db.write(adoptStoredFiles);
      await storedFiles.tidy();
      isDue = false;
      isCompactingDue = true;
    },

    /** Removes search text and gives the space back. It takes longer, so downloads start first. */
    async compactIfDue() {
      if (isCompactingDue) await compact();
      isCompactingDue = false;
    },

    /** Removes the old versions of papers whose new ones have arrived. */
    afterReplacement: () =>
      syncTurn(async () => {
        await storedFiles.tidy();
        await compact();
      }),
  };
}
