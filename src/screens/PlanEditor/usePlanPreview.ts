import { useMemo } from 'react';

import type { DateRange } from '@/domain/dates';
import { checkPlanForm } from '@/domain/plans/planForm';
import { countPlanDaysAbsent, simulatePresence } from '@/domain/presence';
import { useAppSelector } from '@/store/hooks';
import { selectProjectionInput } from '@/store/presence/selectors';

/**
 * Simulates the stored plans with the typed dates in place of the plan `planId`. While the dates
 * are invalid, that plan is left out and `daysAbsent` is null.
 */
export function usePlanPreview(planId: string, { startDate, endDate }: DateRange) {
  const storedInput = useAppSelector(selectProjectionInput);

  return useMemo(() => {
    const draft = { startDate, endDate };
    const isValid = !Object.values(checkPlanForm(draft, storedInput.today)).some(Boolean);
    const otherPlans = storedInput.plannedTrips.filter(({ id }) => id !== planId);
    const input = { ...storedInput, plannedTrips: isValid ? [...otherPlans, draft] : otherPlans };
    return {
      input,
      simulation: simulatePresence(input),
      daysAbsent: isValid ? countPlanDaysAbsent(draft) : null,
    };
  }, [storedInput, planId, startDate, endDate]);
}
