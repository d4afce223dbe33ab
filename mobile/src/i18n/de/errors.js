export default {
  already_answered: 'Sie haben diese Aufgabe bereits auf einem anderen Gerät beantwortet.',
  cancelled: 'Abgebrochen.',
  comment_required: 'Ein Einspruch braucht eine Begründung. Nennen Sie, was zu berichtigen ist.',
  credentials_rejected: 'Zugangsdaten abgelehnt. Prüfen Sie Benutzername und Passwort.',
  deadline_passed: 'Die Frist ist abgelaufen.',
  document_changed:
    'Das Dokument wurde ersetzt. Lesen Sie die neue Fassung und antworten Sie erneut.',
  document_missing: 'Die aktuelle Fassung des Dokuments ist noch nicht auf diesem Tablet.',
  invalid_request: 'Der Server konnte dies nicht annehmen. Fragen Sie Ihre Verwaltung.',
  not_found: 'Der Inhalt wurde zurückgezogen oder ist für Sie nicht mehr freigegeben.',
  server_error: 'Der Server hat eine Störung. Versuchen Sie es später erneut.',
  session_expired: 'Ihre Anmeldung ist abgelaufen. Melden Sie sich erneut an.',
  sign_in_needed: 'Melden Sie sich erneut an, um fortzufahren.',
  text_too_long: 'Der Text ist länger als 4.000 Zeichen. Bitte kürzen Sie ihn.',
  too_many_attempts:
    'Zu viele Fehlversuche. Warten Sie einige Minuten und versuchen Sie es erneut.',
  unexpected:
    'Etwas ist schiefgegangen. Versuchen Sie es erneut und melden Sie es sonst Ihrer Verwaltung: {{detail}}',
  unreachable: 'Server nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
};
