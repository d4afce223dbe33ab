import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

export const system = {
  appVersion: Constants.expoConfig.version,
  languages: () => getLocales().map((locale) => locale.languageTag),
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),
};
