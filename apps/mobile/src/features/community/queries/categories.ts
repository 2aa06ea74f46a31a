import type { ApiSchemas } from '@leeward/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '../../../hooks/useSettings';
import { useServices } from '../../../providers/contexts';

import { PERSISTED } from './queryCache';

export function useCategories(): UseQueryResult<ApiSchemas['Category'][]> {
  const { communityApi } = useServices();
  const locale = useLocale();
  return useQuery({
    queryKey: ['categories', locale],
    queryFn: () => communityApi.listCategories(locale),
    meta: PERSISTED,
  });
}
