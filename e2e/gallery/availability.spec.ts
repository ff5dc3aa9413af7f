import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen } from "./capture";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";

const LONG_NAME = "The Margaret Featherstonehaugh memorial cross-country course";

/** Presses the buttons in order, and waits until their actions have ended. */
async function pressButtons(phone: Phone, ...names: (string | RegExp)[]) {
  for (const name of names) await phone.getButton(name).last().click();
  await expect(phone.page.locator("[aria-busy=true]")).toHaveCount(0);
}

test("lesson hours", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Sarah Cole"));
  await phone.openRoute({ name: "LessonHours", params: undefined });
  await captureScreen(phone, "availability/lesson-hours-trainer-filled");
  await pressButtons(phone, "Lesson length");
  await captureScreen(phone, "availability/lesson-length-trainer-open");
  await phone.getButton(/^Close$/).click();
  await phone.getButton("Copy a day").click();
  await phone.page.getByRole("checkbox", { name: "Friday" }).click();
  await captureScreen(phone, "availability/copy-day-trainer-filled");
  await phone.getButton(/^Close$/).click();
  await phone.getButton("Monday hours: 9 AM").click();
  await phone.pickTime("End time", "08:00");
  await captureScreen(phone, "availability/time-range-trainer-invalid");
  await pressButtons(phone, "Remove", "Add a date");
  await captureScreen(phone, "availability/different-hours-trainer-new");
  await pressButtons(phone, /^Close$/, "Add days");
  await captureScreen(phone, "availability/days-away-trainer-new");
  await pressButtons(phone, /^Add$/, "Save hours");
  await captureScreen(phone, "availability/affected-trainer-filled");
  await phone.setAirplaneMode(true);
  await pressButtons(phone, "Save and cancel");
  await captureScreen(phone, "availability/lesson-hours-trainer-unsent");
  await phone.setAirplaneMode(false);
  await expect(phone.getText(/^Saved\./)).toBeVisible();
  await captureScreen(phone, "availability/lesson-hours-trainer-saved");
});

test("the barn's limits, hours and defaults", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await phone.openRoute({ name: "LessonHours", params: undefined });
  await captureScreen(phone, "availability/lesson-hours-barn-filled");
  await phone.openRoute({ name: "TrainerDefaults", params: undefined });
  await captureScreen(phone, "availability/trainer-defaults-barn-filled");
  await phone.openRoute({ name: "BarnHours", params: undefined });
  await captureScreen(phone, "availability/barn-hours-barn-filled");
  await phone.openRoute({ name: "BookingRules", params: undefined });
  await pressButtons(phone, "Cancellation notice");
  await captureScreen(phone, "availability/notice-barn-open");
  await phone.openRoute({ name: "HorseLimits", params: undefined });
  await pressButtons(phone, "Add a date", "Decrease Limit");
  await captureScreen(phone, "availability/limit-override-barn-new");
  await pressButtons(phone, /^Add$/);
  await captureScreen(phone, "availability/horse-limits-barn-filled");
});

test("venues", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await phone.openRoute({ name: "Venues", params: undefined });
  await pressButtons(phone, "Add a venue", "Save venue");
  await captureScreen(phone, "availability/venue-barn-invalid");
  await phone.getField("Name").fill(LONG_NAME);
  await phone.getButton("Add a period").click();
  await phone.getField("Reason").fill("Rebuilding the water jump");
  await phone.page.getByRole("switch", { name: "All day" }).click();
  await captureScreen(phone, "availability/venue-block-barn-filled");
  await pressButtons(phone, /^Add$/, "Save venue");
  await captureScreen(phone, "availability/venues-barn-long-names");
  await pressButtons(phone, LONG_NAME);
  await captureScreen(phone, "availability/venue-barn-long-names");
});

test("a new barn's empty states", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await phone.openRoute({ name: "LessonHours", params: undefined });
  await captureScreen(phone, "availability/lesson-hours-barn-empty");
  await phone.openRoute({ name: "Venues", params: undefined });
  await pressButtons(phone, "Main arena", "Delete venue");
  await captureScreen(phone, "availability/venues-barn-empty");
  await phone.openRoute({ name: "EditVenue", params: { venueId: randomUUID() } });
  await captureScreen(phone, "availability/venue-barn-missing");
});

test("a paused barn", async ({ server, openPhone }) => {
  const { owner, trainer } = await server.createStaffedBarn();
  await server.changeAccess(owner, { trialDays: -1 });
  const phone = await openPhone(trainer);
  await phone.openRoute({ name: "LessonHours", params: undefined });
  await pressButtons(phone, "Save hours");
  await captureScreen(phone, "availability/lesson-hours-trainer-barn-paused");
});
