import { getWeekFraction, type WeekProgress } from '@leeward/core';
import type { ReactNode } from 'react';

import { Box } from '../../../components/Box';
import { Row } from '../../../components/Row';

interface WeekSegmentsProps {
  weeks: readonly WeekProgress[];
  isOnGradient?: boolean;
}

/** A progress bar with one segment per week. Decorative: the text beside it names the week. */
export function WeekSegments({ weeks, isOnGradient = false }: WeekSegmentsProps): ReactNode {
  return (
    <Row aria-hidden flexGrow={1} minWidth={72} gap="xs">
      {weeks.map((week) => (
        <Box
          key={week.number}
          flex={1}
          height={6}
          borderRadius="full"
          overflow="hidden"
          backgroundColor={isOnGradient ? 'gradientShade' : 'controlTint'}
        >
          <Box
            width={`${getWeekFraction(week) * 100}%`}
            height="100%"
            backgroundColor={isOnGradient ? 'inverse' : 'primaryText'}
          />
        </Box>
      ))}
    </Row>
  );
}
