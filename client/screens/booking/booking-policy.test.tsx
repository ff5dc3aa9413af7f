import { screen } from "@testing-library/react-native";

import { resolveLessonForm } from "@/lib/bookings/forms/lesson";
import { resolveMoveForm } from "@/screens/booking/move/move-form";
import { buildBookingContext } from "@/testing/booking-builders";
import { renderTab, submitBookings } from "@/testing/booking-screens";
import { buildBooking, buildHorse } from "@/testing/builders";
import { MONDAY, NEXT_TUESDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import { pressControl } from "@/testing/form-actions";
import { buildPolicy } from "@/testing/level-builders";

describe("with a booking notice", () => {
  const renderLessonTab = () =>
    renderTab("Lesson", "emma", { bookingPolicy: buildPolicy({ minNoticeHours: 28 }) });

  test("offers no sooner time, and says whom to call", async () => {
    await renderLessonTab();

    expect(screen.queryByRole("radio", { name: "9:00 AM" })).toBeNull();
    expect(screen.getByText("For anything sooner, call Sarah Cole or the barn.")).toBeVisible();
  });

  test("opens on the first day that can be booked", async () => {
    const app = await renderLessonTab();

    await pressControl("radio", "4:00 PM");

    expect(await submitBookings(app)).toMatchObject([{ date: TUESDAY, start: "16:00" }]);
  });
});

test.each([
  [{ canClientsBookLessons: false }, "The barn books private lessons"],
  [{ maxUpcomingLessons: 1 }, "You can book 1 lesson at a time"],
])("offers a client no time under %j, and says why", async (policy, expectedTitle) => {
  await renderTab("Lesson", "emma", {
    bookingPolicy: buildPolicy(policy),
    bookings: [buildBooking()],
  });

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.queryByRole("radio", { name: "4:00 PM" })).toBeNull();
});

test("explains only the limits that are set below the training calendar", async () => {
  await renderTab("Training", "emma", {
    bookingPolicy: buildPolicy({ maxDaysAhead: 14 }),
    horses: [buildHorse()],
  });

  expect(screen.getByText("Booking opens 14 days ahead")).toBeVisible();
  expect(screen.queryByText(/Book at least/)).toBeNull();
});

test("does not bind a trainer's form", () => {
  const context = buildBookingContext("sarah", {
    bookingPolicy: buildPolicy({ minNoticeHours: 72 }),
  });

  expect(resolveLessonForm(context, "sarah", {}).query.date).toBe(MONDAY);
});

test.each([
  [true, 0],
  [false, 10],
])(
  "with isOpenEnded %s, a repeat reports %i dates as too far ahead",
  (isOpenEnded, expectedCount) => {
    const context = buildBookingContext("emma", {
      bookingPolicy: buildPolicy({ maxDaysAhead: 14 }),
    });

    const { plan } = resolveLessonForm(context, "sarah", {
      date: TUESDAY,
      start: "10:00",
      repeat: { repeatWeeks: 1, isOpenEnded },
    });

    expect(plan?.accepted.map(({ date }) => date)).toEqual([TUESDAY, NEXT_TUESDAY]);
    expect(plan?.skipped).toHaveLength(expectedCount);
  },
);

test.each([
  [{ date: WEDNESDAY }, []],
  [{ venueId: null, offSiteText: "The trail" }, []],
  [{ start: "14:00" }, ["too_far_ahead"]],
])("a move by %j of a lesson beyond both limits conflicts with %j", (edits, expectedCodes) => {
  const booking = buildBooking({ date: NEXT_TUESDAY });
  const context = buildBookingContext("emma", {
    bookingPolicy: buildPolicy({ maxDaysAhead: 7, maxUpcomingLessons: 1 }),
    bookings: [buildBooking(), booking],
  });

  const { conflicts } = resolveMoveForm(context, booking, edits);

  expect(conflicts.map(({ code }) => code)).toEqual(expectedCodes);
});
