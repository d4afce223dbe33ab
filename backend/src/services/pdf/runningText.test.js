import { joinLines } from './runningText.js';

const row = (text) => ({ text, startsRow: true });
const textOf = (...rows) => joinLines(rows.map(row)).text;

test.each([
  ['a word split across lines is found whole', ['Hundesteuer-', 'satzung'], 'Hundesteuersatzung'],
  ['so is one split at a soft hyphen', ['Quartiers\u00AD', 'management'], 'Quartiersmanagement'],
  ['so is one split twice', ['Hun-', 'de-', 'steuer'], 'Hundesteuer'],
  ['a hyphen before a capital stays', ['der B-', 'Plan'], 'der B-Plan'],
  ['a hyphen after an abbreviation stays', ['EU-', 'weit'], 'EU-weit'],
  ['a hyphen in a reference stays', ['2026/0815-', '1'], '2026/0815-1'],
  ['a hyphen for a word left out stays', ['Bau-', 'und Umwelt'], 'Bau- und Umwelt'],
  ['a dash joins nothing', ['Rathaus -', 'kleiner Saal'], 'Rathaus - kleiner Saal'],
  ['a compound that the page uses stays', ['long-term or long-', 'term'], 'long-term or long-term'],
  ['a soft hyphen inside a line vanishes', ['Haus\u00ADhalt'], 'Haushalt'],
  ['a ligature becomes its letters', ['P\uFB02icht o\uFB03ce'], 'Pflicht office'],
  ['an umlaut in two parts becomes one', ['Mu\u0308ller'], 'Müller'],
  ['square metres stay square', ['25 m²'], '25 m²'],
  ['codes that print nothing vanish', ['\uF0B7 a\u0000b\uD800'], 'ab'],
])('%s', (_name, rows, text) => {
  expect(textOf(...rows)).toBe(text);
});

test('a split word does not run into the next cell of a table', () => {
  const cells = [row('Planungsaus-'), { text: 'öffentlich', startsRow: false }];
  expect(joinLines(cells).text).toBe('Planungsaus- öffentlich');
});

test('each line knows its part of the text', () => {
  const { text, lines } = joinLines(['Die P\uFB02ich-', 'ten der', '\uF0B7', 'Stadt'].map(row));
  const parts = lines.map(({ start, end }) => text.slice(start, end));
  expect(parts).toEqual(['Die Pflich', 'ten der', 'Stadt']);
});
