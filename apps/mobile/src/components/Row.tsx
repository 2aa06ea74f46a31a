import type { ReactNode } from 'react';

import { Box, type BoxProps } from './Box';

export function Row(props: BoxProps): ReactNode {
  return <Box flexDirection="row" alignItems="center" gap="m" {...props} />;
}
