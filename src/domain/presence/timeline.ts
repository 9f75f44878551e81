import { addYearsToDayNumber, getLocalDate, toDayNumber } from '../dates';
import { getAbsentRange, getOpenReturnDay, isUpcomingPlan, toTripDates } from './absences';
import { toDayRange, type DayRange } from './dayRange';
import { getWindow, PROJECTION_YEARS } from './rules';
import type { PresenceInput } from './types';

const PRESENT = 0;
const EXCLUDED = 1;
const ABSENT = 2;

/** The recorded and projected state of each day. Every figure is counted from this. */
export interface Timeline {
  today: number;
  /** Holds every day that can be counted. Its `end` is the last possible reference day. */
  range: DayRange;
  prStartDay: number;
  /** The first day that can earn credit. */
  statusStartDay: number;
  /** Counts the days from `start` to before `end` that are not absent or excluded, in O(1). */
  countPresentDays: (start: number, end: number) => number;
  /** Counts the absent days from `start` to before `end`. */
  countAbsentDays: (start: number, end: number) => number;
}

/** `range` defaults to the days from the start of today's window to the end of the projection. */
export function createTimeline(input: PresenceInput, range?: DayRange): Timeline {
  const today = toDayNumber(input.today);
  range ??= { start: getWindow(today).start, end: addYearsToDayNumber(today, PROJECTION_YEARS) };
  const firstDay = range.start;
  const states = createDayStates(input, range);
  const presentPrefixSums = createPrefixSums(states, PRESENT);

  const countPresentDays = (start: number, end: number) => {
    if (end <= start) return 0;
    const countBeforeStart = presentPrefixSums[start - firstDay];
    const countBeforeEnd = presentPrefixSums[end - firstDay];
    if (countBeforeStart === undefined || countBeforeEnd === undefined) {
      throw new RangeError(`Day range [${start}, ${end}) is outside the timeline.`);
    }
    return countBeforeEnd - countBeforeStart;
  };
  const countAbsentDays = (start: number, end: number) => {
    if (end <= start) return 0;
    const excludedDays = countState(states.subarray(start - firstDay, end - firstDay), EXCLUDED);
    return end - start - countPresentDays(start, end) - excludedDays;
  };

  const prStartDay = toDayNumber(input.prStartDate);
  const temporaryStartDay = toDayNumber(input.temporaryStartDate ?? input.prStartDate);
  const statusStartDay = Math.min(temporaryStartDay, prStartDay);
  return { today, range, prStartDay, statusStartDay, countPresentDays, countAbsentDays };
}

/** Returns one state for each day of `range`. Absences overwrite excluded periods. */
function createDayStates(input: PresenceInput, range: DayRange): Uint8Array {
  const firstDay = range.start;
  const states = new Uint8Array(Math.max(0, range.end - firstDay));
  const setState = ({ start, end }: DayRange, state: number) => {
    // `fill` reads a negative index from the end of the array, so neither index may be negative.
    if (end > start && end > firstDay) {
      states.fill(state, Math.max(0, start - firstDay), end - firstDay);
    }
  };

  const openReturnDay = getOpenReturnDay(input);
  const plans = input.plannedTrips.filter((plan) => isUpcomingPlan(plan, input.today));
  for (const period of input.excludedPeriods) setState(toDayRange(period), EXCLUDED);
  for (const trip of input.trips.concat(plans.map(toTripDates))) {
    // A same-day trip has no absent day, and comparing its dates costs less than parsing them.
    if (trip.returnAt?.startsWith(getLocalDate(trip.departureAt))) continue;
    setState(getAbsentRange(trip, openReturnDay), ABSENT);
  }
  return states;
}

/** Element `n` of the result is the number of times `state` occurs before index `n`. */
function createPrefixSums(states: Uint8Array, state: number): Int32Array {
  const dayCount = states.length;
  const prefixSums = new Int32Array(dayCount + 1);
  let count = 0;
  for (let index = 0; index < dayCount; index++) {
    if (states[index] === state) count++;
    prefixSums[index + 1] = count;
  }
  return prefixSums;
}

function countState(states: Uint8Array, state: number): number {
  let count = 0;
  for (let index = states.indexOf(state); index >= 0; index = states.indexOf(state, index + 1)) {
    count++;
  }
  return count;
}
