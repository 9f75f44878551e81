import { useFormik } from 'formik';
import { useMemo } from 'react';

import { getLocalDate, type DateRange } from '@/domain/dates';
import { getEligibilityWindow } from '@/domain/presence';
import { checkReportRange } from '@/domain/reports/checkReportRange';
import { createReportData } from '@/domain/reports/reportData';
import { useProblemText } from '@/hooks/useProblemText';
import { useAppSelector } from '@/store/hooks';
import { selectRequiredProfile } from '@/store/presence/selectors';
import { selectCrossings } from '@/store/records/selectors';
import { selectToday } from '@/store/todaySlice';
import { selectSortedTrips } from '@/store/trips/selectors';

/** The date range form, and the report for it. `report` is null while the range is invalid. */
export function useReport() {
  const { toFormErrors } = useProblemText();
  const today = useAppSelector(selectToday);
  const profile = useAppSelector(selectRequiredProfile);
  const trips = useAppSelector(selectSortedTrips);
  const crossings = useAppSelector(selectCrossings);
  const defaultRange = getEligibilityWindow(today);

  const form = useFormik<DateRange>({
    initialValues: defaultRange,
    validate: (values) => toFormErrors(checkReportRange(values, today)),
    // The summary follows the values, so there is nothing to submit.
    onSubmit: () => {},
  });

  const range = form.values;
  const report = useMemo(() => {
    const isValid = !Object.values(checkReportRange(range, today)).some(Boolean);
    return isValid ? createReportData({ today, profile, trips, crossings }, range) : null;
  }, [range, today, profile, trips, crossings]);

  const hasCrossedToday = trips.some(
    ({ departureAt, returnAt }) => getLocalDate(returnAt ?? departureAt) === today,
  );
  const omitsTodaysCrossing = hasCrossedToday && range.endDate === defaultRange.endDate;

  return { form, report, today, defaultRange, omitsTodaysCrossing };
}
