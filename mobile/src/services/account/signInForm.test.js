import { readSignInForm } from './signInForm.js';

const FORM = { address: 'rat.example.org', username: 'anna', password: 'secret' };
const read = (typed, allowsHttp = false) => readSignInForm({ ...FORM, ...typed }, { allowsHttp });

test.each([
  ['rat.example.org', 'https://rat.example.org'],
  ['  Rat.Example.ORG ', 'https://rat.example.org'],
  ['HTTPS://rat.example.org/', 'https://rat.example.org'],
  ['https:/rat.example.org', 'https://rat.example.org'],
  ['https//rat.example.org', 'https://rat.example.org'],
  ['rat.example.org:443', 'https://rat.example.org'],
  ['rat.example.org:8443', 'https://rat.example.org:8443'],
  ['Example.org/Council/papers//', 'https://example.org/Council/papers'],
  ['https://example.org/rat/?from=mail#top', 'https://example.org/rat'],
  ['httpd.example.org', 'https://httpd.example.org'],
  ['localhost:4000', 'https://localhost:4000'],
])('the address "%s" means %s', (address, serverUrl) => {
  expect(read({ address }).credentials.serverUrl).toBe(serverUrl);
});

test.each([
  ['  ', 'address_missing'],
  ['town hall', 'address_invalid'],
  ['anna@example.org', 'address_invalid'],
  ['https://', 'address_invalid'],
  ['example.org:port', 'address_invalid'],
  ['ftp://example.org', 'address_invalid'],
  ['http://rat.example.org', 'address_not_https'],
  ['HTTP://localhost:4000', 'address_not_https'],
])('the address "%s" is refused as %s', (address, fault) => {
  expect(read({ address }).faults.address).toBe(fault);
});

test.each([
  ['http://rat.example.org', 'http://rat.example.org'],
  ['localhost:4000', 'http://localhost:4000'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['rat.example.org', 'https://rat.example.org'],
])('where http is allowed, "%s" means %s', (address, serverUrl) => {
  expect(read({ address }, true).credentials.serverUrl).toBe(serverUrl);
});

test('a username may be typed with capitals and spaces around it', () => {
  expect(read({ username: ' Anna ' }).credentials.username).toBe('anna');
});

test('a password is taken exactly as typed', () => {
  expect(read({ password: ' Secret ' }).credentials.password).toBe(' Secret ');
});

test('every empty field is named at once', () => {
  expect(read({ address: '', username: ' ', password: '' }).faults).toEqual({
    address: 'address_missing',
    username: 'username_missing',
    password: 'password_missing',
  });
});
