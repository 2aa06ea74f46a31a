import type { DiaryEntry, DiaryEntryFields } from '@leeward/core';

import { useServices, useStores } from '../../../providers/contexts';

/** Returns a function that stores `fields` as a new entry. It rejects when the write fails. */
export function useAddEntry(): (fields: DiaryEntryFields) => Promise<DiaryEntry> {
  const { createId } = useServices();
  const { diary } = useStores();

  return async (fields) => {
    const createdAt = Date.now();
    const entry = { ...fields, id: createId(), createdAt, updatedAt: createdAt };
    await diary.saveEntry(entry);
    return entry;
  };
}
