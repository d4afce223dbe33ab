export default {
  groups: { connection: 'Verbindung', security: 'Sicherheit', account: 'Konto', about: 'Info' },
  months_one: '1 Monat',
  months_other: '{{count}} Monate',
  minutes: '{{count}} Minuten',
  retention: {
    title: 'Speicherdauer',
    detail: 'So lange bleiben vergangene Sitzungen auf diesem Tablet.',
    question: 'Nur die letzten {{months}} Monate behalten?',
    loss_zero: 'Noch ist keine Sitzung auf diesem Tablet so alt. Jetzt wird also keine entfernt.',
    loss_one:
      '1 Sitzung und {{size}} an Unterlagen werden von diesem Tablet entfernt. Sie bleibt auf dem Server; eine längere Dauer holt sie mit Ihren Notizen zurück.',
    loss_other:
      '{{count}} Sitzungen und {{size}} an Unterlagen werden von diesem Tablet entfernt. Sie bleiben auf dem Server; eine längere Dauer holt sie mit Ihren Notizen zurück.',
    confirm: 'Vom Tablet entfernen',
    shorten: 'Dauer verkürzen',
  },
  future: {
    title: 'Künftige Sitzungen',
    detail: 'So weit im Voraus werden Sitzungen angezeigt und geladen.',
  },
  filter: {
    title: 'Sitzungsfilter',
    detail: 'Von diesen Gremien sehen Sie Sitzungen und neue Dokumente.',
    every: 'Alle Gremien',
    some: '{{selected}} von {{total}} Gremien',
    explanation:
      'Start, Sitzungen und Neue Dokumente zeigen die gewählten Gremien; ihre Unterlagen werden zuerst geladen. Keine Aufgabe wird ausgeblendet, nichts wird gelöscht.',
    search: 'Gremien suchen',
    whole: { all: 'Alle', none: 'Keine' },
    found: { all: 'Alle davon', none: 'Keine davon' },
    onlyMine: 'Nur meine',
    count: '{{selected}} von {{total}} gewählt',
    mine: 'Meine Gremien',
    others: 'Weitere Gremien',
    noMatch: 'Kein Gremium hat diesen Namen',
    clearSearch: 'Suche leeren',
    empty: 'Noch keine Gremien',
    emptyHint: 'Sie erscheinen hier, sobald Ihre Verwaltung sie veröffentlicht hat.',
  },
  wifiOnly: {
    title: 'Nur im WLAN abgleichen',
    detail: 'Über mobile Daten wird nur mit Ihrer Erlaubnis geladen oder gesendet.',
  },
  wifiHold: {
    message: 'Margenda wartet auf WLAN. „Nur im WLAN abgleichen“ ist eingeschaltet.',
    allow: 'Diesmal mobile Daten verwenden',
  },
  sync: {
    title: 'Jetzt abgleichen',
    last: 'Holt Neues und sendet Ihre Arbeit. Zuletzt: {{time}}',
    results: {
      running: 'Abgleich läuft …',
      done: 'Auf dem neuesten Stand.',
      cancelled: 'Der Abgleich wurde abgebrochen.',
      offline: 'Sie sind offline. Margenda gleicht ab, sobald eine Verbindung besteht.',
      heldForWifi: 'Nicht abgeglichen, weil Sie mobile Daten nutzen.',
      unreachable: 'Server nicht erreichbar. Margenda versucht es weiter.',
      failed:
        'Der Abgleich ist fehlgeschlagen. Versuchen Sie es erneut und melden Sie es sonst Ihrer Verwaltung.',
    },
  },
  push: {
    title: 'Mitteilungen',
    detail: 'Meldet, wenn neue Unterlagen oder Aufgaben eingetroffen sind.',
    blocked: 'Mitteilungen sind in den Systemeinstellungen blockiert.',
    openSettings: 'Einstellungen öffnen',
  },
  autoLock: {
    title: 'Automatische Sperre',
    detail: 'Sperrt Margenda, wenn Sie die App so lange nicht benutzt haben.',
  },
  biometric: {
    title: 'Biometrische Anmeldung',
    unavailable:
      'Hinterlegen Sie zuerst einen Fingerabdruck oder Ihr Gesicht in den Einstellungen des Tablets.',
  },
  member: 'Mitglied',
  group: 'Fraktion',
  noGroup: 'Fraktionslos',
  server: 'Server',
  storage: 'Belegter Speicher',
  appVersion: 'App-Version',
  serverVersion: 'Server-Version',
  signOut: {
    title: 'Abmelden',
    detail: 'Entfernt alle Unterlagen, Notizen und Ihre Zugangsdaten von diesem Tablet.',
    question: 'Von diesem Tablet abmelden?',
    sending: 'Margenda sendet zuerst die Notizen und Antworten, die noch warten.',
    skip: 'Nicht warten',
    message:
      'Alle Unterlagen, Notizen, Einstellungen und Ihre Zugangsdaten werden von diesem Tablet entfernt. Was gesendet wurde, bleibt auf dem Server.',
    anyway: 'Trotzdem abmelden',
  },
};
