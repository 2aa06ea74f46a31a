import { type ApiSchemas, flattenPostPages, MAX_PAGE_SIZE, type ThreadReply } from '@leeward/core';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useMember } from '../hooks/useMember';

import { CURSOR_PAGING } from './paging';
import { PERSISTED } from './queryCache';
import { useRefreshThread } from './threads';

type ReplyPages = InfiniteData<ApiSchemas['ReplyPage']>;

function getRepliesKey(userId: string, threadId: number): unknown[] {
  return [userId, 'replies', threadId];
}

function selectReplies({ pages }: ReplyPages): ThreadReply[] {
  return flattenPostPages(pages).sort((first, second) => first.id - second.id);
}

function appendReply(cached: ReplyPages, reply: ThreadReply): ReplyPages {
  const lastPage = cached.pages.at(-1);
  const pages = cached.pages.map((page) =>
    page === lastPage ? { ...page, items: [...page.items, reply] } : page,
  );
  return { ...cached, pages };
}

export function useReplies(threadId: number): UseInfiniteQueryResult<ThreadReply[]> {
  const { api, profile } = useMember();
  return useInfiniteQuery({
    queryKey: getRepliesKey(profile.userId, threadId),
    queryFn: ({ pageParam }) => api.listReplies(threadId, { cursor: pageParam, limit: MAX_PAGE_SIZE }),
    ...CURSOR_PAGING,
    select: selectReplies,
    meta: PERSISTED,
  });
}

export function useCreateReply(
  threadId: number,
): (request: ApiSchemas['CreateReplyRequest']) => Promise<ThreadReply> {
  const queryClient = useQueryClient();
  const { api, profile } = useMember();
  const refreshThread = useRefreshThread();
  const queryKey = getRepliesKey(profile.userId, threadId);

  return async (request) => {
    const reply = await api.createReply(threadId, request);
    const replies = queryClient.setQueryData<ReplyPages>(
      queryKey,
      (cached) => cached && appendReply(cached, reply),
    );
    // While later pages are unloaded, a refetch would drop the new reply from view.
    if (!replies?.pages.at(-1)?.nextCursor) void queryClient.invalidateQueries({ queryKey });
    refreshThread(threadId);
    return reply;
  };
}
