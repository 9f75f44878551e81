import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { AboutScreen } from '@/screens/About';
import { FirstPullScreen } from '@/screens/AccountLoading';
import { CrossingDetailScreen } from '@/screens/CrossingDetail';
import { DeleteAccountScreen } from '@/screens/DeleteAccount';
import { OverlappingTripsScreen } from '@/screens/OverlappingTrips';
import { ProfileScreen, ProfileSetupScreen } from '@/screens/Profile';
import { TripEditorScreen } from '@/screens/TripEditor';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/records/selectors';
import { selectFirstPullStatus } from '@/store/sync';

import { RootStack, Stack } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function AccountNavigator() {
  useAppLifecycle();
  const firstPullStatus = useAppSelector(selectFirstPullStatus);
  const hasProfile = useAppSelector((state) => selectProfile(state) !== undefined);

  // Earlier, set-up could overwrite a profile, and Home would count the missing trips as present.
  if (firstPullStatus !== 'DONE') return <FirstPullScreen status={firstPullStatus} />;

  return (
    <RootStack>
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="TripEditor" component={TripEditorScreen} />
          <Stack.Screen name="CrossingDetail" component={CrossingDetailScreen} />
          <Stack.Screen name="OverlappingTrips" component={OverlappingTripsScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </RootStack>
  );
}
