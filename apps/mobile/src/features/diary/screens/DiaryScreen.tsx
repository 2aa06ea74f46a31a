import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

type Props = StaticScreenProps<{ section?: 'today' | 'history' | 'insights' } | undefined>;

export function DiaryScreen(_: Props): ReactNode {
  return null;
}
