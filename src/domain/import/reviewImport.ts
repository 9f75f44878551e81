import { getLocalDate, type LocalDate } from '../dates';
import type { FieldProblem } from '../fieldProblem';
import type { TripDates } from '../presence';
import type { Profile } from '../records/profile';
import type { Trip } from '../records/trip';
import { findOverlappingPairs } from '../trips/overlap';
import { getEndDate, sortTrips } from '../trips/tripOrder';
import { checkTripDate } from '../trips/tripRules';
import { checkRowDates, checkRowDetails } from './importRow';
import type { ImportRow, RowProblem } from './types';

export interface ReviewedRow {
  /** The index in the rows that were reviewed. */
  index: number;
  row: ImportRow;
  /** Only `new` rows are saved. A `beforeStatus` trip ended before any day that can count. */
  status: 'problem' | 'new' | 'duplicate' | 'beforeStatus' | 'skipped' | 'heading';
  rowProblem?: RowProblem;
  /** A date outside the profile's range, or an overlap with a stored trip. */
  tripProblem?: FieldProblem;
  overlappingRow?: ImportRow;
}

export interface ReviewContext {
  trips: readonly Trip[];
  profile: Pick<Profile, 'prStartDate' | 'temporaryStartDate'>;
  today: LocalDate;
}

type Candidate = TripDates & { reviewedRow: ReviewedRow };

/** `row` must have a departure date. */
export function toTripDates(row: ImportRow): TripDates {
  return { departureAt: row.departureDate ?? '', returnAt: row.returnDate };
}

function getDatesKey(trip: TripDates): string {
  return getLocalDate(trip.departureAt) + getEndDate(trip);
}

/**
 * Returns a test to call once for each row. Several trips can start and end on one date, so each
 * stored same-day trip matches one row. Any other pair of dates can occur only once.
 */
function createDuplicateTest(trips: readonly Trip[]): (row: ImportRow) => boolean {
  const countByKey = new Map<string, number>();
  for (const key of trips.map(getDatesKey)) countByKey.set(key, (countByKey.get(key) ?? 0) + 1);

  return (row) => {
    const key = getDatesKey(toTripDates(row));
    const count = countByKey.get(key) ?? 0;
    if (row.departureDate === row.returnDate) countByKey.set(key, count - 1);
    else if (row.returnDate !== null) countByKey.set(key, 1);
    return count > 0;
  };
}

function reviewRow(
  row: ImportRow,
  { profile, today }: ReviewContext,
  isDuplicate: (row: ImportRow) => boolean,
): Omit<ReviewedRow, 'index' | 'row'> {
  if (row.isSkipped) return { status: 'skipped' };
  if (row.kind === 'heading') return { status: 'heading' };
  if (row.kind === 'duplicateRow') return { status: 'duplicate' };

  const dateProblem = checkRowDates(row);
  const hasReadableDates = !dateProblem || dateProblem.code === 'missingReturn';
  if (hasReadableDates && isDuplicate(row)) return { status: 'duplicate' };

  const returnProblem = row.returnDate ? checkTripDate(row.returnDate, profile, today) : undefined;
  const endsBeforeStatus = returnProblem !== undefined && 'date' in returnProblem;
  if (endsBeforeStatus && (!dateProblem || dateProblem.code === 'missingDeparture')) {
    return { status: 'beforeStatus', tripProblem: returnProblem };
  }
  if (dateProblem) return { status: 'problem', rowProblem: dateProblem };

  const tripProblem = checkTripDate(row.departureDate ?? '', profile, today) ?? returnProblem;
  if (tripProblem) return { status: 'problem', tripProblem };
  const rowProblem = checkRowDetails(row);
  return rowProblem ? { status: 'problem', rowProblem } : { status: 'new' };
}

function markOverlap(candidate: Candidate | Trip, other: Candidate | Trip): void {
  if (!('reviewedRow' in candidate)) return;
  const { reviewedRow, returnAt } = candidate;
  reviewedRow.status = 'problem';
  if ('reviewedRow' in other) reviewedRow.overlappingRow = other.reviewedRow.row;
  else
    reviewedRow.tripProblem = { code: returnAt ? 'tripOverlap' : 'openTripOverlap', trip: other };
}

/** Checks `rows` against the profile, the stored trips and each other. Keeps their order. */
export function reviewImport(rows: readonly ImportRow[], context: ReviewContext): ReviewedRow[] {
  const isDuplicate = createDuplicateTest(context.trips);
  const reviewedRows = rows.map((row, index) => ({
    index,
    row,
    ...reviewRow(row, context, isDuplicate),
  }));

  const candidates = reviewedRows
    .filter(({ status }) => status === 'new')
    .map((reviewedRow): Candidate => ({ ...toTripDates(reviewedRow.row), reviewedRow }));
  const sortedTrips = sortTrips([...context.trips, ...candidates]);
  for (const [first, second] of findOverlappingPairs(sortedTrips)) {
    markOverlap(first, second);
    markOverlap(second, first);
  }
  return reviewedRows;
}
