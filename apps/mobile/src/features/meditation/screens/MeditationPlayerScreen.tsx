import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

type Props = StaticScreenProps<{ meditationId: string }>;

export function MeditationPlayerScreen(_: Props): ReactNode {
  return null;
}
