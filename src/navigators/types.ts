import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { NamedLocation } from '@/api/types';

export type TabParamList = {
  Ride: undefined;
  Saved: { section: 'favourites' | 'routes' } | undefined;
  Hazards: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  RouteOptions: { destination: NamedLocation };
  SavedRoute: { savedRouteId: string };
  Navigation: undefined;
  RideSummary: { rideId: string };
  MarkReview: undefined;
  SignIn: undefined;
  Bell: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation is typed by interface merging.
    interface RootParamList extends RootStackParamList {}
  }
}
