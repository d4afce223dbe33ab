// SQLite refuses a statement with more parameters than this.
const MAX_PARAMETERS = 32_766;

/** For `WHERE id IN ${LISTED}`: takes any number of values as one JSON array. */
export const LISTED = '(SELECT value FROM json_each(?))';

export function inBatches(list, size) {
  const batches = [];
  for (let start = 0; start < list.length; start += size) {
    batches.push(list.slice(start, start + size));
  }
  return batches;
}

/**
 * Inserts many rows (arrays of values) in few statements, since every native call has a price.
 * `statementFor` is given the `(?, ?), (?, ?)` that follows VALUES.
 */
export async function insertRows(sql, rows, statementFor) {
  if (rows.length === 0) return;
  const placeholders = `(${rows[0].map(() => '?').join(',')})`;
  for (const batch of inBatches(rows, Math.floor(MAX_PARAMETERS / rows[0].length))) {
    await sql.run(statementFor(Array(batch.length).fill(placeholders).join(',')), batch.flat());
  }
}
