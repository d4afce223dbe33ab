import { insertRows, LISTED, runForListed, selectIds } from './batches.js';
import { newestPlaceOf } from './places.js';

// A page's id is the age of its file in days, times this, plus a running number.
const IDS_PER_DAY = 100_000_000;

// Days from the file's newest meeting, or else its publication, to a day that never comes.
const ageOf = (checksum) => `(
  SELECT CAST(coalesce(julianday('9999-12-31') -
    julianday(max(coalesce(${newestPlaceOf('start', 'documents.id')}, publishedAt))), 0) AS INTEGER)
  FROM documents WHERE documents.checksum = ${checksum} OR storedChecksum = ${checksum})`;

const packLines = (lines) =>
  JSON.stringify(lines.map(({ start, end, x, y, w, h }) => [start, end, x, y, w, h]));
const unpackLines = (json) =>
  JSON.parse(json).map(([start, end, x, y, w, h]) => ({ start, end, x, y, w, h }));

/** The text of one stored page with its line boxes. Null for a page without text, such as a scan. */
export async function readPage(sql, checksum, page) {
  const row = await sql.get('SELECT text, lines FROM pages WHERE checksum = ? AND page = ?', [
    checksum,
    page,
  ]);
  return row && { text: row.text, lines: unpackLines(row.lines) };
}

/** The ids of the file's day: its `first` and `last`, and the first that is `free`. */
async function idsFor(sql, checksum) {
  const { age } = await sql.get(`SELECT ${ageOf('?1')} AS age`, [checksum]);
  const first = age * IDS_PER_DAY;
  const last = first + IDS_PER_DAY - 1;
  const { used } = await sql.get('SELECT max(id) AS used FROM pages WHERE id BETWEEN ? AND ?', [
    first,
    last,
  ]);
  return { first, last, free: (used ?? first) + 1 };
}

function indexNewIds(sql, { free, last }) {
  return sql.run(
    'INSERT INTO pageTrigrams (rowid, folded) SELECT id, folded FROM pages WHERE id BETWEEN ? AND ?',
    [free, last],
  );
}

function unindex(sql, pageIds) {
  return runForListed(sql, `DELETE FROM pageTrigrams WHERE rowid IN ${LISTED}`, pageIds);
}

/** Stores and indexes those of the pages that are not there yet. */
export async function addPages(sql, checksum, pages) {
  const ids = await idsFor(sql, checksum);
  await insertRows(
    sql,
    pages.map(({ page, folded, text, lines }, index) => [
      ids.free + index,
      checksum,
      page,
      folded,
      text,
      packLines(lines),
    ]),
    (values) => `INSERT INTO pages VALUES ${values} ON CONFLICT (checksum, page) DO NOTHING`,
  );
  await indexNewIds(sql, ids);
}

/** Removes up to `limit` pages of these files, and says how many. */
export async function removePages(sql, checksums, limit) {
  const pageIds = await selectIds(sql, `SELECT id FROM pages WHERE checksum IN ${LISTED} LIMIT ?`, [
    JSON.stringify(checksums),
    limit,
  ]);
  await unindex(sql, pageIds);
  await runForListed(sql, `DELETE FROM pages WHERE id IN ${LISTED}`, pageIds);
  return pageIds.length;
}

/** Gives up to `limit` pages of a file ids of its present day, and says how many. */
export async function redatePages(sql, checksum, limit) {
  const ids = await idsFor(sql, checksum);
  const pageIds = await selectIds(
    sql,
    'SELECT id FROM pages WHERE checksum = ? AND id NOT BETWEEN ? AND ? ORDER BY page LIMIT ?',
    [checksum, ids.first, ids.last, limit],
  );
  await unindex(sql, pageIds);
  await sql.run(`UPDATE pages SET id = ? + page WHERE id IN ${LISTED}`, [
    ids.free,
    JSON.stringify(pageIds),
  ]);
  await indexNewIds(sql, ids);
  return pageIds.length;
}

/** The next indexed files after a checksum, and whether each is gone or has changed its day. */
export function listIndexedFiles(sql, afterChecksum, limit) {
  return sql.all(
    `SELECT checksum,
       checksum NOT IN (SELECT checksum FROM files) AS isGone,
       lowestAge <> highestAge OR lowestAge <> ${ageOf('indexedFile.checksum')} AS isMisdated
     FROM (
       SELECT checksum, min(id) / ${IDS_PER_DAY} AS lowestAge, max(id) / ${IDS_PER_DAY} AS highestAge
       FROM pages WHERE checksum > ? GROUP BY checksum ORDER BY checksum LIMIT ?) indexedFile`,
    [afterChecksum, limit],
  );
}

/** One short step of merging the index, which clears removed pages out. False when nothing was left to do. */
export async function compactIndex(sql) {
  const countChanges = async () => (await sql.get('SELECT total_changes() AS count')).count;
  const before = await countChanges();
  await sql.run("INSERT INTO pageTrigrams (pageTrigrams, rank) VALUES ('merge', 32)");
  // The command itself counts as one change.
  return (await countChanges()) - before > 1;
}
