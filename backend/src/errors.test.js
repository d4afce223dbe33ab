import { describeError } from './errors.js';

test('an administrator is told how to reach a MySQL that takes no password over plain TCP', () => {
  const refusal = { code: 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED', fatal: true };
  expect(describeError(refusal)).toMatch(/\?socketPath=.*\?ssl=/);
});
