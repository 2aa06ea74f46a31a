import { z } from 'zod/v3';

import { type Influence, influenceSchema } from '../../domain/diary';
import { createDocumentStore, type DocumentStore } from '../documentStore';
import type { KeyValueStorage } from '../keyValueStorage';

/** The value is null until the user first changes the default influences. */
export type InfluencesStore = DocumentStore<Influence[] | null>;

export function createInfluencesStore(storage: KeyValueStorage): InfluencesStore {
  return createDocumentStore({
    storage,
    key: 'influences',
    schema: z.array(influenceSchema).nullable(),
    defaultValue: null,
  });
}
