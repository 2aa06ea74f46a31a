import type { ApiSchemas, QueueItem } from '@leeward/core';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useMember } from '../hooks/useMember';

import { CURSOR_PAGING } from './paging';

function selectItems({ pages }: InfiniteData<ApiSchemas['QueuePage']>): QueueItem[] {
  return pages.flatMap(({ items }) => items);
}

export function useModerationQueue(): UseInfiniteQueryResult<QueueItem[]> {
  const { api, profile } = useMember();
  return useInfiniteQuery({
    queryKey: [profile.userId, 'moderationQueue'],
    queryFn: ({ pageParam }) => api.listQueue({ cursor: pageParam }),
    ...CURSOR_PAGING,
    select: selectItems,
  });
}
