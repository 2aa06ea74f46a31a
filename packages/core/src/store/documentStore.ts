import { createStore } from 'zustand/vanilla';

import type { PersistentState, PersistentStore } from './persistentStore';
import {
  quarantineStoredValue,
  readStoredValue,
  type StoredValueOptions,
  WriteRefusedError,
  writeStoredValue,
} from './storedValue';
import { createTaskQueue } from './taskQueue';

export interface DocumentState<Value> extends PersistentState {
  /** The default value unless `status` is `ready`. */
  value: Value;
}

export interface DocumentStore<Value> extends PersistentStore<DocumentState<Value>> {
  /** Changes the state only after the write succeeds. Rejects when the stored value could not be read. */
  update: (transform: (value: Value) => Value) => Promise<void>;
}

/** Creates a store for one small value under one key. */
export function createDocumentStore<Value>(options: StoredValueOptions<Value>): DocumentStore<Value> {
  const { storage, key, defaultValue } = options;
  const { setState, ...store } = createStore<DocumentState<Value>>(() => ({
    status: 'loading',
    value: defaultValue,
  }));
  const enqueue = createTaskQueue();

  async function loadValue(): Promise<void> {
    if (store.getState().status !== 'ready') setState(await readStoredValue(options));
  }

  async function updateValue(transform: (value: Value) => Value): Promise<void> {
    await loadValue();
    const { status, value } = store.getState();
    if (status === 'unreadable' || status === 'invalid') throw new WriteRefusedError(key, status);
    const nextValue = transform(value);
    await writeStoredValue(options, nextValue);
    setState({ value: nextValue });
  }

  async function quarantineValue(): Promise<void> {
    if (store.getState().status !== 'invalid') return;
    await quarantineStoredValue(storage, key);
    await loadValue();
  }

  async function clearValue(): Promise<void> {
    await storage.removeItem(key);
    setState({ status: 'ready', value: defaultValue });
  }

  return {
    ...store,
    load: () => enqueue(loadValue),
    update: (transform) => enqueue(() => updateValue(transform)),
    quarantineInvalidData: () => enqueue(quarantineValue),
    clear: () => enqueue(clearValue),
  };
}
