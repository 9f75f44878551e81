import Papa from 'papaparse';

import { getCountryName } from '../countries';
import { createDateTime, getLocalDate, UNKNOWN_TIME } from '../dates';
import type { DateTime, LocalDate } from '../dates';
import { countDaysAbsent } from '../presence';
import type { Trip, TripReason } from '../records/trip';
import { sortTrips } from '../trips/tripOrder';
import { FORMULA_PATTERN } from './formulaEscape';

const COLUMNS = [
  'departureDate',
  'returnDate',
  'destination',
  'reason',
  'daysAbsent',
  'note',
  'departureTime',
  'returnTime',
] as const;

type Column = (typeof COLUMNS)[number];

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

interface ExportOptions {
  today: LocalDate;
  language: string;
  getHeader: (column: Column) => string;
  getReasonLabel: (reason: TripReason) => string;
}

/** Empty for the placeholder time, which an import restores. */
function formatTime(dateTime: DateTime | null): string {
  if (dateTime === null) return '';
  const [date = '', time = ''] = dateTime.split('T');
  const isUnknown =
    time.startsWith(UNKNOWN_TIME) && dateTime === createDateTime(date, UNKNOWN_TIME);
  return isUnknown ? '' : time;
}

/** Returns `trips` as CSV, oldest first. `parseTravelHistory` reads it back. */
export function formatTripsCsv(trips: readonly Trip[], options: ExportOptions): string {
  const data = sortTrips(trips).map((trip) => {
    const cells: Record<Column, string | number> = {
      departureDate: getLocalDate(trip.departureAt),
      returnDate: getLocalDate(trip.returnAt ?? ''),
      destination: getCountryName(trip.destination, options.language),
      reason: trip.reason === null ? '' : options.getReasonLabel(trip.reason),
      daysAbsent: countDaysAbsent(trip, options.today),
      note: trip.note,
      departureTime: formatTime(trip.departureAt),
      returnTime: formatTime(trip.returnAt),
    };
    return COLUMNS.map((column) => cells[column]);
  });
  const fields = COLUMNS.map((column) => options.getHeader(column));
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
