import { addYearsToDayNumber, toDayNumber } from '../dates';
import { getAbsentRange, getOpenReturnDay, isUpcomingPlan, toTripDates } from './absences';
import { toDayRange, type DayRange } from './dayRange';
import { getWindow, PROJECTION_YEARS } from './rules';
import type { PresenceInput } from './types';

const PRESENT = 0;
const EXCLUDED = 1;
const ABSENT = 2;

/** Recorded and projected days, indexed so that counting any part of `range` takes constant time. */
export interface Timeline {
  today: number;
  /** Holds every day that can be counted. Its `end` is the last possible reference day. */
  range: DayRange;
  prStartDay: number;
  /** The first day that can earn credit. */
  statusStartDay: number;
  /** Counts the days from `start` to before `end` that are neither absent nor excluded. */
  countPresentDays: (start: number, end: number) => number;
  /** Counts the absent days from `start` to before `end`. */
  countAbsentDays: (start: number, end: number) => number;
}

/** `range` defaults to the days from the start of today's window to the end of the projection. */
export function createTimeline(input: PresenceInput, range?: DayRange): Timeline {
  const today = toDayNumber(input.today);
  range ??= { start: getWindow(today).start, end: addYearsToDayNumber(today, PROJECTION_YEARS) };
  const states = createDayStates(input, range);

  const presentPrefixSums = new Int32Array(states.length + 1);
  const absentPrefixSums = new Int32Array(states.length + 1);
  let presentCount = 0;
  let absentCount = 0;
  for (let index = 0, { length } = states; index < length; index++) {
    const state = states[index];
    if (state === PRESENT) presentCount++;
    else if (state === ABSENT) absentCount++;
    presentPrefixSums[index + 1] = presentCount;
    absentPrefixSums[index + 1] = absentCount;
  }

  const prStartDay = toDayNumber(input.prStartDate);
  const temporaryStartDay = toDayNumber(input.temporaryStartDate ?? input.prStartDate);
  return {
    today,
    range,
    prStartDay,
    statusStartDay: Math.min(temporaryStartDay, prStartDay),
    countPresentDays: createRangeCounter(presentPrefixSums, range.start),
    countAbsentDays: createRangeCounter(absentPrefixSums, range.start),
  };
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
  input.excludedPeriods.forEach((period) => setState(toDayRange(period), EXCLUDED));
  input.trips
    .concat(plans.map(toTripDates))
    .forEach((trip) => setState(getAbsentRange(trip, openReturnDay), ABSENT));
  return states;
}

function createRangeCounter(prefixSums: Int32Array, firstDay: number) {
  return (start: number, end: number): number => {
    if (end <= start) return 0;
    const countBeforeStart = prefixSums[start - firstDay];
    const countBeforeEnd = prefixSums[end - firstDay];
    if (countBeforeStart === undefined || countBeforeEnd === undefined) {
      throw new RangeError(`Day range [${start}, ${end}) is outside the timeline.`);
    }
    return countBeforeEnd - countBeforeStart;
  };
}
