import { toDayNumber, type DateRange, type LocalDate } from '../dates';
import { countDays, type DayRange } from './dayRange';
import type { PresenceInput, TripDates } from './types';

/** Returns the days strictly between departure and return. An open trip ends on `openReturnDay`. */
export function getAbsentRange(trip: TripDates, openReturnDay: number): DayRange {
  return {
    start: toDayNumber(trip.departureAt) + 1,
    end: trip.returnAt === null ? openReturnDay : toDayNumber(trip.returnAt),
  };
}

/** Returns the days of `trip` that count as absent. An open trip is absent through yesterday. */
export function countDaysAbsent(trip: TripDates, today: LocalDate): number {
  return countDays(getAbsentRange(trip, toDayNumber(today)));
}

/** Returns the day on which projections end an open trip. */
export function getOpenReturnDay({ today, expectedReturnDate }: PresenceInput): number {
  return toDayNumber(expectedReturnDate && expectedReturnDate > today ? expectedReturnDate : today);
}

/** Returns false once the start date of `plan` has passed, which removes it from projections. */
export function isUpcomingPlan(plan: DateRange, today: LocalDate): boolean {
  return plan.startDate >= today;
}

/** A plan is counted like a closed trip. */
export function getPlanAbsentRange({ startDate, endDate }: DateRange): DayRange {
  return getAbsentRange({ departureAt: startDate, returnAt: endDate }, toDayNumber(endDate));
}

export function countPlanDaysAbsent(plan: DateRange): number {
  return countDays(getPlanAbsentRange(plan));
}
