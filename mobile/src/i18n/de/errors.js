export default {
  address_invalid: 'Das ist keine Serveradresse. Ein Beispiel: rat.example.org.',
  address_missing: 'Geben Sie die Adresse des Servers ein.',
  address_not_https:
    'Margenda verbindet sich nur verschlüsselt. Beginnen Sie die Adresse mit https://.',
  address_unreachable:
    'Server nicht erreichbar. Prüfen Sie die Adresse und Ihre Verbindung und versuchen Sie es erneut.',
  already_answered: 'Sie haben diese Aufgabe bereits auf einem anderen Gerät beantwortet.',
  cancelled: 'Abgebrochen.',
  comment_required: 'Ein Einspruch braucht eine Begründung. Nennen Sie, was zu berichtigen ist.',
  credentials_rejected: 'Zugangsdaten abgelehnt. Prüfen Sie Benutzername und Passwort.',
  deadline_passed: 'Die Frist ist abgelaufen.',
  document_changed:
    'Das Dokument wurde ersetzt. Lesen Sie die neue Fassung und antworten Sie erneut.',
  document_missing: 'Die aktuelle Fassung des Dokuments ist noch nicht auf diesem Tablet.',
  invalid_request: 'Der Server konnte dies nicht annehmen. Fragen Sie Ihre Verwaltung.',
  keychain_refused:
    'Der Schlüsselspeicher des Tablets antwortet nicht. Versuchen Sie es erneut und starten Sie sonst das Tablet neu.',
  not_found: 'Der Inhalt wurde zurückgezogen oder ist für Sie nicht mehr freigegeben.',
  not_margenda:
    'Unter dieser Adresse antwortet kein Margenda-Server. Prüfen Sie die Adresse. Öffnen Sie in einem Gäste-WLAN zuerst dessen Anmeldeseite.',
  password_missing: 'Geben Sie Ihr Passwort ein.',
  password_wrong: 'Falsches Passwort. Es gilt das Ihrer letzten Anmeldung.',
  server_error: 'Der Server hat eine Störung. Versuchen Sie es später erneut.',
  session_expired: 'Ihre Anmeldung ist abgelaufen. Melden Sie sich erneut an.',
  sign_in_needed: 'Melden Sie sich erneut an, um fortzufahren.',
  store_damaged:
    'Die Daten auf diesem Tablet sind beschädigt. Hilft ein neuer Versuch nicht, löschen Sie sie und melden Sie sich erneut an.',
  store_full: 'Der Speicher des Tablets ist voll. Schaffen Sie Platz und versuchen Sie es erneut.',
  store_key_gone:
    'Der Schlüssel zu den Daten ist nicht mehr auf diesem Tablet. Löschen Sie die Daten und melden Sie sich erneut an.',
  store_too_new:
    'Die Daten stammen von einer neueren Version von Margenda. Aktualisieren Sie die App.',
  text_too_long: 'Der Text ist länger als 4.000 Zeichen. Bitte kürzen Sie ihn.',
  too_many_attempts:
    'Zu viele Fehlversuche. Warten Sie einige Minuten und versuchen Sie es erneut.',
  unexpected:
    'Etwas ist schiefgegangen. Versuchen Sie es erneut und melden Sie es sonst Ihrer Verwaltung: {{detail}}',
  unreachable: 'Server nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  unsupported_server:
    'Serverversion nicht unterstützt. Bitten Sie Ihre Verwaltung, den Server zu aktualisieren.',
  username_missing: 'Geben Sie Ihren Benutzernamen ein.',
};
