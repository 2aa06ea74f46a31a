import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { MAX_FONT_SCALE } from '../theme';

import { Box } from './Box';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

const SIZE = 40;

interface ProgressMarkerProps {
  number: number;
  isCurrent: boolean;
  isCompleted: boolean;
}

/** Marks one stage of a sequence. Decorative: the row beside it carries the label. */
export function ProgressMarker({ number, isCurrent, isCompleted }: ProgressMarkerProps): ReactNode {
  if (isCompleted) return <IconBadge icon={Check} tone="positive" size={SIZE} />;
  return (
    <Box
      aria-hidden
      width={SIZE}
      height={SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      backgroundColor={isCurrent ? 'primary' : 'controlTint'}
    >
      <Text
        variant="cardTitle"
        color={isCurrent ? 'onPrimary' : 'primaryText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {number}
      </Text>
    </Box>
  );
}
