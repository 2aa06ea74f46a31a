import { type DiaryDay, listRecentDiaryDays } from '@leeward/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { Box } from '../../../components/Box';
import { ListCard } from '../../../components/ListCard';
import { SectionHeading } from '../../../components/SectionHeading';
import { useFormatDay } from '../../../hooks/useFormatDay';
import { useStores } from '../../../providers/contexts';
import { useThemeTokens } from '../../../theme';
import { DiaryStorageNotice } from '../components/DiaryStorageNotice';

import { EntryRow } from './EntryRow';

const PAGE_DAY_COUNT = 20;

function DayGroup({ day }: { day: DiaryDay }): ReactNode {
  const formatDay = useFormatDay();
  return (
    <Box gap="s" paddingBottom="m">
      <SectionHeading title={formatDay(day.date, 'full')} />
      <ListCard>
        {/* Index keys let a recycled cell reuse its rows. */}
        {day.entries.map((entry, index) => (
          <EntryRow key={index} entry={entry} />
        ))}
      </ListCard>
    </Box>
  );
}

function renderDay({ item }: { item: DiaryDay }): ReactElement {
  return <DayGroup day={item} />;
}

/** Adds older months as the user scrolls, so the cost of opening it does not grow with the diary. */
export function HistorySection(): ReactNode {
  const { spacing } = useThemeTokens();
  const { months } = useStore(useStores().diary);
  const [minimumDayCount, setMinimumDayCount] = useState(PAGE_DAY_COUNT);
  const days = useMemo(() => listRecentDiaryDays(months, minimumDayCount), [months, minimumDayCount]);

  return (
    <FlashList
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={renderDay}
      onEndReached={() => setMinimumDayCount(days.length + PAGE_DAY_COUNT)}
      onEndReachedThreshold={1}
      // The default would keep a restored newest day out of view, above the first visible one.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={DiaryStorageNotice}
      contentContainerStyle={{ paddingHorizontal: spacing.l }}
    />
  );
}
