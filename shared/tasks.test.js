import { lacksComment } from './tasks.js';

test('an objection of only spaces lacks its comment', () => {
  expect(lacksComment({ response: 'objected', comment: '  ' })).toBe(true);
});

test('an approval needs no comment', () => {
  expect(lacksComment({ response: 'approved', comment: null })).toBe(false);
});
