export default {
  already_answered: 'You have already answered this task on another device.',
  cancelled: 'Cancelled.',
  comment_required: 'An objection needs a comment. Say what should be corrected.',
  credentials_rejected: 'Credentials rejected. Check your username and password.',
  deadline_passed: 'The deadline has passed.',
  document_changed: 'The document has been replaced. Read the new version and answer again.',
  document_missing: 'The current version of the document is not on this tablet yet.',
  invalid_request: 'The server could not accept this. Ask your administration.',
  not_found: 'It has been withdrawn, or is no longer available to you.',
  server_error: 'The server has a fault. Try again later.',
  session_expired: 'Your session has ended. Sign in again.',
  sign_in_needed: 'Sign in again to continue.',
  text_too_long: 'The text is longer than 4,000 characters. Shorten it.',
  too_many_attempts: 'Too many failed attempts. Wait a few minutes and try again.',
  unexpected:
    'Something went wrong. Try again, and if it stays, tell your administration: {{detail}}',
  unreachable: 'Server unreachable. Check your connection and try again.',
};
