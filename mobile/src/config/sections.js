/** The parts of the app, in the drawer's order. Each keeps its icon and accent everywhere. */
export const SECTIONS = {
  home: { icon: 'home', accent: 'blue' },
  meetings: { icon: 'calendar', accent: 'blue' },
  search: { icon: 'search', accent: 'blue' },
  newDocuments: { icon: 'documents', accent: 'violet' },
  workflows: { icon: 'checkbox', accent: 'amber' },
  notes: { icon: 'create', accent: 'green' },
  news: { icon: 'newspaper', accent: 'sky' },
  decisions: { icon: 'flag', accent: 'teal' },
  online: { icon: 'globe', accent: 'indigo' },
  settings: { icon: 'settings', accent: 'slate' },
};
