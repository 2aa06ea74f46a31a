import type { ReactNode } from 'react';

import { Box } from './Box';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={6}
      borderRadius="full"
      backgroundColor="border"
      overflow="hidden"
    >
      <Box width={`${percent}%`} height="100%" borderRadius="full" backgroundColor="primaryText" />
    </Box>
  );
}
