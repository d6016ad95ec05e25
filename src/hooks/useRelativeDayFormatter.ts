import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import type { Timestamp } from '../domain/entities';
import { formatPlainDate, getYear, parsePlainDate } from '../domain/plainDate';
import { useFormatters } from './useFormatters';
import { useToday } from './useToday';

/** Formats a time stamp as `today`, `yesterday`, `8 Jan` or, in another year, `8 Jan 2024`. */
export function useRelativeDayFormatter(): (timestamp: Timestamp) => string {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth } = useFormatters();
  const today = useToday();

  return (timestamp) => {
    const date = formatPlainDate(new Date(timestamp));
    if (date === today) {
      return t('common.today');
    }
    if (differenceInCalendarDays(parsePlainDate(today), parsePlainDate(date)) === 1) {
      return t('common.yesterday');
    }
    return getYear(date) === getYear(today) ? formatDayAndMonth(date) : formatDate(date);
  };
}
