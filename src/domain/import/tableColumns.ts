import { isDateCell } from './dateText';
import { parseDestination } from './destinationText';
import { getHeaderRole, MAX_COLUMN_COUNT, type ColumnRole } from './headerRoles';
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
  role: ColumnRole | undefined;
  /** The sampled cells that are not empty. */
  cells: string[];
}

/** Returns the index of the first row with no date that names two columns, or -1. */
export function findHeaderIndex(rows: TableRow[]): number {
  return rows.slice(0, SAMPLE_ROW_COUNT).findIndex(({ cells }) => {
    const roles = new Set(cells.slice(0, MAX_COLUMN_COUNT).map(getHeaderRole));
    roles.delete(undefined);
    return roles.size >= 2 && countDateCells(cells) === 0;
  });
}

function isMostly({ cells }: Column, isMatch: (cell: string) => boolean): boolean {
  return cells.length > 0 && cells.filter(isMatch).length * 2 >= cells.length;
}

/** The contents decide before the headers, since a "Departure" column can hold city names. */
function findDateColumns(columns: Column[]): [Column, Column] | FileProblem {
  const dateColumns = columns.filter((column) => isMostly(column, isDateCell));
  if (dateColumns.length === 0) return { code: 'noDates' };

  const findCandidates = (role: ColumnRole) => {
    const namedColumns = dateColumns.filter((column) => column.role === role);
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
    role: getHeaderRole(header[index] ?? ''),
    cells: sampleRows.map(({ cells }) => cells[index] ?? '').filter(Boolean),
  }));

  const dateColumns = findDateColumns(columns);
  if ('code' in dateColumns) return dateColumns;

  const unusedColumns = new Set(columns.filter((column) => !dateColumns.includes(column)));
  function takeColumn(isMatch: (column: Column) => boolean): number | undefined {
    const column = [...unusedColumns].find(isMatch);
    if (column) unusedColumns.delete(column);
    return column?.index;
  }
  const takeNamed = (role: ColumnRole) => takeColumn((column) => column.role === role);
  const takeUnnamed = (isMatch: (cell: string) => boolean) =>
    takeColumn((column) => column.role === undefined && isMostly(column, isMatch));
  const takeAnyText = () =>
    header.length === 0 ? takeUnnamed((cell) => /[a-z]{2}/i.test(cell)) : undefined;

  const country = takeNamed('country');
  const reason = takeNamed('reason') ?? takeUnnamed((cell) => parseReason(cell) !== null);
  const destination =
    country ??
    takeNamed('destination') ??
    takeUnnamed((cell) => parseDestination(cell, false) !== null) ??
    takeAnyText();
  return {
    departure: dateColumns[0].index,
    return: dateColumns[1].index,
    departureTime: takeNamed('departureTime'),
    returnTime: takeNamed('returnTime'),
    country,
    destination,
    reason,
    note: takeNamed('note') ?? takeAnyText(),
  };
}
