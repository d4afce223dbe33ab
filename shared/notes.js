export const NOTE_TYPES = ['margin', 'highlight', 'annotation'];
export const MAX_NOTE_LENGTH = 4000;
export const MAX_QUOTE_LENGTH = 4000;

/** True when `edits` has seen every edit that `other` has. Both map tablet ids to counters. */
export function covers(edits, other) {
  return Object.entries(other).every(([tabletId, count]) => (edits[tabletId] ?? 0) >= count);
}

/** The smallest version vector that covers both. */
export function mergeEdits(edits, other) {
  const merged = { ...edits };
  for (const [tabletId, count] of Object.entries(other)) {
    merged[tabletId] = Math.max(merged[tabletId] ?? 0, count);
  }
  return merged;
}

/** Sharing is no edit: the copy whose switch was moved last decides. A tie stays private. */
export function latestSharing(note, other) {
  const movedAt = (copy) => (copy.sharedAt ? new Date(copy.sharedAt).getTime() : 0);
  if (movedAt(note) === movedAt(other)) {
    return { shared: note.shared && other.shared, sharedAt: note.sharedAt };
  }
  const { shared, sharedAt } = movedAt(note) > movedAt(other) ? note : other;
  return { shared, sharedAt };
}
