// Hermes has no Intl.PluralRules, which i18next requires.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';

import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatCalendarDate } from '@/utils/dates';
import { formatQuantity } from '@/utils/quantities';

import { en } from './en';
import { es } from './es';

export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];
export type Namespace = keyof typeof en;

/** Returns `languageCode` if the app has that language, and English otherwise. */
export function toSupportedLanguage(languageCode: string | null): Language {
  return languages.find((language) => language === languageCode) ?? 'en';
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    fallbackNS: 'common';
    resources: typeof en;
  }
}

void i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// Formats for API values in texts: `{{available, quantity}}` and `{{expiry_date, date}}`.
i18n.services.formatter?.add('quantity', (value) => formatQuantity(String(value)));
i18n.services.formatter?.add('date', (value) => formatCalendarDate(String(value)));

export { i18n };
