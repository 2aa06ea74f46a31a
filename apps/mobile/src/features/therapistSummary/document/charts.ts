import { type BarDatum, layOutBarChart } from '../../../components/charts/barChartLayout';
import type { AxesLayout, ChartSize } from '../../../components/charts/chartLayout';
import {
  type ChartPoint,
  layOutLineChart,
  type LineChartData,
} from '../../../components/charts/lineChartLayout';

import { html, type Markup, type MarkupValue } from './markup';

const LINE_CHART_SIZE = { width: 686, height: 210 };
const BAR_CHART_SIZE = { width: 686, height: 140 };

function renderChart(
  { width, height }: ChartSize,
  { plot, gridLineYs, labels }: AxesLayout,
  marks: MarkupValue,
): Markup {
  return html`
    <svg viewBox="0 0 ${width} ${height}">
      ${gridLineYs.map((y) => html`<line x1="${plot.left}" x2="${plot.right}" y1="${y}" y2="${y}" />`)}
      ${labels.map(({ text, x, y, anchor }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`)}
      ${marks}
    </svg>
  `;
}

function renderMarker({ x, y, isHighlighted }: ChartPoint): Markup {
  return isHighlighted
    ? html`<circle class="episode" cx="${x}" cy="${y}" r="3" />`
    : html`<circle cx="${x}" cy="${y}" r="1.6" />`;
}

export function renderLineChart(data: LineChartData): Markup {
  const layout = layOutLineChart(data, LINE_CHART_SIZE);
  return renderChart(LINE_CHART_SIZE, layout, [
    html`<path class="area" d="${layout.areaPath}" />`,
    html`<path class="gap" d="${layout.gapPath}" />`,
    html`<path d="${layout.linePath}" />`,
    layout.markers.map(renderMarker),
  ]);
}

export function renderBarChart(data: readonly BarDatum[]): Markup {
  const layout = layOutBarChart(data, BAR_CHART_SIZE);
  const bars = layout.bars.map(
    ({ x, y, width, height }) =>
      html`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="1.5" />`,
  );
  return renderChart(BAR_CHART_SIZE, layout, bars);
}
