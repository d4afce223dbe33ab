import { useSelector } from 'react-redux';

/** How many of the member's notes and answers the server does not have. */
export function useUnsentWork() {
  const { pendingNotes, refusedNotes, pendingAnswers } = useSelector((state) => state.uploads);
  const notes = pendingNotes + refusedNotes;
  return { notes, answers: pendingAnswers, hasAny: notes + pendingAnswers > 0 };
}
