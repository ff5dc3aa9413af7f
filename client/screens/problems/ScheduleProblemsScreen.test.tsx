import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildDayAway, buildRestDay } from "@/testing/booking-builders";
import { buildBarn, buildGroupClass, buildVenue } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";
import { pickOption, pressButton } from "@/testing/form-actions";
import { buildHorseRecords, buildLessonOnPepper } from "@/testing/horse-builders";
import { renderApp } from "@/testing/render-app";

const TRAINER_AWAY = { hoursExceptions: [buildDayAway(TUESDAY)] };

function buildProblemRecords(overrides: Partial<BarnRecords>) {
  return buildHorseRecords({ bookings: [buildLessonOnPepper({ id: "lesson" })], ...overrides });
}

function renderProblems(profileId: string, overrides: Partial<BarnRecords>) {
  return renderApp({
    profileId,
    records: buildProblemRecords(overrides),
    route: { name: "ScheduleProblems", params: undefined },
  });
}

test("Keep clears the task on Home and leaves the mark on the card", async () => {
  await renderApp({ profileId: "owner", records: buildProblemRecords(TRAINER_AWAY) });
  await pressButton("1 lesson tomorrow");

  await pressButton("Keep");
  await pressButton("Done");

  expect(screen.queryByText("Needs you")).not.toBeOnTheScreen();
  expect(screen.getByText("Sarah Cole is away")).toBeOnTheScreen();
});

test("keeps all problems of one cause in one mutation", async () => {
  const groupClasses = [buildGroupClass({ id: "class", start: "14:00", end: "15:00" })];
  const app = await renderProblems("sarah", { ...TRAINER_AWAY, groupClasses });

  await pressButton("Keep all 2");

  expect(app.listQueuedDrafts()).toEqual([
    {
      type: "keepScheduleProblems",
      payload: { code: "trainer_away", bookingIds: ["lesson"], groupClassIds: ["class"] },
    },
  ]);
});

test.each([
  ["owner", "Change trainer", TRAINER_AWAY],
  ["sarah", "Move", TRAINER_AWAY],
  ["sarah", "Change venue", { venues: [buildVenue({ id: "arena", isDeleted: true })] }],
])("offers %s the fix %s", async (profileId, label, overrides) => {
  await renderProblems(profileId, overrides);

  await pressButton(label);

  expect(await screen.findByText("Move lesson")).toBeOnTheScreen();
});

test("swapping a resting horse resolves the problem", async () => {
  await renderProblems("sarah", { horseRestPeriods: [buildRestDay("pepper", TUESDAY)] });

  await pickOption(/Swap horse/, /Clover/);

  expect(await screen.findByText("Nothing left to decide")).toBeOnTheScreen();
});

test("assigning the suggested horses resolves a resting horse's problems", async () => {
  await renderProblems("sarah", { horseRestPeriods: [buildRestDay("pepper", TUESDAY)] });

  await pressButton("Suggest horses");
  await pressButton("Assign 1 horse");

  expect(await screen.findByText("Nothing left to decide")).toBeOnTheScreen();
});

test("cancels as the barn's decision", async () => {
  const app = await renderProblems("sarah", TRAINER_AWAY);

  await pressButton("Cancel");
  await pressButton("Cancel this lesson");

  expect(app.listQueuedDrafts()).toMatchObject([
    { type: "cancelBookings", payload: { bookingIds: ["lesson"], cause: "barn" } },
  ]);
});

test("offers no action in a paused barn", async () => {
  await renderProblems("owner", { ...TRAINER_AWAY, barn: buildBarn({ state: "expired" }) });

  expect(await screen.findByRole("heading", { name: "Sarah Cole is away" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Keep" })).not.toBeOnTheScreen();
});

test("shows a client the mark on Home and on the booking, without Keep", async () => {
  await renderApp({ profileId: "emma", records: buildProblemRecords(TRAINER_AWAY) });

  await pressButton("Sarah Cole is away");

  expect(await screen.findByText(/^Sarah Cole is away\./)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Keep" })).not.toBeOnTheScreen();
});
