import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { TabHeader } from '@/components/TabHeader';
import { useAppSelector } from '@/store/hooks';
import { selectTrips } from '@/store/records/selectors';

import { TripList } from './TripList';

export function TripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTrips = useAppSelector((state) => selectTrips(state).length > 0);

  return (
    <Screen
      isScrollable={!hasTrips}
      header={<TabHeader title={t('tabs.Trips')} />}
      floatingButton={{
        icon: 'plus',
        label: t('trips.addTrip'),
        onPress: () => navigation.navigate('TripEditor'),
      }}
    >
      {hasTrips ? (
        <TripList />
      ) : (
        <StateMessage
          icon="map-marker-path"
          title={t('trips.emptyTitle')}
          message={t('trips.emptyMessage')}
        />
      )}
    </Screen>
  );
}
