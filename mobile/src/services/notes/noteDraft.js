import { MAX_NOTE_LENGTH } from '@margenda/shared/notes.js';
import pLimit from 'p-limit';
import { excessOver } from '../typedText.js';

let draftCount = 0;

/** By how many characters a text is too long for a note. */
export const excessOf = (text) => excessOver(MAX_NOTE_LENGTH, text);

/** What `notes.create` takes, for a note on the version of a paper that is being read. */
export const newNote = (paper, page, fields) => ({
  documentId: paper.documentId,
  documentChecksum: paper.checksum,
  page,
  rect: null,
  quote: null,
  text: '',
  ...fields,
});

/**
 * A note while it is being written. The draft is what the member sees, so neither a sync nor a
 * failed save changes it. A new note has no id, and is stored with its first word.
 */
export function createNoteDraft(notes, note) {
  const inTurn = pLimit(1);
  const listeners = new Set();
  let draft = { id: note.id ?? null, text: note.text, color: note.color, error: null };
  let saved = draft;

  function set(changes) {
    draft = { ...draft, ...changes };
    listeners.forEach((listener) => listener());
  }

  const isBlank = () => draft.text.trim() === '';
  const isSaved = () =>
    draft.id ? draft.text === saved.text && draft.color === saved.color : isBlank();

  async function write({ id, text, color }) {
    if (!id) return set({ id: await notes.create({ ...note, text, color }) });
    if (text === saved.text) return notes.edit(id, { color });
    // `replacing` lets the store keep a text that has arrived from another tablet meanwhile.
    return notes.edit(id, { text, color, replacing: saved.text });
  }

  // Each turn writes the latest text, so quick typing makes few writes.
  const save = () =>
    inTurn(async () => {
      if (excessOf(draft.text) > 0) return;
      try {
        const written = draft;
        if (!isSaved()) await write(written);
        saved = written;
        set({ error: null });
      } catch (error) {
        set({ error });
      }
    });

  const remove = () => inTurn(() => draft.id && notes.remove(draft.id, saved.text));

  draftCount += 1;
  return {
    serial: draftCount,
    note,
    get: () => draft,
    save,
    remove,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Takes `{ text }` or `{ color }`. */
    change(changes) {
      set(changes);
      return save();
    },

    /** Ends the writing. False if that would lose text. Only a highlight stays without any. */
    async finish() {
      await save();
      if (!isSaved()) return false;
      if (isBlank() && note.type !== 'highlight') await remove();
      return true;
    },
  };
}
