import { meetingWindow } from '../../../config/meetingWindow.js';
import { inBatches } from '../../../db/batches.js';
import {
  listQueuedFiles,
  listUnreadyDocuments,
  listUses,
  queueFiles,
  readNextMeetingStart,
  unqueueFiles,
} from '../../../db/downloads.js';
import { byUrgency, collectWanted } from './order.js';

const ROWS_PER_STEP = 500;

async function findWanted({ db, state, serverClock }, requestedIds) {
  // By the server's own word, so that a wrong tablet clock cannot put the next meeting last.
  const now = serverClock.lastHeard();
  const outlook = {
    ...meetingWindow(state.settings.get(), { now }),
    nextMeetingStart: await db.read(readNextMeetingStart, new Date(now).toISOString()),
    requestedIds,
  };
  const wanted = new Map();
  for (const documentIds of inBatches(await db.read(listUnreadyDocuments), ROWS_PER_STEP)) {
    collectWanted(wanted, await db.read(listUses, documentIds), outlook);
  }
  return wanted;
}

/** Marks in the database, for the screens, which files are waiting. */
async function markQueued(db, wanted) {
  const queued = new Set(await db.read(listQueuedFiles));
  const added = [...wanted.keys()].filter((checksum) => !queued.has(checksum)).sort();
  const dropped = [...queued].filter((checksum) => !wanted.has(checksum));
  for (const batch of inBatches(added, ROWS_PER_STEP)) await db.write(queueFiles, batch);
  for (const batch of inBatches(dropped, ROWS_PER_STEP)) await db.write(unqueueFiles, batch);
  if (added.length + dropped.length > 0) db.announceChange();
}

/** The files that the tablet should have and lacks, the most urgent first. */
export async function planDownloads(services, requestedIds) {
  const wanted = await findWanted(services, requestedIds);
  await markQueued(services.db, wanted);
  return [...wanted.values()].sort(byUrgency);
}
