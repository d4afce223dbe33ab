export default {
  types: { highlight: 'Markierung', annotation: 'Anmerkung', margin: 'Randnotiz' },
  hints: {
    highlight: 'Über den Text streichen. Zwei Finger bewegen die Seite.',
    annotation: 'Tippen Sie auf die Stelle, zu der die Anmerkung gehört.',
  },
  color: 'Farbe',
  colors: { yellow: 'Gelb', green: 'Grün', blue: 'Blau', pink: 'Rosa' },

  none: 'Noch keine Notizen',
  noneHint:
    'Markieren Sie beim Lesen eine Stelle, oder schreiben Sie eine Anmerkung oder Randnotiz.',
  selected: 'Gewählte Notiz',
  share: 'Mit meiner Fraktion teilen',
  sharedBy: 'Geteilt von {{name}}',
  edit: 'Notiz bearbeiten',
  delete: 'Notiz löschen',
  marks: {
    conflict: 'Konfliktkopie',
    isOnEarlierVersion: 'Aus einer früheren Fassung',
    isOnNewerVersion: 'Zu einer neueren Fassung',
    isPaperGone: 'Dokument nicht mehr verfügbar',
  },
  conflictHint:
    'Diese Notiz wurde auf zwei Tablets geändert. Der andere Text bleibt hier erhalten.',
  refused: 'Vom Server nicht angenommen',

  text: 'Notiztext',
  savedAsTyped: 'Seite {{page}} · Wird laufend gespeichert',
  notSaved: 'Die letzte Änderung ist noch nicht gespeichert.',
  tooLong_one: 'Nicht gespeichert: Der Text ist 1 Zeichen zu lang. Eine Notiz fasst 4.000.',
  tooLong_other:
    'Nicht gespeichert: Der Text ist {{count}} Zeichen zu lang. Eine Notiz fasst 4.000.',
  confirmDelete: {
    title: 'Diese Notiz löschen?',
    message: 'Ihr Text lässt sich nicht wiederherstellen.',
    confirm: 'Löschen',
  },
  confirmDiscard: {
    title: 'Ungespeicherten Text verwerfen?',
    message:
      'Ihre letzte Änderung ließ sich nicht speichern. Mit „Abbrechen“ schreiben Sie weiter.',
    confirm: 'Verwerfen',
  },
};
