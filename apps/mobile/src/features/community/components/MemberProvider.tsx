import type { MemberSession } from '@leeward/core';
import type { PropsWithChildren, ReactNode } from 'react';

import { MemberContext } from '../hooks/useMember';
import { useProfileRefresh } from '../queries/profile';

export function MemberProvider({
  session,
  children,
}: PropsWithChildren<{ session: MemberSession }>): ReactNode {
  useProfileRefresh(session);
  return <MemberContext value={session}>{children}</MemberContext>;
}
