import { createInMemoryStorage } from '@leeward/dev/stand-ins/storage';
import { expect, test, vi } from 'vitest';
import { z } from 'zod/v3';

import { createMonthlyStore } from './monthlyStore';
import { serializeStoredValue } from './storedValue';

function createHistory() {
  const storage = createInMemoryStorage();
  storage.values.set('history/2026-12', serializeStoredValue(['december']));
  storage.values.set('history/2027-01', serializeStoredValue(['january']));
  storage.values.set('other/2027-01', serializeStoredValue(['unrelated']));
  return { storage, store: createMonthlyStore({ storage, name: 'history', recordSchema: z.string() }) };
}

const appendRecord = (records: readonly string[]) => [...records, 'new'];

test('loads every month under its own name', async () => {
  const { store } = createHistory();

  await store.load();

  expect(store.getState()).toEqual({
    status: 'ready',
    months: { '2026-12': ['december'], '2027-01': ['january'] },
  });
});

test('an update reads only its own month', async () => {
  const { storage, store } = createHistory();
  const getItem = vi.spyOn(storage, 'getItem');

  await store.updateMonth('2027-01', appendRecord);

  expect(getItem.mock.calls).toEqual([['history/2027-01']]);
});

test('an update does not mark a partly loaded history as ready', async () => {
  const { store } = createHistory();

  await store.updateMonth('2027-01', appendRecord);

  expect(store.getState().status).toBe('loading');
});

test('an update during loading is kept', async () => {
  const { store } = createHistory();

  await Promise.all([store.load(), store.updateMonth('2027-01', appendRecord)]);

  expect(store.getState().months['2027-01']).toEqual(['january', 'new']);
});

test('one invalid month is reported and leaves the others readable', async () => {
  const { storage, store } = createHistory();
  storage.values.set('history/2026-12', '{');

  await store.load();

  expect(store.getState()).toEqual({ status: 'invalid', months: { '2027-01': ['january'] } });
});

test('a failure to list the keys is not treated as an empty history', async () => {
  const { storage, store } = createHistory();
  vi.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Injected failure.'));

  await store.load();

  expect(store.getState().status).toBe('unreadable');
});

test('loading again recovers a month whose read had failed', async () => {
  const { storage, store } = createHistory();
  storage.failReads((key) => key.endsWith('2026-12'));
  await store.load();

  storage.failReads(null);
  await store.load();

  expect(store.getState()).toMatchObject({ status: 'ready', months: { '2026-12': ['december'] } });
});

test('clear deletes every month and no other key', async () => {
  const { storage, store } = createHistory();

  await store.clear();

  expect([...storage.values.keys()]).toEqual(['other/2027-01']);
});
