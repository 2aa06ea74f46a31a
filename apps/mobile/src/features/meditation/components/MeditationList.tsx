import type { ReactNode } from 'react';

export function MeditationList(): ReactNode {
  return null;
}
