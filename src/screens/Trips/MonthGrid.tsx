import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScalePressable } from '@/components/ScalePressable';
import { getWeekdayIndex } from '@/domain/months';
import type { CalendarDay } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/todaySlice';
import { LIMITED_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { DayMark } from './DayMark';

const DAYS_PER_WEEK = 7;
/** Below this window width, the grid takes room from the screen's padding for its targets. */
const MIN_PADDED_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2 * spacing.lg;

/** Returns rows from Sunday to Saturday, with undefined for the days of other months. */
function groupByWeek(days: CalendarDay[]): (CalendarDay | undefined)[][] {
  const offset = days[0] ? getWeekdayIndex(days[0].date) : 0;
  return Array.from({ length: Math.ceil((offset + days.length) / DAYS_PER_WEEK) }, (_, week) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, weekday) => days[week * DAYS_PER_WEEK + weekday - offset],
    ),
  );
}

interface MonthGridProps {
  days: CalendarDay[];
  /** Only a day with a trip or a plan can be pressed. */
  onPressDay: (day: CalendarDay) => void;
}

export function MonthGrid({ days, onPressDay }: MonthGridProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const negativeMargin = useWindowDimensions().width < MIN_PADDED_WIDTH ? spacing.md : spacing.xxs;
  const weekdayNames = moment.localeData(t('formats.momentLocale')).weekdaysShort();

  function renderDay(day: CalendarDay | undefined, weekday: number) {
    if (!day) return <View key={weekday} style={styles.cell} />;

    const isToday = day.date === today;
    const label = t(isToday ? 'calendar.todayLabel' : 'calendar.dayLabel', {
      date: formatDate(day.date, 'longDate'),
      kind: t(`calendar.kinds.${day.kind}`),
    });
    const mark = (
      <DayMark kind={day.kind} dayOfMonth={Number(day.date.slice(8))} isToday={isToday} />
    );
    return day.tripIds.length + day.plannedTripIds.length > 0 ? (
      <ScalePressable
        key={weekday}
        aria-label={label}
        onPress={() => onPressDay(day)}
        style={styles.cell}
      >
        {mark}
      </ScalePressable>
    ) : (
      <View key={weekday} accessible aria-label={label} style={styles.cell}>
        {mark}
      </View>
    );
  }

  return (
    <View style={{ marginHorizontal: -negativeMargin }}>
      <View aria-hidden style={styles.week}>
        {weekdayNames.map((name) => (
          <AppText
            key={name}
            variant="labelSmall"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.weekday}
          >
            {name}
          </AppText>
        ))}
      </View>
      {groupByWeek(days).map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
