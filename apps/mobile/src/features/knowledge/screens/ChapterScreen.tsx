import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

type Props = StaticScreenProps<{ chapterId: string }>;

export function ChapterScreen(_: Props): ReactNode {
  return null;
}
