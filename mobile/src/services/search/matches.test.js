import fc from 'fast-check';
import { fold } from './fold.js';
import { findLines, snippetOf } from './matches.js';
import { readingsOf } from './terms.js';

const snippetFor = (text, query) => snippetOf({ text }, readingsOf(query)[0]);
const markedIn = (text, query) =>
  snippetFor(text, query)
    .filter((part) => part.isMatch)
    .map((part) => part.text);

test('the mark sits on the word as it is printed, after umlauts and punctuation', () => {
  expect(markedIn('Größe, Höhe … (Süd): die Straße am Fluß', 'strasse')).toEqual(['Straße']);
});

test('only the searched part of a compound word is marked', () => {
  expect(markedIn('Die Hundesteuersatzung gilt.', 'satzung')).toEqual(['satzung']);
});

test('every word of the query is marked', () => {
  expect(markedIn('Müller eröffnet ein Café', 'cafe mueller')).toEqual(['Müller', 'Café']);
});

test('words that overlap are marked once', () => {
  expect(markedIn('Radwegenetz', 'radweg wegenetz')).toEqual(['Radwegenetz']);
});

test('a snippet of a long page is cut between words around the match', () => {
  const filler = 'lorem ipsum '.repeat(100);
  const snippet = snippetFor(`${filler}footbridge ${filler}`, 'footbridge')
    .map((part) => part.text)
    .join('');
  expect(snippet).toMatch(/^… ((lorem|ipsum) ){5,15}footbridge ((lorem|ipsum) ){5,25}…$/);
});

test('a phrase is marked where it stands, and its words are not marked elsewhere', () => {
  const text = 'Oder die Brücke? Die Kosten der Brücke steigen.';
  expect(markedIn(text, 'kosten der bruecke')).toEqual(['Kosten der Brücke']);
});

describe('a little word of the query', () => {
  const opening = 'The clerk opened the meeting. '.repeat(10);
  const text = `${opening}A footbridge is planned.`;

  test('does not draw the snippet away', () => {
    expect(markedIn(text, 'the footbridge')).toContain('footbridge');
  });

  test('marks no line by itself', () => {
    const lines = [
      { start: 0, end: opening.length },
      { start: opening.length, end: text.length },
    ];
    expect(findLines({ text, lines }, 'the footbridge')).toEqual([lines[1]]);
  });
});

test('a word that is split across two lines marks both', () => {
  const lines = [
    { start: 0, end: 9 },
    { start: 9, end: 20 },
    { start: 21, end: 27 },
  ];
  expect(findLines({ text: 'Die Hundesteuer gilt weiter', lines }, 'hundesteuer')).toEqual(
    lines.slice(0, 2),
  );
});

test('whatever surrounds a word, its mark covers exactly that word', () => {
  const noise = fc.string({
    unit: fc.constantFrom(...'aßÜé\u0308\u00adﬁ ,–\n(İ😀…½'),
    maxLength: 30,
  });
  fc.assert(
    fc.property(noise, noise, (before, after) => {
      expect(markedIn(`${before} Köln ${after}`, 'koeln').map(fold)).toEqual(['koeln']);
    }),
    { seed: 1 },
  );
});
