import { setIn } from 'formik';
import { useTranslation } from 'react-i18next';

import type { FieldProblem, FormProblems } from '@/domain/fieldProblem';

import { useFormatter } from './useFormatter';
import { useTripText } from './useTripText';

export function useProblemText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatTripDates, formatDestination } = useTripText();

  function describeProblem(problem: FieldProblem): string {
    if ('date' in problem) {
      return t(`validation.${problem.code}`, { date: formatDate(problem.date) });
    }
    if ('trip' in problem) {
      return t(`validation.${problem.code}`, {
        dates: formatTripDates(problem.trip),
        destination: formatDestination(problem.trip),
      });
    }
    return t(`validation.${problem.code}`);
  }

  /** Returns the nested object that formik's `validate` expects. */
  function toFormErrors(problems: FormProblems): object {
    let errors = {};
    for (const [path, problem] of Object.entries(problems)) {
      if (problem) errors = setIn(errors, path, describeProblem(problem)) as object;
    }
    return errors;
  }

  return { describeProblem, toFormErrors };
}
