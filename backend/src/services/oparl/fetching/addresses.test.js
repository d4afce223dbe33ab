import { mayReach, outermostZone, resolveAddresses, resolveAllowedAddresses } from './addresses.js';

test.each([
  '127.0.0.1',
  '::1',
  '::ffff:127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '100.64.0.1',
  'fd00::1',
  '169.254.1.1',
  'fe80::1',
])('an endpoint on the internet may not name %s', (address) => {
  expect(mayReach('public', address)).toBe(false);
});

test.each([
  ['public', '93.184.216.34', true],
  ['public', '2a00:1450::1', true],
  ['private', '93.184.216.34', true],
  ['private', '10.1.2.3', true],
  ['private', '127.0.0.1', false],
  ['loopback', '127.0.0.1', true],
  ['loopback', '169.254.1.1', false],
])('whether a %s endpoint may name %s: %s', (zone, address, isAllowed) => {
  expect(mayReach(zone, address)).toBe(isAllowed);
});

test('a public name gains no trust by also having an internal address', () => {
  expect(outermostZone(['127.0.0.1', '93.184.216.34'])).toBe('public');
});

test.each(['http://2130706433/', 'http://0x7f.1/', 'http://[::ffff:7f00:1]/'])(
  '%s is seen to be loopback',
  (url) => expect(resolveAllowedAddresses(url, 'public')).rejects.toThrow('internal address'),
);

test.each([
  'file:///tmp/paper.pdf',
  'data:application/pdf,%PDF-',
  'oparl.example/system',
  'http://',
])('%s is no web address', (url) =>
  expect(resolveAddresses(url)).rejects.toThrow('starts with https://'),
);
