import type { LocalDate } from '../dates';
import { sortTrips } from '../trips/tripOrder';
import { inferDateOrder } from './dateOrder';
import { findDateTexts } from './dateText';
import { isTripTableHeader } from './headerRoles';
import { checkRowDates, checkRowDetails, isReversed } from './importRow';
import { checkContent, checkLines, MAX_ROW_COUNT } from './inputLimits';
import { readI94 } from './readI94';
import { readTable } from './readTable';
import { scanI94 } from './scanI94';
import { SAMPLE_ROW_COUNT, splitTable } from './splitTable';
import type {
  DateOrder,
  DateOrderQuestion,
  FileProblem,
  HistorySource,
  ImportRow,
  RowProblem,
} from './types';

type ParsedTrip = ImportRow & { departureDate: LocalDate; returnDate: LocalDate };

export interface TravelHistory {
  /** The rows with both dates, oldest first. One with an unknown detail also has a problem. */
  trips: ParsedTrip[];
  /** One problem of the whole text, or the problems of its rows. */
  problems: (FileProblem | DateOrderQuestion | (RowProblem & { row: ImportRow }))[];
  /** Every row for the review, oldest first. Empty if the whole text has a problem. */
  rows: ImportRow[];
  format?: HistorySource['format'];
}

/** A line with two dates is a trip of a table, unless each date has its own I-94 type. */
function isI94(sampleLines: string[]): boolean {
  // A note in a table can also contain the word "arrival".
  if (isTripTableHeader(sampleLines[0] ?? '')) return false;
  const { records, otherRows } = scanI94(sampleLines);
  const datePairRows = otherRows.filter(({ sourceText }) => findDateTexts(sourceText).length >= 2);
  return records.length > datePairRows.length;
}

function readSource(rawText: string): HistorySource | FileProblem {
  const text = rawText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const lines = text.split('\n', MAX_ROW_COUNT + 3);
  const limitProblem = checkLines(lines);
  if (limitProblem) return limitProblem;

  const sampleLines = lines.filter((line) => /[^\s,;]/.test(line)).slice(0, SAMPLE_ROW_COUNT);
  if (isI94(sampleLines)) return readI94(lines);
  const tableRows = splitTable(text, sampleLines);
  return 'code' in tableRows ? tableRows : readTable(tableRows);
}

/** Such a table can list stays in Canada, so swapping its columns could invert the history. */
function hasReversedColumns(rows: ImportRow[]): boolean {
  const isForward = ({ departureDate, returnDate }: ImportRow) =>
    departureDate !== null && returnDate !== null && departureDate < returnDate;
  return !rows.some(isForward) && rows.filter(isReversed).length > 1;
}

function sortRows(rows: ImportRow[]): ImportRow[] {
  const datedRows = rows.map((row) => ({
    row,
    departureAt: (row.departureDate ?? row.returnDate ?? '') + (row.departureTime ?? ''),
    returnAt: row.returnDate,
  }));
  return sortTrips(datedRows).map(({ row }) => row);
}

function createRefusal(problem: FileProblem | DateOrderQuestion): TravelHistory {
  return { trips: [], problems: [problem], rows: [] };
}

/** Reads an I-94 travel history or a table of trips. `dateOrder` answers a `DateOrderQuestion`. */
export function parseTravelHistory(
  text: string,
  options: { dateOrder?: DateOrder } = {},
): TravelHistory {
  const source = checkContent(text) ?? readSource(text);
  if ('code' in source) return createRefusal(source);
  const dateOrder = options.dateOrder ?? inferDateOrder(source);
  if (typeof dateOrder !== 'string') return createRefusal(dateOrder);
  const rows = sortRows(source.createRows(dateOrder));
  if (hasReversedColumns(rows)) return createRefusal({ code: 'reversedColumns' });
  const layoutProblem = source.checkLayout?.(dateOrder);
  if (layoutProblem) return createRefusal(layoutProblem);

  const history: TravelHistory = { trips: [], problems: [], rows, format: source.format };
  for (const row of rows) {
    if (row.kind === 'heading') continue;
    const dateProblem = checkRowDates(row);
    if (!dateProblem) history.trips.push(row as ParsedTrip);
    const problem = dateProblem ?? checkRowDetails(row);
    if (problem) history.problems.push({ ...problem, row });
  }
  return history;
}
