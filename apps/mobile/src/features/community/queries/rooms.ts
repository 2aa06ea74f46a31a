import type { ApiSchemas } from '@leeward/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '../../../hooks/useSettings';
import { useServices } from '../../../providers/contexts';

import { PERSISTED } from './queryCache';

export function useRooms(): UseQueryResult<ApiSchemas['Room'][]> {
  const { communityApi } = useServices();
  const locale = useLocale();
  return useQuery({
    queryKey: ['rooms', locale],
    queryFn: () => communityApi.listRooms(locale),
    meta: PERSISTED,
  });
}
