import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, useThemeTokens } from '../theme';

import { Box } from './Box';

const STROKE_WIDTH = 3;

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color: ColorName;
}

/** Decorative: its parent carries the label. Its children are drawn at the centre. */
export function ProgressRing({ fraction, size, color, children }: ProgressRingProps): ReactNode {
  const { colors } = useThemeTokens();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ringStyle = { r: radius, fill: 'none', stroke: colors[color], strokeWidth: STROKE_WIDTH };

  return (
    <Box alignItems="center" justifyContent="center">
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Circle {...ringStyle} opacity={0.2} />
        <Circle
          {...ringStyle}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
          transform="rotate(-90)"
        />
      </Svg>
      <Box position="absolute">{children}</Box>
    </Box>
  );
}
