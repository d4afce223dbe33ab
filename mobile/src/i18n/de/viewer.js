export default {
  nextPage: 'Nächste Seite',
  previousPage: 'Vorige Seite',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  fitWidth: 'Seitenbreite',
  fitPage: 'Ganze Seite',
  rotate: 'Drehen',
  thumbnails: 'Miniaturen',
  moreTools: 'Weitere Werkzeuge',
  panels: { contents: 'Inhalt', notes: 'Notizen', search: 'Suche' },

  page: 'Seite {{page}}',
  pageOf: 'Seite {{page}} von {{pageCount}}',
  noPages: 'Keine Seiten',
  noPapers: 'Keine Unterlagen',
  noText:
    'Diese Seite hat keinen Text zum Vorlesen. Sie ist vielleicht ein Scan oder eine Zeichnung.',
  thumbnail: '{{title}}, Seite {{page}}',
  goTo: {
    title: 'Zu Seite springen',
    field: 'Seitenzahl (1 bis {{pageCount}})',
    confirm: 'Anzeigen',
    invalid: 'Geben Sie eine Zahl von 1 bis {{pageCount}} ein.',
  },
  rotateAll: 'Ganzes Dokument drehen',

  fates: {
    replaced: '„{{title}}“ wurde ersetzt. Sie lesen jetzt die neue Fassung.',
    withdrawn: '„{{title}}“ wurde zurückgezogen.',
    gone: 'Das gewählte Dokument wurde zurückgezogen.',
  },
  missing: {
    download: 'Herunterladen',
    offline: 'Zum Herunterladen brauchen Sie eine Internetverbindung.',
    unreachable: 'Der Server ist gerade nicht erreichbar.',
    lowOnSpace: 'Das Tablet ist fast voll. Schaffen Sie Platz für dieses Dokument.',
    heldForWifi: 'Dieses Dokument wartet auf WLAN.',
    waiting: 'Dieses Dokument ist noch nicht auf dem Tablet.',
    downloading: 'Dieses Dokument wird gerade geladen.',
    failed: 'Das Laden ist fehlgeschlagen. Versuchen Sie es erneut.',
  },
  broken: {
    message: 'Dieses Dokument lässt sich nicht anzeigen',
    hint: 'Die Datei ist vielleicht beschädigt. Die anderen Dokumente sind nicht betroffen.',
    download: 'Erneut herunterladen',
  },
};
