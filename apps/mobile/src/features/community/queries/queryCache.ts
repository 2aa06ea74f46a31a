import { COMMUNITY_CACHE_FILE } from '@leeward/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { Services } from '../../../services/types';

/** The `meta` of a query that stays readable offline. Chat and moderation data never reach the disk. */
export const PERSISTED = { isPersisted: true };

const MAX_CACHE_AGE_MS = 14 * 86_400_000;
/** A refresh requests every cached page in turn, so one long scroll would otherwise slow each later launch. */
const MAX_PERSISTED_PAGE_COUNT = 3;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always` makes a request fail offline instead of waiting, so that no post is ever queued.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      // A mutation's input can be a password, so it is not retained.
      mutations: { networkMode: 'always', gcTime: 1000 },
    },
  });
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** A query whose last refresh failed is stored with its data and without the failure. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

export function createPersistOptions({
  files,
  deviceInfo,
}: Services): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    buster: deviceInfo.appVersion,
    maxAge: MAX_CACHE_AGE_MS,
    persister: createAsyncStoragePersister({
      serialize: serializeCache,
      storage: {
        getItem: () => files.readText(COMMUNITY_CACHE_FILE),
        setItem: (_key, text) => files.writeText(COMMUNITY_CACHE_FILE, text),
        removeItem: () => files.deleteFile(COMMUNITY_CACHE_FILE),
      },
    }),
    dehydrateOptions: {
      serializeData: truncatePages,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS,
    },
  };
}
