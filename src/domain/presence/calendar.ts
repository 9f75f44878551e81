import { fromDayNumber, type DateRange, type LocalDate } from '../dates';
import { getAbsentRange, getOpenReturnDay, isUpcomingPlan } from './absences';
import { countDays, intersectRanges, toDayRange, type DayRange } from './dayRange';
import { createTimeline } from './timeline';
import type { PresenceInput, TripDates } from './types';

/** A day has the first kind in this list that applies. */
export type DayKind =
  /** A full day abroad on a recorded trip. For the open trip, through yesterday. */
  | 'ABSENT'
  /** Before the temporary start date or, without one, the PR start date. */
  | 'BEFORE_STATUS'
  /** Inside an excluded period. */
  | 'EXCLUDED'
  /** A recorded departure or return, which counts as a day in Canada. */
  | 'TRAVEL_DAY'
  /** Any date of an upcoming plan, or of the open trip from today to its expected return. */
  | 'PLANNED'
  /** After today. */
  | 'FUTURE'
  | 'IN_CANADA';

export interface CalendarDay {
  date: LocalDate;
  kind: DayKind;
  /** The recorded trips that include this date, in input order. */
  tripIds: string[];
  /** The upcoming plans that include this date, in input order. */
  plannedTripIds: string[];
}

export interface CalendarInput extends PresenceInput {
  trips: readonly (TripDates & { id: string })[];
  plannedTrips: readonly (DateRange & { id: string })[];
}

/** Returns one entry for each date of `dateRange`, in order. */
export function classifyDays(input: CalendarInput, dateRange: DateRange): CalendarDay[] {
  const range = toDayRange(dateRange);
  const recorded = createTimeline({ ...input, plannedTrips: [], expectedReturnDate: null }, range);
  const days = Array.from({ length: countDays(range) }, (_, index) => ({
    dayNumber: range.start + index,
    isTravelDay: false,
    tripIds: [] as string[],
    plannedTripIds: [] as string[],
  }));
  const getDaysIn = (otherRange: DayRange) => {
    const { start, end } = intersectRanges(range, otherRange);
    return end > start ? days.slice(start - range.start, end - range.start) : [];
  };

  const openReturnDay = getOpenReturnDay(input);
  for (const trip of input.trips) {
    const absentRange = getAbsentRange(trip, openReturnDay);
    const departureDay = absentRange.start - 1;
    const isOpen = trip.returnAt === null;
    // After a change of time zone, a return can have an earlier date than its departure.
    const start = isOpen ? departureDay : Math.min(departureDay, absentRange.end);
    for (const day of getDaysIn({ start, end: Math.max(departureDay, absentRange.end) + 1 })) {
      day.tripIds.push(trip.id);
      day.isTravelDay ||=
        day.dayNumber === departureDay || (!isOpen && day.dayNumber === absentRange.end);
    }
  }
  for (const plan of input.plannedTrips) {
    if (!isUpcomingPlan(plan, input.today)) continue;
    for (const day of getDaysIn(toDayRange(plan))) day.plannedTripIds.push(plan.id);
  }

  const getKind = (day: (typeof days)[number]): DayKind => {
    const { dayNumber } = day;
    if (recorded.countAbsentDays(dayNumber, dayNumber + 1) > 0) return 'ABSENT';
    if (dayNumber < recorded.statusStartDay) return 'BEFORE_STATUS';
    if (recorded.countPresentDays(dayNumber, dayNumber + 1) === 0) return 'EXCLUDED';
    if (day.isTravelDay) return 'TRAVEL_DAY';
    const hasTripOrPlan = day.tripIds.length > 0 || day.plannedTripIds.length > 0;
    if (dayNumber >= recorded.today && hasTripOrPlan) return 'PLANNED';
    return dayNumber > recorded.today ? 'FUTURE' : 'IN_CANADA';
  };
  return days.map((day) => ({
    date: fromDayNumber(day.dayNumber),
    kind: getKind(day),
    tripIds: day.tripIds,
    plannedTripIds: day.plannedTripIds,
  }));
}
