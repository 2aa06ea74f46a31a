import type { ReactNode } from 'react';
import { G, Line, Text } from 'react-native-svg';

import { FONTS, useThemeTokens } from '../../theme';

import type { AxesLayout } from './chartLayout';

export function ChartAxes({ layout: { plot, gridLineYs, labels } }: { layout: AxesLayout }): ReactNode {
  const { colors, textVariants } = useThemeTokens();
  return (
    <G>
      {gridLineYs.map((y) => (
        <Line key={y} x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
      ))}
      {labels.map(({ text, x, y, anchor }) => (
        <Text
          key={`${x},${y}`}
          transform={`translate(${x} ${y})`}
          textAnchor={anchor}
          fill={colors.textMuted}
          fontFamily={FONTS.regular}
          fontSize={textVariants.axis.fontSize}
        >
          {text}
        </Text>
      ))}
    </G>
  );
}
