import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildRestDay, buildSeries } from "@/testing/booking-builders";
import { buildBooking } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";
import { pickOption } from "@/testing/form-actions";
import { buildHorseRecords } from "@/testing/horse-builders";
import { renderApp } from "@/testing/render-app";

function renderRiders(overrides: Partial<BarnRecords>) {
  return renderApp({
    profileId: "sarah",
    records: buildHorseRecords(overrides),
    route: { name: "RidersWithoutHorse", params: undefined },
  });
}

test("shows the finished state after the last assignment", async () => {
  await renderRiders({ bookings: [buildBooking()] });

  await pickOption(/Pick a horse/, /Clover/);

  expect(await screen.findByRole("heading", { name: "Everyone has a horse" })).toBeVisible();
});

test("assigns a series only on the dates on which the horse is free", async () => {
  const { listQueuedDrafts } = await renderRiders({
    bookings: buildSeries([TUESDAY, "2027-01-19", "2027-01-26"]),
    horseRestPeriods: [buildRestDay("clover", "2027-01-19")],
  });

  await pickOption(/This and following/, /Clover/);

  expect(
    await screen.findByText(/on Jan 12 and Jan 26\. Clover isn’t free on Jan 19\./),
  ).toBeVisible();
  expect(listQueuedDrafts()).toMatchObject([
    { type: "updateSeries", payload: { occurrenceId: TUESDAY, horseId: "clover" } },
  ]);
});
