import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';

import type { LocalDate } from '@/domain/dates';
import { REQUIRED_DAYS } from '@/domain/presence';
import { useAppTheme } from '@/theme';

import { ChartAxes } from './ChartAxes';
import type { ChartData } from './chartData';
import { CHART_HEIGHT, createChartScale } from './chartScale';

/** The curves differ in width as well as colour. */
export const CURVE_STYLES = {
  withoutPlans: { color: 'outline', strokeWidth: 1.5, markerRadius: 4.5 },
  withPlans: { color: 'primary', strokeWidth: 3, markerRadius: 6.5 },
} as const;

/** Keeps a short plan visible on a chart of several years. */
const MIN_PLAN_WIDTH = 2;

interface ChartPlotProps {
  data: ChartData;
  today: LocalDate;
  width: number;
}

export function ChartPlot({ data, today, width }: ChartPlotProps) {
  const { colors } = useAppTheme();
  const scale = createChartScale(data, width);
  const { bottom, toX, toY } = scale;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {data.plans.map(({ startDay, endDay }, index) => (
        <Rect
          key={index}
          x={toX(startDay)}
          width={Math.max(MIN_PLAN_WIDTH, toX(endDay) - toX(startDay))}
          height={bottom}
          rx={3}
          fill={colors.primaryContainer}
        />
      ))}
      <ChartAxes data={data} scale={scale} today={today} />
      {(['withoutPlans', 'withPlans'] as const).map((name) => {
        const { corners, waitDays } = data[name];
        const { color, strokeWidth, markerRadius } = CURVE_STYLES[name];
        return (
          <G key={name}>
            <Polyline
              points={corners.map(({ day, total }) => `${toX(day)},${toY(total)}`).join(' ')}
              fill="none"
              stroke={colors[color]}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {waitDays !== null && waitDays > 0 && (
              <Circle
                cx={toX(waitDays)}
                cy={toY(REQUIRED_DAYS)}
                r={markerRadius}
                fill={colors[color]}
                stroke={colors.surfaceVariant}
                strokeWidth={2}
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}
