import { ERROR_CODES } from '@margenda/shared/errors.js';
import { MAX_NOTE_LENGTH, MAX_QUOTE_LENGTH } from '@margenda/shared/notes.js';
import { SECOND } from '../../config/time.js';
import { readFact, writeFact } from '../../db/facts.js';
import { loadNote, saveNotes } from '../../db/noteRows.js';
import { listUnknownIds } from '../../db/records.js';
import { AppError } from '../AppError.js';
import { newId } from '../ids.js';
import { createTimer } from '../timing.js';
import { excessOver, storable } from '../typedText.js';
import { conflictCopyOf } from './reconcile.js';
import { keepConflictCopies } from './serverNotes.js';

// Each keystroke is saved, but the screens read again only once the fingers rest.
const REDRAW_PAUSE = SECOND / 4;

const clamp = (fraction) => Math.min(1, Math.max(0, fraction));
const withinPage = ({ x, y, w, h }) => ({ x: clamp(x), y: clamp(y), w: clamp(w), h: clamp(h) });

function shortened(quote) {
  if (excessOver(MAX_QUOTE_LENGTH, quote) <= 0) return quote;
  return `${[...quote].slice(0, MAX_QUOTE_LENGTH - 1).join('')}…`;
}

function assertFits(text) {
  if (excessOver(MAX_NOTE_LENGTH, text) > 0) throw new AppError('text_too_long');
}

async function loadOwnNote(sql, id) {
  const note = await loadNote(sql, id);
  if (!note?.isOwn) throw new AppError(ERROR_CODES.notFound);
  return note;
}

const saveUnsent = (sql, note) => saveNotes(sql, [{ ...note, syncState: 'local', refusal: null }]);

/** Another tablet's text may have arrived behind the editor, which still showed `seenText`. */
async function keepUnseenText(sql, note, changed, seenText = note.text) {
  const copy = storable(seenText) === storable(note.text) ? null : conflictCopyOf(note, changed);
  if (copy) await keepConflictCopies(sql, [copy]);
}

/** The member's own notes. Each call resolves once it is stored; they are stored in call order. */
export function createNotes({ adapters: { clock, crypto }, state, db, serverClock, uploads }) {
  const redraw = createTimer(clock, db.announceChange);

  /** One counter serves all notes, so a number is not used twice even after a note was purged. */
  async function saveEdit(sql, note) {
    const tablet = (await readFact(sql, 'tablet')) ?? { id: newId(crypto), editCount: 0 };
    const editCount = tablet.editCount + 1;
    await writeFact(sql, 'tablet', { ...tablet, editCount });
    const edits = { ...note.edits, [tablet.id]: editCount };
    await saveUnsent(sql, { ...note, edits, updatedAt: serverClock.instant() });
  }

  async function create(
    sql,
    { documentId, documentChecksum, page, type, rect, quote, color, text = '' },
  ) {
    assertFits(text);
    const id = newId(crypto);
    const { memberId, memberName } = state.account.get();
    const hasPaper = (await listUnknownIds(sql, 'documents', [documentId])).length === 0;
    await saveEdit(sql, {
      id,
      documentId,
      documentChecksum,
      page,
      type,
      color,
      text: storable(text),
      rect: rect && withinPage(rect),
      quote: quote && hasPaper ? shortened(quote) : null,
      shared: false,
      deleted: false,
      conflict: false,
      createdAt: serverClock.instant(),
      authorId: memberId,
      authorName: memberName,
      isOwn: true,
    });
    sql.markChanged();
    return id;
  }

  async function edit(sql, id, changes) {
    const note = await loadOwnNote(sql, id);
    const text = storable(changes.text ?? note.text);
    const color = changes.color ?? note.color;
    assertFits(text);
    if (text === note.text && (color === note.color || note.deleted)) return;

    const edited = { ...note, text, color, deleted: false };
    await keepUnseenText(sql, note, edited, changes.replacing);
    await saveEdit(sql, edited);
    if (color !== note.color || note.deleted) sql.markChanged();
    else redraw.start(REDRAW_PAUSE);
  }

  async function remove(sql, id, seenText) {
    const note = await loadOwnNote(sql, id);
    if (note.deleted) return;
    const deleted = { ...note, deleted: true, text: '', quote: null };
    await keepUnseenText(sql, note, deleted, seenText);
    await saveEdit(sql, deleted);
    sql.markChanged();
  }

  async function setShared(sql, id, shared) {
    const note = await loadOwnNote(sql, id);
    // The later switch decides, so this one must be later whatever the clocks say.
    const afterTheLast = note.sharedAt ? Date.parse(note.sharedAt) + 1 : 0;
    const sharedAt = new Date(Math.max(serverClock.now(), afterTheLast)).toISOString();
    await saveUnsent(sql, { ...note, shared, sharedAt });
    sql.markChanged();
  }

  async function change(work, ...args) {
    const result = await db.write(work, ...args);
    uploads.sendAfterPause();
    await uploads.count();
    return result;
  }

  return {
    /** Gives the new note's id. */
    create: (fields) => change(create, fields),

    /**
     * Takes `{ text, color, replacing }`, each optional. `replacing` is the text that the editor
     * last had: if another has arrived meanwhile, that one is kept as a conflict copy. Typing
     * brings back a note that was deleted elsewhere.
     */
    edit: (id, changes) => change(edit, id, changes),

    /** `seenText` is optional, and does what `replacing` does for an edit. */
    remove: (id, seenText) => change(remove, id, seenText),

    setShared: (id, shared) => change(setShared, id, shared),
    stop: redraw.stop,
  };
}
