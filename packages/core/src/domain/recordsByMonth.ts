import { type DateRange, type IsoDate, type IsoMonth, toIsoMonth } from './dates';

export interface DatedRecord {
  date: IsoDate;
}

/** A month's array keeps its identity until that month changes. */
export type RecordsByMonth<Item> = Readonly<Record<IsoMonth, readonly Item[]>>;

/** Returns each month's records, newest month first. */
export function listPartitions<Item>(months: RecordsByMonth<Item>): (readonly Item[])[] {
  return Object.entries(months)
    .sort(([first], [second]) => (first < second ? 1 : -1))
    .map(([, records]) => records);
}

export function listRecords<Item>(months: RecordsByMonth<Item>): Item[] {
  return Object.values(months).flat();
}

/** Visits only the months that overlap the range. The result is in no particular order. */
export function listRecordsInRange<Item extends DatedRecord>(
  months: RecordsByMonth<Item>,
  { startDate, endDate }: DateRange,
): Item[] {
  return Object.entries(months)
    .filter(([month]) => month >= toIsoMonth(startDate) && month <= toIsoMonth(endDate))
    .flatMap(([, records]) => records.filter(({ date }) => date >= startDate && date <= endDate));
}

/** Caches `derive` per month, so that a write recomputes one month however long the history is. */
export function memoizeByPartition<Item, Result extends object>(
  derive: (records: readonly Item[]) => Result,
): (records: readonly Item[]) => Result {
  const results = new WeakMap<readonly Item[], Result>();
  return (records) => {
    const result = results.get(records) ?? derive(records);
    results.set(records, result);
    return result;
  };
}
