// The one rule for every copy of the member's own note that the server gives.
import { covers, latestSharing, mergeEdits } from '@margenda/shared/notes.js';
import { v5 } from 'uuid';
import { MINUTE } from '../../config/time.js';

// No tablet knows the server's time more closely than a call can take.
export const CLOCK_TOLERANCE = MINUTE;

/**
 * A private note that keeps a text that lost, or null if no text would be lost. Every tablet makes
 * the same copy, with the same id and no edits of its own, so it comes to exist once.
 */
export function conflictCopyOf(loser, winner) {
  const isTextKept = !winner.deleted && winner.text === loser.text;
  if (loser.deleted || loser.text.trim() === '' || isTextKept) return null;
  return {
    ...loser,
    id: v5(JSON.stringify([loser.id, loser.updatedAt, loser.text]), v5.URL),
    conflict: true,
    shared: false,
    sharedAt: null,
    edits: {},
    syncState: 'local',
    refusal: null,
  };
}

/** A time that has not come yet is from a wrong clock, and must not beat every later edit. */
function isMineLater(mine, theirs, now) {
  const isFromWrongClock = Date.parse(theirs.updatedAt) > Date.parse(now) + CLOCK_TOLERANCE;
  return isFromWrongClock || Date.parse(mine.updatedAt) > Date.parse(theirs.updatedAt);
}

function decide(mine, theirs, now) {
  if (covers(theirs.edits, mine.edits)) return { winner: theirs, copy: null };
  if (covers(mine.edits, theirs.edits)) return { winner: mine, copy: null };
  if (!isMineLater(mine, theirs, now)) {
    return { winner: theirs, copy: conflictCopyOf(mine, theirs) };
  }
  return {
    winner: { ...mine, edits: mergeEdits(mine.edits, theirs.edits) },
    copy: conflictCopyOf(theirs, mine),
  };
}

/** Gives the `note` to keep, and the conflict `copy` if a text lost. */
export function reconcile(mine, theirs, now) {
  const { winner, copy } = decide(mine, theirs, now);
  const sharing = latestSharing(theirs, mine);
  const isOnServer =
    winner === theirs && sharing.shared === theirs.shared && sharing.sharedAt === theirs.sharedAt;
  const note = {
    ...winner,
    ...sharing,
    // Mine has lost its quote if the paper has been away.
    quote: winner.deleted ? null : (winner.quote ?? theirs.quote),
    authorName: theirs.authorName,
    syncState: isOnServer ? 'synced' : 'local',
    refusal: null,
  };
  return { note, copy };
}
