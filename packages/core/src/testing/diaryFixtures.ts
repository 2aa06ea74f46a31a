import { randomUUID } from 'node:crypto';

import { addDays, type IsoDate, toIsoMonth } from '../domain/dates';
import { type DiaryEntry, type Influence, resolveInfluences } from '../domain/diary';

export function buildEntry(date: IsoDate, fields: Partial<DiaryEntry> = {}): DiaryEntry {
  const createdAt = new Date(`${date}T09:00:00`).getTime();
  return {
    id: randomUUID(),
    date,
    anxietyLevel: 4,
    influenceIds: [],
    note: '',
    episode: false,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export function buildInfluence(label: string, fields: Partial<Influence> = {}): Influence {
  return { id: randomUUID(), label, polarity: 'negative', archived: false, updatedAt: 1, ...fields };
}

export function getDefaultInfluence(englishLabel: string): Influence {
  const influence = resolveInfluences(null, 'en').find(({ label }) => label === englishLabel);
  if (!influence) throw new Error(`No default influence has the label "${englishLabel}".`);
  return influence;
}

/** Returns one entry per item of `fieldsByDay`, going back a day at a time from `endDate`. */
export function buildDailyEntries(endDate: IsoDate, fieldsByDay: Partial<DiaryEntry>[]): DiaryEntry[] {
  return fieldsByDay.map((fields, dayIndex) => buildEntry(addDays(endDate, -dayIndex), fields));
}

/** Returns a day per level: first those with coffee, then those without. */
export function buildCoffeeEntries(
  endDate: IsoDate,
  levelsWith: number[],
  levelsWithout: number[],
): DiaryEntry[] {
  const influenceIds = [getDefaultInfluence('Coffee').id];
  return buildDailyEntries(endDate, [
    ...levelsWith.map((anxietyLevel) => ({ anxietyLevel, influenceIds })),
    ...levelsWithout.map((anxietyLevel) => ({ anxietyLevel })),
  ]);
}

/** Pass "diary/" as `keyPrefix` to get storage keys. */
export function partitionByMonth(
  entries: readonly DiaryEntry[],
  keyPrefix = '',
): Record<string, DiaryEntry[]> {
  const months: Record<string, DiaryEntry[]> = {};
  for (const entry of entries) (months[keyPrefix + toIsoMonth(entry.date)] ??= []).push(entry);
  return months;
}
