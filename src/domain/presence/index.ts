export { countDaysAbsent, countPlanDaysAbsent, isUpcomingPlan } from './absences';
export {
  estimateApplicationDate,
  type ApplicationDateEstimate,
  type LongestTrip,
} from './applicationDate';
export { classifyDays, type CalendarDay, type CalendarInput, type DayKind } from './calendar';
export { findDateWithMargin, findDateWithoutPrePrCredit } from './conservativeDates';
export { estimatePresence } from './estimatePresence';
export {
  countDaysAbsentInRange,
  getEligibilityWindow,
  sumPresenceInRange,
  type RangeSum,
} from './rangeTotals';
export { estimateResidencyObligation, RESIDENCY_REQUIRED_DAYS } from './residencyObligation';
export { MAX_PRE_PR_CREDIT, REQUIRED_DAYS } from './rules';
export type { ShortfallPeriod } from './series';
export { simulatePresence, type Simulation } from './simulatePresence';
export type * from './types';
