import { type ReactNode, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useThemeTokens } from '../../theme';

import type { LineChartLayout } from './lineChartLayout';

export function LineSeries({ layout }: { layout: LineChartLayout }): ReactNode {
  const { colors } = useThemeTokens();
  const gradientId = useId();
  const lineStyle = { fill: 'none', stroke: colors.primaryText, strokeLinecap: 'round' } as const;

  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={layout.plot.top}
          y2={layout.plot.bottom}
        >
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
      <Path d={layout.gapPath} {...lineStyle} strokeWidth={1.5} strokeDasharray={[1, 5]} />
      <Path d={layout.linePath} {...lineStyle} strokeWidth={2.25} strokeLinejoin="round" />
      {layout.markers.map(({ x, y, isHighlighted }) =>
        isHighlighted ? (
          <Circle key={x} cx={x} cy={y} r={5.5} fill={colors.info} stroke={colors.surface} strokeWidth={2} />
        ) : (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={layout.points.length === 1 ? 4.5 : 2.5}
            fill={colors.primaryText}
          />
        ),
      )}
    </G>
  );
}
