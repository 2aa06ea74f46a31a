import { memo, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Box } from '../Box';

import { Wave } from './Wave';

const LAYERS = [
  { heightFraction: 1, phase: 0.55, periodMs: 46_000 },
  { heightFraction: 0.74, phase: 0.9, periodMs: 34_000 },
  { heightFraction: 0.48, phase: 0.2, periodMs: 26_000 },
] as const;

const AMPLITUDE_PER_WIDTH = 0.022;

interface WaterProps {
  colors: readonly [string, string, string];
  /** The distance from the parent's top edge to the water line. */
  top?: DimensionValue;
}

/** Three drifting layers along the bottom edge of the parent view. */
export const Water = memo(function Water({ colors, top = 0 }: WaterProps): ReactNode {
  const [size, onLayout] = useLayoutSize();
  return (
    <Box
      aria-hidden
      pointerEvents="none"
      onLayout={onLayout}
      position="absolute"
      left={0}
      right={0}
      bottom={0}
      top={top}
      overflow="hidden"
    >
      {size.width > 0 &&
        LAYERS.map(({ heightFraction, ...motion }, index) => (
          <Wave
            key={index}
            color={colors[index] ?? colors[0]}
            width={size.width}
            height={size.height * heightFraction}
            amplitude={size.width * AMPLITUDE_PER_WIDTH}
            {...motion}
          />
        ))}
    </Box>
  );
});
