import { layOutBarChart } from './barChartLayout';
import {
  type ChartPoint,
  findNearestPointIndex,
  layOutLineChart,
  type LineChartData,
} from './lineChartLayout';

const SIZE = { width: 300, height: 150 };

function layOutPoints(points: ChartPoint[], xDomain: LineChartData['xDomain'] = [0, 10]) {
  return layOutLineChart({ points, xDomain, yMaximum: 10, xTicks: [], yTicks: [], maxStep: 1 }, SIZE);
}

function layOutValues(values: (number | null)[]) {
  return layOutBarChart(
    values.map((value) => ({ label: 'week', value })),
    SIZE,
  );
}

describe('layOutLineChart', () => {
  test('spaces points by x, not by index', () => {
    const { plot, points } = layOutPoints([0, 1, 10].map((x) => ({ x, y: 5 })));
    expect(points[1]?.x).toBeCloseTo(plot.left + (plot.right - plot.left) / 10);
  });

  test('draws all zeros on the baseline', () => {
    const { plot, points } = layOutPoints([0, 1].map((x) => ({ x, y: 0 })));
    expect(points.map(({ y }) => y)).toEqual([plot.bottom, plot.bottom]);
  });

  test('centres a marker when the domain is a single value', () => {
    const { plot, markers } = layOutPoints([{ x: 3, y: 10 }], [3, 3]);
    expect(markers).toEqual([{ x: (plot.left + plot.right) / 2, y: plot.top }]);
  });

  test('breaks the line at a gap and bridges it with a separate path', () => {
    const { linePath, gapPath } = layOutPoints([0, 1, 5, 6].map((x) => ({ x, y: 5 })));
    expect(linePath.match(/M/g)).toHaveLength(2);
    expect(gapPath.match(/M/g)).toHaveLength(1);
  });

  test('returns empty paths without points', () => {
    expect(layOutPoints([])).toMatchObject({ linePath: '', gapPath: '', areaPath: '', markers: [] });
  });
});

test('findNearestPointIndex picks the closer end of a gap', () => {
  expect(
    findNearestPointIndex(
      [10, 100].map((x) => ({ x, y: 0 })),
      60,
    ),
  ).toBe(1);
});

describe('layOutBarChart', () => {
  test('draws a bar for zero and none for missing data', () => {
    const { bars } = layOutValues([null, 0]);
    expect(bars).toHaveLength(1);
    expect(bars[0]?.height).toBeGreaterThan(0);
  });

  test('thins out the axis labels of a year of weeks', () => {
    const { labels } = layOutValues(Array(53).fill(0));
    expect(labels.filter(({ text }) => text === 'week')).toHaveLength(5);
  });
});
