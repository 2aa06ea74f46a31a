import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { IsoMonth } from '../domain/dates';
import type { RecordsByMonth } from '../domain/recordsByMonth';

import { createDocumentStore, type DocumentStore } from './documentStore';
import type { KeyValueStorage } from './keyValueStorage';
import type { LoadStatus, PersistentState, PersistentStore } from './persistentStore';

export interface MonthlyState<Item> extends PersistentState {
  /** Every month that could be read. It is incomplete unless `status` is `ready`. */
  months: RecordsByMonth<Item>;
}

export interface MonthlyStore<Item> extends PersistentStore<MonthlyState<Item>> {
  /** Reads and writes only `month`, so it never waits for the rest of the history. */
  updateMonth: (month: IsoMonth, transform: (records: readonly Item[]) => readonly Item[]) => Promise<void>;
}

interface MonthlyStoreOptions<Item> {
  storage: KeyValueStorage;
  /** Each month is stored under `<name>/<yyyy-MM>`. */
  name: string;
  recordSchema: z.ZodType<Item, z.ZodTypeDef, unknown>;
}

const STATUS_PRECEDENCE = ['loading', 'unreadable', 'invalid'] as const;

/**
 * Creates a store for a growing history, with one document per month. Android cannot read a value
 * over about 2 MB, and a damaged value then affects one month only.
 */
export function createMonthlyStore<Item>({
  storage,
  name,
  recordSchema,
}: MonthlyStoreOptions<Item>): MonthlyStore<Item> {
  const { setState, ...store } = createStore<MonthlyState<Item>>(() => ({ status: 'loading', months: {} }));
  const keyPrefix = `${name}/`;
  const schema = z.array(recordSchema);
  const partitions = new Map<IsoMonth, DocumentStore<readonly Item[]>>();
  let listingStatus: LoadStatus = 'loading';

  function getPartition(month: IsoMonth): DocumentStore<readonly Item[]> {
    const partition =
      partitions.get(month) ??
      createDocumentStore<readonly Item[]>({ storage, key: keyPrefix + month, schema, defaultValue: [] });
    partitions.set(month, partition);
    return partition;
  }

  function publishState(): void {
    const statuses = new Set([listingStatus]);
    const months: Record<IsoMonth, readonly Item[]> = {};
    for (const [month, partition] of partitions) {
      const { status, value } = partition.getState();
      if (status !== 'loading') statuses.add(status);
      if (value.length > 0) months[month] = value;
    }
    setState({ status: STATUS_PRECEDENCE.find((status) => statuses.has(status)) ?? 'ready', months });
  }

  /** Visits one month at a time, which leaves the JavaScript thread free for touches in between. */
  async function visitPartitions(visit: (partition: PersistentStore) => Promise<void>): Promise<void> {
    try {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const months = new Set([...keys.map((key) => key.slice(keyPrefix.length)), ...partitions.keys()]);
      for (const month of months) await visit(getPartition(month));
      listingStatus = 'ready';
    } finally {
      if (listingStatus === 'loading') listingStatus = 'unreadable';
      publishState();
    }
  }

  return {
    ...store,
    load: () => visitPartitions((partition) => partition.load()).catch(() => undefined),
    updateMonth: (month, transform) => getPartition(month).update(transform).finally(publishState),
    quarantineInvalidData: () => visitPartitions((partition) => partition.quarantineInvalidData()),
    clear: () => visitPartitions((partition) => partition.clear()),
  };
}
