import { Stack } from "@/navigation/stack";
import { BookingDetailScreen } from "@/screens/booking-detail/BookingDetailScreen";
import { UnsavedChangesScreen } from "@/screens/booking-detail/unsaved/UnsavedChangesScreen";

export type BookingDetailRoutes = {
  BookingDetail: { bookingId: string };
  UnsavedChanges: undefined;
};

export const BOOKING_DETAIL_SCREENS = (
  <>
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <Stack.Screen name="UnsavedChanges" component={UnsavedChangesScreen} />
  </>
);
