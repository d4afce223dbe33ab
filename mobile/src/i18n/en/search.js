export default {
  everywhere: 'Search papers, items and notes',
  inMeeting: 'Search this meeting',
  types: { all: 'All', documents: 'Documents', items: 'Items', notes: 'Notes' },
  groups: {
    titles: 'Titles and references ({{found}})',
    notes: 'Notes ({{found}})',
    pages: 'Pages ({{found}})',
  },
  page: 'Page {{page}}',
  showMore: 'Show more',
  start: {
    message: 'Type at least 2 characters',
    hint: 'Part of a word is enough, and search works without a connection.',
  },
  nothing: {
    message: 'Nothing found for “{{query}}”',
    hint: 'Try fewer words, or only part of a word.',
  },
  unsearchable: {
    scans_one: '1 paper is a scan, so its text cannot be searched.',
    scans_other: '{{count}} papers are scans, so their text cannot be searched.',
    missing_one: '1 paper is not downloaded yet and cannot be searched.',
    missing_other: '{{count}} papers are not downloaded yet and cannot be searched.',
  },
};
