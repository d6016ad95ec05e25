import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';

import type { PlainDate, Timestamp } from '../domain/entities';
import { parsePlainDate } from '../domain/plainDate';
import type { Language } from '../domain/settings';

const DATE_LOCALES = { en: enGB, nl };
const BYTE_UNITS = ['kB', 'MB', 'GB'];

export function createFormatters(language: Language) {
  const locale = DATE_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const formatDate = (date: Date, pattern: string) => format(date, pattern, { locale });

  return {
    /** `15 Jan 2025` */
    formatDate: (date: PlainDate) => formatDate(parsePlainDate(date), 'd MMM yyyy'),
    /** `15 Jan` */
    formatDayAndMonth: (date: PlainDate) => formatDate(parsePlainDate(date), 'd MMM'),
    /** `January 2025` */
    formatMonth: (date: PlainDate) => formatDate(parsePlainDate(date), 'LLLL yyyy'),
    /** `09:32`, in local time */
    formatTime: (timestamp: Timestamp) => formatDate(new Date(timestamp), 'HH:mm'),
    /** `15 Jan 2025, 09:32`, in local time */
    formatDateTime: (timestamp: Timestamp) => formatDate(new Date(timestamp), 'd MMM yyyy, HH:mm'),
    formatNumber: (value: number) => numberFormat.format(value),
    /** `1.2 MB`, in decimal units as the phone's settings show them */
    formatByteCount: (byteCount: number) => {
      const unitIndex = byteCount < 1e6 ? 0 : byteCount < 1e9 ? 1 : 2;
      return `${numberFormat.format(byteCount / 1000 ** (unitIndex + 1))} ${BYTE_UNITS[unitIndex]}`;
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Joins the parts that have a value with a middle dot. */
export function joinDetails(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter((part) => typeof part === 'number' || Boolean(part)).join(' · ');
}

/** Returns `m:ss`, and at least `0:01`. */
export function formatDuration(durationSec: number): string {
  const seconds = Math.max(1, Math.round(durationSec));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
