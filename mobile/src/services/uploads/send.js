// Sends one note or one answer, and stores what the server says to it.
import { ERROR_CODES } from '@margenda/shared/errors.js';
import { settleAnswer } from '../../db/answers.js';
import { isSameNote, loadNote, saveNotes, SENT_FIELDS } from '../../db/noteRows.js';
import { SESSION_ENDED } from '../account/api.service.js';
import { carriesNote, carriesTask, checked } from '../replies.js';
import { takeServerNotes } from './serverNotes.js';

const CONFLICT = 409;
// An ended session and a busy server say nothing against what was sent.
const PASSING_STATUSES = [SESSION_ENDED, 408, 429];

/** Gives the `reply`, and the `refusal`'s code if there is one. Other failures are thrown. */
async function submit(api, request) {
  try {
    return { reply: await api.request(request), refusal: null, hasRecord: true };
  } catch (error) {
    if (!error.body || error.status >= 500 || PASSING_STATUSES.includes(error.status)) throw error;
    return { reply: error.body, refusal: error.code, hasRecord: error.status === CONFLICT };
  }
}

export async function sendAnswer({ api, db, state }, { taskId, ...data }, signal) {
  const path = `/workflows/${encodeURIComponent(taskId)}/response`;
  const { reply, refusal, hasRecord } = await submit(api, { method: 'POST', path, data, signal });
  const task = hasRecord ? checked(state, reply, carriesTask(taskId)).task : null;
  await db.write(settleAnswer, taskId, { task, refusal });
}

async function markRefused(sql, sent, refusal) {
  const note = await loadNote(sql, sent.id);
  // What was changed while it travelled has not been refused yet.
  if (!isSameNote(note, sent)) return;
  const isGoneOnBothSides = note.deleted && refusal === ERROR_CODES.notFound;
  const settled = isGoneOnBothSides
    ? { ...note, syncState: 'synced', refusal: null }
    : { ...note, syncState: 'refused', refusal };
  if (isSameNote(note, settled)) return;
  await saveNotes(sql, [settled]);
  sql.markChanged();
}

/** True after a conflict, which may leave the note or a copy of it to be sent. */
export async function sendNote({ api, db, state, serverClock }, id, signal) {
  const note = await db.read(loadNote, id);
  if (!note || note.syncState === 'synced') return false;

  const data = Object.fromEntries(SENT_FIELDS.map((field) => [field, note[field]]));
  const { reply, refusal, hasRecord } = await submit(api, {
    method: 'PUT',
    path: `/notes/${id}`,
    data,
    signal,
  });
  if (hasRecord) {
    const context = { memberId: state.account.get().memberId, now: serverClock.instant() };
    await db.write(takeServerNotes, [checked(state, reply, carriesNote(id)).note], context);
  } else {
    await db.write(markRefused, note, refusal);
  }
  return refusal === ERROR_CODES.noteConflict;
}
