import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StateMessage } from '@/components/StateMessage';
import { TabHeader } from '@/components/TabHeader';
import { useAppSelector } from '@/store/hooks';
import { selectTrips } from '@/store/records/selectors';
import { spacing } from '@/theme';

import { TripCalendar } from './TripCalendar';
import { TripList } from './TripList';

const VIEWS = ['LIST', 'CALENDAR'] as const;

export function TripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTrips = useAppSelector((state) => selectTrips(state).length > 0);
  const [view, setView] = useState<(typeof VIEWS)[number]>('LIST');

  const header = (
    <>
      <TabHeader
        title={t('tabs.Trips')}
        actions={
          <IconButton
            icon="tray-arrow-down"
            label={t('trips.importTrips')}
            onPress={() => navigation.navigate('Import')}
          />
        }
      />
      <View style={styles.views}>
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`trips.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
    </>
  );

  return (
    <Screen
      isScrollable={view === 'CALENDAR' || !hasTrips}
      header={header}
      floatingButton={{
        icon: 'plus',
        label: t('trips.addTrip'),
        onPress: () => navigation.navigate('TripEditor'),
      }}
    >
      {view === 'CALENDAR' && <TripCalendar />}
      {view === 'LIST' && hasTrips && <TripList />}
      {view === 'LIST' && !hasTrips && (
        <StateMessage
          icon="map-marker-path"
          title={t('trips.emptyTitle')}
          message={t('trips.emptyMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
