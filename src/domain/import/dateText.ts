import { isValidDate, type LocalDate } from '../dates';
import { parseTime, TIME_SOURCE } from './timeText';
import type { WrittenDate } from './types';

/** The English and French names and abbreviations of each month, with or without accents. */
const MONTH_SOURCES = [
  'jan(?:uary|vier|v)?',
  'feb(?:ruary)?|f[eé]v(?:rier|r)?',
  'mar(?:ch|s)?',
  'apr(?:il)?|avr(?:il)?',
  'ma[iy]',
  'june?|juin',
  'july?|juil(?:let|l)?',
  'aug(?:ust)?|ao[uû]t?',
  'sep(?:tember|tembre|t)?',
  'oct(?:ober|obre)?',
  'nov(?:ember|embre)?',
  'd[eé]c(?:ember|embre)?',
];
const MONTH_PATTERNS = MONTH_SOURCES.map((source) => new RegExp(`^(?:${source})$`, 'i'));

const MONTH = `(?:${MONTH_SOURCES.join('|')})`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th|er)?`;
const WORD_SEPARATOR = String.raw`[\s,./-]{1,3}`;
const SEPARATOR = '[-/.‐‑–]';
const WEEKDAY = String.raw`(?:mon|tue|wed|thu|fri|sat|sun|lun|mar|mer|jeu|ven|sam|dim)[a-z]{0,6}`;

/** Keeps the list item "1 Feb 27, 2024" from being read as February 1, 2027. */
const NO_YEAR_FOLLOWS = String.raw`(?!,?\s\d{4}(?!\d|${SEPARATOR}\d))`;

/**
 * A two-digit year needs the same separator twice, or a comma before it. Otherwise it can be the
 * last day of a range: "March 1-15", "5 Dec-20 Jan", "3/1-15".
 */
const SHORT_YEAR_DATE_SOURCE = [
  ...['[-‐‑–]', '/', '[.]'].map((separator) => String.raw`\d{1,2}${separator}\d{1,2}${separator}`),
  ...['-', '/', String.raw`\s`, ''].map(
    (separator) => `${DAY}${separator}${MONTH}[.]?${separator}`,
  ),
  ...['-', '/'].map((separator) => `${MONTH}[.]?${separator}${DAY}${separator}`),
  String.raw`${MONTH}\.?\s${DAY},\s`,
].join('|');

const DATE_SOURCE = [
  String.raw`\d{4}${SEPARATOR}\d{1,2}${SEPARATOR}\d{1,2}`,
  String.raw`\d{1,2}${SEPARATOR}\d{1,2}${SEPARATOR}\d{4}`,
  String.raw`(?:19|20)\d{2}[01]\d[0-3]\d`,
  String.raw`${DAY}(?:${WORD_SEPARATOR})?${MONTH}(?:${WORD_SEPARATOR})?\d{4}`,
  String.raw`${MONTH}${WORD_SEPARATOR}${DAY}${WORD_SEPARATOR}\d{4}`,
  String.raw`(?:${SHORT_YEAR_DATE_SOURCE})\d{2}${NO_YEAR_FOLLOWS}(?!\s${MONTH}(?!\w|\.?[\s/-]\d))`,
  String.raw`\d{4}[\s/-]${MONTH}\.?[\s/-]${DAY}`,
].join('|');

/** Group 1 is the date and group 2 the time. */
const DATE_TIME_SOURCE =
  String.raw`(?:${WEEKDAY}${WORD_SEPARATOR})?(${DATE_SOURCE})(?!:?\d)` +
  String.raw`(?:(?:T|,?\s{1,2}(?:at |à )?)(${TIME_SOURCE}))?`;

// A leading apostrophe is how a spreadsheet marks a cell as text.
const DATE_CELL_PATTERN = new RegExp(`^'?${DATE_TIME_SOURCE}$`, 'i');
const DATE_SEARCH_PATTERN = new RegExp(String.raw`\b${DATE_TIME_SOURCE}`, 'gi');

/** A month name, two numbers such as `5/12`, `12/2022` or `1-15`, or a spreadsheet serial number. */
const PARTIAL_DATE_PATTERN = new RegExp(
  String.raw`(?:\b|\d)${MONTH}(?![a-zé])|\b\d{1,2}${SEPARATOR}(?:\d{4}|\d{1,2})\b|\b\d{4}${SEPARATOR}(?:0\d|1[0-2])\b|\b[34]\d{4}\b`,
  'gi',
);

/** Two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT = '70';

function createDate(year: string, month: string, day: string): LocalDate | null {
  const century = year.length === 4 ? '' : year < CENTURY_PIVOT ? '20' : '19';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isValidDate(date) ? date : null;
}

function readMonthNameDate(dateText: string, monthName: string): LocalDate | null {
  const month = String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1);
  const [first = '', second = ''] = dateText.match(/\d+/g) ?? [];
  return first.length === 4 ? createDate(first, month, second) : createDate(second, month, first);
}

function toWrittenDate([, text = '', timeText]: RegExpMatchArray): WrittenDate {
  const parsedTime = timeText === undefined ? null : parseTime(timeText);
  const stampTime = parsedTime?.replace(/[+-]00:00$/, 'Z') ?? null;
  // Spreadsheets append midnight to a date that has no time.
  const time = stampTime?.startsWith('00:00:00') && !stampTime.endsWith('Z') ? null : stampTime;
  const createFixedDate = (date: LocalDate | null): WrittenDate => {
    return { text, time, hasShortYear: false, dayFirst: date, monthFirst: date, yearFirst: date };
  };

  const monthName = /[a-zéû]{3,}/i.exec(text)?.[0];
  if (monthName !== undefined) return createFixedDate(readMonthNameDate(text, monthName));

  const [first = '', second = '', third = ''] = text.split(/\D/);
  if (first.length === 8) {
    return createFixedDate(createDate(first.slice(0, 4), first.slice(4, 6), first.slice(6)));
  }
  if (first.length === 4) return createFixedDate(createDate(first, second, third));

  const hasShortYear = third.length === 2;
  return {
    text,
    time,
    hasShortYear,
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
    yearFirst: hasShortYear ? createDate(first, second, third) : null,
  };
}

/** True if the whole of `cell` has the form of a date, even of one such as February 30. */
export function isDateCell(cell: string): boolean {
  return DATE_CELL_PATTERN.test(cell);
}

export function parseDateCell(cell: string): WrittenDate | undefined {
  const match = DATE_CELL_PATTERN.exec(cell);
  return match ? toWrittenDate(match) : undefined;
}

/** Returns the text of each date in `line`, with its weekday and time. */
export function findDateTexts(line: string): string[] {
  return line.match(DATE_SEARCH_PATTERN) ?? [];
}

/** Counts the parts of `line` that look like a date but do not give its day, month and year. */
export function countPartialDates(line: string): number {
  return replaceDates(line, ' ').match(PARTIAL_DATE_PATTERN)?.length ?? 0;
}

export function replaceDates(line: string, replacement: string): string {
  return line.replace(DATE_SEARCH_PATTERN, replacement);
}
