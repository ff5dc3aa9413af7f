import { expect } from "@playwright/test";

import { captureScreen } from "./capture";
import { setBarnClock } from "../support/clock";
import { test } from "../support/fixtures";

test("change the day in a new barn", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createBarn());
  await phone.openRoute({ name: "ChangeDay", params: undefined });
  await captureScreen(phone, "change-day/barn-empty");
  await phone.getButton("Days:").click();
  await captureScreen(phone, "change-day/barn-days");
});

test("change a busy day", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns({ isBusy: true });
  const phone = await openPhone(getLogin("Maple Stables"));
  const pressRadio = (name: string) => phone.page.getByRole("radio", { name }).click();
  await setBarnClock(phone, "08:00");
  await phone.openRoute({ name: "ChangeDay", params: undefined });
  await phone.getButton("Times:").click();
  await captureScreen(phone, "change-day/barn-times");
  await pressRadio("From noon");
  await phone.getButton("Venue:").click();
  await pressRadio("Outdoor ring");
  await captureScreen(phone, "change-day/barn-move");

  await pressRadio("Substitute");
  await phone.getButton("Who takes over").click();
  await pressRadio("Sarah Cole");
  await phone.getField("Reason").scrollIntoViewIfNeeded();
  await captureScreen(phone, "change-day/barn-substitute");

  await phone.setAirplaneMode(true);
  await pressRadio("Cancel");
  await phone.page.getByRole("switch", { name: "Stop new bookings" }).click();
  await captureScreen(phone, "change-day/barn-cancel");
  await phone.getButton(/^Cancel \d/).click();
  await expect(phone.getText("Not sent yet")).toBeVisible();
  await captureScreen(phone, "change-day/barn-unsent");
  await phone.setAirplaneMode(false);
  await expect(phone.getText("The day is changed")).toBeVisible();
  await captureScreen(phone, "change-day/barn-finished");
});
