import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildSeries } from "@/testing/booking-builders";
import { submitBookings } from "@/testing/booking-screens";
import { buildBooking, buildGroupClass, buildRecords } from "@/testing/builders";
import { buildPackage, buildTuition, buildWeeklyLesson } from "@/testing/credit-builders";
import { TUESDAY } from "@/testing/dates";
import { pickOption, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { StackRoute } from "@/types/routes";

function renderRoute(profileId: string, route: StackRoute, overrides: Partial<BarnRecords>) {
  return renderApp({ profileId, route, records: buildRecords(overrides) });
}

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

test("a class says what its spot uses", async () => {
  await renderRoute(
    "emma",
    { name: "GroupClassDetail", params: { groupClassId: "class" } },
    { packages: [buildPackage()], groupClasses: [buildGroupClass({ id: "class" })] },
  );

  expect(await screen.findByText("Uses lesson 1 of 10 in the package.")).toBeVisible();
});

test.each([
  ["package", { packages: [buildPackage({ endDate: TUESDAY })] }, /it will be billed/],
  ["tuition", { tuitions: [buildTuition({ endDate: TUESDAY })] }, /Covered by monthly tuition/],
])("a move past the last day of a %s says what covers it", async (_, overrides, expectedText) => {
  await renderRoute(
    "emma",
    { name: "MoveBooking", params: { bookingId: TUESDAY } },
    { ...overrides, bookings: buildSeries([TUESDAY]) },
  );

  await pressControl("radio", /^Wednesday/);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test("extending a series says how many dates the package covers", async () => {
  await renderRoute(
    "emma",
    { name: "ExtendSeries", params: { seriesId: "series" } },
    { packages: [buildPackage()], bookings: buildSeries([TUESDAY]) },
  );

  expect(await screen.findByText("9 from the package · 3 to bill.")).toBeVisible();
});

test("rebooking a refused lesson uses one lesson of the package", async () => {
  const lesson = buildBooking({ state: "cancelled", conflictCode: "trainer_busy" });
  await renderRoute(
    "emma",
    { name: "BookingDetail", params: { bookingId: lesson.id } },
    { packages: [buildPackage()], bookings: [lesson] },
  );

  await pressControl("radio", "Tue, Jan 12 at 11:00 AM");

  expect(await screen.findByText("Uses lesson 1 of 10 in the package.")).toBeVisible();
});

test("cancelling a day counts the make-ups of its lessons and class spots", async () => {
  const classTime = { start: "14:00", end: "15:00" };
  await renderRoute(
    "owner",
    { name: "ChangeDay", params: { date: TUESDAY, action: "cancel" } },
    {
      tuitions: [buildTuition()],
      groupClasses: [buildGroupClass({ id: "class", ...classTime })],
      bookings: [
        buildWeeklyLesson(TUESDAY),
        buildWeeklyLesson(TUESDAY, { groupClassId: "class", ...classTime }),
      ],
    },
  );

  expect(await screen.findByText("2 make-ups earned.")).toBeVisible();
});

describe("the waitlist of a weekly class", () => {
  const route = { name: "GroupClassDetail", params: { groupClassId: "class" } } as const;
  const fullClassRecords = {
    groupClasses: [
      buildGroupClass({ id: "class", capacity: 1, seriesId: "series", repeatWeeks: 1 }),
    ],
    bookings: [buildBooking({ groupClassId: "class", clientProfileId: "leo" })],
  };

  test.each([
    [
      "a package",
      { packages: [buildPackage()] },
      "With a spot: Uses lesson 1 of 10 in the package.",
    ],
    [
      "tuition",
      { tuitions: [buildTuition()] },
      "With a spot: No package covers this, so it will be billed.",
    ],
  ])("tells a client with %s what a spot would use", async (_, overrides, expectedText) => {
    await renderRoute("emma", route, { ...fullClassRecords, ...overrides });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test("tells staff what a spot would use for the rider whom they add", async () => {
    await renderRoute("owner", route, { ...fullClassRecords, packages: [buildPackage()] });
    await pressButton("Add to waitlist");

    await pickOption(/^Rider/, /Emma Ward/);

    expect(await screen.findByText(/^With a spot: Uses lesson 1 of 10/)).toBeVisible();
  });
});

test("a new weekly class says what a regular rider's spots use", async () => {
  await renderRoute(
    "owner",
    { name: "CreateGroupClass", params: {} },
    { packages: [buildPackage()] },
  );
  await pressControl("switch", /Repeat/);
  await pressButton(/Choose riders/);

  await pressControl("checkbox", /Emma Ward/);
  await pressButton(/^Done/);

  expect(await screen.findByText(/^Emma Ward: 10 from the package · \d to bill/)).toBeVisible();
});
