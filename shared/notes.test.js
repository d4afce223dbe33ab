import { covers, latestSharing, mergeEdits } from './notes.js';

test('a copy that has seen every edit covers the other', () => {
  expect(covers({ kitchen: 3, chamber: 1 }, { kitchen: 2 })).toBe(true);
});

test('a copy that lacks the edit of another tablet does not cover it', () => {
  expect(covers({ kitchen: 3 }, { kitchen: 2, chamber: 1 })).toBe(false);
});

test('merged edits keep the higher count of each tablet', () => {
  expect(mergeEdits({ kitchen: 3, chamber: 1 }, { chamber: 4 })).toEqual({
    kitchen: 3,
    chamber: 4,
  });
});

test('the later move of the share switch decides', () => {
  const shared = { shared: true, sharedAt: '2027-02-01T10:00:00.000Z' };
  const unshared = { shared: false, sharedAt: '2027-02-01T11:00:00.000Z' };
  expect(latestSharing(shared, unshared)).toEqual(unshared);
});

test('a note shared and un-shared at the same instant stays private', () => {
  const sharedAt = '2027-02-01T10:00:00.000Z';
  expect(latestSharing({ shared: true, sharedAt }, { shared: false, sharedAt }).shared).toBe(false);
});
