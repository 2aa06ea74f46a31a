import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import { type IsoDate, parseIsoDate } from '../domain/dates';
import type { Locale } from '../domain/locale';

const DATE_LOCALES = { en: enGB, de };

const DATE_PATTERNS = {
  /** 8 Jan */
  dayAndMonth: { en: 'd MMM', de: 'd. MMM' },
  /** 8 Jan 2027 */
  medium: { en: 'd MMM yyyy', de: 'd. MMM yyyy' },
  /** Friday 8 January 2027 */
  full: { en: 'EEEE d MMMM yyyy', de: 'EEEE, d. MMMM yyyy' },
  /** Fr */
  weekday: { en: 'cccccc', de: 'cccccc' },
  /** 14:05 */
  time: { en: 'HH:mm', de: 'HH:mm' },
  /** 8 January 2027 at 14:05 */
  dateAndTime: { en: "d MMMM yyyy 'at' HH:mm", de: "d. MMMM yyyy 'um' HH:mm" },
} satisfies Record<string, Record<Locale, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a calendar date, or an instant in the phone's time zone. */
export function formatDate(value: IsoDate | Date, style: DateStyle, locale: Locale): string {
  const instant = typeof value === 'string' ? parseIsoDate(value) : value;
  return format(instant, DATE_PATTERNS[style][locale], { locale: DATE_LOCALES[locale] });
}

export function formatNumber(value: number, locale: Locale, fractionDigits = 0): string {
  return value.toLocaleString(locale, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Formats a duration as `m:ss`. */
export function formatClockDuration(durationS: number): string {
  const seconds = Math.floor(durationS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Rounds a duration to whole minutes, and to at least one. */
export function roundToMinutes(durationS: number): number {
  return Math.max(1, Math.round(durationS / 60));
}
