import { parseTime } from './timeText';
import type { ImportRow, WrittenDate } from './types';

/** From this UTC time on, every Canadian time zone has the UTC date. */
const SAME_DATE_UTC_TIME = '08:00:00Z';
const UTC_MIDNIGHT = '00:00:00Z';

/** The departure or the return of a table row. */
export interface CrossingCells {
  date: WrittenDate | undefined;
  timeText: string;
  /** True if the header of the date or the time column says UTC. */
  hasUtcHeader: boolean;
}

function readTime({ date, timeText, hasUtcHeader }: CrossingCells): string | null {
  const time = parseTime(timeText) ?? date?.time ?? null;
  return hasUtcHeader && time?.length === 'HH:mm:ss'.length ? `${time}Z` : time;
}

function isUtc(time: string | null): time is string {
  return time?.endsWith('Z') ?? false;
}

/** Returns the local times of a row. A UTC time is omitted, since the local zone is unknown. */
export function readTripTimes(
  departure: CrossingCells,
  tripReturn: CrossingCells,
): Pick<ImportRow, 'departureTime' | 'returnTime' | 'utcDate'> {
  const departureTime = readTime(departure);
  const returnTime = readTime(tripReturn);
  // Databases serialize a date that has no time as midnight UTC.
  const isDateOnly = departureTime === UTC_MIDNIGHT && returnTime === UTC_MIDNIGHT;
  const getUncertainDate = ({ date }: CrossingCells, time: string | null) =>
    !isDateOnly && isUtc(time) && time < SAME_DATE_UTC_TIME ? date?.text : undefined;
  return {
    departureTime: isUtc(departureTime) ? null : departureTime,
    returnTime: isUtc(returnTime) ? null : returnTime,
    utcDate: getUncertainDate(departure, departureTime) ?? getUncertainDate(tripReturn, returnTime),
  };
}
