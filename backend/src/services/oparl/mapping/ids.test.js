import { keyOf, recordId } from './ids.js';

test.each([
  [
    'https://web1.example/oparl/bodies/1/meetings/7',
    'http://web2.example/ris/oparl/bodies/1/meetings/7',
  ],
  [
    'https://a.example/public/oparl/organizations?typ=gr&id=6',
    'https://a.example/oparl/organizations/gr/6',
  ],
  ['https://a.example/bi/oparl/1.0/papers.asp?id=14', 'https://a.example/oparl/papers/14'],
  ['https://a.example/oparl/v1.0/body/1/file/1-4', 'https://a.example/oparl/v1.1/body/1/file/1-4'],
])('%s is still the same object at %s', (before, after) => {
  expect(keyOf(after)).toBe(keyOf(before));
});

test.each([
  ['papers.asp?id=1', 'papers.asp?id=2'],
  ['organizations?typ=gr&id=6', 'organizations?typ=at&id=6'],
  ['files?paper=5', 'files?meeting=5'],
  ['file/a%7Cb', 'file/a|b'],
  ['file/aB', 'file/Ab'],
])('%s and %s are two objects', (one, other) => {
  expect(keyOf(`https://a.example/oparl/${one}`)).not.toBe(
    keyOf(`https://a.example/oparl/${other}`),
  );
});

test('an id stays short however long the address is', () => {
  expect(recordId('source', 'document', 'x'.repeat(5000))).toHaveLength(35);
});

test('every release derives the same id, because notes hang on it', () => {
  expect(
    recordId('oparl https://a.example/oparl/bodies/1', 'document', 'papers/1', 'files/2', 1),
  ).toBe('oparl-document-8fd3164fb61ac696b1e4');
});
