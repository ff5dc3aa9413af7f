import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen } from "./capture";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";

const LONG_NAME = "The Margaret Featherstonehaugh memorial cross-country course";

/** Presses the buttons in order, then captures the screen. */
async function captureAfter(phone: Phone, name: string, ...buttonNames: (string | RegExp)[]) {
  for (const buttonName of buttonNames) await phone.getButton(buttonName).last().click();
  await expect(phone.page.locator("[aria-busy=true]")).toHaveCount(0);
  await captureScreen(phone, `availability/${name}`);
}

test("lesson hours", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Sarah Cole"));
  await phone.openRoute({ name: "LessonHours", params: undefined });
  await captureAfter(phone, "lesson-hours-trainer-filled");
  await captureAfter(phone, "lesson-length-trainer-open", "Lesson length");
  await phone.getButton(/^Close$/).click();
  await phone.getButton("Copy a day").click();
  await phone.page.getByRole("checkbox", { name: "Friday" }).click();
  await captureAfter(phone, "copy-day-trainer-filled");
  await phone.getButton(/^Close$/).click();
  await phone.getButton("Monday hours: 9 AM").click();
  await phone.getButton("End time").click();
  await phone.page.getByLabel("Time picker").fill("08:00");
  await captureAfter(phone, "time-range-trainer-invalid", "Set time");
  await captureAfter(phone, "different-hours-trainer-new", "Remove", "Add a date");
  await captureAfter(phone, "days-away-trainer-new", /^Close$/, "Add days");
  await captureAfter(phone, "affected-trainer-filled", /^Add$/, "Save hours");
  await phone.setAirplaneMode(true);
  await captureAfter(phone, "lesson-hours-trainer-unsent", "Save and cancel");
  await phone.setAirplaneMode(false);
  await expect(phone.getText(/^Saved\./)).toBeVisible();
  await captureAfter(phone, "lesson-hours-trainer-saved");
});

test("the barn's limits, hours and defaults", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await phone.openRoute({ name: "LessonHours", params: undefined });
  await captureAfter(phone, "lesson-hours-barn-filled");
  await phone.openRoute({ name: "TrainerDefaults", params: undefined });
  await captureAfter(phone, "trainer-defaults-barn-filled");
  await phone.openRoute({ name: "BarnHours", params: undefined });
  await captureAfter(phone, "barn-hours-barn-filled");
  await phone.openRoute({ name: "BookingRules", params: undefined });
  await captureAfter(phone, "notice-barn-open", "Cancellation notice");
  await phone.openRoute({ name: "HorseLimits", params: undefined });
  await captureAfter(phone, "limit-override-barn-new", "Add a date", "Decrease Limit");
  await captureAfter(phone, "horse-limits-barn-filled", /^Add$/);
});

test("venues", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await phone.openRoute({ name: "Venues", params: undefined });
  await captureAfter(phone, "venue-barn-invalid", "Add a venue", "Save venue");
  await phone.getField("Name").fill(LONG_NAME);
  await phone.getButton("Add a period").click();
  await phone.getField("Reason").fill("Rebuilding the water jump");
  await phone.page.getByRole("switch", { name: "All day" }).click();
  await captureAfter(phone, "venue-block-barn-filled");
  await captureAfter(phone, "venues-barn-long-names", /^Add$/, "Save venue");
  await captureAfter(phone, "venue-barn-long-names", LONG_NAME);
});

test("a new barn's empty states", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await phone.openRoute({ name: "LessonHours", params: undefined });
  await captureAfter(phone, "lesson-hours-barn-empty");
  await phone.openRoute({ name: "Venues", params: undefined });
  await captureAfter(phone, "venues-barn-empty", "Main arena", "Delete venue");
  await phone.openRoute({ name: "EditVenue", params: { venueId: randomUUID() } });
  await captureAfter(phone, "venue-barn-missing");
});

test("a paused barn", async ({ server, openPhone }) => {
  const { owner, trainer } = await server.createStaffedBarn();
  await server.changeAccess(owner, { trialDays: -1 });
  const phone = await openPhone(trainer);
  await phone.openRoute({ name: "LessonHours", params: undefined });
  await captureAfter(phone, "lesson-hours-trainer-barn-paused", "Save hours");
});
