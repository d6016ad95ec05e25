import { useTranslation } from 'react-i18next';

import { type Language, selectLanguage } from '../domain/settings';
import { createFormatters, type Formatters } from '../i18n/formatters';

const FORMATTERS = { en: createFormatters('en'), nl: createFormatters('nl') };

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
