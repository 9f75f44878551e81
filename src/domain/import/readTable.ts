import { findDateTexts, isDateCell, parseDateCell } from './dateText';
import { parseDestination } from './destinationText';
import { unescapeFormula } from './formulaEscape';
import { createEmptyRow } from './importRow';
import { parseReason } from './reasonText';
import { countDateCells, type TableRow } from './splitTable';
import { findColumns, findHeaderIndex, type TableColumns } from './tableColumns';
import { parseTime } from './timeText';
import type { DateOrder, FileProblem, HistorySource, ImportRow, WrittenDate } from './types';

/** A row whose dates still depend on the date order. */
interface TableEntry {
  row: ImportRow;
  departure?: WrittenDate;
  return?: WrittenDate;
}

interface TableLayout {
  header: string[];
  columns: TableColumns;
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
  row.departureTime = parseTime(getCell(columns.departureTime)) ?? departure?.time ?? null;
  row.returnTime = parseTime(getCell(columns.returnTime)) ?? returnDate?.time ?? null;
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
  return { row, departure, return: returnDate };
}

function createRow({ row, ...ends }: TableEntry, dateOrder: DateOrder): ImportRow {
  const invalidDate = [ends.departure, ends.return].find((date) => date?.[dateOrder] === null);
  return {
    ...row,
    departureDate: ends.departure?.[dateOrder] ?? null,
    returnDate: ends.return?.[dateOrder] ?? null,
    unknownDate: row.unknownDate ?? invalidDate?.text,
  };
}

/** A row with two dates above the header can be a trip or a report period, so the user decides. */
function readTitleEntry({ rowNumber, sourceText }: TableRow): TableEntry {
  const kind = findDateTexts(sourceText).length >= 2 ? 'unreadableRow' : 'heading';
  return { row: createEmptyRow(rowNumber, sourceText, kind) };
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

  const layout: TableLayout = {
    header: headerCells,
    columns,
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
  };
}
