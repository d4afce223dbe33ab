import { isAtLeast } from './versions.js';

test('server 1.10.0 is recent enough for a minimum of 1.9.0', () => {
  expect(isAtLeast('1.10.0', '1.9.0')).toBe(true);
});

test('the minimum itself is recent enough', () => {
  expect(isAtLeast('1.0.0', '1.0.0')).toBe(true);
});

test('an earlier server is too old', () => {
  expect(isAtLeast('0.9.9', '1.0.0')).toBe(false);
});

test('a server that names no version is too old', () => {
  expect(isAtLeast(undefined, '1.0.0')).toBe(false);
});
