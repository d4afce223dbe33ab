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
    // Several times quicker than flat().
    const values = [].concat(...batch);
    await sql.run(statementFor(Array(batch.length).fill(placeholders).join(',')), values);
  }
}

/** Inserts rows, or updates these columns where the `id` exists. Other columns keep their values. */
export function upsertRows(sql, table, columns, rows) {
  const names = columns.map((column) => `"${column}"`);
  const updates = names
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);
  return insertRows(
    sql,
    rows,
    (values) =>
      `INSERT INTO ${table} (${names}) VALUES ${values} ON CONFLICT (id) DO UPDATE SET ${updates}`,
  );
}

/** Runs a statement whose one parameter is LISTED, and says how many rows it changed. */
export async function runForListed(sql, statement, values) {
  if (values.length === 0) return 0;
  const { changes } = await sql.run(statement, [JSON.stringify(values)]);
  return changes;
}

/** The values of a query's `id` column. They cross from the native side as one text. */
export async function selectIds(sql, query, values) {
  const { ids } = await sql.get(`SELECT json_group_array(id) AS ids FROM (${query})`, values);
  return JSON.parse(ids);
}

export const idsOf = (records) => records.map((record) => record.id);
