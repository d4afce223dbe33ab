const PASSWORD = 'aldermere-demo';

/** The demo council's test logins. Ruth and Tom share a group; Priya sits on fewer bodies. */
export const LOGINS = [
  { username: 'ruth', password: PASSWORD, hint: 'Aldermere Independents, sits on every body' },
  { username: 'tom', password: PASSWORD, hint: 'same group, so shared notes reach him' },
  { username: 'priya', password: PASSWORD, hint: 'Riverside Alliance, sits on fewer bodies' },
];
