import moment from 'moment';

/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;

/** A local date and time with its UTC offset, such as `2024-05-01T21:00:00-04:00`. */
export type DateTime = string;

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ssZ';
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DATE_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d[+-]\d{2}:[0-5]\d$/;

/** The time stored for a crossing whose time of day is not known. */
export const UNKNOWN_TIME = '12:00';

/** Returns the date of a `LocalDate` or `DateTime`, without converting it to another time zone. */
export function getLocalDate(value: string): LocalDate {
  return value.slice(0, 10);
}

/** Returns the `HH:mm` time where `dateTime` happened. */
export function getLocalTime(dateTime: DateTime): string {
  return dateTime.slice(11, 16);
}

/** Returns the UTC offset of `dateTime`, such as `-04:00`. */
export function getUtcOffset(dateTime: DateTime): string {
  return dateTime.slice(19);
}

/** Returns the number of days from 1970-01-01 to the local date of a `LocalDate` or `DateTime`. */
export function toDayNumber(value: string): number {
  return Date.parse(getLocalDate(value)) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return getLocalDate(new Date(dayNumber * MS_PER_DAY).toISOString());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Moves `dayNumber` by calendar years. February 29 becomes March 1 in a common year. */
export function addYearsToDayNumber(dayNumber: number, yearCount: number): number {
  const date = new Date(dayNumber * MS_PER_DAY);
  return date.setUTCFullYear(date.getUTCFullYear() + yearCount) / MS_PER_DAY;
}

export function isValidDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  const dayNumber = toDayNumber(text);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function isValidTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isValidDateTime(text: string): boolean {
  return DATE_TIME_PATTERN.test(text) && isValidDate(getLocalDate(text));
}

/** Formats `instant` in the device's time zone. */
export function toDateTime(instant: Date): DateTime {
  return moment(instant).format(DATE_TIME_FORMAT);
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return getLocalDate(toDateTime(instant));
}

/** `utcOffset` defaults to the offset that the device's time zone had at `date` and `time`. */
export function createDateTime(date: LocalDate, time: string, utcOffset?: string): DateTime {
  const localDateTime = `${date}T${time}:00`;
  return localDateTime + (utcOffset ?? moment(new Date(localDateTime)).format('Z'));
}
