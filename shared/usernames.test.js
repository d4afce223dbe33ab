import { normalizeUsername } from './usernames.js';

test('a username is the same with capitals, spaces around it and a composed umlaut', () => {
  expect(normalizeUsername(' Mu\u0308ller ')).toBe('müller');
});
