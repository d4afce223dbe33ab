import { SECOND } from '../../config/time.js';
import { countUnsettledAnswers, listPendingAnswers } from '../../db/answers.js';
import { countUnsentNotes, listUnsentNoteIds } from '../../db/noteRows.js';
import { AppError } from '../AppError.js';
import { createLane, createTimer } from '../timing.js';
import { sendAnswer, sendNote } from './send.js';

const TYPING_PAUSE = 2 * SECOND;
const RETRY_DELAY = 30 * SECOND;
// Two tablets that are both being typed on could otherwise conflict without end.
const MAX_ROUNDS = 3;
// A firewall objects to one upload's words or size, or the server trips over it.
const STATUSES_OF_ONE_UPLOAD = [403, 413, 500];

const countUnsent = async (sql) => ({
  ...(await countUnsentNotes(sql)),
  ...(await countUnsettledAnswers(sql)),
});

/** Sends what waits: answers first, then notes. The rows are the queue. */
export function createUploads(services) {
  const { adapters, state, db, connection, serverTurn, syncTurn, reportProblem } = services;
  const answers = createLane((signal) => attempt(sendAnswers, signal));
  const notes = createLane((signal) => attempt(sendNotes, signal));
  const typingPause = createTimer(adapters.clock, sendUnprompted);
  const retry = createTimer(adapters.clock, sendUnprompted);
  let isStarted = false;
  let shouldRetryRefused = false;

  const count = async () => state.uploads.set(await db.read(countUnsent));
  const maySend = () => isStarted && connection.mayUseNetwork();

  /** A fault with one upload holds up no other. Any other failure ends the run. */
  async function sendOne(sender, what, signal) {
    try {
      return await serverTurn(() => maySend() && sender(services, what, signal));
    } catch (error) {
      if (!STATUSES_OF_ONE_UPLOAD.includes(error.status)) throw error;
      return false;
    }
  }

  async function sendAnswers(signal) {
    for (const answer of await db.read(listPendingAnswers)) {
      await sendOne(sendAnswer, answer, signal);
    }
  }

  /** True if one of them met a conflict. */
  async function sendNotesThatAre(syncState, signal) {
    let hadConflict = false;
    for (const id of await db.read(listUnsentNoteIds, syncState)) {
      if (await sendOne(sendNote, id, signal)) hadConflict = true;
    }
    return hadConflict;
  }

  async function sendNotes(signal) {
    if (shouldRetryRefused) {
      shouldRetryRefused = false;
      await sendNotesThatAre('refused', signal);
    }
    for (let round = 0; round < MAX_ROUNDS; round += 1) {
      if (!(await sendNotesThatAre('local', signal))) return;
    }
  }

  /** A failed call needs no report: the work stays pending, and the member sees that. */
  function reportIfUnexpected(error) {
    if (!(error instanceof AppError)) reportProblem(error);
  }

  async function attempt(work, signal) {
    if (!maySend()) return;
    await work(signal).finally(count).catch(reportIfUnexpected);
    const { pendingAnswers, pendingNotes } = state.uploads.get();
    if (isStarted && pendingAnswers + pendingNotes > 0) retry.start(RETRY_DELAY);
    else retry.stop();
  }

  /** Tries to send all that waits. It never rejects. */
  async function send() {
    await answers.run();
    await notes.run();
  }

  /** Notes wait for a sync under way, which may find the tablet's clock wrong and correct them. */
  async function sendUnprompted() {
    await answers.run();
    await syncTurn(notes.run);
  }

  return {
    count,
    send,
    sendAnswers: answers.run,

    sendAfterPause() {
      if (isStarted) typingPause.start(TYPING_PAUSE);
    },

    /** The reason for a refusal may have passed, as when a paper is published again. */
    retryRefusedNext() {
      shouldRetryRefused = true;
    },

    start() {
      isStarted = true;
    },

    async stop() {
      isStarted = false;
      typingPause.stop();
      retry.stop();
      answers.cancel();
      notes.cancel();
      await Promise.all([answers.whenIdle(), notes.whenIdle()]);
    },
  };
}
