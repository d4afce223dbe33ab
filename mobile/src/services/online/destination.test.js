import { destinationOf } from './destination.js';

const SERVER = 'https://town.example/council';

test.each([
  ['/online/allowance?year=2027', 'https://town.example/council/online/allowance?year=2027'],
  ['HTTPS://Town.Example:443/council/online/rooms', 'https://town.example/council/online/rooms'],
])('%s is a page of the council’s server', (address, url) => {
  expect(destinationOf(SERVER, address)).toEqual({ kind: 'page', url });
});

test.each([
  'https://elsewhere.example/council/',
  'https://town.example.elsewhere.example/council/',
  'https://town.example@elsewhere.example/council/',
  'https://town.example:8443/council/',
  'http://town.example/council/',
  'https://town.example/council-wiki/',
  '/../wiki',
  'mailto:clerk@town.example',
])('%s is opened outside the app, without the session', (address) => {
  expect(destinationOf(SERVER, address).kind).toBe('outside');
});

test('a link to a paper leads to the viewer', () => {
  expect(destinationOf(SERVER, '/documents/2027%2F14/file')).toEqual({
    kind: 'document',
    documentId: '2027/14',
  });
});

test.each([
  'about:blank',
  'javascript:alert(1)',
  'file:///papers',
  'no address',
  '/documents/%/file',
])('%s leads nowhere', (address) => {
  expect(destinationOf(SERVER, address).kind).toBe('nowhere');
});
