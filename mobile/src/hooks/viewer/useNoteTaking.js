import { useMemo, useState } from 'react';
import { readNotesIn } from '../../db/noteLists.js';
import { groupByDocument } from '../../services/notes/marks.js';
import { newNote } from '../../services/notes/noteDraft.js';
import { DEFAULT_NOTE_COLOR } from '../../theme/viewer.js';
import { useStored } from '../useStored.js';
import { useNoteEditing } from './useNoteEditing.js';
import { useSteady } from './useSteady.js';

const UNSTORED = 'unstored';

/** The notes on the papers in view, the `tool` in the member's hand, and the selected note. */
export function useNoteTaking({ scope, firstNoteId, frame, showError }) {
  const result = useStored(readNotesIn, scope);
  const stored = useSteady(result.data);
  const editing = useNoteEditing(showError);
  const [tool, setTool] = useState(null);
  const [color, setColor] = useState(DEFAULT_NOTE_COLOR);
  // A note that was chosen outside the list `isLifted` to its top, where it cannot be missed.
  const [selection, setSelection] = useState({ id: firstNoteId, isLifted: true });
  const { draft, draftId } = editing;

  // A new note has its pin on the page before it has a word.
  const byDocument = useMemo(() => {
    const notes = stored ?? [];
    const isUnlisted = draft && !notes.some(({ id }) => id === draftId);
    return groupByDocument(
      isUnlisted
        ? [...notes, { ...draft.note, id: draftId ?? UNSTORED, color, quote: null, isOwn: true }]
        : notes,
    );
  }, [stored, draft, draftId, color]);

  const selectedId = draft ? (draftId ?? UNSTORED) : selection.id;

  return {
    result,
    byDocument,
    editing,
    tool,
    setTool,
    color,
    setColor,
    selectedId: frame.panel === 'notes' ? selectedId : null,
    liftedId: selection.isLifted ? selection.id : null,
    select: (note) => setSelection({ id: note?.id, isLifted: false }),

    start(paper, page, fields) {
      setTool(null);
      setSelection({});
      frame.setPanel('notes');
      editing.edit(newNote(paper, page, { color, ...fields }));
    },

    /** Shows a note that was tapped on the page: one's own in the editor. */
    open(note) {
      if (draft && note.id === selectedId) return;
      frame.setPanel('notes');
      setSelection({ id: note.id, isLifted: !note.isOwn });
      if (note.isOwn) editing.edit(note);
      else editing.leave();
    },
  };
}
