import {
  estimateApplicationDate,
  type ApplicationDateEstimate,
  type ApplicationDateQuery,
} from './applicationDate';
import { estimateFromTimeline } from './estimatePresence';
import { findShortfallPeriods, projectTotals, type ShortfallPeriod } from './series';
import { createTimeline } from './timeline';
import type { PresenceEstimate, PresenceInput } from './types';

export interface Scenario extends PresenceEstimate {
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
  /** Null if no `applicationQuery` was given. */
  application: ApplicationDateEstimate | null;
}

/** Returns every figure of the Simulator. To preview an unsaved plan, add it to `plannedTrips`. */
export function simulatePresence(
  input: PresenceInput,
  applicationQuery?: ApplicationDateQuery | null,
): Simulation {
  const withPlans = projectScenario(input);
  const withoutPlans = projectScenario({ ...input, plannedTrips: [] });
  return {
    withPlans,
    withoutPlans,
    shiftDays:
      withPlans.waitDays === null || withoutPlans.waitDays === null
        ? null
        : withPlans.waitDays - withoutPlans.waitDays,
    application: applicationQuery ? estimateApplicationDate(input, applicationQuery) : null,
  };
}

function projectScenario(input: PresenceInput): Scenario {
  const timeline = createTimeline(input);
  const totalsByDay = projectTotals(timeline);
  return {
    ...estimateFromTimeline(timeline),
    totalsByDay,
    shortfallPeriods: findShortfallPeriods(totalsByDay, timeline.today),
  };
}
