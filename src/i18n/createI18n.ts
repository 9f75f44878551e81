// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import 'moment/locale/fr';

import { createInstance, type i18n } from 'i18next';
import moment from 'moment';

import { en } from './en';
import { fr } from './fr';

// Importing a moment locale also makes it the default.
moment.locale('en');

const RESOURCES = { en: { translation: en }, fr: { translation: fr } };

type Language = keyof typeof RESOURCES;

/** Returns the first of `languageCodes` that the app is translated into, or else English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code): code is Language => code in RESOURCES) ?? 'en';
}

export function createI18n(language: Language = 'en'): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return instance;
}
