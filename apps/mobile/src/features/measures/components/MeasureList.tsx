import type { ReactNode } from 'react';

export function MeasureList(): ReactNode {
  return null;
}
