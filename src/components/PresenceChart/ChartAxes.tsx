import { useTranslation } from 'react-i18next';
import { G, Line, Text } from 'react-native-svg';

import type { LocalDate } from '@/domain/dates';
import { getMonthIndex } from '@/domain/months';
import { REQUIRED_DAYS } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppTheme } from '@/theme';

import { listMonthTicks, type ChartData } from './chartData';
import { CHART_HEIGHT, type ChartScale } from './chartScale';

const FONT_SIZE = 12;
const LABEL_GAP = 6;
const TICK_LENGTH = 4;
/** The room that one date label needs, in points. */
const DATE_LABEL_WIDTH = 42;

interface ChartAxesProps {
  data: ChartData;
  scale: ChartScale;
  today: LocalDate;
}

/** The grid, both axes and the line at `REQUIRED_DAYS`. */
export function ChartAxes({ data, scale, today }: ChartAxesProps) {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const { formatDate, formatNumber } = useFormatter();
  const { left, right, bottom, toX, toY } = scale;

  const label = {
    fontSize: FONT_SIZE,
    fontFamily: fonts.bodySmall.fontFamily,
    fill: colors.onSurfaceVariant,
  };
  const dateLabel = { ...label, y: CHART_HEIGHT - 3, textAnchor: 'middle' } as const;
  const getTotalLabel = (total: number) =>
    ({ ...label, x: left - LABEL_GAP, y: toY(total) + FONT_SIZE / 3, textAnchor: 'end' }) as const;
  const getLine = (y: number) => ({ x1: left, x2: right, y1: y, y2: y });

  const totalTicks = data.totalTicks.filter(
    (total) => Math.abs(toY(total) - toY(REQUIRED_DAYS)) > FONT_SIZE + 2,
  );
  const monthTicks = listMonthTicks(today, data.lastDay, (right - left) / DATE_LABEL_WIDTH).filter(
    ({ day }) => toX(day) >= left + DATE_LABEL_WIDTH && toX(day) <= right - FONT_SIZE,
  );

  return (
    <>
      {totalTicks.map((total) => (
        <G key={total}>
          <Line {...getLine(toY(total))} stroke={colors.outlineVariant} />
          <Text {...getTotalLabel(total)}>{formatNumber(total)}</Text>
        </G>
      ))}
      <Line {...getLine(toY(REQUIRED_DAYS))} stroke={colors.onSurface} strokeDasharray={[3, 4]} />
      <Text
        {...getTotalLabel(REQUIRED_DAYS)}
        fontFamily={fonts.labelSmall.fontFamily}
        fill={colors.onSurface}
      >
        {formatNumber(REQUIRED_DAYS)}
      </Text>
      <Line {...getLine(bottom)} stroke={colors.outline} strokeWidth={0.5} />
      {[{ day: 0 }, ...monthTicks].map(({ day }) => (
        <Line
          key={day}
          x1={toX(day)}
          x2={toX(day)}
          y1={bottom}
          y2={bottom + TICK_LENGTH}
          stroke={colors.outline}
        />
      ))}
      <Text {...dateLabel} x={left}>
        {t('home.today')}
      </Text>
      {monthTicks.map(({ day, date }) => (
        <Text key={day} {...dateLabel} x={toX(day)}>
          {getMonthIndex(date) === 0 ? date.slice(0, 4) : formatDate(date, 'shortMonth')}
        </Text>
      ))}
    </>
  );
}
