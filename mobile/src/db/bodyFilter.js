// The meeting filter: which bodies the member has selected.
import { LISTED } from './batches.js';

export const listBodies = (sql) => sql.all('SELECT id, name, isMember, selected FROM bodies');

export const countSelectedBodies = (sql) =>
  sql.get('SELECT count(*) AS total, count(*) FILTER (WHERE selected) AS selected FROM bodies');

export async function selectBodies(sql, { ids, isSelected }) {
  await sql.run(`UPDATE bodies SET selected = ? WHERE id IN ${LISTED}`, [
    isSelected,
    JSON.stringify(ids),
  ]);
  sql.markChanged();
}

export async function selectOnlyOwnBodies(sql) {
  await sql.run('UPDATE bodies SET selected = isMember');
  sql.markChanged();
}
