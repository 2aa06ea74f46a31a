import type { PropsWithChildren, ReactNode } from 'react';

export function CommunityProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
