import {
  getLocalDate,
  getLocalTime,
  UNKNOWN_TIME,
  type DateRange,
  type DateTime,
  type LocalDate,
} from '../dates';
import {
  countDaysAbsent,
  countDaysAbsentInRange,
  sumPresenceInRange,
  type RangeSum,
} from '../presence';
import { DIRECTIONS, type Crossing, type CrossingDirection } from '../records/crossing';
import type { Profile } from '../records/profile';
import type { Trip } from '../records/trip';
import { getEndDate } from '../trips/tripOrder';

export interface ReportInput {
  today: LocalDate;
  profile: Profile;
  /** Oldest first. */
  trips: readonly Trip[];
  crossings: readonly Crossing[];
}

export interface ReportAbsence {
  trip: Trip;
  daysInRange: number;
  /** More than `daysInRange` if the trip straddles the range. */
  totalDays: number;
}

/** One end of a trip. */
export interface ReportCrossing {
  /** The trip's index in `ReportData.absences`. */
  absenceIndex: number;
  direction: CrossingDirection;
  occurredAt: DateTime;
  isTimeKnown: boolean;
  /** Undefined if this end was entered by hand. */
  tap: Crossing | undefined;
}

export interface ReportData {
  today: LocalDate;
  profile: Profile;
  range: DateRange;
  sum: RangeSum;
  absences: ReportAbsence[];
  crossings: ReportCrossing[];
}

function isInRange(dateTime: DateTime, { startDate, endDate }: DateRange): boolean {
  const date = getLocalDate(dateTime);
  return date >= startDate && date <= endDate;
}

/** After a change of time zone, a return can have an earlier date than its departure. */
function touchesRange(trip: Trip, range: DateRange): boolean {
  const spansRange =
    getLocalDate(trip.departureAt) <= range.endDate && getEndDate(trip) >= range.startDate;
  const ends = [trip.departureAt, trip.returnAt];
  return spansRange || ends.some((end) => end !== null && isInRange(end, range));
}

function listCrossings(trips: Trip[], taps: readonly Crossing[], range: DateRange) {
  const tapsByTripId = {
    EXIT_CANADA: new Map<string, Crossing>(),
    ENTER_CANADA: new Map<string, Crossing>(),
  };
  for (const tap of taps) tapsByTripId[tap.direction].set(tap.tripId, tap);

  const crossings: ReportCrossing[] = [];
  trips.forEach((trip, absenceIndex) => {
    for (const direction of DIRECTIONS) {
      const occurredAt = direction === 'EXIT_CANADA' ? trip.departureAt : trip.returnAt;
      if (occurredAt === null || !isInRange(occurredAt, range)) continue;
      const tap = tapsByTripId[direction].get(trip.id);
      const isTimeKnown = tap !== undefined || getLocalTime(occurredAt) !== UNKNOWN_TIME;
      crossings.push({ absenceIndex, direction, occurredAt, isTimeKnown, tap });
    }
  });
  return crossings;
}

export function createReportData(input: ReportInput, range: DateRange): ReportData {
  const { today, profile } = input;
  const trips = input.trips.filter((trip) => touchesRange(trip, range));
  return {
    today,
    profile,
    range,
    sum: sumPresenceInRange({ ...profile, today, trips, plannedTrips: [] }, range),
    absences: trips.map((trip) => {
      const totalDays = countDaysAbsent(trip, today);
      const daysInRange = totalDays === 0 ? 0 : countDaysAbsentInRange(trip, range, today);
      return { trip, daysInRange, totalDays };
    }),
    crossings: listCrossings(trips, input.crossings, range),
  };
}
