export interface ChartSize {
  width: number;
  height: number;
}

export interface AxisTick {
  value: number;
  label: string;
}

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The axes of a chart in SVG coordinates. A label's `y` is its baseline. */
export interface AxesLayout {
  plot: PlotArea;
  gridLineYs: number[];
  labels: { text: string; x: number; y: number; anchor: 'start' | 'middle' | 'end' }[];
}

/** Maps `domain` linearly onto `range`. A domain of one value maps to the middle of the range. */
export function createLinearScale(
  [domainStart, domainEnd]: readonly [number, number],
  [rangeStart, rangeEnd]: readonly [number, number],
): (value: number) => number {
  return (value) => {
    const fraction = domainEnd === domainStart ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

/** The distance from the bottom of the plot to the baseline of the x-axis labels. */
export const X_LABEL_OFFSET = 20;
