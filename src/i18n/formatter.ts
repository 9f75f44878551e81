import type { TFunction } from 'i18next';
import moment from 'moment';

import { getLocalDate, getLocalTime, type DateTime, type LocalDate } from '@/domain/dates';

import type { formats } from './en/common';

type PatternName = Exclude<keyof typeof formats, 'momentLocale'>;

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats values as they were recorded, never in the phone's current time zone. */
export function createFormatter(t: TFunction) {
  function applyPattern(isoText: string, patternName: PatternName): string {
    const instant = new Date(isoText);
    return moment
      .utc(instant)
      .locale(t('formats.momentLocale'))
      .format(t(`formats.${patternName}`));
  }

  function formatDate(value: LocalDate | DateTime, patternName: PatternName = 'date'): string {
    return applyPattern(getLocalDate(value), patternName);
  }

  function formatTime(dateTime: DateTime): string {
    const time = getLocalTime(dateTime);
    return applyPattern(`1970-01-01T${time}Z`, time < '12:00' ? 'morningTime' : 'afternoonTime');
  }

  /** A range that spans two years shows both, whatever `showsYear` is. */
  function formatDateRange(start: LocalDate, end: LocalDate, { showsYear = true } = {}): string {
    const endPattern = showsYear ? 'date' : 'dayAndMonth';
    const formatEnds = (startName: PatternName, endName: PatternName) =>
      `${formatDate(start, startName)} – ${formatDate(end, endName)}`;

    if (getLocalDate(start) === getLocalDate(end)) return formatDate(start, endPattern);
    if (start.slice(0, 4) !== end.slice(0, 4)) return formatEnds('date', 'date');
    if (start.slice(0, 7) !== end.slice(0, 7)) return formatEnds('dayAndMonth', endPattern);
    return formatEnds(
      'sameMonthRangeStart',
      showsYear ? 'sameMonthRangeEndWithYear' : 'sameMonthRangeEnd',
    );
  }

  function formatNumber(value: number): string {
    return t('common.number', { value });
  }

  return { formatDate, formatTime, formatDateRange, formatNumber };
}
