import { type ReactNode, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MAX_FONT_SCALE, useThemeTokens } from '../../theme';
import { Box } from '../Box';
import { Row } from '../Row';
import { Text } from '../Text';

import { ChartAxes } from './ChartAxes';
import {
  type ChartPoint,
  findNearestPointIndex,
  layOutLineChart,
  type LineChartData,
  type LineChartLayout,
} from './lineChartLayout';
import { LineSeries } from './LineSeries';

const TOOLTIP = { gap: 12, height: 32 };

interface SelectionProps {
  point: ChartPoint;
  plot: LineChartLayout['plot'];
}

function SelectionCursor({ point, plot }: SelectionProps): ReactNode {
  const { colors } = useThemeTokens();
  const color = point.isHighlighted ? colors.info : colors.primaryText;
  return (
    <G>
      <Line x1={point.x} x2={point.x} y1={point.y} y2={plot.bottom} stroke={color} />
      <Circle cx={point.x} cy={point.y} r={5.5} fill={colors.surface} stroke={color} strokeWidth={3} />
    </G>
  );
}

/** The spacers share the spare width in the ratio of the point's position, so the text never leaves the chart. */
function Tooltip({ point, plot, text }: SelectionProps & { text: string }): ReactNode {
  const topAbovePoint = point.y - TOOLTIP.gap - TOOLTIP.height;
  return (
    <Row
      position="absolute"
      left={0}
      right={0}
      top={topAbovePoint < 0 ? point.y + TOOLTIP.gap : topAbovePoint}
      gap="none"
    >
      <Box flexGrow={point.x} />
      <Box
        flexShrink={1}
        paddingHorizontal="m"
        paddingVertical="xs"
        borderRadius="input"
        backgroundColor="toast"
      >
        <Text variant="overline" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
          {text}
        </Text>
      </Box>
      <Box flexGrow={plot.right - point.x} />
    </Row>
  );
}

interface LineChartProps {
  data: LineChartData;
  /** The text alternative. */
  label: string;
  /** Returns the text shown when the user touches the point at `index`. */
  describePoint?: (index: number) => string | undefined;
  height?: number;
}

export function LineChart({ data, label, describePoint, height = 168 }: LineChartProps): ReactNode {
  const [{ width }, onLayout] = useLayoutSize();
  const [selectedX, setSelectedX] = useState<number>();
  const layout = layOutLineChart(data, { width, height });
  const selectedIndex = data.points.findIndex(({ x }) => x === selectedX);
  const selectedPoint = layout.points[selectedIndex];
  const tooltipText = selectedPoint && describePoint?.(selectedIndex);

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    setSelectedX(data.points[findNearestPointIndex(layout.points, nativeEvent.locationX)]?.x);
  }

  return (
    <Box
      accessible
      role="img"
      aria-label={label}
      height={height}
      onLayout={onLayout}
      onStartShouldSetResponder={() => describePoint !== undefined}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      onResponderTerminate={() => setSelectedX(undefined)}
    >
      {width > 0 && (
        // `locationX` is relative to the touched view, so no child may receive touches.
        <Box pointerEvents="none">
          <Svg width={width} height={height}>
            <ChartAxes layout={layout} />
            {layout.points.length > 0 && <LineSeries layout={layout} />}
            {selectedPoint && <SelectionCursor point={selectedPoint} plot={layout.plot} />}
          </Svg>
          {selectedPoint && tooltipText !== undefined && (
            <Tooltip point={selectedPoint} plot={layout.plot} text={tooltipText} />
          )}
        </Box>
      )}
    </Box>
  );
}
