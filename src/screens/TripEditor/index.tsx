import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import { findTripCrossings } from '@/domain/trips/tripChanges';
import type { RootScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectCrossings, selectRecordById } from '@/store/records/selectors';

import { TripForm } from './TripForm';

export function TripEditorScreen({ route }: RootScreenProps<'TripEditor'>) {
  const { t } = useTranslation();
  const tripId = route.params?.tripId;
  const trip = useAppSelector((state) =>
    tripId === undefined ? undefined : selectRecordById(state, 'trips', tripId),
  );
  const plannedTripId = route.params?.plannedTripId;
  const plan = useAppSelector((state) =>
    plannedTripId === undefined
      ? undefined
      : selectRecordById(state, 'plannedTrips', plannedTripId),
  );
  const crossings = useAppSelector(selectCrossings);
  const original = useMemo(
    () => trip && { trip, crossings: findTripCrossings(trip, crossings) },
    [trip, crossings],
  );

  if (tripId !== undefined && !trip) {
    return (
      <Screen header={<StackHeader title={t('tripEditor.editTitle')} />}>
        <StateMessage
          icon="trash-can-outline"
          title={t('tripEditor.missingTitle')}
          message={t('tripEditor.missingMessage')}
        />
      </Screen>
    );
  }
  return <TripForm key={tripId} original={original} plan={plan} />;
}
