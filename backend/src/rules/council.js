/** The lists of council.json. A council holds all live records of each. */
export const COUNCIL_LISTS = [
  'groups',
  'bodies',
  'members',
  'drafts',
  'meetings',
  'news',
  'decisions',
  'tasks',
  'links',
  'allowances',
];

export const recordIdOf = (list, record) => (list === 'members' ? record.username : record.id);

export const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** Sorts stored rows into a council. */
export function councilOf(rows) {
  const council = Object.fromEntries(COUNCIL_LISTS.map((list) => [list, []]));
  for (const { list, content } of rows) council[list].push(content);
  return council;
}
