/** The codes in the server's error answers. The app translates them. */
export const ERROR_CODES = {
  credentialsRejected: 'credentials_rejected',
  tooManyAttempts: 'too_many_attempts',
  sessionExpired: 'session_expired',
  invalidRequest: 'invalid_request',
  notFound: 'not_found',
  noteConflict: 'note_conflict',
  deadlinePassed: 'deadline_passed',
  alreadyAnswered: 'already_answered',
  documentChanged: 'document_changed',
  serverError: 'server_error',
};
