import { area, curveMonotoneX, line } from 'd3-shape';

import {
  type AxesLayout,
  type AxisTick,
  type ChartSize,
  createLinearScale,
  X_LABEL_OFFSET,
} from './chartLayout';

const MARGIN = { top: 10, right: 8, bottom: 24 };
const Y_LABEL = { characterWidth: 8, gap: 10, baselineOffset: 4 };

export interface ChartPoint {
  x: number;
  y: number;
  isHighlighted?: boolean;
}

export interface LineChartData {
  /** In ascending order of `x`. */
  points: readonly ChartPoint[];
  xDomain: readonly [number, number];
  /** The y-axis starts at 0. */
  yMaximum: number;
  xTicks: readonly AxisTick[];
  yTicks: readonly AxisTick[];
  /** Neighbours farther apart than this have missing data between them. */
  maxStep?: number;
}

export interface LineChartLayout extends AxesLayout {
  /** The data points in SVG coordinates, in their original order. */
  points: ChartPoint[];
  /** The points to draw as dots: the ends of each unbroken run, and highlighted points. */
  markers: ChartPoint[];
  linePath: string;
  /** Bridges missing data, and is drawn dashed. */
  gapPath: string;
  areaPath: string;
}

/** Splits `points` wherever two neighbours are more than `maxStep` apart. */
function splitIntoRuns(points: readonly ChartPoint[], maxStep: number): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  for (const point of points) {
    const currentRun = runs.at(-1);
    const previousPoint = currentRun?.at(-1);
    if (currentRun && previousPoint && point.x - previousPoint.x <= maxStep) currentRun.push(point);
    else runs.push([point]);
  }
  return runs;
}

function getLabelAnchor(value: number, [start, end]: LineChartData['xDomain']): 'start' | 'middle' | 'end' {
  if (start === end) return 'middle';
  if (value === start) return 'start';
  return value === end ? 'end' : 'middle';
}

export function layOutLineChart(data: LineChartData, { width, height }: ChartSize): LineChartLayout {
  const yLabelWidth = Math.max(0, ...data.yTicks.map(({ label }) => label.length)) * Y_LABEL.characterWidth;
  const plot = {
    left: yLabelWidth + Y_LABEL.gap,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };
  const scaleX = createLinearScale(data.xDomain, [plot.left, plot.right]);
  const scaleY = createLinearScale([0, data.yMaximum], [plot.bottom, plot.top]);
  const runs = splitIntoRuns(data.points, data.maxStep ?? Infinity).map((run) =>
    run.map((point) => ({ ...point, x: scaleX(point.x), y: scaleY(point.y) })),
  );
  const gaps = runs.slice(1).map((run, index) => [...(runs[index] ?? []).slice(-1), ...run.slice(0, 1)]);
  // A monotone curve never overshoots the data, so it stays within the axis.
  const createLinePath = line<ChartPoint>(
    ({ x }) => x,
    ({ y }) => y,
  ).curve(curveMonotoneX);
  const createAreaPath = area<ChartPoint>(
    ({ x }) => x,
    plot.bottom,
    ({ y }) => y,
  ).curve(curveMonotoneX);

  return {
    plot,
    gridLineYs: data.yTicks.map(({ value }) => scaleY(value)),
    labels: [
      ...data.yTicks.map(({ value, label }) => ({
        text: label,
        x: yLabelWidth,
        y: scaleY(value) + Y_LABEL.baselineOffset,
        anchor: 'end' as const,
      })),
      ...data.xTicks.map(({ value, label }) => ({
        text: label,
        x: scaleX(value),
        y: plot.bottom + X_LABEL_OFFSET,
        anchor: getLabelAnchor(value, data.xDomain),
      })),
    ],
    points: runs.flat(),
    markers: runs.flatMap((run) =>
      run.filter((point) => point === run[0] || point === run.at(-1) || point.isHighlighted),
    ),
    linePath: runs.map((run) => createLinePath(run)).join(''),
    gapPath: gaps.map((gap) => createLinePath(gap)).join(''),
    areaPath: [...runs, ...gaps].map((segment) => createAreaPath(segment)).join(''),
  };
}

/** Returns the index of the point nearest to `x`, or -1 when `points` is empty. */
export function findNearestPointIndex(points: readonly ChartPoint[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
