// Which papers are fetched, and in what order.

const RANKS = {
  requested: 0,
  nextMeeting: 1,
  openTask: 2,
  upcoming: 3,
  past: 4,
  upcomingUnselected: 5,
  pastUnselected: 6,
};

export const isRequested = (file) => file.rank === RANKS.requested;

/** The member is waiting for these, so they get the line to themselves. */
export const isUrgent = (file) => file.rank <= RANKS.nextMeeting;

export const isUpcoming = (file) => file.rank !== RANKS.past && file.rank !== RANKS.pastUnselected;

export const byUrgency = (one, other) => one.rank - other.rank || one.turn - other.turn;

const soonestFirst = (rank, instant) => ({ rank, turn: Date.parse(instant) });
const latestFirst = (rank, instant) => ({ rank, turn: -Date.parse(instant) });

function placeByMeeting({ start, isSelected, isCancelled }, { today, nextMeetingStart }) {
  if (start < today || isCancelled) {
    return latestFirst(isSelected ? RANKS.past : RANKS.pastUnselected, start);
  }
  if (!isSelected) return soonestFirst(RANKS.upcomingUnselected, start);
  // A meeting that began earlier today may still be running.
  const isNext = nextMeetingStart === null || start <= nextMeetingStart;
  return soonestFirst(isNext ? RANKS.nextMeeting : RANKS.upcoming, start);
}

/** Where one use of a document puts it in the queue. Null if this use does not call for it. */
function placeOf(use, outlook) {
  const request = outlook.requestedIds.indexOf(use.documentId);
  if (request >= 0) return { rank: RANKS.requested, turn: request };
  if (use.isTaskOpen && use.deadline >= outlook.today) {
    return soonestFirst(RANKS.openTask, use.deadline);
  }
  if (use.start && (use.start <= outlook.to || use.isOutdated)) return placeByMeeting(use, outlook);
  return use.isNews || use.deadline ? latestFirst(RANKS.past, use.publishedAt) : null;
}

/**
 * Adds the files that these uses call for to `wanted`, a Map by checksum, each at its most urgent.
 * `outlook` is `{ today, to, nextMeetingStart, requestedIds }`, with the latest request first.
 */
export function collectWanted(wanted, uses, outlook) {
  for (const use of uses) {
    const { checksum, documentId, sizeBytes } = use;
    const place = placeOf(use, outlook);
    const earlier = wanted.get(checksum);
    if (place && (!earlier || byUrgency(place, earlier) < 0)) {
      wanted.set(checksum, { checksum, documentId, sizeBytes, rank: place.rank, turn: place.turn });
    }
  }
}
