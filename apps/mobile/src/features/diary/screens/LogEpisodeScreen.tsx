import type { ReactNode } from 'react';

export function LogEpisodeScreen(): ReactNode {
  return null;
}
