import moment from 'moment';

import { DATE_TIME_FORMAT, MS_PER_MINUTE, toDateTime, type DateTime } from './dates';

const MAX_OFFSET_MINUTES = 14 * 60;

const NUMERIC_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
} as const;

/** Matches `3/1/2024, 9:41 PM`, and `3/1/2024, 21:41` from an iPhone set to 24-hour time. */
const LOCAL_TIME_PATTERN = /(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)\s*([AP]M)?/;

/** Throws a RangeError if the engine doesn't know `timeZone` or formats it unexpectedly. */
function getOffsetMinutes(instant: Date, timeZone: string): number {
  const text = instant.toLocaleString('en-US', { timeZone, ...NUMERIC_FIELDS });
  const [, month, day, year, hour, minute, meridiem] = LOCAL_TIME_PATTERN.exec(text) ?? [];
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem === 'PM' ? 12 : 0) : Number(hour);
  const localMs = Date.UTC(Number(year), Number(month) - 1, Number(day), hourOfDay, Number(minute));
  const offsetMinutes = localMs / MS_PER_MINUTE - Math.floor(instant.getTime() / MS_PER_MINUTE);
  if (Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES) return offsetMinutes;
  throw new RangeError(`"${text}" is not a local time of ${instant.toISOString()}`);
}

/** Formats `instant` in the IANA zone `timeZone`, or in the engine's zone if that is unknown. */
export function toDateTimeInZone(instant: Date, timeZone: string | null): DateTime {
  if (timeZone === null) return toDateTime(instant);
  try {
    return moment(instant).utcOffset(getOffsetMinutes(instant, timeZone)).format(DATE_TIME_FORMAT);
  } catch {
    return toDateTime(instant);
  }
}
