import { useQueryClient } from '@tanstack/react-query';

import { useMember } from '../hooks/useMember';

/** Returns a function that refetches every view of a post. Each member query's key starts with the user's id. */
export function useRefreshPosts(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { profile } = useMember();
  return () => queryClient.invalidateQueries({ queryKey: [profile.userId] });
}
