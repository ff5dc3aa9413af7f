import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen, captureScreenAt } from "./capture";
import { bookOtherClient } from "../support/booking";
import { openSampleClass, pickRegularRiders } from "../support/classes";
import { setBarnClock } from "../support/clock";
import { getBarnDate, getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { Phone } from "../support/phone";

function captureState(phone: Phone, expectedText: string | RegExp, name: string) {
  return captureScreenAt(phone, expectedText, `classes/${name}`);
}

test("the barn creates a class", async ({ server, openPhone }) => {
  const phone = await openPhone((await server.createSampleBarns())("Maple Stables"));
  await phone.openRoute({ name: "CreateGroupClass", params: { date: getBarnDate(3) } });
  await captureState(phone, "Class name", "create-barn-empty");
  await phone.page.getByRole("switch", { name: "Repeat" }).click();
  await phone.getButton("Choose riders").click();
  await captureState(phone, "Ava Lin", "rider-selection-barn-filled");
  await pickRegularRiders(phone, {
    "Ava Lin": "Clover",
    "Leo Grant": "Dot",
    "Grace Okafor": "Finn",
  });
  await captureState(phone, "Add or remove riders", "create-barn-riders");
  await phone.getButton(/^Create \d+ classes/).click();
  await phone.getButton("Increase Spots").click();
  await captureState(phone, "Give the class a name.", "create-barn-invalid");
  await phone.getButton("Decrease Spots").click();
  await phone.getField("Class name").fill("Advanced gridwork and course building for juniors");
  await phone.setAirplaneMode(true);
  await phone.getButton(/^Create \d+ classes/).click();
  await captureState(phone, "Not sent yet", "detail-barn-unsent");
});

test("a new barn has no trainer or rider for a class", async ({ server, openPhone }) => {
  const owner = await server.createBarn();
  const phone = await openPhone(owner);
  await phone.getButton("New class").click();
  await captureState(phone, "No trainer for lessons", "create-barn-no-trainer");
  const trainer = await server.joinBarn(owner, "trainer", "Sarah Cole");
  await server.sendAs(owner, "POST", `/memberships/${trainer.profileId}/approve`);
  await phone.getButton("Choose riders").click();
  await captureScreen(phone, "classes/rider-selection-barn-empty");
});

test("the barn manages a roster", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await openSampleClass(phone, server, owner, "Pony club", 0);
  await setBarnClock(phone, "14:00");
  await captureState(phone, "Riders · 5 of 6", "detail-barn-filled");
  await phone.getText("Sam Diaz").click();
  await phone.page.getByRole("radio", { name: "This and following" }).click();
  await captureState(phone, "Open the booking", "seat-barn-filled");
  await phone.page.getByRole("radio", { name: "This one" }).click();
  await phone.getButton("Remove from this class").click();
  await captureState(phone, "Whose decision", "remove-seat-barn-filled");
  await phone.getButton("Close").click();
  await phone.getButton("Close").click();
  await phone.getButton("Add a rider").click();
  await phone.getButton("Tap to choose").click();
  await phone.page.getByRole("radio", { name: "Emma Ward" }).click();
  await captureState(phone, "already has a lesson", "add-rider-barn-conflict");
  await phone.getButton("Close").click();
  await setBarnClock(phone, "16:10");
  await phone.setAirplaneMode(true);
  await phone.page.getByRole("checkbox", { name: "Henry Kim: Present" }).click();
  await phone.page.getByRole("checkbox", { name: "Isla Shaw: No-show" }).click();
  await captureState(phone, "In progress", "detail-barn-attendance");
});

test("the barn keeps a waitlist, edits and cancels", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await openSampleClass(phone, server, owner, "Gridwork class", 4);
  await phone.getButton("Add to waitlist").click();
  await phone.getButton("Tap to choose").click();
  await phone.page.getByRole("radio", { name: "Grace Okafor" }).click();
  await captureState(phone, "Put on the waitlist", "add-to-waitlist-barn-filled");
  await phone.getButton("Put on the waitlist").click();
  await captureState(phone, "1st in line", "detail-barn-waitlist");
  await phone.getButton(/^Edit, move/).click();
  await captureState(phone, "Class name", "edit-barn-filled");
  await phone.getButton("Start time").click();
  await phone.page.getByLabel("Time picker").fill("13:00");
  await phone.getButton("Set time").click();
  await captureState(phone, "only teaches", "edit-barn-conflict");
  await phone.getButton("Back").click();
  await phone.getButton("Cancel class").click();
  await phone.getField("Reason (optional)").fill("The outdoor ring is frozen");
  await phone.getButton("Cancel this class").click();
  await captureState(phone, "This class is cancelled", "detail-barn-cancelled");
  await server.changeAccess(owner, { trialDays: -2, subscriptionDays: -1 });
  await openSampleClass(phone, server, owner, "Flatwork class", 2);
  await captureState(phone, "Barn paused", "detail-barn-paused");
});

test("a client takes a seat and waits for another", async ({ server, openPhone }) => {
  const client = (await server.createSampleBarns())("Emma Ward");
  const phone = await openPhone(client);
  await openSampleClass(phone, server, client, "Flatwork class", 2);
  await phone.page.getByRole("switch").click();
  await captureState(phone, "2 spots left", "detail-client-open");
  await phone.getButton(/^Take a spot/).click();
  await expect(phone.getButton("Done")).toBeVisible();
  await phone.getButton("Back").click();
  await captureState(phone, "You’re in this class", "detail-client-seated");
  await openSampleClass(phone, server, client, "Gridwork class", 11);
  await captureState(phone, "This class is full", "detail-client-full");
  await phone.getButton("Join the waitlist").click();
  await captureState(phone, "1st on the waitlist", "detail-client-waiting");
});

test("a trainer opens another trainer's class", async ({ server, openPhone }) => {
  const trainer = (await server.createSampleBarns())("Tom Reyes");
  const phone = await openPhone(trainer);
  await openSampleClass(phone, server, trainer, "Flatwork class", 2);
  await captureState(phone, "Only its trainer", "detail-trainer-read-only");
});

test("the server refuses a class that was created offline", async ({ server, openPhone }) => {
  const barn = await server.createStaffedBarn();
  const date = getNextWeekday(2);
  const phone = await openPhone(barn.trainer);
  await phone.openRoute({ name: "CreateGroupClass", params: { date, start: "10:00" } });
  await phone.getField("Class name").fill("Pony club");
  await captureState(phone, "Class name", "create-trainer-filled");
  await phone.setAirplaneMode(true);
  await phone.getButton("Create class").click();
  await captureState(phone, "No riders yet", "detail-trainer-empty");
  await bookOtherClient(server, barn, date, "10:00");
  await phone.setAirplaneMode(false);
  await captureState(phone, "This class couldn’t be booked", "detail-trainer-conflict");
  await phone.openRoute({ name: "GroupClassDetail", params: { groupClassId: randomUUID() } });
  await captureState(phone, "This class isn’t here", "detail-trainer-missing");
  await phone.openRoute({ name: "EditGroupClass", params: { groupClassId: randomUUID() } });
  await captureState(phone, "can’t be changed", "edit-trainer-missing");
});
