import { Stack } from "@/navigation/stack";
import { BulkCancellationScreen } from "@/screens/availability/cancellation/BulkCancellationScreen";
import { BarnHoursScreen } from "@/screens/availability/hours/BarnHoursScreen";
import { LessonHoursScreen } from "@/screens/availability/hours/LessonHoursScreen";
import { TrainerDefaultsScreen } from "@/screens/availability/hours/TrainerDefaultsScreen";
import { HorseLimitsScreen } from "@/screens/availability/limits/HorseLimitsScreen";
import { EditVenueScreen } from "@/screens/availability/venues/EditVenueScreen";
import { VenuesScreen } from "@/screens/availability/venues/VenuesScreen";

export type AvailabilityRoutes = {
  LessonHours: { trainerProfileId: string } | undefined;
  HorseLimits: { trainerProfileId: string } | undefined;
  Venues: undefined;
  EditVenue: { venueId: string } | undefined;
  BarnHours: undefined;
  TrainerDefaults: undefined;
  BulkCancellation: { date: string } | undefined;
};

export const AVAILABILITY_SCREENS = (
  <>
    <Stack.Screen name="LessonHours" component={LessonHoursScreen} />
    <Stack.Screen name="HorseLimits" component={HorseLimitsScreen} />
    <Stack.Screen name="Venues" component={VenuesScreen} />
    <Stack.Screen name="EditVenue" component={EditVenueScreen} />
    <Stack.Screen name="BarnHours" component={BarnHoursScreen} />
    <Stack.Screen name="TrainerDefaults" component={TrainerDefaultsScreen} />
    <Stack.Screen name="BulkCancellation" component={BulkCancellationScreen} />
  </>
);
