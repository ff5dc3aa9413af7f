import { expect } from "@playwright/test";

import { shiftDate } from "@/lib/core/dates";

import { capturePrintedPage, captureScreen, captureScreenAt } from "./capture";
import { openSampleClass } from "../support/classes";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";

test("a client's punch card, statement and make-up", async ({ openPhone, server, page }) => {
  const phone = await openPhone((await server.createSampleBarns())("Emma Ward"));
  await expect(phone.getButton("Book a make-up")).toBeVisible();
  await captureScreen(phone, "packages/home-client-filled");
  await phone.getText(/training days left/).click();
  await expect(phone.getButton("Share as PDF")).toBeVisible();
  await captureScreen(phone, "packages/statement-client-filled");
  await capturePrintedPage(phone, page, "packages/statement-client-printed");
  await phone.getButton("Back").click();
  await phone.getButton("Book a make-up").click();
  await phone.page.getByRole("radio").first().click();
  await expect(phone.getText(/^Uses the make-up/)).toBeVisible();
  await captureScreen(phone, "packages/make-up-client-filled");
});

test("a make-up in a barn that books private lessons itself", async ({ openPhone, server }) => {
  const getLogin = await server.createSampleBarns();
  await server.pushMutations(getLogin("Maple Stables"), {
    type: "saveBookingPolicy",
    payload: { canClientsBookLessons: false, maxDaysAhead: 3 },
  });
  const phone = await openPhone(getLogin("Emma Ward"));
  await phone.getButton("Book a make-up").click();
  await captureScreenAt(phone, "The barn books private lessons", "packages/make-up-client-limited");
});

test("the barn's packages", async ({ openPhone, server }) => {
  const phone = await openPhone((await server.createSampleBarns())("Maple Stables"));
  await phone.getText("Grace Okafor is on their last lesson").click();
  await phone.getText("1 of 3 lessons left").scrollIntoViewIfNeeded();
  await captureScreen(phone, "packages/member-barn-last-lesson");
  await phone.getButton("Add a package").click();
  await captureScreen(phone, "packages/form-barn-package");
  await phone.page.getByRole("radio", { name: "Monthly tuition" }).click();
  await captureScreen(phone, "packages/form-barn-tuition");
  await phone.getButton("Save tuition").click();
  await phone.getText("1 make-up a month, good for 30 days").waitFor();
  await phone.getButton("Back").click();
  await phone.getButton("Menu").click();
  await phone.getButton("Packages").click();
  await expect(phone.getText(/not marked paid/)).toBeVisible();
  await captureScreen(phone, "packages/packages-barn-filled");
  await phone.getButton("Ava Lin").click();
  await captureScreenAt(phone, "From the package", "packages/statement-barn-filled");
  await phone.getButton(/^Package of/).click();
  await captureScreenAt(phone, "Delete package", "packages/form-barn-editing");
});

test("what a waitlist spot and a new class use", async ({ openPhone, server }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await openSampleClass(phone, server, owner, "Gridwork class", 4);
  await phone.getButton("Add to waitlist").click();
  await phone.pickOption("Tap to choose", "Grace Okafor");
  await captureScreenAt(phone, "With a spot", "packages/waitlist-barn-preview");
  // Later than every sample lesson, so that the venue is free.
  const date = shiftDate(getNextWeekday(2), 40 * 7);
  await phone.openRoute({ name: "CreateGroupClass", params: { date } });
  await phone.getButton("Choose riders").click();
  await phone.page.getByRole("checkbox", { name: "Leo Grant" }).click();
  await phone.getButton(/^Done/).click();
  await captureScreenAt(phone, "Leo Grant:", "packages/class-barn-preview");
});

test("the barn's month", async ({ openPhone, server }) => {
  const phone = await openPhone((await server.createSampleBarns())("Maple Stables"));
  await phone.openTab("History");
  await phone.page.getByRole("radio", { name: "By rider" }).click();
  await expect(phone.getText(/^To bill$/)).toBeVisible();
  await captureScreen(phone, "packages/month-barn-by-rider");
  await phone.page.getByRole("radio", { name: "By trainer" }).click();
  await captureScreen(phone, "packages/month-barn-by-trainer");
});

test("a trainer's month", async ({ openPhone, server }) => {
  const phone = await openPhone((await server.createSampleBarns())("Tom Reyes"));
  await phone.openTab("History");
  await phone.page.getByRole("radio", { name: "My totals" }).click();
  await expect(phone.getText("Hours taught")).toBeVisible();
  await captureScreen(phone, "packages/month-trainer-filled");
});

test("a barn without packages", async ({ openPhone, server }) => {
  const phone = await openPhone((await server.createStaffedBarn()).owner);
  await phone.openTab("History");
  await phone.page.getByRole("radio", { name: "By rider" }).click();
  await expect(phone.getText(/^Nothing in/)).toBeVisible();
  await captureScreen(phone, "packages/month-barn-empty");
  await phone.getButton("Menu").click();
  await phone.getButton("More tools").click();
  await phone.getButton("Packages").click();
  await captureScreen(phone, "packages/packages-barn-empty");
});
