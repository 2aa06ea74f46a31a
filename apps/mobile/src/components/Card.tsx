import type { ReactNode } from 'react';

import { Box, type BoxProps } from './Box';
import { PressableBox, type PressableBoxProps } from './PressableBox';

const CARD_STYLE = {
  backgroundColor: 'surface',
  borderColor: 'border',
  borderWidth: 1,
  borderRadius: 'card',
  padding: 'l',
} as const;

export function Card(props: BoxProps): ReactNode {
  return <Box {...CARD_STYLE} {...props} />;
}

export function PressableCard(props: PressableBoxProps): ReactNode {
  return <PressableBox {...CARD_STYLE} {...props} />;
}
