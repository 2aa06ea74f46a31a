import { createInMemoryStorage } from '@leeward/dev/stand-ins/storage';
import { describe, expect, test } from 'vitest';
import { z } from 'zod/v3';

import { createDocumentStore } from './documentStore';
import { serializeStoredValue, WriteRefusedError } from './storedValue';

function createCounter(storedText?: string) {
  const storage = createInMemoryStorage();
  if (storedText !== undefined) storage.values.set('counter', storedText);
  return {
    storage,
    store: createDocumentStore({ storage, key: 'counter', schema: z.number().int(), defaultValue: 0 }),
  };
}

const increment = (value: number) => value + 1;

test('a key that was never written loads as the default value', async () => {
  const { store } = createCounter();

  await store.load();

  expect(store.getState()).toEqual({ status: 'ready', value: 0 });
});

test('concurrent updates before loading all build on the stored value', async () => {
  const { storage, store } = createCounter(serializeStoredValue(5));

  await Promise.all([store.update(increment), store.update(increment)]);

  expect(storage.values.get('counter')).toBe('{"version":1,"data":7}');
});

test('a failed write rejects and leaves the state unchanged', async () => {
  const { storage, store } = createCounter(serializeStoredValue(5));
  storage.failWrites(() => true);

  await expect(store.update(increment)).rejects.toThrow();

  expect(store.getState().value).toBe(5);
});

test('a value that would fail validation on the next read is not written', async () => {
  const { storage, store } = createCounter();

  await expect(store.update(() => 0.5)).rejects.toThrow();

  expect(storage.values.size).toBe(0);
});

describe('when the read fails', () => {
  test('an update is refused', async () => {
    const { storage, store } = createCounter(serializeStoredValue(5));
    storage.failReads(() => true);

    await expect(store.update(increment)).rejects.toThrow(WriteRefusedError);

    expect(storage.values.get('counter')).toBe(serializeStoredValue(5));
  });

  test('an update succeeds once storage has recovered', async () => {
    const { storage, store } = createCounter(serializeStoredValue(5));
    storage.failReads(() => true);
    await store.load();

    storage.failReads(null);
    await store.update(increment);

    expect(store.getState()).toEqual({ status: 'ready', value: 6 });
  });
});

describe.each([
  ['truncated', '{"version":1,"da'],
  ['empty', ''],
  ['of the wrong type', serializeStoredValue('five')],
  ['from a newer version', '{"version":2,"data":5}'],
])('when the stored text is %s', (_, storedText) => {
  test('an update is refused', async () => {
    const { storage, store } = createCounter(storedText);

    await expect(store.update(increment)).rejects.toThrow(WriteRefusedError);

    expect(storage.values.get('counter')).toBe(storedText);
  });

  test('quarantine keeps the text and frees the key', async () => {
    const { storage, store } = createCounter(storedText);
    await store.load();

    await store.quarantineInvalidData();
    await store.update(increment);

    expect(Object.fromEntries(storage.values)).toEqual({
      'quarantine/counter/0': storedText,
      counter: serializeStoredValue(1),
    });
  });
});
