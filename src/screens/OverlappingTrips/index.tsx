import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CrossingRow } from '@/components/CrossingRow';
import { DeleteTripDialog } from '@/components/DeleteTripDialog';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import { TripRow } from '@/components/TripRow';
import type { Trip } from '@/domain/records/trip';
import { findTripCrossings } from '@/domain/trips/tripChanges';
import { useAppSelector } from '@/store/hooks';
import { selectCrossings } from '@/store/records/selectors';
import { selectOverlappingPairs } from '@/store/trips/selectors';

function TripChoice({ trip, onKeep }: { trip: Trip; onKeep: () => void }) {
  const { t } = useTranslation();
  const crossings = useAppSelector(selectCrossings);
  return (
    <RowGroup>
      <TripRow trip={trip} />
      {findTripCrossings(trip, crossings).map((crossing) => (
        <CrossingRow key={crossing.id} crossing={crossing} />
      ))}
      <Button variant="text" icon="check" label={t('overlaps.keep')} onPress={onKeep} />
    </RowGroup>
  );
}

export function OverlappingTripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pair, ...otherPairs] = useAppSelector(selectOverlappingPairs);
  const [tripToDelete, setTripToDelete] = useState<Trip | null>(null);
  const closeDialog = () => setTripToDelete(null);

  return (
    <Screen header={<StackHeader title={t('overlaps.title')} />}>
      {pair ? (
        <>
          <AppText color="onSurfaceVariant">{t('overlaps.explanation')}</AppText>
          <TripChoice trip={pair[0]} onKeep={() => setTripToDelete(pair[1])} />
          <TripChoice trip={pair[1]} onKeep={() => setTripToDelete(pair[0])} />
          {otherPairs.length > 0 && (
            <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
              {t('overlaps.remaining', { count: otherPairs.length })}
            </AppText>
          )}
        </>
      ) : (
        <StateMessage
          icon="check"
          title={t('overlaps.resolvedTitle')}
          message={t('overlaps.resolvedMessage')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </StateMessage>
      )}
      {tripToDelete && (
        <DeleteTripDialog
          trip={tripToDelete}
          title={t('overlaps.confirmTitle')}
          onDelete={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}
