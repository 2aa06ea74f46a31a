import { mergeRecords, type VersionedRecord } from '../../domain/backup';
import { type IsoMonth, toIsoMonth } from '../../domain/dates';
import { groupRecords } from '../../domain/records';
import { type DatedRecord, listRecords } from '../../domain/recordsByMonth';
import type { MonthlyStore } from '../monthlyStore';

/** Writes one storage key. */
export type PlannedWrite = () => Promise<void>;

function getRecordMonth({ date }: DatedRecord): IsoMonth {
  return toIsoMonth(date);
}

/** Plans one write per month of `records`. `combine` runs at write time, so a concurrent save is kept. */
export function planMonthlyWrites<Item extends DatedRecord>(
  store: MonthlyStore<Item>,
  records: readonly Item[],
  combine: (stored: readonly Item[], monthRecords: readonly Item[]) => readonly Item[],
): PlannedWrite[] {
  return [...groupRecords(records, getRecordMonth)].map(([month, monthRecords]): PlannedWrite => {
    return () => store.updateMonth(month, (stored) => combine(stored, monthRecords));
  });
}

/** Plans the merge of editable records, whose newer version can belong to another month. */
export function planVersionedWrites<Item extends DatedRecord & VersionedRecord>(
  store: MonthlyStore<Item>,
  incoming: readonly Item[],
): PlannedWrite[] {
  const local = listRecords(store.getState().months);
  const localRecords = new Set(local);
  const changed = mergeRecords(local, incoming).filter((record) => !localRecords.has(record));
  const newMonthsById = new Map(changed.map((record) => [record.id, getRecordMonth(record)]));
  const superseded = local.filter(
    (record) => newMonthsById.has(record.id) && newMonthsById.get(record.id) !== getRecordMonth(record),
  );

  // Removals come last: an interruption leaves two copies of a moved record, never none.
  return [
    ...planMonthlyWrites(store, changed, mergeRecords),
    ...planMonthlyWrites(store, superseded, (stored, copies) =>
      stored.filter((record) => !copies.includes(record)),
    ),
  ];
}
