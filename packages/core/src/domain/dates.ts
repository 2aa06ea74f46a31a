import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

/** A calendar date without a time zone, as `yyyy-MM-dd`. */
export type IsoDate = string;

/** A calendar month, as `yyyy-MM`. */
export type IsoMonth = string;

/** Both ends are included. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

const MS_PER_DAY = 86_400_000;
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);

export const isoDateSchema = z.string().date();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().min(0).max(MAX_TIMESTAMP);

/** Returns the calendar date of `instant` in the phone's current time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the phone's current time zone. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

export function toIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** Counts days since 1970-01-01. The arithmetic is in UTC, where every day has 24 hours. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the range of `dayCount` days that ends on `endDate`. */
export function getTrailingRange(endDate: IsoDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}
