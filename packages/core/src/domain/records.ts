interface Identified {
  id: string;
}

/** Replaces the record with the same id in place, or appends `record`. */
export function upsertRecord<Item extends Identified>(records: readonly Item[], record: Item): Item[] {
  const index = records.findIndex(({ id }) => id === record.id);
  return index === -1 ? [...records, record] : records.with(index, record);
}

export function removeRecord<Item extends Identified>(records: readonly Item[], recordId: string): Item[] {
  return records.filter(({ id }) => id !== recordId);
}

/** Groups `records` by key in one pass, keeping their order. */
export function groupRecords<Item>(
  records: readonly Item[],
  getKey: (record: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}
