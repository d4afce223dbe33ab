export default {
  signIn: {
    subtitle: 'Ihre Unterlagen, mit und ohne Netz.',
    address: 'Serveradresse',
    addressExample: 'rat.example.org',
    username: 'Benutzername',
    submit: 'Anmelden',
    help: 'Es gelten Ihre Zugangsdaten für das Ratsinformationssystem. Die Adresse nennt Ihnen Ihre Verwaltung.',
    refused:
      'Der Server nimmt Ihr gespeichertes Passwort nicht mehr an. Geben Sie das aktuelle ein. Ihre Unterlagen und Notizen sind weiterhin auf diesem Tablet.',
  },
  password: { label: 'Passwort', show: 'Eingabe anzeigen', hide: 'Eingabe verbergen' },
  biometrics: {
    nextTime: 'Nächstes Mal Biometrie verwenden',
    warning:
      'Dann können alle Margenda entsperren, deren Fingerabdruck oder Gesicht auf diesem Tablet hinterlegt ist.',
    notNow: 'Jetzt nicht',
  },
  other: {
    title: 'Daten auf diesem Tablet ersetzen?',
    message:
      'Auf diesem Tablet liegen die Unterlagen und Notizen von {{memberName}} ({{serverUrl}}). Die Anmeldung als anderes Mitglied oder an einem anderen Server entfernt sie.',
    removed: 'Die bisherigen Daten wurden von diesem Tablet entfernt.',
    confirm: 'Entfernen und anmelden',
  },
  unsent: {
    title: 'Das ginge endgültig verloren',
    notes_one: '1 noch nicht gesendete Notiz',
    notes_other: '{{count}} noch nicht gesendete Notizen',
    answers_one: '1 noch nicht gesendete Antwort auf eine Aufgabe',
    answers_other: '{{count}} noch nicht gesendete Antworten auf Aufgaben',
    none: 'Keine Notiz und keine Antwort wartet auf den Versand.',
  },
  signingOut: { title: 'Abmeldung läuft', subtitle: 'Ihre Daten werden vom Tablet entfernt.' },
  lock: {
    title: 'Margenda ist gesperrt',
    subtitle: 'Zum Entsperren brauchen Sie kein Netz.',
    unlock: 'Entsperren',
    useBiometrics: 'Biometrie verwenden',
    prompt: 'Margenda entsperren',
    usePassword: 'Passwort verwenden',
    biometricsFailed: 'Die Biometrie hat nicht funktioniert. Geben Sie Ihr Passwort ein.',
    waitTitle: 'Zu viele falsche Passwörter',
    waitMessage: 'Warten Sie kurz und versuchen Sie es dann erneut. Es wird nichts gelöscht.',
    wait_one: 'Noch 1 Sekunde',
    wait_other: 'Noch {{count}} Sekunden',
    help: 'Vergessen? Ihre Verwaltung kann ein neues Passwort vergeben. Margenda fragt danach, sobald eine Verbindung besteht.',
  },
  failure: {
    title: 'Ihre Unterlagen lassen sich nicht öffnen',
    subtitle: 'Margenda löscht nichts ohne Ihren Auftrag.',
    startAfresh: 'Daten löschen und neu beginnen',
    question: 'Daten auf diesem Tablet löschen?',
    consequence:
      'Nach der Anmeldung kommen Ihre Unterlagen und gesendeten Notizen vom Server zurück. Nicht gesendete Notizen und Antworten gehen endgültig verloren.',
    confirm: 'Daten löschen',
  },
  crash: {
    title: 'Diese Ansicht lässt sich nicht anzeigen',
    subtitle: 'Ihre Unterlagen und gespeicherten Notizen bleiben erhalten.',
  },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    subtitle: 'Der Link ist vielleicht veraltet oder unvollständig.',
  },
  goHome: 'Zur Startseite',
};
