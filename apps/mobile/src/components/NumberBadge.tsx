import type { ReactNode } from 'react';

import { MAX_FONT_SCALE } from '../theme';

import { Box } from './Box';
import { Text } from './Text';

const SIZE = 28;

/** The marker of an item in a numbered list. */
export function NumberBadge({ value }: { value: number }): ReactNode {
  return (
    <Box
      width={SIZE}
      height={SIZE}
      borderRadius="full"
      backgroundColor="controlTint"
      alignItems="center"
      justifyContent="center"
    >
      <Text variant="overline" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {value}
      </Text>
    </Box>
  );
}
