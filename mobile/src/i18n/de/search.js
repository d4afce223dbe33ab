export default {
  everywhere: 'Dokumente, TOPs und Notizen durchsuchen',
  inMeeting: 'Diese Sitzung durchsuchen',
  types: { all: 'Alle', documents: 'Dokumente', items: 'TOPs', notes: 'Notizen' },
  groups: {
    titles: 'Titel und Vorlagennummern ({{found}})',
    notes: 'Notizen ({{found}})',
    pages: 'Seiten ({{found}})',
  },
  page: 'Seite {{page}}',
  showMore: 'Mehr anzeigen',
  start: {
    message: 'Geben Sie mindestens 2 Zeichen ein',
    hint: 'Ein Wortteil genügt, und die Suche braucht keine Verbindung.',
  },
  nothing: {
    message: 'Nichts gefunden für „{{query}}“',
    hint: 'Versuchen Sie weniger Wörter oder nur einen Wortteil.',
  },
  unsearchable: {
    scans_one: '1 Dokument ist ein Scan; sein Text ist nicht durchsuchbar.',
    scans_other: '{{count}} Dokumente sind Scans; ihr Text ist nicht durchsuchbar.',
    missing_one: '1 Dokument ist noch nicht geladen und nicht durchsuchbar.',
    missing_other: '{{count}} Dokumente sind noch nicht geladen und nicht durchsuchbar.',
  },
};
