import type { DateRange, LocalDate } from '../dates';
import { checkEndDate, checkUpcomingDate, type FormProblems } from '../fieldProblem';
import type { PlannedTrip } from '../records/plannedTrip';

export type PlanFormValues = Omit<PlannedTrip, 'id'>;

/** Plans may overlap: a day in several plans is subtracted once. */
export function checkPlanForm(values: DateRange, today: LocalDate): FormProblems {
  return {
    startDate: checkUpcomingDate(values.startDate, today),
    endDate: checkEndDate(values.endDate, values.startDate),
  };
}

/** `values` must have valid dates. */
export function createPlanFromForm(values: PlanFormValues, id: string): PlannedTrip {
  return { ...values, id, label: values.label.trim() };
}
