import { screen, userEvent } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildBusyBooking, buildRestDay, buildSeries } from "@/testing/booking-builders";
import { MONDAY, NEXT_TUESDAY, TUESDAY } from "@/testing/dates";
import { pickDate, pickOption, pressButton, pressControl } from "@/testing/form-actions";
import { buildHorseRecords, buildLessonOnPepper } from "@/testing/horse-builders";
import { renderApp } from "@/testing/render-app";

const BOOKINGS = [
  buildLessonOnPepper({ id: "lesson", date: MONDAY }),
  buildLessonOnPepper({ id: "training", date: MONDAY, kind: "training", start: null, end: null }),
];

function renderRestEditor(overrides: Partial<BarnRecords>, restPeriodId?: string) {
  return renderApp({
    profileId: "sarah",
    records: buildHorseRecords(overrides),
    route: { name: "EditRestPeriod", params: { horseId: "pepper", restPeriodId } },
  });
}

test("saves the rest with the adjusted swaps", async () => {
  const { listQueuedDrafts } = await renderRestEditor({ bookings: BOOKINGS.slice(0, 1) });

  await pressButton("Save rest");
  await pickOption(/Horse for Emma Ward: Clover/, /Juniper/);
  await pressButton("Swap 1 ride and save");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "assignBookingHorse", payload: { bookingIds: ["lesson"], horseId: "juniper" } },
    { type: "saveHorseRestPeriod" },
  ]);
});

test.each([
  ["This one", ["juniper", "clover"]],
  ["This and following", ["juniper", "juniper"]],
])(
  "a swap for %j gives a series' rides during the rest the horses %j",
  async (scopeName, horseIds) => {
    const { listQueuedDrafts } = await renderRestEditor({
      bookings: buildSeries([TUESDAY, NEXT_TUESDAY, "2027-01-26"], { horseId: "pepper" }),
    });
    await pickDate(/Last day/, NEXT_TUESDAY);
    await pressButton("Save rest");

    await pressControl("radio", scopeName);
    await userEvent.press(screen.getAllByRole("button", { name: /^Horse for Emma Ward/ })[0]);
    await pressControl("radio", /Juniper/);
    await pressButton("Swap 2 rides and save");

    expect(listQueuedDrafts()).toMatchObject([
      ...horseIds.map((horseId) => ({ type: "assignBookingHorse", payload: { horseId } })),
      { type: "saveHorseRestPeriod" },
    ]);
  },
);

test("cancels only the bookings that were not swapped", async () => {
  const { listQueuedDrafts } = await renderRestEditor({ bookings: BOOKINGS });

  await pressButton("Save rest");
  await pressButton("Swap 1 ride, decide on 1 more");
  await pressButton("Save and cancel it");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "assignBookingHorse", payload: { bookingIds: ["lesson"], horseId: "clover" } },
    { type: "saveHorseRestPeriod", payload: { startDate: MONDAY, endDate: MONDAY } },
    { type: "cancelBookings", payload: { bookingIds: ["training"] } },
  ]);
});

test("keeps the affected bookings on request", async () => {
  const { listQueuedDrafts } = await renderRestEditor({ bookings: BOOKINGS });

  await pressButton("Save rest");
  await pressButton("Keep or cancel instead");
  await pressButton("Save and keep them");

  expect(listQueuedDrafts()).toMatchObject([
    { type: "saveHorseRestPeriod" },
    { type: "keepScheduleProblems" },
  ]);
});

test("warns a trainer about another trainer's lesson", async () => {
  await renderRestEditor({
    busyBookings: [{ ...buildBusyBooking({ date: MONDAY }), horseId: "pepper" }],
  });

  await pressButton("Save rest");

  expect(await screen.findByText(/1 lesson with another trainer stays booked/)).toBeVisible();
});

test("removes a rest period", async () => {
  const period = buildRestDay("pepper", TUESDAY);
  const { listQueuedDrafts } = await renderRestEditor({ horseRestPeriods: [period] }, period.id);

  await pressButton("Remove rest");

  expect(listQueuedDrafts()).toEqual([
    { type: "deleteHorseRestPeriod", payload: { horseRestPeriodId: period.id } },
  ]);
});
