import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

type Props = StaticScreenProps<{ measureId: string; isAcute?: boolean }>;

export function MeasurePracticeScreen(_: Props): ReactNode {
  return null;
}
