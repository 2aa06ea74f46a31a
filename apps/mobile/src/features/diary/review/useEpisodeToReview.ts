import {
  type DiaryEntry,
  type DiaryEntryKey,
  findEntry,
  findLatestUnreviewedEpisode,
  listRecords,
} from '@leeward/core';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../../providers/contexts';

/**
 * Returns the entry with `entryKey`, or else the latest unreviewed episode. The latter is chosen
 * once, because saving its review would otherwise switch the closing screen to the next episode.
 */
export function useEpisodeToReview(entryKey: DiaryEntryKey | undefined): DiaryEntry | undefined {
  const { status, months } = useStore(useStores().diary);
  const [chosenKey, setChosenKey] = useState<DiaryEntryKey>();
  const key = entryKey ?? chosenKey;
  if (key) return findEntry(months, key);

  const latestEpisode = status === 'loading' ? undefined : findLatestUnreviewedEpisode(listRecords(months));
  if (latestEpisode) setChosenKey(latestEpisode);
  return latestEpisode;
}
