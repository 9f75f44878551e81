import type { DateRange, LocalDate } from '../dates';
import { checkEndDate, checkPastDate, type FormProblems } from '../fieldProblem';

export function checkReportRange(
  { startDate, endDate }: DateRange,
  today: LocalDate,
): FormProblems {
  return {
    startDate: checkPastDate(startDate, today),
    endDate: checkPastDate(endDate, today) ?? checkEndDate(endDate, startDate),
  };
}
