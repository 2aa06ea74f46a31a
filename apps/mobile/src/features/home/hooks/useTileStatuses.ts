import { formatPattern, listRecordsInRange, roundToMinutes } from '@leeward/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useContent } from '../../../content/useContent';
import { useFavouriteMeasures } from '../../../hooks/useFavouriteMeasures';
import { useToday } from '../../../hooks/useToday';
import { useStores } from '../../../providers/contexts';

type TileName = 'knowledge' | 'measures' | 'breathing' | 'meditation' | 'diary' | 'community';

export function useTileStatuses(): Record<TileName, string> {
  const { t } = useTranslation('home');
  const stores = useStores();
  const today = useToday();
  const { chapters, measures, meditations } = useContent();
  const favouriteCount = useFavouriteMeasures().length;
  const { readChapters } = useStore(stores.progress).value;
  const { lastUsed } = useStore(stores.breathing).value;
  const hasEntryToday = useStore(
    stores.diary,
    ({ months }) => listRecordsInRange(months, { startDate: today, endDate: today }).length > 0,
  );

  const readCount = chapters.filter(({ id }) =>
    readChapters.some(({ chapterId }) => chapterId === id),
  ).length;
  const minutes = meditations.map(({ durationS }) => roundToMinutes(durationS));

  return {
    knowledge: t('chaptersRead', { count: readCount, total: chapters.length }),
    measures:
      favouriteCount > 0
        ? t('measuresSaved', { count: favouriteCount })
        : t('measuresAvailable', { count: measures.length }),
    breathing: formatPattern(lastUsed),
    meditation:
      minutes.length > 0
        ? t('meditationRange', { shortest: Math.min(...minutes), longest: Math.max(...minutes) })
        : '',
    diary: t(hasEntryToday ? 'loggedToday' : 'logToday'),
    community: t('community'),
  };
}
