import { inArray, sql } from 'drizzle-orm';

// Keeps a statement well below the 16 MB that a MariaDB server accepts by default.
const MAX_STATEMENT_LENGTH = 1_000_000;
const MAX_STATEMENT_ROWS = 500;

export function* inBatches(rows) {
  let batch = [];
  let length = 0;
  for (const row of rows) {
    batch.push(row);
    length += JSON.stringify(row).length;
    if (batch.length < MAX_STATEMENT_ROWS && length < MAX_STATEMENT_LENGTH) continue;
    yield batch;
    batch = [];
    length = 0;
  }
  if (batch.length > 0) yield batch;
}

/** Inserts the rows. Where one is there already, the columns that the rows name are replaced. */
export async function upsertAll(db, table, rows) {
  for (const batch of inBatches(rows)) {
    const newValues = Object.keys(batch[0]).map((name) => [name, sql`values(${table[name]})`]);
    await db
      .insert(table)
      .values(batch)
      .onDuplicateKeyUpdate({ set: Object.fromEntries(newValues) });
  }
}

export async function deleteAll(db, table, ids) {
  for (const batch of inBatches(ids)) await db.delete(table).where(inArray(table.id, batch));
}
