// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { zh } from './zh';

export type Language = 'en' | 'zh';

/** Traditional Chinese locales fall back to English, because `zh` is Simplified Chinese. */
export function getSystemLanguage(locale: string): Language {
  return /^zh(?![-_](?:Hant|TW|HK|MO))/i.test(locale) ? 'zh' : 'en';
}

export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    resources: { en, zh },
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Strings are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
}

export function setLanguage(language: Language): void {
  void i18next.changeLanguage(language);
}
