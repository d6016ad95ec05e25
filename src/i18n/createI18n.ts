import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/settings';
import { en } from './en';
import { nl } from './nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// The annotation makes a key that is missing in one language a type error.
const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  nl: { translation: nl },
};

/** Returns an instance that is ready to translate. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // React Native renders strings as text, and the report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
