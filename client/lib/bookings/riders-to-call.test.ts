import { addTrackedBookings } from "@/lib/bookings/riders-to-call";
import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import { buildBooking, buildRecords } from "@/testing/builders";
import { MONDAY } from "@/testing/dates";

test("tracks a rider's lesson ahead of their horse's training day on the same date", () => {
  const bookings = [buildBooking(TRAINING_DAY_FIELDS), buildBooking({ id: "lesson" })];

  const trackedBookings = addTrackedBookings(buildRecords({ bookings }), [], bookings, MONDAY);

  expect(trackedBookings).toMatchObject([{ id: "lesson", laterBookingCount: 1 }]);
});
