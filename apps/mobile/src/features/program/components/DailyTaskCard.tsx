import type { ReactNode } from 'react';

export function DailyTaskCard(): ReactNode {
  return null;
}
