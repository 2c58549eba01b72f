// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Language } from './languages';
import { numberIn } from './numbers';
import { stringsIn, type Strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export const i18n = createInstance();

export const currentLanguage = () => i18n.language as Language;

/** Every number put into a string is written in the language's own digits, so that none can be forgotten. */
const localNumbers: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _, language) => (typeof value === 'number' ? numberIn(language as Language, value) : value),
};

void i18n
  .use(initReactI18next)
  .use(localNumbers)
  .init({
    lng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: stringsIn(language) }])),
    initAsync: false,
    // React sets text as text.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
