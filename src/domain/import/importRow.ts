import { MAX_NOTE_LENGTH } from '../records/trip';
import { hasUtcOffset } from './timeText';
import type { ImportRow, RowProblem } from './types';

export function createEmptyRow(
  rowNumber: number,
  sourceText: string,
  kind?: ImportRow['kind'],
): ImportRow {
  return {
    rowNumber,
    sourceText,
    kind,
    departureDate: null,
    returnDate: null,
    departureTime: null,
    returnTime: null,
    destination: null,
    reason: null,
    note: '',
  };
}

/** Across time zones, a return can have an earlier local date and still be the later instant. */
export function isReversed(row: ImportRow): boolean {
  const { departureDate, departureTime, returnDate, returnTime } = row;
  if (departureDate === null || returnDate === null || returnDate >= departureDate) return false;
  if (!hasUtcOffset(departureTime) || !hasUtcOffset(returnTime)) return true;
  return (
    Date.parse(`${returnDate}T${returnTime}`) < Date.parse(`${departureDate}T${departureTime}`)
  );
}

/** Returns why `row` does not give the dates of a trip. */
export function checkRowDates(row: ImportRow): RowProblem | undefined {
  if (row.kind === 'duplicateRow') return { code: 'duplicateRow' };
  if (row.kind !== undefined) return { code: 'unreadableRow' };
  if (row.unknownDate !== undefined) return { code: 'unknownDate', value: row.unknownDate };
  if (row.utcDate !== undefined) return { code: 'utcDate', value: row.utcDate };
  if (row.departureDate === null) return { code: 'missingDeparture' };
  if (row.returnDate === null && !row.isOpen) return { code: 'missingReturn' };
  return isReversed(row) ? { code: 'returnBeforeDeparture' } : undefined;
}

/** Returns why the destination, reason or note of `row` can't be saved. */
export function checkRowDetails(row: ImportRow): RowProblem | undefined {
  const { unknownDestination, unknownReason, note } = row;
  if (unknownDestination !== undefined) {
    return { code: 'unknownDestination', value: unknownDestination };
  }
  if (unknownReason !== undefined) return { code: 'unknownReason', value: unknownReason };
  return note.length > MAX_NOTE_LENGTH ? { code: 'noteTooLong' } : undefined;
}
