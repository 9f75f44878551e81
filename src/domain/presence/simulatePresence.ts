import type { DayRange } from './dayRange';
import { estimateFromTimeline } from './estimatePresence';
import { findShortfallPeriods, listWindows, type ShortfallPeriod } from './series';
import { createScenarioTimelines, type Timeline } from './timeline';
import { countEligibleDays } from './totals';
import type { PresenceEstimate, PresenceInput } from './types';

interface Scenario extends PresenceEstimate {
  /** The chart's curve: index `n` is the total on `addDays(today, n)`, for six years. */
  totalsByDay: number[];
  /** The times after `eligibilityDate` when the total is short again, earliest first. */
  shortfallPeriods: ShortfallPeriod[];
}

export interface Simulation {
  withPlans: Scenario;
  /** Omits `plannedTrips` but keeps the open trip's `expectedReturnDate`. */
  withoutPlans: Scenario;
  /** How many days later the plans make `eligibilityDate`. Null if either date is null. */
  shiftDays: number | null;
}

/** Returns every figure of the Simulator. To preview an unsaved plan, add it to `plannedTrips`. */
export function simulatePresence(input: PresenceInput): Simulation {
  const timelines = createScenarioTimelines(input);
  const windows = listWindows(timelines.withPlans);
  const withPlans = projectScenario(timelines.withPlans, windows);
  const withoutPlans = projectScenario(timelines.withoutPlans, windows);
  return {
    withPlans,
    withoutPlans,
    shiftDays:
      withPlans.waitDays === null || withoutPlans.waitDays === null
        ? null
        : withPlans.waitDays - withoutPlans.waitDays,
  };
}

function projectScenario(timeline: Timeline, windows: DayRange[]): Scenario {
  const totalsByDay = windows.map((window) => countEligibleDays(timeline, window));
  return {
    ...estimateFromTimeline(timeline),
    totalsByDay,
    shortfallPeriods: findShortfallPeriods(totalsByDay, timeline.today),
  };
}
