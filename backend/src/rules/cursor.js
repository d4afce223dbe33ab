// A cursor says where a tablet stands:
// - `position` is the last change number that its pages have covered;
// - `since` is where the counter stood when it last had everything, or when its full pass began.
// They differ between the pages of one sync. Both are needed, because a change that a member cannot
// see moves a record to a later page, past the number of an earlier change that they still lack.
const CURSOR_PATTERN = /^(?<epoch>[\w-]+)\.(?<pass>full|delta)\.(?<since>\d+)\.(?<position>\d+)$/;

export const formatCursor = ({ epoch, isFullPass, since, position }) =>
  [epoch, isFullPass ? 'full' : 'delta', since, position].join('.');

/** Null for what is no cursor, which starts a full pass as an empty one does. */
export function parseCursor(text) {
  const match = CURSOR_PATTERN.exec(text);
  if (!match) return null;
  const { epoch, pass, since, position } = match.groups;
  return { epoch, isFullPass: pass === 'full', since: Number(since), position: Number(position) };
}

/** A cursor ahead of the counter means that a backup was restored and `resync` forgotten. */
export const canResume = (cursor, counter) =>
  cursor?.epoch === counter.epoch && Math.max(cursor.since, cursor.position) <= counter.lastNumber;

export const startOfFullPass = ({ epoch, lastNumber }) => ({
  epoch,
  isFullPass: true,
  since: lastNumber,
  position: 0,
});

export const upToDate = ({ epoch, lastNumber }) => ({
  epoch,
  isFullPass: false,
  since: lastNumber,
  position: lastNumber,
});
