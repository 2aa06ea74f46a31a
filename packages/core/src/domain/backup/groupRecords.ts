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
