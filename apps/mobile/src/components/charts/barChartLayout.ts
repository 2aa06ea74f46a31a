import { type AxesLayout, type ChartSize, createLinearScale, X_LABEL_OFFSET } from './chartLayout';

const MARGIN = { top: 20, bottom: 24 };
const BAR = { maxWidth: 32, minHeight: 2, slotFraction: 0.62 };
const VALUE_LABEL = { minSlotWidth: 12, offset: 6 };
const X_LABEL_WIDTH = 56;

export interface BarDatum {
  label: string;
  /** Null for missing data, which has no bar. Zero has a thin one. */
  value: number | null;
}

export interface BarChartLayout extends AxesLayout {
  bars: { x: number; y: number; width: number; height: number }[];
}

/** Each bar carries its value, so there is no y-axis. Labels that would overlap are left out. */
export function layOutBarChart(data: readonly BarDatum[], { width, height }: ChartSize): BarChartLayout {
  const plot = { left: 0, right: width, top: MARGIN.top, bottom: height - MARGIN.bottom };
  const slotWidth = width / data.length;
  const barWidth = Math.min(BAR.maxWidth, slotWidth * BAR.slotFraction);
  const labelInterval = Math.ceil(X_LABEL_WIDTH / slotWidth);
  const maximum = Math.max(1, ...data.map(({ value }) => value ?? 0));
  const scaleY = createLinearScale([0, maximum], [plot.bottom - BAR.minHeight, plot.top]);
  const slots = data.map((datum, index) => ({
    ...datum,
    x: (index + 0.5) * slotWidth,
    y: scaleY(datum.value ?? 0),
  }));

  const valueLabels = slots
    .filter(({ value }) => slotWidth >= VALUE_LABEL.minSlotWidth || value === maximum)
    .map(({ value, x, y }) => ({ text: String(value ?? '–'), x, y: y - VALUE_LABEL.offset }));
  const firstLabelIndex = Math.floor(labelInterval / 2);
  const xLabels = slots
    .slice(firstLabelIndex, slots.length - firstLabelIndex)
    .filter((_, index) => index % labelInterval === 0)
    .map(({ label, x }) => ({ text: label, x, y: plot.bottom + X_LABEL_OFFSET }));

  return {
    plot,
    gridLineYs: [plot.bottom],
    labels: [...valueLabels, ...xLabels].map((label) => ({ ...label, anchor: 'middle' })),
    bars: slots
      .filter(({ value }) => value !== null)
      .map(({ x, y }) => ({ x: x - barWidth / 2, y, width: barWidth, height: plot.bottom - y })),
  };
}
