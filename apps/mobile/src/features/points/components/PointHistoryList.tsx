import type { PointSummary } from '@leeward/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../../providers/contexts';
import { useThemeTokens } from '../../../theme';
import { listPointDays } from '../pointHistory';

import { PointDayCard } from './PointDayCard';
import { PointOverview } from './PointOverview';

/** Adds one month at a time as the user scrolls, so that opening it costs the same however long the history is. */
export function PointHistoryList({ summary }: { summary: PointSummary }): ReactNode {
  const { spacing } = useThemeTokens();
  const { months } = useStore(useStores().points);
  const [monthCount, setMonthCount] = useState(1);
  const days = useMemo(() => listPointDays(months, monthCount), [months, monthCount]);

  return (
    <FlashList
      tabIndex={0}
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <PointDayCard day={item} />}
      ListHeaderComponent={<PointOverview summary={summary} />}
      contentContainerStyle={{ paddingHorizontal: spacing.l, paddingBottom: spacing.l }}
      onEndReachedThreshold={1}
      onEndReached={() => setMonthCount(Math.min(monthCount + 1, Object.keys(months).length))}
    />
  );
}
