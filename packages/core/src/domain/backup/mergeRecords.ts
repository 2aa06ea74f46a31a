import { groupRecords } from '../records';
import { normalizeLabel } from '../text';

export interface VersionedRecord {
  id: string;
  updatedAt: number;
}

export interface LabelledMerge<Item> {
  records: Item[];
  /** Maps the id of each incoming record that was matched by label to the id of its match. */
  replacementIds: ReadonlyMap<string, string>;
}

/** Unites two lists by id. The newer `updatedAt` wins, and `local` wins a tie. */
export function mergeRecords<Item extends VersionedRecord>(
  local: readonly Item[],
  incoming: readonly Item[],
): Item[] {
  const recordsById = new Map<string, Item>();
  for (const record of [...local, ...incoming]) {
    const existing = recordsById.get(record.id);
    if (!existing || record.updatedAt > existing.updatedAt) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/** Applies `updates` to the records with the same ids, except renames to a label that is taken. */
function applyUpdates<Item extends VersionedRecord>(
  local: readonly Item[],
  updates: readonly Item[],
  getLabelKey: (record: Item) => string,
): Item[] {
  const records = mergeRecords(local, updates);
  const localLabelKeys = new Map(local.map((record) => [record.id, getLabelKey(record)]));
  const conflictingRenames = [...groupRecords(records, getLabelKey).values()]
    .filter((group) => group.length > 1)
    .flat()
    .filter((record) => getLabelKey(record) !== localLabelKeys.get(record.id));
  if (conflictingRenames.length === 0) return records;

  // A record that keeps its label can in turn block another rename.
  const remainingUpdates = updates.filter((update) => !conflictingRenames.includes(update));
  return applyUpdates(local, remainingUpdates, getLabelKey);
}

/** Unites two lists whose labels must stay unique. Records match by id first, then by label ignoring case. */
export function mergeLabelledRecords<Item extends VersionedRecord>(
  local: readonly Item[],
  incoming: readonly Item[],
  getLabel: (record: Item) => string,
): LabelledMerge<Item> {
  const getLabelKey = (record: Item): string => normalizeLabel(getLabel(record)).toLowerCase();
  const localIds = new Set(local.map(({ id }) => id));
  const updates = incoming.filter(({ id }) => localIds.has(id));
  const updatedRecords = applyUpdates(local, updates, getLabelKey);

  const idsByLabelKey = new Map(updatedRecords.map((record) => [getLabelKey(record), record.id]));
  const replacementIds = new Map<string, string>();
  const additions: Item[] = [];
  for (const record of incoming.filter(({ id }) => !localIds.has(id))) {
    const id = idsByLabelKey.get(getLabelKey(record)) ?? record.id;
    idsByLabelKey.set(getLabelKey(record), id);
    if (id !== record.id) replacementIds.set(record.id, id);
    additions.push({ ...record, id });
  }
  return { records: mergeRecords(updatedRecords, additions), replacementIds };
}
