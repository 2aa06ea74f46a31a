import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';

interface StepCountdownProps {
  remainingS: number;
  durationS: number;
}

/** The seconds left in the current step, inside a ring that empties. */
export function StepCountdown({ remainingS, durationS }: StepCountdownProps): ReactNode {
  const { t } = useTranslation('measures');
  const isCompact = useIsCompact();

  return (
    <Box accessible role="timer" aria-label={t('secondsLeft', { count: remainingS })}>
      <ProgressRing fraction={remainingS / durationS} size={isCompact ? 44 : 68} color="info">
        <Text variant={isCompact ? 'cardTitle' : 'heading'} allowFontScaling={false}>
          {remainingS}
        </Text>
      </ProgressRing>
    </Box>
  );
}
