import type { NavigatorScreenParams } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { AvailabilityRoutes } from "@/screens/availability/routes";
import type { BookingRoutes } from "@/screens/booking/routes";
import type { BookingDetailRoutes } from "@/screens/booking-detail/routes";
import type { ClassRoutes } from "@/screens/classes/routes";
import type { HomeRoutes } from "@/screens/home/routes";
import type { HorseRoutes } from "@/screens/horses/routes";
import type { NetworkRoutes } from "@/screens/network/routes";
import type { OnboardingRoutes } from "@/screens/onboarding/routes";
import type { ProfileRoutes } from "@/screens/profiles/routes";
import type { SettingsRoutes } from "@/screens/settings/routes";
import type { NewBooking } from "@/services/api/types.generated";

/** What a booking form starts with, for "Book again" and for a tap on free time. */
export type BookingPrefill = Partial<
  Pick<
    NewBooking,
    | "clientProfileId"
    | "trainerProfileId"
    | "categoryId"
    | "venueId"
    | "offSiteText"
    | "horseId"
    | "date"
    | "start"
    | "note"
  >
>;

export type TabRoutes = {
  Home: undefined;
  Lesson: BookingPrefill | undefined;
  Training: BookingPrefill | undefined;
  History: undefined;
  Network: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AvailabilityRoutes &
  BookingRoutes &
  BookingDetailRoutes &
  ClassRoutes &
  HomeRoutes &
  HorseRoutes &
  NetworkRoutes &
  OnboardingRoutes &
  ProfileRoutes &
  SettingsRoutes;

/** The name of a stack screen with its parameters. */
export type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const Stack = createNativeStackNavigator<StackRoutes>();

declare global {
  // Types `useNavigation` throughout the app.
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
