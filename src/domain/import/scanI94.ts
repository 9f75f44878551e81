import { findDateTexts, parseDateCell, replaceDates } from './dateText';
import { createEmptyRow } from './importRow';
import type { ImportRow, WrittenDate } from './types';

const TYPE_PATTERN = /\b(?:arrival|departure|arriv[eé]e|d[eé]part)\b/gi;

/** Stands for a date in a line, so that its digits are not read as a row number. */
const DATE_MARK = '\0';

export interface I94Record {
  /** The number in the "Row" column, if it was copied. */
  listNumber: number | undefined;
  lineNumber: number;
  sourceText: string;
  date: WrittenDate;
  /** An arrival in the US, which is a departure from Canada. */
  isArrival: boolean;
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

/** Joins a date line with the type line after it, and with the row number line before it. */
function joinCellLines(lines: Line[]): Line[] {
  const joinedLines: Line[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    const isTypeLine = line.dates.length === 0 && line.text.search(TYPE_PATTERN) === 0;
    const followsDate =
      previous?.types.length === 0 && previous.text.endsWith(previous.dates[0]?.text ?? DATE_MARK);
    const startsWithDate = line.text.startsWith(line.dates[0]?.text ?? DATE_MARK);
    if (previous && followsDate && isTypeLine) {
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

/** Returns no record unless each date of `line` has a type. A PDF copy can be one long line. */
function readRecords({ lineNumber, text, dates, types }: Line): I94Record[] {
  if (dates.length === 0 || dates.length !== types.length) return [];
  const segments = replaceDates(text, DATE_MARK).split(DATE_MARK);
  const isOneRecord = dates.length === 1;
  const isTypeAfterEachDate = () =>
    segments.slice(1).every((segment) => segment.search(TYPE_PATTERN) >= 0);
  if (!isOneRecord && !isTypeAfterEachDate()) return [];

  return dates.map((date, index) => {
    const numberText = /(?:^|\s)(\d{1,5})[\s,;|.]{1,3}$/.exec(segments[index] ?? '')?.[1];
    const type = types[index] ?? '';
    return {
      listNumber: numberText === undefined ? undefined : Number(numberText),
      lineNumber,
      sourceText: isOneRecord ? text : `${date.text} ${type}`,
      date,
      isArrival: /^a/i.test(type),
    };
  });
}

/** Returns undefined for a line with no date and no type, such as a location or a page title. */
function classifyOtherLine({ text, dates, types }: Line): ImportRow['kind'] {
  const [date] = dates;
  if (!date) {
    const isDamagedRecord = types.length === 1 && (/^\d/.test(text) || text === types[0]);
    return isDamagedRecord ? 'unreadableRow' : undefined;
  }
  // A print header has a time, and a date of birth has a label before it.
  const isLabelled = /[a-z]/i.test(text.slice(0, text.indexOf(date.text)));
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
