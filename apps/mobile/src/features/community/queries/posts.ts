import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useMember } from '../hooks/useMember';

const MAX_AGE_ON_FOCUS_MS = 60_000;

/** Returns a function that refetches every view of a post. Each member query's key starts with the user's id. */
export function useRefreshPosts(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { profile } = useMember();
  return () => queryClient.invalidateQueries({ queryKey: [profile.userId] });
}

/** For a screen that stays mounted, as a tab does, and would otherwise show old posts on return. */
export function useRefreshPostsOnFocus(): void {
  const queryClient = useQueryClient();
  const { userId } = useMember().profile;
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({
        queryKey: [userId],
        type: 'active',
        fetchStatus: 'idle',
        predicate: (query) => query.isStaleByTime(MAX_AGE_ON_FOCUS_MS),
      });
    }, [queryClient, userId]),
  );
}
