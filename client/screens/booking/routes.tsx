export type BookingRoutes = {
  BookingConfirmation: { bookingIds: string[] };
  MoveBooking: { bookingId: string };
  ExtendSeries: { seriesId: string };
};

export const BOOKING_SCREENS = <></>;
