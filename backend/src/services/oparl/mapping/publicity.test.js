import { partOpenedBy, publicityOfItems } from './publicity.js';

test.each([
  'Nichtöffentliche Sitzung',
  'Nicht öffentliche Sitzung:',
  'NICHT-ÖFFENTLICHER TEIL',
  'Nichtoeffentlicher Teil',
  '< Sitzungsteil nichtöffentlich >',
  'II. Nichtöffentlicher Teil der Sitzung',
  'B) nicht öffentliche Tagesordnungspunkte',
  'Vertraulicher Teil',
])('"%s" opens the non-public part', (name) => {
  expect(partOpenedBy(name)).toBe(false);
});

test.each([
  'Bekanntgabe nichtöffentlich gefasster Beschlüsse',
  'Niederschrift der nichtöffentlichen Sitzung',
  'Öffentliche Toiletten',
  null,
])('"%s" is an ordinary item', (name) => {
  expect(partOpenedBy(name)).toBeNull();
});

const ITEM = { name: 'Grundstück' };
const OPEN = { name: 'Öffentliche Sitzung' };
const CLOSED = { name: 'Nichtöffentliche Sitzung' };

test.each([
  ['a heading holds until the next', [CLOSED, ITEM, OPEN, ITEM], [false, false, true, true]],
  ['a flag makes an item of the public part non-public', [OPEN, { public: false }], [true, false]],
  [
    'no flag makes an item of the non-public part public',
    [CLOSED, { public: true }],
    [false, false],
  ],
  ['an item with neither flag nor heading is public', [ITEM], [true]],
])('%s', (_rule, agendaItem, expected) => {
  expect(publicityOfItems({ name: 'Rat (öffentlich/nicht öffentlich)', agendaItem })).toEqual(
    expected,
  );
});

test('the items of a meeting that is only called non-public are non-public', () => {
  expect(publicityOfItems({ name: 'Rat (nichtöffentlich)', agendaItem: [ITEM] })).toEqual([false]);
});
