// The limit of upcoming lessons in a barn whose booking policy sets none.
import { describeClientLimit } from "@/lib/bookings/limit-descriptions";
import { planBookings } from "@/lib/bookings/series/series";
import { listDates } from "@/lib/core/dates";
import { buildBookingContext } from "@/testing/booking-builders";
import { buildBooking } from "@/testing/builders";
import { WEDNESDAY } from "@/testing/dates";

test.each([
  ["emma", 199, []],
  ["emma", 200, ["upcoming_limit_reached"]],
  ["sarah", 200, []],
])("a lesson that %s books after %i conflicts with %j", (viewerId, lessonCount, expectedCodes) => {
  const bookings = listDates(WEDNESDAY, lessonCount).map((date) => buildBooking({ date }));

  const { skipped } = planBookings([buildBooking()], buildBookingContext(viewerId, { bookings }));

  expect(skipped.map(({ code }) => code)).toEqual(expectedCodes);
});

test("the notice gives the limit", () => {
  const context = buildBookingContext("emma");

  const { title } = describeClientLimit("upcoming_limit_reached", "sarah", context);

  expect(title).toBe("You can book 200 lessons at a time");
});
