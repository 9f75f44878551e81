import { getIn, type FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { isValidDate } from '@/domain/dates';
import { countDaysAbsent } from '@/domain/presence';
import type { TripFormValues } from '@/domain/trips/tripForm';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/todaySlice';

/** Shows the overlap that the typed dates cause, or else the days that they cost. */
export function DatesSummary({ form }: { form: FormikProps<TripFormValues> }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const departureDate = form.values.departure.date;
  const returnDate = form.values.return.date;
  const overlapError = getIn(form.errors, 'overlap') as string | undefined;

  // Before the return is typed, the trip looks open and would overlap every later trip.
  if (overlapError && (returnDate !== '' || form.submitCount > 0)) {
    return <Notice tone="error" message={overlapError} />;
  }
  if (!isValidDate(departureDate) || !isValidDate(returnDate) || !form.isValid) return null;

  const count = countDaysAbsent({ departureAt: departureDate, returnAt: returnDate }, today);
  return (
    <Notice
      icon="calendar-check-outline"
      title={t('common.daysAbsent', { count })}
      message={t('tripEditor.countExplanation')}
    />
  );
}
