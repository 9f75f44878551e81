import { isDateCell, parseDateCell } from './dateText';
import { parseDestination } from './destinationText';
import { unescapeFormula } from './formulaEscape';
import { createEmptyRow } from './importRow';
import { parseReason } from './reasonText';
import { checkRowMeaning } from './rowMeaning';
import { countDateCells, type TableRow } from './splitTable';
import { findColumns, findHeaderIndex, findUnusedIndexes, type TableColumns } from './tableColumns';
import { isTitleRow } from './titleRow';
import { readTripTimes } from './tripTimes';
import type { DateOrder, FileProblem, HistorySource, ImportRow, WrittenDate } from './types';

/** A row whose dates still depend on the date order. */
interface TableEntry {
  row: ImportRow;
  departure?: WrittenDate;
  return?: WrittenDate;
  /** The row's dates under other headers, which could be the real departure or return. */
  unusedDates?: { header: string; date: WrittenDate }[];
}

interface TableLayout {
  header: string[];
  columns: TableColumns;
  /** The columns with a header that can hold a crossing and are not read. */
  unusedIndexes: number[];
  hasUtcDeparture: boolean;
  hasUtcReturn: boolean;
  getDestination: (text: string) => ImportRow['destination'];
  getReason: (text: string) => ImportRow['reason'];
}

function memoize<Value>(parse: (text: string) => Value): (text: string) => Value {
  const valueByText = new Map<string, Value>();
  return (text) => {
    if (!valueByText.has(text)) valueByText.set(text, parse(text));
    return valueByText.get(text) as Value;
  };
}

function readEntry(tableRow: TableRow, layout: TableLayout): TableEntry {
  const { header, columns, getDestination, getReason } = layout;
  const { rowNumber, cells, sourceText } = tableRow;
  const getCell = (index: number | undefined) => (index === undefined ? '' : (cells[index] ?? ''));
  const departure = parseDateCell(getCell(columns.departure));
  const returnDate = parseDateCell(getCell(columns.return));
  // A further date in a column without a header can belong to a second trip on the same line.
  const hasExtraDate = cells.some(
    (cell, index) =>
      !header[index] && index !== columns.departure && index !== columns.return && isDateCell(cell),
  );
  if ((!departure && !returnDate) || hasExtraDate) {
    return { row: createEmptyRow(rowNumber, sourceText, 'unreadableRow') };
  }

  const row = createEmptyRow(rowNumber, sourceText);
  Object.assign(
    row,
    readTripTimes(
      {
        date: departure,
        timeText: getCell(columns.departureTime),
        hasUtcHeader: layout.hasUtcDeparture,
      },
      {
        date: returnDate,
        timeText: getCell(columns.returnTime),
        hasUtcHeader: layout.hasUtcReturn,
      },
    ),
  );
  row.note = unescapeFormula(getCell(columns.note));
  if (!departure || !returnDate) {
    row.unknownDate = getCell(departure ? columns.return : columns.departure) || undefined;
  }

  const destinationText = getCell(columns.destination);
  if (destinationText !== '') {
    row.destination = getDestination(destinationText);
    if (row.destination === null) row.unknownDestination = destinationText;
  }
  const reasonText = getCell(columns.reason);
  if (reasonText !== '') {
    row.reason = getReason(reasonText);
    if (row.reason === null) row.unknownReason = reasonText;
  }
  const unusedDates = layout.unusedIndexes.flatMap((index) => {
    const date = parseDateCell(getCell(index));
    return date ? { header: header[index] ?? '', date } : [];
  });
  return { row, departure, return: returnDate, unusedDates };
}

function createRow(entry: TableEntry, dateOrder: DateOrder): ImportRow {
  const { row } = entry;
  const invalidDate = [entry.departure, entry.return].find((date) => date?.[dateOrder] === null);
  return {
    ...row,
    departureDate: entry.departure?.[dateOrder] ?? null,
    returnDate: entry.return?.[dateOrder] ?? null,
    unknownDate: row.unknownDate ?? invalidDate?.text,
  };
}

/** A date within the trip, such as a stopover, can't change its length. */
function checkUnusedDates(entries: TableEntry[], dateOrder: DateOrder): FileProblem | undefined {
  for (const entry of entries) {
    const departureDate = entry.departure?.[dateOrder];
    const returnDate = entry.return?.[dateOrder];
    if (!departureDate || !returnDate || returnDate < departureDate) continue;
    for (const { header, date } of entry.unusedDates ?? []) {
      const value = date[dateOrder];
      if (value === null || value < departureDate || value > returnDate) {
        return { code: 'unusedDateColumn', header, rowNumber: entry.row.rowNumber };
      }
    }
  }
  return undefined;
}

function readTitleEntry(tableRow: TableRow): TableEntry {
  const kind = isTitleRow(tableRow) ? 'heading' : 'unreadableRow';
  return { row: createEmptyRow(tableRow.rowNumber, tableRow.sourceText, kind) };
}

/** Reads a table that has one trip in each row. */
export function readTable(rows: TableRow[]): HistorySource | FileProblem {
  const headerIndex = findHeaderIndex(rows);
  const header = rows[headerIndex];
  const firstDataIndex = header
    ? headerIndex + 1
    : rows.findIndex(({ cells }) => countDateCells(cells) > 0);
  if (firstDataIndex < 0) return { code: 'noDates' };

  const isHeader = ({ sourceText }: TableRow) => sourceText === header?.sourceText;
  const dataRows = rows.slice(firstDataIndex).filter((row) => !isHeader(row));
  const titleRows = rows.slice(0, firstDataIndex).filter((row) => !isHeader(row));
  const headerCells = header?.cells ?? [];
  const columns = findColumns(headerCells, dataRows);
  if ('code' in columns) return columns;

  const meaningProblem = checkRowMeaning({ titleRows, header: headerCells, columns, dataRows });
  if (meaningProblem) return meaningProblem;

  const hasUtcHeader = (...indexes: (number | undefined)[]) =>
    indexes.some((index) => /utc|gmt/i.test(headerCells[index ?? -1] ?? ''));
  const layout: TableLayout = {
    header: headerCells,
    columns,
    unusedIndexes: findUnusedIndexes(headerCells, columns),
    hasUtcDeparture: hasUtcHeader(columns.departure, columns.departureTime),
    hasUtcReturn: hasUtcHeader(columns.return, columns.returnTime),
    // A history repeats a few destinations and reasons thousands of times.
    getDestination: memoize((text) => parseDestination(text, columns.country !== undefined)),
    getReason: memoize(parseReason),
  };
  const entries = [
    ...titleRows.map(readTitleEntry),
    ...dataRows.map((row) => readEntry(row, layout)),
  ];
  return {
    format: 'TABLE',
    dates: entries.flatMap((entry) => [entry.departure, entry.return]).filter((date) => !!date),
    createRows: (dateOrder) => entries.map((entry) => createRow(entry, dateOrder)),
    checkLayout: (dateOrder) => checkUnusedDates(entries, dateOrder),
  };
}
