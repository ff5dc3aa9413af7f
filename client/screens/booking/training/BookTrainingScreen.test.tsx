import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import {
  buildBusyTrainingDay,
  buildClosedDate,
  TRAINING_DAY_FIELDS,
} from "@/testing/booking-builders";
import { renderTab, setBookingConflict, submitBookings } from "@/testing/booking-screens";
import { buildBooking, buildHorse, buildMetadata, buildProfile } from "@/testing/builders";
import { FRIDAY } from "@/testing/dates";
import { pressButton, pressControl } from "@/testing/form-actions";

function renderTraining(overrides: Partial<BarnRecords> = {}) {
  return renderTab("Training", "emma", { horses: [buildHorse({ id: "juniper" })], ...overrides });
}

test.each<[string, boolean, Partial<BarnRecords>]>([
  ["3 left", false, { busyBookings: [buildBusyTrainingDay(FRIDAY)] }],
  [
    "4 left",
    false,
    { bookings: [buildBooking({ ...TRAINING_DAY_FIELDS, date: FRIDAY, state: "cancelled" })] },
  ],
  [
    "Full",
    true,
    {
      horseLimitOverrides: [
        { ...buildMetadata(), trainerProfileId: "sarah", date: FRIDAY, limit: 0 },
      ],
    },
  ],
  ["Booked", true, { bookings: [buildBooking({ ...TRAINING_DAY_FIELDS, date: FRIDAY })] }],
  ["Closed", true, { hoursExceptions: [buildClosedDate(FRIDAY)] }],
])("marks a day as %s", async (caption, disabled, records) => {
  await renderTraining(records);

  expect(
    screen.getByRole("checkbox", { name: `Friday, January 15, ${caption}`, disabled }),
  ).toBeVisible();
});

test("preselects the horse’s trainer over the client’s own", async () => {
  const app = await renderTraining({
    profiles: [buildProfile({ id: "tom", role: "trainer" })],
    horses: [buildHorse({ id: "juniper", assignedTrainerId: "tom" })],
    horseLimits: [{ ...buildMetadata(), trainerProfileId: "tom", perDay: 2 }],
  });

  await pressControl("checkbox", /January 15/);

  expect(await submitBookings(app)).toMatchObject([
    { kind: "training", horseId: "juniper", trainerProfileId: "tom", date: FRIDAY },
  ]);
});

test("books a date once when it is both selected and a repeat", async () => {
  const app = await renderTraining();

  await pressControl("checkbox", /January 15/);
  await pressControl("checkbox", /January 22/);
  await pressControl("switch", /Repeat/);

  expect(screen.queryByText(/will be skipped/)).toBeNull();
  expect(await submitBookings(app)).toHaveLength(12);
});

test("warns a trainer who picks a day that has passed", async () => {
  await renderTab("Training", "sarah", { horses: [buildHorse()] });

  await pressControl("checkbox", /January 8/);

  expect(screen.getByText("You’ve picked a day that has passed.")).toBeVisible();
});

describe("when Friday has just filled", () => {
  async function submitThreeDays() {
    const app = await renderTraining();
    await setBookingConflict(app, "2027-01-22", "training_limit_reached");
    for (const name of [/January 18/, /January 20/, /January 22/])
      await pressControl("checkbox", name);
    await pressButton("Book 3 training days");
  }

  test("names Friday and keeps the selection", async () => {
    await submitThreeDays();

    expect(await screen.findByText("Friday, January 22 is now full.")).toBeVisible();
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(3);
  });

  test("offers the other days once Friday is removed", async () => {
    await submitThreeDays();

    await pressButton("Remove");

    expect(screen.getByRole("button", { name: "Book 2 training days" })).toBeEnabled();
  });
});
