import { normalizeForSearch } from '../text';
import { findDateTexts, parseDateCell, replaceDates } from './dateText';
import { createEmptyRow } from './importRow';
import type { ImportRow, WrittenDate } from './types';

const TYPE_PATTERN = /\b(?:arrival|departure|arriv[eé]e|d[eé]part)\b/gi;
const ROW_NUMBER_PATTERN = /(?:^|\s)(\d{1,5})[\s,;|.]{1,3}$/;

/** Stands for a date in a line, so that its digits are not read as a row number. */
const DATE_PLACEHOLDER = '\0';

export interface I94Record {
  /** The number in the "Row" column, if it was copied. */
  listNumber: number | undefined;
  lineNumber: number;
  sourceText: string;
  date: WrittenDate;
  /** An arrival in the US, which is a departure from Canada. */
  isArrival: boolean;
  /** The normalized text of the record's other cells. Empty if there is none. */
  location: string;
}

interface Line {
  lineNumber: number;
  text: string;
  dates: WrittenDate[];
  types: string[];
}

function readLine(rawText: string, index: number): Line {
  const text = rawText.replace(/[\s"]+/g, ' ').trim();
  const dates = findDateTexts(text).flatMap((dateText) => parseDateCell(dateText) ?? []);
  return { lineNumber: index + 1, text, dates, types: text.match(TYPE_PATTERN) ?? [] };
}

/** Joins a date line with the row number line before it and the type and location lines after it. */
function joinCellLines(lines: Line[]): Line[] {
  const joinedLines: Line[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    const isTypeLine = line.dates.length === 0 && line.text.search(TYPE_PATTERN) === 0;
    const followsDate =
      previous?.types.length === 0 &&
      previous.text.endsWith(previous.dates[0]?.text ?? DATE_PLACEHOLDER);
    const startsWithDate = line.text.startsWith(line.dates[0]?.text ?? DATE_PLACEHOLDER);
    const followsType =
      previous?.dates.length === 1 && previous.text.endsWith(previous.types[0] ?? DATE_PLACEHOLDER);
    // A numeric port code has three digits. Any other number is that of the next row.
    const isLocationLine =
      line.dates.length + line.types.length === 0 && /^(?:\D|\d{3}$)/.test(line.text);
    if (previous && followsType && isLocationLine) {
      previous.text += ` ${line.text}`;
    } else if (previous && followsDate && isTypeLine) {
      previous.text += ` ${line.text}`;
      previous.types = line.types;
    } else if (previous && startsWithDate && /^\d+$/.test(previous.text)) {
      joinedLines[joinedLines.length - 1] = { ...line, text: `${previous.text} ${line.text}` };
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

/** Returns the words of `text` without the type, and without a number too short for a port code. */
function normalizeLocation(text: string): string {
  return normalizeForSearch(text.replace(TYPE_PATTERN, ' '))
    .replace(/(?:\b\d{1,2}\b|[^a-z\d])+/g, ' ')
    .trim();
}

/** Returns no record unless each date of `line` has a type. A PDF copy can be one long line. */
function readRecords({ lineNumber, text, dates, types }: Line): I94Record[] {
  if (dates.length === 0 || dates.length !== types.length) return [];
  const segments = replaceDates(text, DATE_PLACEHOLDER).split(DATE_PLACEHOLDER);
  const isOneRecord = dates.length === 1;
  const isTypeAfterEachDate = () =>
    segments.slice(1).every((segment) => segment.search(TYPE_PATTERN) >= 0);
  if (!isOneRecord && !isTypeAfterEachDate()) return [];

  return dates.map((date, index) => {
    const [textBefore = '', textAfter = ''] = segments.slice(index, index + 2);
    const numberText = ROW_NUMBER_PATTERN.exec(textBefore)?.[1];
    // In a line of several records, the text after a date ends with the next row number.
    const locationText = isOneRecord
      ? `${textBefore.replace(ROW_NUMBER_PATTERN, '')} ${textAfter}`
      : textAfter.replace(/(\w \w{1,20}) \d+ $/, '$1');
    const type = types[index] ?? '';
    return {
      listNumber: numberText === undefined ? undefined : Number(numberText),
      lineNumber,
      sourceText: isOneRecord ? text : `${date.text} ${type}`,
      date,
      isArrival: /^a/i.test(type),
      location: normalizeLocation(locationText),
    };
  });
}

/** Returns undefined for a line with no date and no type, such as a location or a page title. */
function classifyOtherLine({ text, dates, types }: Line): ImportRow['kind'] {
  const [date] = dates;
  if (!date) {
    const isMalformedRecord = types.length === 1 && (/^\d/.test(text) || text === types[0]);
    return isMalformedRecord ? 'unreadableRow' : undefined;
  }
  // A print header has a time, and a date of birth has a label before it.
  const isLabelled = /[a-z]\W*$/i.test(text.slice(0, text.indexOf(date.text)));
  const isHeading = dates.length === 1 && types.length === 0 && (date.time !== null || isLabelled);
  return isHeading ? 'heading' : 'unreadableRow';
}

/** Finds the records of an I-94 travel history, however its cells are separated. */
export function scanI94(rawLines: string[]): { records: I94Record[]; otherRows: ImportRow[] } {
  const records: I94Record[] = [];
  const otherRows: ImportRow[] = [];
  for (const line of joinCellLines(rawLines.map(readLine).filter(({ text }) => text !== ''))) {
    const lineRecords = readRecords(line);
    for (const record of lineRecords) records.push(record);
    const kind = lineRecords.length === 0 ? classifyOtherLine(line) : undefined;
    if (kind) otherRows.push(createEmptyRow(line.lineNumber, line.text, kind));
  }
  return { records, otherRows };
}
