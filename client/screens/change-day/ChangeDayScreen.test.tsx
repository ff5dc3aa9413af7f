import { act, screen } from "@testing-library/react-native";

import { WHOLE_DAY } from "@/lib/core/intervals";
import { TRAINING_DAY_FIELDS } from "@/testing/booking-builders";
import {
  buildBooking,
  buildGroupClass,
  buildMetadata,
  buildProfile,
  buildPullResponse,
  buildRecords,
  buildVenue,
  buildWeekly,
} from "@/testing/builders";
import { FRIDAY, MONDAY, TUESDAY } from "@/testing/dates";
import { fillField, pickOption, pressButton, pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { DayChangeParams } from "@/types/routes";

const CLASS_FIELDS = { date: MONDAY, start: "14:00", end: "15:00", venueId: "ring" };

const records = buildRecords({
  profiles: [
    buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" }),
    buildProfile({ id: "leo", displayName: "Leo Grant" }),
  ],
  emailReachability: [{ id: "leo-email", profileId: "leo", isReachable: false }],
  trainerHours: ["sarah", "tom"].map((trainerProfileId) => ({
    ...buildMetadata(),
    trainerProfileId,
    weekly: buildWeekly([1, 2, 5], "09:00", "17:00"),
    slotMinutes: 60,
  })),
  venues: [
    buildVenue({ id: "arena", capacity: 2 }),
    buildVenue({ id: "ring", name: "Outdoor ring" }),
  ],
  groupClasses: [buildGroupClass({ id: "class", ...CLASS_FIELDS })],
  bookings: [
    buildBooking({ id: "ended", date: MONDAY, start: "07:00", end: "08:00" }),
    buildBooking({ id: "training", date: MONDAY, ...TRAINING_DAY_FIELDS }),
    buildBooking({ id: "lesson", date: MONDAY, venueId: "ring" }),
    buildBooking({ id: "seat", groupClassId: "class", clientProfileId: "leo", ...CLASS_FIELDS }),
    buildBooking({ id: "tomorrow", date: TUESDAY, trainerProfileId: "tom" }),
  ],
});

function renderScreen(profileId: string, params?: DayChangeParams) {
  return renderApp({ profileId, records, route: { name: "ChangeDay", params } });
}

test("says which booking does not fit the other venue", async () => {
  await renderScreen("owner");

  await pickOption(/^Venue:/, /Outdoor ring/);

  expect(screen.getByRole("checkbox", { name: /Main arena has no room then/ })).toBeDisabled();
});

test("counts what did not fit after a move", async () => {
  await renderScreen("owner", { date: MONDAY, venueId: "ring" });

  await pressButton("Move 1 to Main arena");

  expect(await screen.findByText("1 class didn’t fit")).toBeVisible();
});

test("moves only what fits the other venue", async () => {
  const { listQueuedDrafts } = await renderScreen("owner", { date: MONDAY, venueId: "ring" });

  await pressButton("Move 1 to Main arena");

  await screen.findByRole("heading", { name: "Not sent yet" });
  expect(listQueuedDrafts()).toEqual([
    {
      type: "reassignBookings",
      payload: {
        bookingIds: ["lesson"],
        groupClassIds: [],
        venueId: "arena",
        reason: null,
        period: { startDate: MONDAY, endDate: MONDAY, start: "00:00", end: "24:00" },
      },
    },
  ]);
});

test("gives a trainer's lessons and classes to a substitute with one mutation", async () => {
  const { listQueuedDrafts } = await renderScreen("owner");

  await pickOption(/^Trainer:/, /Sarah Cole/);
  await pressButton("Give 2 to Tom Reyes");

  expect(await screen.findByRole("heading", { name: "Not sent yet" })).toBeVisible();
  expect(listQueuedDrafts()).toMatchObject([
    { payload: { bookingIds: ["lesson"], groupClassIds: ["class"], trainerProfileId: "tom" } },
  ]);
});

test("cancels what is selected and has not ended with one mutation", async () => {
  const { listQueuedDrafts } = await renderScreen("owner");

  await pickOption(/^Days:/, /Next 7 days/);
  await pressControl("radio", "Cancel");
  await pressControl("checkbox", /in training/);
  await fillField("Reason (optional)", "Snow");
  await pressButton("Cancel 2 lessons and 1 class");

  await screen.findByRole("heading", { name: "Not sent yet" });
  expect(listQueuedDrafts()).toEqual([
    {
      type: "cancelBookings",
      payload: {
        bookingIds: ["lesson", "tomorrow"],
        groupClassIds: ["class"],
        reason: "Snow",
        period: { startDate: MONDAY, endDate: "2027-01-17", start: "00:00", end: "24:00" },
      },
    },
  ]);
});

test("does not count as cancelled a lesson that its rider moved to another day first", async () => {
  const { runtime } = await renderScreen("owner", { date: TUESDAY, action: "cancel" });
  await pressButton("Cancel 1 lesson");
  const bookings = [buildBooking({ id: "tomorrow", date: FRIDAY, trainerProfileId: "tom" })];
  const pull = buildPullResponse({ revision: 2, bookings });

  await act(() => runtime.findSession("owner")?.replica.applyPull(pull));

  expect(screen.getByText(/^No booking was changed\. We skipped 1 lesson/)).toBeVisible();
});

test("does not blame a substitute for a blocked venue", async () => {
  const block = { venueId: "ring", startDate: MONDAY, endDate: MONDAY, ...WHOLE_DAY, reason: "" };
  await renderApp({
    profileId: "owner",
    records: { ...records, venueBlocks: [{ ...buildMetadata(), ...block }] },
    route: { name: "ChangeDay", params: { date: MONDAY, trainerProfileId: "sarah" } },
  });

  expect(screen.getByRole("checkbox", { name: /Pony club/ })).toHaveTextContent(/The venue/);
});

test("lists only what overlaps the chosen times", async () => {
  await renderScreen("owner");

  await pickOption(/^Times:/, /Afternoon/);

  expect(screen.getByRole("checkbox")).toHaveTextContent(/Pony club/);
});

test("names the riders who get no email beforehand", async () => {
  await renderScreen("owner");

  expect(screen.getByText("Leo gets no email. We’ll list who to call.")).toBeVisible();
});

test("offers a trainer neither a colleague's booking nor a substitute", async () => {
  await renderScreen("sarah", { date: TUESDAY });

  expect(screen.getByRole("button", { name: "Nothing to change" })).toBeDisabled();
  expect(screen.queryByRole("radio", { name: "Substitute" })).toBeNull();
});

test.each([
  [{ venueId: "ring" }, "saveVenueBlock"],
  [{ trainerProfileId: "sarah" }, "saveHoursException"],
])("stops new bookings for %o on a date that has none", async (filter, expectedType) => {
  const { listQueuedDrafts } = await renderScreen("owner", { date: FRIDAY, ...filter });

  await pressControl("switch", /Stop new bookings/);
  await pressButton("Stop new bookings");

  await screen.findByText("No new bookings");
  expect(listQueuedDrafts()).toMatchObject([
    { type: expectedType, payload: { ...filter, startDate: FRIDAY, endDate: FRIDAY } },
  ]);
});

test("opens from the problem list with that cause's bookings selected", async () => {
  const block = {
    venueId: "ring",
    startDate: MONDAY,
    endDate: MONDAY,
    start: "09:00",
    end: "12:00",
  };
  await renderApp({
    profileId: "owner",
    records: { ...records, venueBlocks: [{ ...buildMetadata(), ...block, reason: "" }] },
    route: { name: "ScheduleProblems", params: undefined },
  });

  await pressButton("Change the day");

  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/Emma Ward/);
});
