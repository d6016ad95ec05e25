import { cacheResults } from '../../../domain/cacheResults';
import type { AssetStatus, Building, Condition, PlainDate, Room } from '../../../domain/entities';
import type { Survey } from '../../../domain/handover/survey';
import { calculateMonthsOverdue } from '../../../domain/maintenance';
import type { Language } from '../../../domain/settings';
import { createI18n } from '../../../i18n/createI18n';
import { createFormatters } from '../../../i18n/formatters';
import { formatCondition, formatRoom } from '../../../i18n/labels';

/** Translating and formatting are slow without a JIT, so every text used per row is cached. */
export function createReportTexts(survey: Survey, language: Language, today: PlainDate) {
  const { t } = createI18n(language);
  const formatters = createFormatters(language);
  const hasSeveralBuildings = survey.buildings.length > 1;

  return {
    ...formatters,
    t,
    language,
    today,
    hasSeveralBuildings,
    serialNumberLabel: t('report.serialNumber'),
    formatDate: cacheResults(formatters.formatDate),
    formatStatus: cacheResults((status: AssetStatus) => t(`status.${status}`)),
    formatCondition: cacheResults((condition: Condition) => formatCondition(t, condition)),
    formatOverdueTime: cacheResults((dueDate: PlainDate) => {
      const count = calculateMonthsOverdue(dueDate, today);
      return count === 0 ? t('report.underOneMonth') : t('report.monthCount', { count });
    }),
    formatRoom: cacheResults((room: Room | null) =>
      room === null ? t('common.noRoom') : formatRoom(t, room),
    ),
    /** Null when the report covers one building, which the cover names. */
    formatBuilding: (building: Building) => (hasSeveralBuildings ? building.name : null),
  };
}

export type ReportTexts = ReturnType<typeof createReportTexts>;
