import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createPlanReplacementChanges, toTripEntry } from '@/domain/plans/startedPlan';
import { mergeEdits } from '@/domain/records/mergeEdits';
import type { PlannedTrip } from '@/domain/records/plannedTrip';
import { DEFAULT_DESTINATION } from '@/domain/records/trip';
import { checkTripForm } from '@/domain/trips/checkTripForm';
import { createTripSaveChanges } from '@/domain/trips/tripChanges';
import {
  createTripFromForm,
  EMPTY_TRIP_END,
  toTripFormValues,
  type TripFormValues,
  type TripWithCrossings,
} from '@/domain/trips/tripForm';
import { useAppForm } from '@/hooks/useAppForm';
import { useGetUser } from '@/hooks/useGetUser';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTripText } from '@/hooks/useTripText';
import { useAppSelector } from '@/store/hooks';
import { selectRequiredProfile } from '@/store/presence/selectors';
import { selectTrips } from '@/store/records/selectors';
import { selectToday } from '@/store/todaySlice';

const EMPTY_ENTRY = { departure: EMPTY_TRIP_END, return: EMPTY_TRIP_END, note: '' };

export function useTripForm(
  original: TripWithCrossings | undefined,
  plan: PlannedTrip | undefined,
) {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const { formatTripDates } = useTripText();
  const saveRecords = useSaveRecords();
  const showToast = useToast();
  const getUser = useGetUser();
  const profile = useAppSelector(selectRequiredProfile);
  const today = useAppSelector(selectToday);
  const trips = useAppSelector(selectTrips);

  // The id outlives a failed write, so that saving again doesn't create a second trip.
  const [tripId, setTripId] = useState(() => original?.trip.id ?? idGenerator.createId());
  const [initialValues] = useState<TripFormValues>(() =>
    original
      ? toTripFormValues(original)
      : {
          ...(plan ? toTripEntry(plan, today) : EMPTY_ENTRY),
          destination: DEFAULT_DESTINATION,
          reason: profile.defaultReason,
        },
  );

  const applyEdits = (values: TripFormValues) =>
    original ? mergeEdits(initialValues, values, toTripFormValues(original)) : values;

  const checkValues = (values: TripFormValues) =>
    checkTripForm(applyEdits(values), {
      tripId,
      original,
      trips,
      profile,
      now: clock.getLocalNow(),
    });

  async function saveTrip(values: TripFormValues): Promise<boolean> {
    const trip = createTripFromForm(applyEdits(values), tripId, original?.trip);
    const crossings = original?.crossings ?? [];
    const tripChanges = createTripSaveChanges({ trip, crossings });
    const planChanges = plan && createPlanReplacementChanges(plan, trip, getUser());
    const isStored = await saveRecords({
      upsert: { ...tripChanges.upsert, ...planChanges?.upsert },
      remove: { ...tripChanges.remove, ...planChanges?.remove },
    });
    if (isStored) showToast({ message: t('tripEditor.saved', { dates: formatTripDates(trip) }) });
    return isStored;
  }

  const { form, submitForm } = useAppForm({ initialValues, checkValues, saveValues: saveTrip });

  /** Keeps the destination and reason, which the next trip is likely to share. */
  function startNextTrip(): void {
    setTripId(idGenerator.createId());
    form.resetForm({ values: { ...form.values, ...EMPTY_ENTRY } });
  }

  return { form, submitForm, startNextTrip };
}
