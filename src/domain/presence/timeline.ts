import { addYearsToDayNumber, getLocalDate, toDayNumber } from '../dates';
import { getAbsentRange, getOpenReturnDay, getPlanAbsentRange, isUpcomingPlan } from './absences';
import { countDays, toDayRange, type DayRange } from './dayRange';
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
export function createTimeline(input: PresenceInput, range = getProjectionRange(input)): Timeline {
  const states = createRecordedStates(input, range);
  markPlans(states, range, input);
  return indexStates(states, range, input);
}

/** Equals `createTimeline` with and without `plannedTrips`, but reads the trips only once. */
export function createScenarioTimelines(input: PresenceInput) {
  const range = getProjectionRange(input);
  const recordedStates = createRecordedStates(input, range);
  const plannedStates = recordedStates.slice();
  markPlans(plannedStates, range, input);
  return {
    withPlans: indexStates(plannedStates, range, input),
    withoutPlans: indexStates(recordedStates, range, input),
  };
}

function getProjectionRange(input: PresenceInput): DayRange {
  const today = toDayNumber(input.today);
  return { start: getWindow(today).start, end: addYearsToDayNumber(today, PROJECTION_YEARS) };
}

function indexStates(states: Uint8Array, range: DayRange, input: PresenceInput): Timeline {
  const today = toDayNumber(input.today);
  const firstDay = range.start;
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
function createRecordedStates(input: PresenceInput, range: DayRange): Uint8Array {
  const states = new Uint8Array(countDays(range));
  const openReturnDay = getOpenReturnDay(input);
  for (const period of input.excludedPeriods) setState(states, range, toDayRange(period), EXCLUDED);
  for (const trip of input.trips) {
    // A same-day trip has no absent day, and comparing its dates costs less than parsing them.
    if (trip.returnAt?.startsWith(getLocalDate(trip.departureAt))) continue;
    setState(states, range, getAbsentRange(trip, openReturnDay), ABSENT);
  }
  return states;
}

function markPlans(states: Uint8Array, range: DayRange, input: PresenceInput): void {
  for (const plan of input.plannedTrips) {
    if (isUpcomingPlan(plan, input.today))
      setState(states, range, getPlanAbsentRange(plan), ABSENT);
  }
}

/** `states` covers `range`. The part of `days` outside `range` is ignored. */
function setState(states: Uint8Array, range: DayRange, days: DayRange, state: number): void {
  // `fill` reads a negative index from the end of the array, so neither index may be negative.
  if (days.end > days.start && days.end > range.start) {
    states.fill(state, Math.max(0, days.start - range.start), days.end - range.start);
  }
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
