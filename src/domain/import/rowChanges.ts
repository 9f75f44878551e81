import { createDateTime, UNKNOWN_TIME, type DateTime, type LocalDate } from '../dates';
import { checkEndDate, type FormProblems } from '../fieldProblem';
import { MAX_NOTE_LENGTH, type Trip } from '../records/trip';
import { checkTripDate } from '../trips/tripRules';
import { createEmptyRow } from './importRow';
import type { ReviewContext } from './reviewImport';
import { hasUtcOffset } from './timeText';
import type { ImportRow } from './types';

/** What the user chose for the rows that give no destination or no reason. */
export type RowDefaults = Pick<Trip, 'destination' | 'reason'>;

interface RowFormValues extends Pick<Trip, 'destination' | 'reason' | 'note'> {
  departureDate: string;
  returnDate: string;
  isOpen: boolean;
}

/** The note keeps an unknown destination or reason, which the user is about to replace. */
function appendToNote(note: string, ...texts: (string | undefined)[]): string {
  return [note, ...texts].filter(Boolean).join(' · ');
}

export function replaceUnknownDestination(row: ImportRow, destination: string): ImportRow {
  if (row.unknownDestination === undefined) return row;
  const note = appendToNote(row.note, row.unknownDestination);
  return { ...row, destination, note, unknownDestination: undefined };
}

export function replaceUnknownReason(row: ImportRow): ImportRow {
  if (row.unknownReason === undefined) return row;
  const note = appendToNote(row.note, row.unknownReason);
  return { ...row, reason: 'OTHER', note, unknownReason: undefined };
}

export function toRowFormValues(row: ImportRow, defaults: RowDefaults): RowFormValues {
  const { unknownDestination, unknownReason } = row;
  return {
    departureDate: row.departureDate ?? '',
    returnDate: row.returnDate ?? '',
    isOpen: row.isOpen ?? false,
    destination: row.destination ?? defaults.destination,
    reason: unknownReason ? 'OTHER' : (row.reason ?? defaults.reason),
    note: appendToNote(row.note, unknownDestination, unknownReason),
  };
}

/** Overlaps are left to the review, which can name the other row. */
export function checkRowForm(values: RowFormValues, context: ReviewContext): FormProblems {
  const { departureDate, returnDate, isOpen } = values;
  const { profile, today } = context;
  return {
    departureDate: checkTripDate(departureDate, profile, today),
    returnDate: isOpen
      ? undefined
      : (checkEndDate(returnDate, departureDate) ?? checkTripDate(returnDate, profile, today)),
  };
}

/** `values` must have passed `checkRowForm`. A time is kept only with its own date. */
export function applyRowForm(row: ImportRow, values: RowFormValues): ImportRow {
  const returnDate = values.isOpen ? null : values.returnDate;
  return {
    ...createEmptyRow(row.rowNumber, row.sourceText),
    ...values,
    returnDate,
    departureTime: values.departureDate === row.departureDate ? row.departureTime : null,
    returnTime: returnDate === row.returnDate ? row.returnTime : null,
    note: values.note.trim(),
  };
}

function toRowDateTime(date: LocalDate, time: string | null): DateTime {
  if (hasUtcOffset(time)) return `${date}T${time}`;
  return createDateTime(date, time?.slice(0, 'HH:mm'.length) ?? UNKNOWN_TIME);
}

/** Throws unless the review gave `row` the status `new`. */
export function createTripFromRow(row: ImportRow, id: string, defaults: RowDefaults): Trip {
  if (row.departureDate === null || row.note.length > MAX_NOTE_LENGTH) {
    throw new Error(`Row ${row.rowNumber} has no departureDate or exceeds MAX_NOTE_LENGTH`);
  }
  return {
    id,
    departureAt: toRowDateTime(row.departureDate, row.departureTime),
    returnAt: row.returnDate === null ? null : toRowDateTime(row.returnDate, row.returnTime),
    destination: row.destination ?? defaults.destination,
    method: 'MANUAL',
    reason: row.reason ?? defaults.reason,
    note: row.note,
  };
}
