import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildRestDay } from "@/testing/booking-builders";
import { buildBooking, buildProfile } from "@/testing/builders";
import { FRIDAY, NEXT_TUESDAY, TUESDAY } from "@/testing/dates";
import { pickOption, pressButton, pressControl } from "@/testing/form-actions";
import { buildHorseRecords, buildLessonOnPepper } from "@/testing/horse-builders";
import { renderApp } from "@/testing/render-app";

const BOOKINGS = [
  buildLessonOnPepper({ date: "2027-01-05" }),
  buildBooking({ id: "emma's" }),
  buildBooking({ id: "leo's", clientProfileId: "leo" }),
];

function renderSuggestions(overrides: Partial<BarnRecords> = {}) {
  return renderApp({
    profileId: "owner",
    records: buildHorseRecords({
      profiles: [buildProfile({ id: "leo" })],
      bookings: BOOKINGS,
      ...overrides,
    }),
    route: { name: "SuggestHorses", params: { date: TUESDAY, period: "day" } },
  });
}

function buildAssignment(bookingId: string, horseId: string) {
  return { type: "assignBookingHorse", payload: { bookingIds: [bookingId], horseId } };
}

test("queues every suggestion at once", async () => {
  const { listQueuedDrafts } = await renderSuggestions();

  await pressButton("Assign 2 horses");

  expect(listQueuedDrafts()).toEqual([
    buildAssignment("emma's", "pepper"),
    buildAssignment("leo's", "clover"),
  ]);
});

test("finds another horse for the rider whose suggested horse is picked", async () => {
  const { listQueuedDrafts } = await renderSuggestions();

  await pickOption(/Horse for Leo Grant/, /Suggested for Emma Ward/);
  await pressButton("Assign 2 horses");

  expect(listQueuedDrafts()).toEqual([
    buildAssignment("emma's", "clover"),
    buildAssignment("leo's", "pepper"),
  ]);
});

test("omits a rider who is left for later", async () => {
  const { listQueuedDrafts } = await renderSuggestions();

  await pickOption(/Horse for Leo Grant/, /No horse yet/);
  await pressButton("Assign 1 horse");

  expect(listQueuedDrafts()).toEqual([buildAssignment("emma's", "pepper")]);
});

test("covers seven days from today for the whole week, and keeps the day's picks", async () => {
  await renderSuggestions({
    bookings: [...BOOKINGS, buildBooking({ date: FRIDAY }), buildBooking({ date: NEXT_TUESDAY })],
  });

  await pickOption(/Horse for Leo Grant/, /Pepper/);
  await pressControl("radio", "Whole week");

  expect(screen.getByText("Jan 11 – Jan 17 · 3 rides")).toBeVisible();
  expect(screen.getByRole("button", { name: "Horse for Leo Grant: Pepper" })).toBeVisible();
});

test("replaces a resting horse", async () => {
  await renderSuggestions({
    bookings: [buildLessonOnPepper()],
    horseRestPeriods: [buildRestDay("pepper", TUESDAY)],
  });

  expect(await screen.findByText(/^Pepper is resting/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Horse for Emma Ward: Clover" })).toBeVisible();
});

test("shows the finished state if nobody needs a horse", async () => {
  await renderSuggestions({ bookings: [buildLessonOnPepper()] });

  expect(await screen.findByRole("heading", { name: "Everyone has a horse" })).toBeVisible();
});

test("swaps a resting horse's kept ride from the horse's screen", async () => {
  const lesson = buildLessonOnPepper({ id: "kept", keptProblemCodes: ["horse_resting"] });
  const { listQueuedDrafts } = await renderApp({
    profileId: "sarah",
    records: buildHorseRecords({
      bookings: [lesson],
      horseRestPeriods: [buildRestDay("pepper", TUESDAY)],
    }),
    route: { name: "HorseDetail", params: { horseId: "pepper" } },
  });

  await pressButton("Suggest");
  await pressButton("Assign 1 horse");

  expect(listQueuedDrafts()).toEqual([buildAssignment("kept", "clover")]);
});
