import { screen } from "@testing-library/react-native";

import type { BarnRecords } from "@/lib/core/records";
import { buildRestDay, buildSeries } from "@/testing/booking-builders";
import { buildBooking } from "@/testing/builders";
import { buildClassSeries, buildSeatSeries } from "@/testing/class-builders";
import { TUESDAY } from "@/testing/dates";
import { pickOption, pressButton, pressControl } from "@/testing/form-actions";
import { buildHorseRecords, buildLessonHorse } from "@/testing/horse-builders";
import { buildLevelRecords } from "@/testing/level-builders";
import { renderApp } from "@/testing/render-app";

function renderRiders(overrides: Partial<BarnRecords>) {
  return renderApp({
    profileId: "sarah",
    records: buildHorseRecords(overrides),
    route: { name: "RidersWithoutHorse", params: undefined },
  });
}

test("lists the riders of a class under one heading", async () => {
  await renderRiders({
    groupClasses: buildClassSeries(),
    bookings: [...buildSeatSeries("emma"), ...buildSeatSeries("leo")],
  });

  expect(await screen.findByRole("heading", { name: /^Tue 10:00\sAM · Pony club$/ })).toBeVisible();
  expect(screen.getAllByRole("button", { name: /^Pick a horse for/ })).toHaveLength(2);
});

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

  await pressControl("radio", "This and following");
  await pickOption(/Pick a horse/, /Clover/);

  expect(
    await screen.findByText(/on Jan 12 and Jan 26\. Clover isn’t free on Jan 19\./),
  ).toBeVisible();
  expect(listQueuedDrafts()).toMatchObject([
    { type: "updateSeries", payload: { occurrenceId: TUESDAY, horseId: "clover" } },
  ]);
});

describe("the horse picker", () => {
  async function openPicker(overrides: Partial<BarnRecords> = {}) {
    await renderRiders({
      ...buildLevelRecords({ emma: "novice" }),
      ...overrides,
      bookings: [buildBooking(), ...(overrides.bookings ?? [])],
    });
    await pressButton("Pick a horse for Emma Ward");
  }

  test("names the rider, the time and the rider's level", async () => {
    await openPicker();

    expect(screen.getByRole("heading", { name: "For Emma Ward" })).toBeVisible();
    expect(screen.getByText("Tue, Jan 12 at 10:00 AM · Novice")).toBeVisible();
  });

  test("offers a horse above the rider's level with its notes, level and rides", async () => {
    const comet = buildLessonHorse("Comet", { notes: "Bucks.", minLevelId: "advanced" });

    await openPicker({ horses: [comet] });

    expect(screen.getByRole("radio", { name: /Comet/, disabled: false })).toHaveTextContent(
      /CometAdvanced\+Above the rider’s level 0 of 2 rides that dayBucks\./,
    );
  });

  test("lists the rider's recent horses first, latest first", async () => {
    await openPicker({
      horses: ["Biscuit", "Clover", "Pepper"].map((name) => buildLessonHorse(name)),
      bookings: [
        buildBooking({ date: "2026-12-29", horseId: "clover" }),
        buildBooking({ date: "2027-01-05", horseId: "pepper" }),
      ],
    });

    const [first, second] = screen.getAllByRole("radio", { name: /that day/ });
    expect(first).toHaveTextContent(/Pepper/);
    expect(second).toHaveTextContent(/Clover/);
  });
});
