import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Trips: undefined;
  Simulator: undefined;
  Documents: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  PasswordReset: { email: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `tripId`, it adds a trip, which replaces the plan `plannedTripId` if given. */
  TripEditor: { tripId?: string; plannedTripId?: string } | undefined;
  CrossingDetail: { crossingId: string };
  OverlappingTrips: undefined;
  CountDetail: undefined;
  PlanEditor: { plannedTripId?: string } | undefined;
  ApplicationDate: undefined;
  ScanReview: undefined;
  DocumentViewer: { documentId: string };
  Reports: undefined;
  Practice: undefined;
  PracticeSession: { sessionId: string };
  QuestionBank: undefined;
  Import: undefined;
  Profile: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation reads this global interface to type `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
