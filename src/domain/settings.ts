import type { EvidenceCategory, Timestamp } from './entities';

export const EXPORT_DELIMITERS = [';', ','] as const;
export const LANGUAGES = ['en', 'nl'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type ExportDelimiter = (typeof EXPORT_DELIMITERS)[number];
export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  delimiter: ExportDelimiter;
  disclaimerAccepted: boolean;
  language: Language | 'system';
  appearance: Appearance;
  lastBackupAt: Timestamp | null;
  lastEvidenceCategory: EvidenceCategory;
}

export const DEFAULT_SETTINGS: Settings = {
  delimiter: ';',
  disclaimerAccepted: false,
  language: 'system',
  appearance: 'system',
  lastBackupAt: null,
  lastEvidenceCategory: 'nameplate',
};

/** Returns the first supported language among the phone's languageCodes, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  const isSupported = (code: string): code is Language =>
    LANGUAGES.some((language) => language === code);
  return languageCodes.find(isSupported) ?? 'en';
}
