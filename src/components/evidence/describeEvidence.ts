import type { TFunction } from 'i18next';

import type { Evidence } from '../../domain/entities';
import { joinDetails } from '../../i18n/formatters';

/** Names evidence for screen readers: `Photo · Nameplate · Supply side`. */
export function describeEvidence(t: TFunction, { kind, category, caption }: Evidence): string {
  const kindLabel = kind === 'photo' ? t('common.photo') : t('common.video');
  return joinDetails([kindLabel, t(`category.${category}`), caption]);
}
