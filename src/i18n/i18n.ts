import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../model/cue';
import { resources } from './resources';

export const i18n = createInstance().use(initReactI18next);

/** Synchronous, since the strings are bundled. A language other than Korean resolves to English. */
export function initializeI18n(languageTag: string): void {
  void i18n.init({
    resources,
    lng: languageTag,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
}

export function getLanguage(): Language {
  return i18n.resolvedLanguage === 'ko' ? 'ko' : 'en';
}
