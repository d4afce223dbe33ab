export default {
  online: 'Online',
  obstacles: {
    offline: 'Offline',
    unreachable: 'Server nicht erreichbar',
    heldForWifi: 'Warten auf WLAN',
  },
  lastSync: 'Letzter Abgleich: {{when}}',
  pendingUploads_one: '1 Änderung noch zu senden',
  pendingUploads_other: '{{count}} Änderungen noch zu senden',
  storageUsed: 'Belegter Speicher: {{size}}',
  downloads: 'Downloads',
  downloaded: '{{doneCount}} von {{totalCount}} geladen ({{doneSize}} von {{totalSize}})',
  percent: '{{percent}} %',
  syncNow: 'Jetzt abgleichen',
  syncing: 'Abgleich läuft',
  understood: 'Verstanden',

  tiles: {
    newDocuments: 'Noch nicht geöffnet',
    hiddenByFilter: '{{count}} weitere per Filter ausgeblendet',
    openWorkflows: 'Offene Aufgaben',
    workflows: 'Zu beantworten',
    news: 'Aus der Verwaltung',
    noLinks: 'Keine angeboten',
  },

  strip: {
    pendingNotes_one: '1 Notiz noch zu senden',
    pendingNotes_other: '{{count}} Notizen noch zu senden',
    pendingAnswers_one: '1 Antwort noch zu senden',
    pendingAnswers_other: '{{count}} Antworten noch zu senden',
    refusedNotes_one: '1 Notiz wurde abgelehnt',
    refusedNotes_other: '{{count}} Notizen wurden abgelehnt',
    failedAnswers_one: '1 Antwort wurde nicht gezählt',
    failedAnswers_other: '{{count}} Antworten wurden nicht gezählt',
    failedPapers_one: '1 Download fehlgeschlagen',
    failedPapers_other: '{{count}} Downloads fehlgeschlagen',
    problems: 'Etwas ist schiefgegangen',
  },

  lowSpace: {
    title: 'Weniger als 500 MB frei: Downloads sind angehalten',
    message:
      'Geben Sie Speicher frei oder verkürzen Sie die Aufbewahrung in den Einstellungen. Die Downloads laufen dann von selbst weiter.',
  },
  mobileData: {
    title: 'Sie nutzen mobile Daten',
    message: 'Ihre Unterlagen umfassen {{size}}. Jetzt laden oder nur im WLAN?',
    download: 'Jetzt laden',
    wait: 'Nur im WLAN',
  },

  firstSync: {
    title: 'Ihre Sitzungen werden geladen',
    hint: 'Die Startseite öffnet sich, sobald die Sitzungen da sind. Die Unterlagen folgen, die der nächsten Sitzung zuerst.',
    meetings_one: '1 Sitzung',
    meetings_other: '{{count}} Sitzungen',
    items_one: '1 TOP',
    items_other: '{{count}} TOPs',
    continue: 'Fortsetzen',
    cancelled: 'Abgebrochen. Was schon geladen ist, bleibt erhalten.',
    offline: 'Das Tablet ist offline. Es geht weiter, sobald es verbunden ist.',
    unreachable: 'Server nicht erreichbar. Prüfen Sie Ihre Verbindung und setzen Sie dann fort.',
    failed: 'Die Sitzungen konnten nicht geladen werden. Mit „Fortsetzen“ versuchen Sie es erneut.',
  },

  waiting: {
    title: 'Stand des Abgleichs',
    answers: 'Vom Server nicht erfasste Antworten',
    notes: 'Noch nicht gesendete Notizen',
    papers: 'Fehlgeschlagene Downloads',
    retryAll: 'Alle Downloads erneut versuchen',
    offline:
      'Das Tablet ist offline. Sie können weiter lesen und schreiben; gesendet wird, sobald es verbunden ist.',
    unreachable:
      'Der Server antwortet nicht. Hat dieses WLAN eine Anmeldeseite, melden Sie sich zuerst dort an. Ihre Eingaben bleiben auf dem Tablet erhalten.',
    deletedNote: 'Eine Notiz, die Sie gelöscht haben',
    refusedNote:
      'Der Server hat diese Notiz abgelehnt; sie bleibt nur auf diesem Tablet. {{reason}}',
    none: 'Nichts zu senden',
    noneHint: 'Alle Ihre Notizen und Antworten sind beim Server angekommen.',
  },
};
