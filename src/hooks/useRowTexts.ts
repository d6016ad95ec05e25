import { cacheResults } from '../domain/cacheResults';
import type { AssetStatus } from '../domain/entities';
import type { Language } from '../domain/settings';
import { createI18n } from '../i18n/createI18n';
import { useLanguage } from './useFormatters';

const getRowTexts = cacheResults((language: Language) => {
  const { t } = createI18n(language);
  return {
    noRoom: t('common.noRoom'),
    formatStatus: cacheResults((status: AssetStatus) => t(`status.${status}`)),
    formatAssetCount: cacheResults((count: number) => t('common.assetCount', { count })),
    formatOpenCount: cacheResults((count: number) => t('rooms.openCount', { count })),
    formatEvidenceCount: cacheResults((count: number) => t('common.evidenceCount', { count })),
  };
});

/** A search keystroke can replace every row of a list, so the rows share cached translations. */
export function useRowTexts() {
  return getRowTexts(useLanguage());
}
