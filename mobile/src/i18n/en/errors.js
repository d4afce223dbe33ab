export default {
  address_invalid: 'This is not a server address. Enter one such as council.example.org.',
  address_missing: 'Enter the address of your council’s server.',
  address_not_https:
    'Margenda connects only over an encrypted line. Start the address with https://.',
  address_unreachable: 'Server unreachable. Check the address and your connection, and try again.',
  already_answered: 'You have already answered this task on another device.',
  cancelled: 'Cancelled.',
  comment_required: 'An objection needs a comment. Say what should be corrected.',
  credentials_rejected: 'Credentials rejected. Check your username and password.',
  deadline_passed: 'The deadline has passed.',
  document_changed: 'The document has been replaced. Read the new version and answer again.',
  document_missing: 'The current version of the document is not on this tablet yet.',
  invalid_request: 'The server could not accept this. Ask your administration.',
  keychain_refused:
    'The tablet’s secure storage did not answer. Try again, and if it stays, restart the tablet.',
  not_found: 'It has been withdrawn, or is no longer available to you.',
  not_margenda:
    'No Margenda server answered at this address. Check the address. On a guest Wi-Fi, open its login page first.',
  password_missing: 'Enter your password.',
  password_wrong: 'Wrong password. Use the one that you last signed in with.',
  server_error: 'The server has a fault. Try again later.',
  session_expired: 'Your session has ended. Sign in again.',
  sign_in_needed: 'Sign in again to continue.',
  store_damaged:
    'The data on this tablet is damaged. If Retry does not help, delete it and sign in again.',
  store_full: 'The tablet’s storage is full. Free some space and try again.',
  store_key_gone:
    'The key to the data is no longer on this tablet. Delete the data and sign in again.',
  store_too_new: 'The data was stored by a newer version of Margenda. Update the app.',
  text_too_long: 'The text is longer than 4,000 characters. Shorten it.',
  too_many_attempts: 'Too many failed attempts. Wait a few minutes and try again.',
  unexpected:
    'Something went wrong. Try again, and if it stays, tell your administration: {{detail}}',
  unreachable: 'Server unreachable. Check your connection and try again.',
  unsupported_server: 'Unsupported server version. Ask your administration to update the server.',
  username_missing: 'Enter your username.',
};
