import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { type ColorName, useThemeTokens } from '../../theme';
import { Box } from '../Box';

import { type BarDatum, layOutBarChart } from './barChartLayout';
import { ChartAxes } from './ChartAxes';

interface BarChartProps {
  data: readonly BarDatum[];
  /** The text alternative. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function BarChart({ data, label, color = 'primaryText', height = 132 }: BarChartProps): ReactNode {
  const { colors } = useThemeTokens();
  const [{ width }, onLayout] = useLayoutSize();
  const layout = width > 0 ? layOutBarChart(data, { width, height }) : null;

  return (
    <Box accessible role="img" aria-label={label} height={height} onLayout={onLayout}>
      {layout && (
        <Svg width={width} height={height}>
          <ChartAxes layout={layout} />
          {layout.bars.map((bar) => (
            <Rect key={bar.x} {...bar} rx={Math.min(bar.width / 4, bar.height / 2)} fill={colors[color]} />
          ))}
        </Svg>
      )}
    </Box>
  );
}
