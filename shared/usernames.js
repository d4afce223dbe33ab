/** Usernames ignore case, surrounding spaces and the way a keyboard composes an umlaut. */
export function normalizeUsername(username) {
  return username.trim().toLowerCase().normalize('NFC');
}
