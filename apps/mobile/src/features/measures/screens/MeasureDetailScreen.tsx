import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

type Props = StaticScreenProps<{ measureId: string }>;

export function MeasureDetailScreen(_: Props): ReactNode {
  return null;
}
