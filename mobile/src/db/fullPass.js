// A full pass names everything that the member may see. What it does not name is gone.
import { idsOf, LISTED, runForListed, selectIds } from './batches.js';

/** The lists whose records travel by themselves, by the name that a removal gives them. */
export const LIST_BY_TYPE = {
  body: 'bodies',
  meeting: 'meetings',
  decision: 'decisions',
  news: 'news',
  task: 'tasks',
  link: 'links',
  note: 'notes',
};
export const LISTS = Object.values(LIST_BY_TYPE);

export function beginFullPass(sql) {
  const inserts = LISTS.map((list) => `INSERT INTO unmentioned SELECT '${list}', id FROM ${list};`);
  return sql.exec(`DELETE FROM unmentioned; ${inserts.join(' ')}`);
}

export function strikeOff(sql, list, ids) {
  return runForListed(
    sql,
    `DELETE FROM unmentioned WHERE list = '${list}' AND id IN ${LISTED}`,
    ids,
  );
}

export async function strikeOffMentioned(sql, page) {
  for (const list of LISTS) await strikeOff(sql, list, idsOf(page[list]));
}

export function listUnmentioned(sql, list) {
  return selectIds(sql, 'SELECT id FROM unmentioned WHERE list = ?', [list]);
}

/** The server has lost these, as after a restore from a backup. */
export async function resendUnmentionedNotes(sql) {
  const { changes } = await sql.run(
    `UPDATE notes SET syncState = 'local'
     WHERE isOwn AND syncState = 'synced' AND id IN (SELECT id FROM unmentioned WHERE list = 'notes')`,
  );
  if (changes > 0) sql.markChanged();
}
