// A cursor says where a tablet stands:
// - `position` is the last change number that its pages have covered;
// - `since` is where the counter stood when it last had everything, or when its full pass began.
// They differ between the pages of one sync. Both are needed, because a change that a member cannot
// see moves a record to a later page, past the number of an earlier change that they still lack.
// `done` and `total` count the records of that sync, for its progress bar.
const CURSOR_PATTERN = /^[\w-]+\.(full|delta)(\.\d{1,15}){4}$/;

export const formatCursor = ({ epoch, isFullPass, since, position, done, total }) =>
  [epoch, isFullPass ? 'full' : 'delta', since, position, done, total].join('.');

/** Null for what is no cursor, which starts a full pass as an empty one does. */
export function parseCursor(text) {
  if (!CURSOR_PATTERN.test(text)) return null;
  const [epoch, pass, ...numbers] = text.split('.');
  const [since, position, done, total] = numbers.map(Number);
  return { epoch, isFullPass: pass === 'full', since, position, done, total };
}

/** A cursor ahead of the counter means that a backup was restored and `resync` forgotten. */
export const canResume = (cursor, counter) =>
  cursor?.epoch === counter.epoch && Math.max(cursor.since, cursor.position) <= counter.lastNumber;

export const upToDate = ({ epoch, lastNumber }) => ({
  epoch,
  isFullPass: false,
  since: lastNumber,
  position: lastNumber,
  done: 0,
  total: 0,
});

export const startOfFullPass = (counter) => ({
  ...upToDate(counter),
  isFullPass: true,
  position: 0,
});
