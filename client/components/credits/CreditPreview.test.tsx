import { screen } from "@testing-library/react-native";

import { submitBookings } from "@/testing/booking-screens";
import { buildBooking, buildRecords } from "@/testing/builders";
import { buildPackage, buildTuition, buildWeeklyLesson } from "@/testing/credit-builders";
import { TUESDAY } from "@/testing/dates";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

function renderLessonForm(bookingCount: number) {
  const records = buildRecords({
    packages: [buildPackage({ bookingCount })],
    bookings: [buildBooking({ date: "2027-01-05" })],
  });
  const params = { screen: "Lesson", params: { date: TUESDAY, start: "10:00" } } as const;
  return renderApp({ profileId: "emma", records, route: { name: "Tabs", params } });
}

test("the booking form says which lesson of the package it uses", async () => {
  await renderLessonForm(10);

  expect(await screen.findByText("Uses lesson 2 of 10 in the package.")).toBeVisible();
});

test("an empty package does not block a booking", async () => {
  const app = await renderLessonForm(1);
  await screen.findByText("No package covers this, so it will be billed.");

  expect(await submitBookings(app)).toHaveLength(1);
});

test.each([
  ["emma", "2027-01-19", "Earns a make-up, good until Feb 18."],
  ["emma", TUESDAY, "A late cancellation earns no make-up."],
  ["owner", TUESDAY, "Earns a make-up, good until Feb 11."],
])("tells %s what cancelling on %s earns", async (profileId, date, expectedText) => {
  const lesson = buildWeeklyLesson(date);
  const records = buildRecords({ tuitions: [buildTuition()], bookings: [lesson] });
  records.barnHours &&= { ...records.barnHours, cancellationNoticeHours: 48 };
  await renderApp({
    profileId,
    records,
    route: { name: "BookingDetail", params: { bookingId: lesson.id } },
  });

  await pressButton(/^Cancel/);

  expect(await screen.findByText(expectedText)).toBeVisible();
});
