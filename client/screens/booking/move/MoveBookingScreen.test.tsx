import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import {
  buildBusyTrainingDay,
  buildClosedDate,
  buildSeries,
  buildTrainerHours,
  TRAINING_DAY_FIELDS,
} from "@/testing/booking-builders";
import {
  buildHorse,
  buildMetadata,
  buildProfile,
  buildRecords,
  buildWeekly,
} from "@/testing/builders";
import { FRIDAY, MONDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const SERIES_DATES = [TUESDAY, "2027-01-19"];

async function renderMove(overrides: Partial<BarnRecords>, profileId = "emma") {
  const { listQueuedDrafts } = await renderApp({
    profileId,
    records: buildRecords(overrides),
    route: { name: "MoveBooking", params: { bookingId: TUESDAY } },
  });

  /** Returns the payload of each queued mutation. */
  async function submitMove() {
    await pressButton(/^Move/);
    await screen.findByRole("tab", { name: "Home" });
    return listQueuedDrafts().map(({ payload }) => payload);
  }

  return { submitMove, listQueuedDrafts };
}

test("lets a client move a lesson on a horse that staff assigned", async () => {
  const { submitMove } = await renderMove({
    bookings: buildSeries(SERIES_DATES, { horseId: "biscuit" }),
  });

  await pressControl("radio", "2:00 PM");

  expect(await submitMove()).toMatchObject([
    { moves: [{ bookingId: TUESDAY, start: "14:00", end: "15:00" }] },
  ]);
});

test("moves this and following in one mutation", async () => {
  const { submitMove } = await renderMove({
    bookings: buildSeries(["2027-01-05", ...SERIES_DATES]),
  });

  await pressControl("radio", "This and following");
  await pressControl("radio", /^Wednesday/);

  expect(await submitMove()).toEqual([{ id: "series", occurrenceId: TUESDAY, date: WEDNESDAY }]);
});

test("previews this and following from the pattern, although the first date was moved", async () => {
  await renderMove({
    bookings: [
      ...buildSeries([TUESDAY], { date: WEDNESDAY }),
      ...buildSeries(["2027-01-19", "2027-01-26"]),
    ],
  });

  await pressControl("radio", "This and following");
  await pressControl("radio", /^Thursday/);

  expect(screen.getByRole("heading", { name: "Every Thursday at 10:00 AM" })).toBeVisible();
  expect(screen.getByLabelText("Jan 14, Jan 21 and Jan 28")).toBeVisible();
});

describe("a later date that does not fit", () => {
  async function pickWednesdays() {
    const form = await renderMove({
      bookings: buildSeries(SERIES_DATES),
      hoursExceptions: [buildClosedDate("2027-01-20")],
    });
    await pressControl("radio", "This and following");
    await pressControl("radio", /^Wednesday/);
    return form;
  }

  test("is named with its reason", async () => {
    await pickWednesdays();

    expect(screen.getByText("Jan 20: The barn is closed then.")).toBeVisible();
  });

  test("is counted beside the button", async () => {
    await pickWednesdays();

    expect(screen.getByText("1 later date won’t move.")).toBeVisible();
  });

  test("is excluded from the move", async () => {
    const { submitMove } = await pickWednesdays();

    expect(await submitMove()).toMatchObject([{ date: WEDNESDAY, excludedIds: ["2027-01-19"] }]);
  });
});

test("offers no time at which the client's own horse has another rider", async () => {
  const lessonFields = { trainerProfileId: "tom", start: "14:00", end: "15:00" };
  await renderMove({
    horses: [buildHorse({ id: "juniper" })],
    bookings: buildSeries([TUESDAY], { horseId: "juniper" }),
    busyBookings: [
      { ...buildBusyTrainingDay(TUESDAY), ...lessonFields, kind: "lesson", horseId: "juniper" },
    ],
  });

  expect(screen.queryByRole("radio", { name: "2:00 PM" })).toBeNull();
});

test("moves a training day", async () => {
  const { submitMove } = await renderMove({
    horses: [buildHorse({ id: "juniper" })],
    bookings: buildSeries([TUESDAY], TRAINING_DAY_FIELDS),
  });

  await pressControl("radio", /January 15/);

  expect(await submitMove()).toMatchObject([{ moves: [{ date: FRIDAY, start: null, end: null }] }]);
});

test("lets the barn change the trainer", async () => {
  const records = {
    profiles: [buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" })],
    trainerHours: [buildTrainerHours(buildWeekly([2], "09:00", "12:00"), 60, "tom")],
    bookings: buildSeries([TUESDAY]),
  };
  const { submitMove } = await renderMove(records, "owner");

  await pressButton("Trainer: Sarah Cole");
  await pressControl("radio", /Tom Reyes/);

  expect(await submitMove()).toEqual([
    { moves: [{ bookingId: records.bookings[0]?.id, trainerProfileId: "tom" }] },
  ]);
});

test("refuses a started training day to a trainer who is only its client", async () => {
  const fields = { ...TRAINING_DAY_FIELDS, trainerProfileId: "tom", clientProfileId: "sarah" };

  await renderMove({ bookings: buildSeries([TUESDAY], { ...fields, date: MONDAY }) }, "sarah");

  expect(screen.getByText(/already started/)).toBeVisible();
});

test.each([
  [/already started/, { date: MONDAY, start: "07:30" }],
  [/has been cancelled/, { state: "cancelled" }],
  [/only with its class/, { groupClassId: "class" }],
  [/no longer yours/, { id: "other" }],
] as const)("explains a booking that cannot be moved: %s", async (expectedMessage, overrides) => {
  await renderMove({ bookings: buildSeries([TUESDAY], overrides) });

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test("offers a client inside the notice period to cancel late and book again", async () => {
  const { listQueuedDrafts } = await renderMove({
    bookings: buildSeries([TUESDAY]),
    barnHours: {
      ...buildMetadata(),
      weekly: buildWeekly([2], "07:00", "20:00"),
      cancellationNoticeHours: 48,
    },
  });

  await pressButton("Cancel late and book again");
  await pressButton("Cancel this lesson");

  expect(await screen.findByRole("tab", { name: "Lesson" })).toBeSelected();
  expect(listQueuedDrafts()).toMatchObject([{ type: "cancelBookings" }]);
});

test("warns staff who move a lesson into the past", async () => {
  await renderMove({ bookings: buildSeries([TUESDAY]) }, "sarah");

  await pressButton("Previous week");
  await pressControl("radio", /^Wednesday, January 6/);

  expect(screen.getByText("That time has already passed.")).toBeVisible();
});

test.each([
  ["sarah", /^Dot is no longer at the barn, so the lesson moves without a horse/],
  ["emma", /^If Dot isn’t free then, the lesson moves without a horse/],
])("tells %s about a horse that the phone does not hold", async (profileId, expectedWarning) => {
  const bookings = buildSeries([TUESDAY], { horseId: "dot", horseName: "Dot" });
  await renderMove({ bookings }, profileId);

  await pressControl("radio", "2:00 PM");

  expect(screen.getByText(expectedWarning)).toBeVisible();
});

test("offers no date for a training day of a deleted horse", async () => {
  await renderMove({ bookings: buildSeries([TUESDAY], TRAINING_DAY_FIELDS) }, "sarah");

  expect(screen.getByRole("radio", { name: /^Friday, January 15/ })).toBeDisabled();
});
