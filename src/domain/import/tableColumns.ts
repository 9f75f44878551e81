import { countPartialDates, isDateCell } from './dateText';
import { parseDestination } from './destinationText';
import { getHeaderRole, isExplicitReturn, MAX_COLUMN_COUNT, type ColumnRole } from './headerRoles';
import { parseReason } from './reasonText';
import { countDateCells, SAMPLE_ROW_COUNT, type TableRow } from './splitTable';
import type { FileProblem } from './types';

/** The index of each column that the table has. */
export interface TableColumns extends Partial<Record<ColumnRole, number>> {
  departure: number;
  return: number;
}

interface Column {
  index: number;
  header: string;
  role: ColumnRole | undefined;
  /** The sampled cells that are not empty. */
  cells: string[];
}

/** Returns the index of the first row with no date that names two columns, or -1. */
export function findHeaderIndex(rows: TableRow[]): number {
  return rows.slice(0, SAMPLE_ROW_COUNT).findIndex(({ cells, sourceText }) => {
    const roles = new Set(cells.slice(0, MAX_COLUMN_COUNT).map(getHeaderRole));
    roles.delete(undefined);
    return roles.size >= 2 && countDateCells(cells) === 0 && countPartialDates(sourceText) < 2;
  });
}

function hasMatchingMajority({ cells }: Column, isMatch: (cell: string) => boolean): boolean {
  return cells.length > 0 && cells.filter(isMatch).length * 2 >= cells.length;
}

/** The contents decide before the headers, since a "Departure" column can hold city names. */
function findDateColumns(columns: Column[]): [Column, Column] | FileProblem {
  const dateColumns = columns.filter((column) => hasMatchingMajority(column, isDateCell));
  if (dateColumns.length === 0) return { code: 'noDates' };

  const findCandidates = (role: ColumnRole) => {
    const namedColumns = dateColumns.filter((column) => column.role === role);
    const explicitColumns = namedColumns.filter(({ header }) => isExplicitReturn(header));
    if (explicitColumns.length > 0) return explicitColumns;
    if (namedColumns.length > 0) return namedColumns;
    const unnamedColumns = dateColumns.filter((column) => column.role === undefined);
    if (unnamedColumns.length > 0) return unnamedColumns;
    return columns.filter((column) => column.role === role && column.cells.length === 0);
  };
  const [departureColumn] = findCandidates('departure');
  const candidates = new Set([...findCandidates('departure'), ...findCandidates('return')]);
  const returnColumn = findCandidates('return').find((column) => column !== departureColumn);
  return departureColumn && returnColumn && candidates.size === 2
    ? [departureColumn, returnColumn]
    : { code: 'unclearColumns' };
}

/** Assigns the columns from `header`, and from their contents where it says nothing. */
export function findColumns(header: string[], rows: TableRow[]): TableColumns | FileProblem {
  const sampleRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(({ cells }) => countDateCells(cells) > 0);
  const columnCount = Math.max(header.length, ...sampleRows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    index,
    header: header[index] ?? '',
    role: getHeaderRole(header[index] ?? ''),
    cells: sampleRows.map(({ cells }) => cells[index] ?? '').filter(Boolean),
  }));

  const dateColumns = findDateColumns(columns);
  if ('code' in dateColumns) return dateColumns;

  const unusedColumns = new Set(columns.filter((column) => !dateColumns.includes(column)));
  function assignColumn(isMatch: (column: Column) => boolean): number | undefined {
    const column = [...unusedColumns].find(isMatch);
    if (column) unusedColumns.delete(column);
    return column?.index;
  }
  const assignColumnByRole = (role: ColumnRole) => assignColumn((column) => column.role === role);
  const assignColumnByContent = (isMatch: (cell: string) => boolean) =>
    assignColumn((column) => column.role === undefined && hasMatchingMajority(column, isMatch));
  const assignTextColumn = () =>
    header.length === 0 ? assignColumnByContent((cell) => /[a-z]{2}/i.test(cell)) : undefined;

  const country = assignColumnByRole('country');
  const reason =
    assignColumnByRole('reason') ?? assignColumnByContent((cell) => parseReason(cell) !== null);
  const destination =
    country ??
    assignColumnByRole('destination') ??
    assignColumnByContent((cell) => parseDestination(cell, false) !== null) ??
    assignTextColumn();
  return {
    departure: dateColumns[0].index,
    return: dateColumns[1].index,
    departureTime: assignColumnByRole('departureTime'),
    returnTime: assignColumnByRole('returnTime'),
    country,
    destination,
    reason,
    note: assignColumnByRole('note') ?? assignTextColumn(),
  };
}

/** Returns the columns of `header` that are not read and could hold the date of a crossing. */
export function findUnusedIndexes(header: string[], columns: TableColumns): number[] {
  return header.slice(0, MAX_COLUMN_COUNT).flatMap((text, index) => {
    const role = getHeaderRole(text);
    const isTripDate = index === columns.departure || index === columns.return;
    return isTripDate || role === 'administrativeDate' || role === 'note' ? [] : index;
  });
}
