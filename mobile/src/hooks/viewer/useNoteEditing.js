import { useState, useSyncExternalStore } from 'react';
import { createNoteDraft } from '../../services/notes/noteDraft.js';
import { useServices } from '../useRuntime.js';

const subscribeToNothing = () => () => {};

/** The note being written. Whatever would close its editor goes through `leave`, so no text is lost. */
export function useNoteEditing(showError) {
  const { notes } = useServices();
  const [draft, setDraft] = useState(null);
  const [held, setHeld] = useState(null);
  const draftId = useSyncExternalStore(
    draft?.subscribe ?? subscribeToNothing,
    () => draft?.get().id ?? null,
  );

  function close(proceed) {
    setDraft(null);
    proceed?.();
  }

  function leave(proceed) {
    if (!draft) return proceed?.();
    return draft
      .finish()
      .then((isSaved) => (isSaved ? close(proceed) : setHeld({ proceed })), showError);
  }

  return {
    draft,
    draftId,
    leave,
    close,
    edit: (note) => leave(() => setDraft(createNoteDraft(notes, note))),

    // While text is unsaved, leaving waits for the member's answer.
    isAskingToDiscard: held !== null,
    discard: () => close(held.proceed),
    stopAsking: () => setHeld(null),
  };
}
