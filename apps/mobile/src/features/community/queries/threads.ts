import {
  type ApiSchemas,
  createThreadPreview,
  flattenPostPages,
  type Thread,
  type ThreadSummary,
} from '@leeward/core';
import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMember } from '../hooks/useMember';

import { CURSOR_PAGING } from './paging';
import { PERSISTED } from './queryCache';

type ThreadPages = InfiniteData<ApiSchemas['ThreadPage']>;

function getThreadListsKey(userId: string): string[] {
  return [userId, 'threads'];
}

function getThreadKey(userId: string, threadId: number): unknown[] {
  return [userId, 'thread', threadId];
}

function selectThreads({ pages }: ThreadPages): ThreadSummary[] {
  return flattenPostPages(pages);
}

/** Erases a removed thread from every cached list and detail, so that its text cannot be read offline. */
function eraseRemovedThread(queryClient: QueryClient, userId: string, thread: Thread | ThreadSummary): void {
  if (!thread.hidden) return;
  const erasedThread = { ...thread, body: null, excerpt: null };
  const isOutdated = ({ id, hidden }: Thread | ThreadSummary): boolean => id === thread.id && !hidden;

  queryClient.setQueryData<Thread>(getThreadKey(userId, thread.id), (cached) =>
    cached && isOutdated(cached) ? erasedThread : undefined,
  );
  queryClient.setQueriesData<ThreadPages>({ queryKey: getThreadListsKey(userId) }, (cached) => {
    if (!cached || !selectThreads(cached).some(isOutdated)) return undefined;
    const pages = cached.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (isOutdated(item) ? erasedThread : item)),
    }));
    return { ...cached, pages };
  });
}

export function useThreads(categoryId: string | undefined): UseInfiniteQueryResult<ThreadSummary[]> {
  const { api, profile } = useMember();
  return useInfiniteQuery({
    queryKey: [...getThreadListsKey(profile.userId), { categoryId }],
    queryFn: async ({ pageParam, client }) => {
      const page = await api.listThreads({ categoryId, cursor: pageParam });
      page.items.forEach((thread) => eraseRemovedThread(client, profile.userId, thread));
      return page;
    },
    ...CURSOR_PAGING,
    select: selectThreads,
    meta: PERSISTED,
  });
}

/** `thread` falls back to a list's excerpt, so that it shows at once and offline. */
export function useThread(threadId: number): { thread: Thread | undefined; query: UseQueryResult<Thread> } {
  const queryClient = useQueryClient();
  const { api, profile } = useMember();
  const query = useQuery({
    queryKey: getThreadKey(profile.userId, threadId),
    queryFn: async () => {
      const thread = await api.getThread(threadId);
      eraseRemovedThread(queryClient, profile.userId, thread);
      return thread;
    },
    meta: PERSISTED,
  });
  if (query.data) return { thread: query.data, query };

  const summary = queryClient
    .getQueriesData<ThreadPages>({ queryKey: getThreadListsKey(profile.userId) })
    .flatMap(([, cached]) => (cached ? selectThreads(cached) : []))
    .find(({ id }) => id === threadId);
  return { thread: summary && createThreadPreview(summary), query };
}

export function useRefreshThread(): (threadId: number) => void {
  const queryClient = useQueryClient();
  const { userId } = useMember().profile;
  return (threadId) => {
    void queryClient.invalidateQueries({ queryKey: getThreadListsKey(userId) });
    void queryClient.invalidateQueries({ queryKey: getThreadKey(userId, threadId) });
  };
}

export function useCreateThread(): (request: ApiSchemas['CreateThreadRequest']) => Promise<Thread> {
  const queryClient = useQueryClient();
  const { api, profile } = useMember();
  const refreshThread = useRefreshThread();
  return async (request) => {
    const thread = await api.createThread(request);
    queryClient.setQueryData(getThreadKey(profile.userId, thread.id), thread);
    refreshThread(thread.id);
    return thread;
  };
}
