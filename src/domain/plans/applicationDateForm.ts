import { isValidDate, type LocalDate } from '../dates';
import { checkUpcomingDate, type FormProblems } from '../fieldProblem';

interface ApplicationDateValues {
  applicationDate: string;
  tripStartDate: string;
}

export function checkApplicationDateForm(
  { applicationDate, tripStartDate }: ApplicationDateValues,
  today: LocalDate,
): FormProblems {
  const isAfterApplication = isValidDate(applicationDate) && tripStartDate > applicationDate;
  return {
    applicationDate: checkUpcomingDate(applicationDate, today),
    tripStartDate:
      checkUpcomingDate(tripStartDate, today) ??
      (isAfterApplication ? { code: 'afterApplicationDate' } : undefined),
  };
}
