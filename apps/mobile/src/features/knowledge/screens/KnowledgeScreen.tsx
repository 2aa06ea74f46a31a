import type { ReactNode } from 'react';

export function KnowledgeScreen(): ReactNode {
  return null;
}
