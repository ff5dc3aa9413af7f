export type BookingDetailRoutes = {
  BookingDetail: { bookingId: string };
  UnsavedChanges: undefined;
};

export const BOOKING_DETAIL_SCREENS = <></>;
