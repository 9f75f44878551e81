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
const YEAR = String.raw`(?:\d{4}|\d{2})`;
const GAP = String.raw`[\s,./-]{1,3}`;
const SEPARATOR = '[-/.‐‑–]';
const WEEKDAY = String.raw`(?:mon|tue|wed|thu|fri|sat|sun|lun|mar|mer|jeu|ven|sam|dim)[a-z]{0,6}`;

/** Keeps the list item "1 Feb 27, 2024" from being read as February 1, 2027. */
const NO_YEAR_FOLLOWS = String.raw`(?!,?\s\d{4}(?!\d|${SEPARATOR}\d))`;

const DATE_SOURCE = [
  String.raw`\d{4}${SEPARATOR}\d{1,2}${SEPARATOR}\d{1,2}`,
  String.raw`\d{1,2}${SEPARATOR}\d{1,2}${SEPARATOR}${YEAR}`,
  String.raw`(?:19|20)\d{2}[01]\d[0-3]\d`,
  String.raw`${DAY}(?:${GAP})?${MONTH}(?:${GAP})?\d{4}`,
  String.raw`${DAY}[\s/-]?${MONTH}\.?[\s/-]?\d{2}${NO_YEAR_FOLLOWS}`,
  `${MONTH}${GAP}${DAY}${GAP}${YEAR}`,
  String.raw`\d{4}[\s/-]${MONTH}\.?[\s/-]${DAY}`,
].join('|');

/** Group 1 is the date and group 2 the time. */
const DATE_TIME_SOURCE =
  String.raw`(?:${WEEKDAY}${GAP})?(${DATE_SOURCE})(?!:?\d)` +
  String.raw`(?:(?:T|,?\s{1,2}(?:at |à )?)(${TIME_SOURCE}))?`;

// A leading apostrophe is how a spreadsheet marks a cell as text.
const DATE_CELL_PATTERN = new RegExp(`^'?${DATE_TIME_SOURCE}$`, 'i');
const DATE_SEARCH_PATTERN = new RegExp(String.raw`\b${DATE_TIME_SOURCE}`, 'gi');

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
  // Spreadsheets append midnight to a date that has no time.
  const time = parsedTime?.startsWith('00:00:00') ? null : parsedTime;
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

export function replaceDates(line: string, replacement: string): string {
  return line.replace(DATE_SEARCH_PATTERN, replacement);
}
