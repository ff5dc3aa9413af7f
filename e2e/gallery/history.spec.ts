import { expect } from "@playwright/test";

import { captureScreen } from "./capture";
import { test } from "../support/fixtures";

test("a client's history", async ({ openPhone, server }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Emma Ward"));
  await phone.openTab("History");
  await expect(phone.getText("Arena frozen")).toBeVisible();
  await captureScreen(phone, "history/history-client-filled");
  await phone.getText("Arena frozen").click();
  await captureScreen(phone, "history/lesson-client-cancelled");
  await phone.getButton("Back").click();
  await phone.getText("Juniper in training").first().click();
  await captureScreen(phone, "history/training-client-completed");
  await phone.getButton("Back").click();
  await server.changeAccess(getLogin("Maple Stables"), { trialDays: -1 });
  await expect(phone.getText(/Barn paused/)).toBeVisible();
  await captureScreen(phone, "history/history-client-paused");
});

test("the barn's history and its filters", async ({ openPhone, server }) => {
  const phone = await openPhone((await server.createSampleBarns())("Maple Stables"));
  await phone.openTab("History");
  await expect(phone.getButton("Export as a spreadsheet")).toBeEnabled();
  await captureScreen(phone, "history/history-barn-filled");
  await phone.getButton("Member: Everyone").click();
  await captureScreen(phone, "history/member-filter-barn-filled");
  await phone.page.getByRole("radio", { name: /Henry Kim/ }).click();
  await phone.getText(/^No-show$/).click();
  await captureScreen(phone, "history/lesson-barn-no-show");
  await phone.getButton("Back").click();
  await phone.getText("Henry Kim on Dot").first().click();
  await captureScreen(phone, "history/spot-barn-completed");
  await phone.getButton("Back").click();
  await phone.getButton("Dates: All time").click();
  await captureScreen(phone, "history/dates-barn-presets");
  await phone.getText("Choose dates").click();
  await captureScreen(phone, "history/dates-barn-custom");
  await phone.getButton(/^Show/).click();
  await phone.pickOption("Horse: All horses", /Atlas/);
  await expect(phone.getText("Nothing matches")).toBeVisible();
  await captureScreen(phone, "history/history-barn-no-match");
});

test("a trainer's history while offline", async ({ openPhone, server }) => {
  const phone = await openPhone((await server.createSampleBarns())("Sarah Cole"));
  await phone.openTab("History");
  await expect(phone.getButton("Export as a spreadsheet")).toBeEnabled();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, "history/history-trainer-offline");
});

test("an empty history", async ({ openPhone, server }) => {
  const phone = await openPhone((await server.createStaffedBarn()).trainer);
  await phone.openTab("History");
  await expect(phone.getText("No history yet")).toBeVisible();
  await captureScreen(phone, "history/history-trainer-empty");
});

test("history that is still arriving", async ({ openPhone, server }) => {
  const phone = await openPhone();
  await phone.page.route(`${server.url}/bookings*`, (route) => route.abort());
  await phone.signInAs((await server.createStaffedBarn()).client);
  await phone.openTab("History");
  await expect(phone.page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(phone, "history/history-client-first-sync");
});
