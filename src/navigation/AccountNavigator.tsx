import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useOpenTripReminder } from '@/hooks/useOpenTripReminder';
import { AboutScreen } from '@/screens/About';
import { FirstPullScreen } from '@/screens/AccountLoading';
import { CrossingDetailScreen } from '@/screens/CrossingDetail';
import { DeleteAccountScreen } from '@/screens/DeleteAccount';
import { CountDetailScreen } from '@/screens/CountDetail';
import { PlanEditorScreen } from '@/screens/PlanEditor';
import { ApplicationDateScreen } from '@/screens/ApplicationDate';
import { ScanReviewScreen } from '@/screens/ScanReview';
import { DocumentViewerScreen } from '@/screens/DocumentViewer';
import { ReportsScreen } from '@/screens/Reports';
import { PracticeScreen } from '@/screens/Practice';
import { PracticeSessionScreen } from '@/screens/PracticeSession';
import { QuestionBankScreen } from '@/screens/QuestionBank';
import { ImportScreen } from '@/screens/Import';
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
  useOpenTripReminder();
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
          <Stack.Screen name="CountDetail" component={CountDetailScreen} />
          <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
          <Stack.Screen name="ApplicationDate" component={ApplicationDateScreen} />
          <Stack.Screen name="ScanReview" component={ScanReviewScreen} />
          <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="Practice" component={PracticeScreen} />
          <Stack.Screen name="PracticeSession" component={PracticeSessionScreen} />
          <Stack.Screen name="QuestionBank" component={QuestionBankScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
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
