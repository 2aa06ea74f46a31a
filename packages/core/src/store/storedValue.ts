import { z } from 'zod/v3';

import type { KeyValueStorage } from './keyValueStorage';

export const STORE_FORMAT_VERSION = 1;

/** `unreadable`: the storage call failed and may succeed later. `invalid`: the stored text does not parse. */
export type ReadFailure = 'unreadable' | 'invalid';

export type ReadResult<Value> = { status: 'ready'; value: Value } | { status: ReadFailure };

export interface StoredValueOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>;
  /** The value of a key that has never been written. */
  defaultValue: Value;
}

const envelopeSchema = z.object({ version: z.literal(STORE_FORMAT_VERSION), data: z.unknown() });

export function serializeStoredValue(data: unknown): string {
  return JSON.stringify({ version: STORE_FORMAT_VERSION, data });
}

export async function readStoredValue<Value>({
  storage,
  key,
  schema,
  defaultValue,
}: StoredValueOptions<Value>): Promise<ReadResult<Value>> {
  let text: string | null;
  try {
    text = await storage.getItem(key);
  } catch {
    return { status: 'unreadable' };
  }
  if (text === null) return { status: 'ready', value: defaultValue };

  try {
    return { status: 'ready', value: schema.parse(envelopeSchema.parse(JSON.parse(text)).data) };
  } catch {
    return { status: 'invalid' };
  }
}

/** Validates `value` first, so that the app never stores what it could not read back. */
export async function writeStoredValue<Value>(
  { storage, key, schema }: StoredValueOptions<Value>,
  value: Value,
): Promise<void> {
  await storage.setItem(key, serializeStoredValue(schema.parse(value)));
}

/** Moves the text under `key` to an unused quarantine key, which frees `key` and discards nothing. */
export async function quarantineStoredValue(storage: KeyValueStorage, key: string): Promise<void> {
  const text = await storage.getItem(key);
  if (text === null) return;
  const keyPrefix = `quarantine/${key}/`;
  const earlierKeys = (await storage.getAllKeys()).filter((candidate) => candidate.startsWith(keyPrefix));
  await storage.setItem(`${keyPrefix}${earlierKeys.length}`, text);
  await storage.removeItem(key);
}

export class WriteRefusedError extends Error {
  constructor(key: string, failure: ReadFailure) {
    super(`Refused to overwrite key "${key}": its stored value is ${failure}.`);
  }
}
