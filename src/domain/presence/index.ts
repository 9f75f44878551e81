export { countDaysAbsent, isUpcomingPlan } from './absences';
export { estimatePresence } from './estimatePresence';
export { MAX_PRE_PR_CREDIT, PROJECTION_YEARS, REQUIRED_DAYS } from './rules';
export type * from './types';
