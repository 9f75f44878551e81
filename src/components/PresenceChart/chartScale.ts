import type { ChartData } from './chartData';

export const CHART_HEIGHT = 190;

const TOTAL_AXIS_WIDTH = 38;
const DATE_AXIS_HEIGHT = 22;
/** Keeps strokes and markers at the extremes inside the drawing. */
const INSET = 8;

export type ChartScale = ReturnType<typeof createChartScale>;

/** Maps days and totals to the coordinates of a drawing that is `width` points wide. */
export function createChartScale({ lastDay, minTotal, maxTotal }: ChartData, width: number) {
  const left = TOTAL_AXIS_WIDTH;
  const right = width - INSET / 2;
  const bottom = CHART_HEIGHT - DATE_AXIS_HEIGHT;
  const pointsPerTotal = (bottom - 2 * INSET) / Math.max(1, maxTotal - minTotal);
  return {
    left,
    right,
    bottom,
    toX: (day: number) => left + ((right - left) * day) / lastDay,
    toY: (total: number) => bottom - INSET - (total - minTotal) * pointsPerTotal,
  };
}
