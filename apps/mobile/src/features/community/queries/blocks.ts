import type { ApiSchemas } from '@leeward/core';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useMember } from '../hooks/useMember';

const RESOURCE_NAME = 'blocks';

export function useBlockedUsers(): UseQueryResult<ApiSchemas['BlockedUser'][]> {
  const { api, profile } = useMember();
  return useQuery({ queryKey: [profile.userId, RESOURCE_NAME], queryFn: api.listBlockedUsers });
}

export function useSetBlocked(): (userId: string, isBlocked: boolean) => Promise<void> {
  const queryClient = useQueryClient();
  const { api, profile } = useMember();
  return async (userId, isBlocked) => {
    await (isBlocked ? api.blockUser(userId) : api.unblockUser(userId));
    // A block changes history without a chat sequence, so cached posts are discarded, not refreshed.
    void queryClient.resetQueries({
      queryKey: [profile.userId],
      predicate: ({ queryKey }) => !queryKey.includes(RESOURCE_NAME),
    });
    await queryClient.invalidateQueries({ queryKey: [profile.userId, RESOURCE_NAME] });
  };
}
