export const MAX_ID_LENGTH = 255;

/** The lists of council.json, and the type of record in each. A council holds their live records. */
export const COUNCIL_LISTS = {
  groups: 'group',
  bodies: 'body',
  members: 'member',
  drafts: 'draft',
  meetings: 'meeting',
  news: 'news',
  decisions: 'decision',
  tasks: 'task',
  links: 'link',
  allowances: 'allowance',
};

export const idFieldOf = (type) => (type === 'member' ? 'username' : 'id');

export const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** Sorts stored rows into a council. */
export function councilOf(rows) {
  const council = Object.fromEntries(Object.keys(COUNCIL_LISTS).map((list) => [list, []]));
  for (const { list, content } of rows) council[list].push(content);
  return council;
}
