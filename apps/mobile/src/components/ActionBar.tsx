import type { ReactNode } from 'react';

import { Box, type BoxProps } from './Box';

/** Holds a screen's main action at thumb height, below the scrolling body and above the keyboard. */
export function ActionBar(props: BoxProps): ReactNode {
  return <Box gap="s" paddingHorizontal="l" paddingTop="s" paddingBottom="m" {...props} />;
}
