import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ERROR_CODES } from '@margenda/shared/errors.js';
import { de } from './de/index.js';
import { en } from './en/index.js';
import { createFormats } from './formats.js';
import { chooseLanguage, createI18n } from './index.js';

/** Each key of a language, with the placeholders of its text. */
function outline(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [`${prefix}${key} ${(text.match(/{{\w+/g) ?? []).sort()}`]
      : outline(text, `${prefix}${key}.`),
  );
}

function keysInSource() {
  return ['mobile/app', 'mobile/src']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
    )
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/\bt\('([\w.]+)'/g)])
    .map(([, key]) => key);
}

test('German has every English text, with the same placeholders', () => {
  expect(outline(de).sort()).toEqual(outline(en).sort());
});

test('every text that a screen names exists', () => {
  const i18n = createI18n(['en']);
  expect(keysInSource().filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test('every error of the server has a text, but for the conflict that the app settles itself', () => {
  expect(Object.values(ERROR_CODES).filter((code) => !en.errors[code])).toEqual([
    ERROR_CODES.noteConflict,
  ]);
});

test('the app takes the first language of the tablet that it speaks', () => {
  expect(chooseLanguage(['tr-TR', 'de-AT', 'en-GB'])).toBe('de-AT');
});

test('a tablet in another language gets English', () => {
  expect(chooseLanguage(['fr-FR'])).toBe('en');
});

test('a title that looks like a placeholder stays text', () => {
  const query = '<b>{{count}} $t(common.back) $&';
  expect(createI18n(['en']).t('search.nothing.message', { query })).toContain(query);
});

test('sizes are written as the language writes numbers', () => {
  expect(createFormats('de-DE').bytes(12_340_000)).toBe('12,3\u00A0MB');
});
