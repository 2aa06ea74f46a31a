import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type UseInfiniteQueryResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { Box } from '../../../components/Box';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { useThemeTokens } from '../../../theme';

import { QueryStatus } from './QueryStatus';
import { StaleDataNotice } from './StaleDataNotice';

/** Spins only for a pull, not for a refetch in the background. */
function useRefreshControl(refetch: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { colors } = useThemeTokens();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return <RefreshControl refreshing={isRefreshing} onRefresh={refreshList} tintColor={colors.primaryText} />;
}

/** Waits for a running refresh, because `fetchNextPage` would cancel it and keep outdated pages. */
async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

interface QueryListProps<Item> {
  query: UseQueryResult<Item[]> | UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string | number;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  emptyState: ReactNode;
  bottomPadding?: number;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A list of server data with pull to refresh, paging, and its loading, empty, offline and error states. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  header,
  emptyState,
  bottomPadding = 0,
  ref,
}: QueryListProps<Item>): ReactNode {
  const { spacing } = useThemeTokens();
  const queryClient = useQueryClient();
  // The filters and the header around a list have queries of their own.
  const refetch = (): Promise<void> => queryClient.refetchQueries({ type: 'active' });
  const progress = { error: query.error, isFetching: query.isFetching, refetch };
  const pagedQuery = 'hasNextPage' in query && query.hasNextPage ? query : null;
  const refreshControl = useRefreshControl(refetch);

  if (!query.data?.length) {
    return (
      <>
        {query.data && <StaleDataNotice query={progress} />}
        <ScrollBody contentContainerStyle={{ paddingBottom: bottomPadding }} refreshControl={refreshControl}>
          {header}
          {query.data ? emptyState : <QueryStatus query={progress} />}
        </ScrollBody>
      </>
    );
  }

  return (
    <>
      <StaleDataNotice query={progress} />
      <FlashList
        ref={ref}
        tabIndex={0}
        data={query.data}
        keyExtractor={(item) => String(getKey(item))}
        renderItem={({ item }) => <Box paddingBottom="m">{renderItem(item)}</Box>}
        ListHeaderComponent={
          header ? (
            <Box gap="m" paddingBottom="m">
              {header}
            </Box>
          ) : null
        }
        ListFooterComponent={pagedQuery?.isFetchingNextPage ? <Skeleton cardCount={1} /> : null}
        onEndReached={() => {
          if (pagedQuery) void loadNextPage(pagedQuery);
        }}
        refreshControl={refreshControl}
        // Anchoring would scroll a thread that moves to the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.l,
          paddingTop: spacing.xs,
          paddingBottom: bottomPadding,
        }}
      />
    </>
  );
}
