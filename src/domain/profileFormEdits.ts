import type { DateRange } from './dates';
import type { ProfileFormValues } from './profileForm';
import { isSameValue, mergeEdits } from './records/mergeEdits';
import { MAX_EXCLUDED_PERIOD_COUNT } from './records/profile';

function includesPeriod(periods: DateRange[], { startDate, endDate }: DateRange): boolean {
  return periods.some((period) => period.startDate === startDate && period.endDate === endDate);
}

/** Like `mergeEdits`, but an edited list of periods also keeps the periods that `current` gained. */
export function mergeProfileEdits(
  initial: ProfileFormValues,
  edited: ProfileFormValues,
  current: ProfileFormValues,
): ProfileFormValues {
  const merged = mergeEdits(initial, edited, current);
  const knownPeriods = [...initial.excludedPeriods, ...merged.excludedPeriods];
  const addedPeriods = current.excludedPeriods.filter(
    (period) => !includesPeriod(knownPeriods, period),
  );
  const excludedPeriods = [...merged.excludedPeriods, ...addedPeriods];
  return { ...merged, excludedPeriods: excludedPeriods.slice(0, MAX_EXCLUDED_PERIOD_COUNT) };
}

/** True if a field that the count depends on differs. */
export function hasCountEdits(current: ProfileFormValues, merged: ProfileFormValues): boolean {
  const fields = ['prStartDate', 'temporaryStartDate', 'excludedPeriods'] as const;
  return fields.some((field) => !isSameValue(current[field], merged[field]));
}
