import { createInstance } from 'i18next';
import { de } from './de/index.js';
import { en } from './en/index.js';

const RESOURCES = { en: { translation: en }, de: { translation: de } };

/** The first of the tablet's languages that the app speaks, with its region, such as `de-AT`. */
export function chooseLanguage(languageTags) {
  return languageTags.find((tag) => tag.split('-')[0] in RESOURCES) ?? 'en';
}

export function createI18n(languageTags) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: chooseLanguage(languageTags),
    fallbackLng: 'en',
    initAsync: false,
    // React Native shows text as text, so escaping would only garble it.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
