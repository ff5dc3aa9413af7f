import { Stack } from "@/navigation/stack";
import { BookingConfirmationScreen } from "@/screens/booking/confirmation/BookingConfirmationScreen";
import { ExtendSeriesScreen } from "@/screens/booking/extend/ExtendSeriesScreen";
import { MoveBookingScreen } from "@/screens/booking/move/MoveBookingScreen";

export type BookingRoutes = {
  BookingConfirmation: { bookingIds: string[] };
  MoveBooking: { bookingId: string };
  ExtendSeries: { seriesId: string };
};

export const BOOKING_SCREENS = (
  <>
    <Stack.Screen name="BookingConfirmation" component={BookingConfirmationScreen} />
    <Stack.Screen name="MoveBooking" component={MoveBookingScreen} />
    <Stack.Screen name="ExtendSeries" component={ExtendSeriesScreen} />
  </>
);
