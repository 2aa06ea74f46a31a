import type { ApiSchemas, MemberSession } from '@leeward/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useStores } from '../../../providers/contexts';

const PROFILE_STALE_TIME_MS = 30_000;

function getProfileKey(userId: string): string[] {
  return [userId, 'profile'];
}

/** Keeps the stored profile's role and mute current. */
export function useProfileRefresh({ api, profile }: MemberSession): void {
  const { session } = useStores().community;
  useQuery({
    queryKey: getProfileKey(profile.userId),
    queryFn: async ({ signal }) => {
      const currentProfile = await api.getProfile();
      if (!signal.aborted) await session.saveProfile(currentProfile);
      return currentProfile;
    },
    staleTime: PROFILE_STALE_TIME_MS,
  });
}

export function useUpdateProfile({
  api,
  profile,
}: MemberSession): (request: ApiSchemas['UpdateProfileRequest']) => Promise<void> {
  const queryClient = useQueryClient();
  const { session } = useStores().community;
  return async (request) => {
    const updatedProfile = await api.updateProfile(request);
    await queryClient.cancelQueries({ queryKey: getProfileKey(profile.userId) });
    await session.saveProfile(updatedProfile);
  };
}
