import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen, captureScreenAt } from "./capture";
import { bookOtherClient } from "../support/booking";
import { openSampleClass, pickRegularRiders } from "../support/classes";
import { setBarnClock } from "../support/clock";
import { getBarnDate, getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";

test("the barn creates a class", async ({ server, openPhone }) => {
  const phone = await openPhone((await server.createSampleBarns())("Maple Stables"));
  await phone.openRoute({ name: "CreateGroupClass", params: { date: getBarnDate(3) } });
  await captureScreenAt(phone, "Class name", "classes/create-barn-empty");
  await phone.page.getByRole("switch", { name: "Repeat" }).click();
  await phone.getButton("Choose riders").click();
  await captureScreenAt(phone, "Ava Lin", "classes/rider-selection-barn-filled");
  await pickRegularRiders(phone, {
    "Ava Lin": "Clover",
    "Leo Grant": "Dot",
    "Grace Okafor": "Finn",
  });
  await captureScreenAt(phone, "Add or remove riders", "classes/create-barn-riders");
  await phone.getButton(/^Create \d+ classes/).click();
  await phone.getButton("Increase Spots").click();
  await captureScreenAt(phone, "Give the class a name.", "classes/create-barn-invalid");
  await phone.getButton("Decrease Spots").click();
  await phone.getField("Class name").fill("Advanced gridwork and course building for juniors");
  await phone.setAirplaneMode(true);
  await phone.getButton(/^Create \d+ classes/).click();
  await captureScreenAt(phone, "Not sent yet", "classes/detail-barn-unsent");
});

test("a new barn has no trainer or rider for a class", async ({ server, openPhone }) => {
  const owner = await server.createBarn();
  const phone = await openPhone(owner);
  await phone.getButton("New class").click();
  await captureScreenAt(phone, "No trainer for lessons", "classes/create-barn-no-trainer");
  await server.addTrainer(owner, "Sarah Cole");
  await phone.getButton("Choose riders").click();
  await captureScreen(phone, "classes/rider-selection-barn-empty");
});

test("the barn manages a roster", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await openSampleClass(phone, server, owner, "Pony club", 0);
  await setBarnClock(phone, "14:00");
  await captureScreenAt(phone, "Riders · 5 of 6", "classes/detail-barn-filled");
  await phone.getText("Sam Diaz").click();
  await phone.page.getByRole("radio", { name: "This and following" }).click();
  await captureScreenAt(phone, "Open the booking", "classes/seat-barn-filled");
  await phone.page.getByRole("radio", { name: "This one" }).click();
  await phone.getButton("Remove from this class").click();
  await captureScreenAt(phone, "Whose decision", "classes/remove-seat-barn-filled");
  await phone.getButton("Close").click();
  await phone.getButton("Close").click();
  await phone.getButton("Add a rider").click();
  await phone.pickOption("Tap to choose", "Emma Ward");
  await captureScreenAt(phone, "already has a lesson", "classes/add-rider-barn-conflict");
  await phone.getButton("Close").click();
  await setBarnClock(phone, "16:10");
  await phone.setAirplaneMode(true);
  await phone.page.getByRole("checkbox", { name: "Henry Kim: Present" }).click();
  await phone.page.getByRole("checkbox", { name: "Isla Shaw: No-show" }).click();
  await captureScreenAt(phone, "In progress", "classes/detail-barn-attendance");
});

test("the barn keeps a waitlist, edits and cancels", async ({ server, openPhone }) => {
  const owner = (await server.createSampleBarns())("Maple Stables");
  const phone = await openPhone(owner);
  await openSampleClass(phone, server, owner, "Gridwork class", 4);
  await phone.getButton("Add to waitlist").click();
  await phone.pickOption("Tap to choose", "Grace Okafor");
  await captureScreenAt(phone, "Put on the waitlist", "classes/add-to-waitlist-barn-filled");
  await phone.getButton("Put on the waitlist").click();
  await captureScreenAt(phone, "1st in line", "classes/detail-barn-waitlist");
  await phone.getButton(/^Edit, move/).click();
  await captureScreenAt(phone, "Class name", "classes/edit-barn-filled");
  await phone.pickTime("Start time", "13:00");
  await captureScreenAt(phone, "only teaches", "classes/edit-barn-conflict");
  await phone.getButton("Back").click();
  await phone.getButton("Cancel class").click();
  await phone.getField("Reason (optional)").fill("The outdoor ring is frozen");
  await phone.getButton("Cancel this class").click();
  await captureScreenAt(phone, "This class is cancelled", "classes/detail-barn-cancelled");
  await server.changeAccess(owner, { trialDays: -2, subscriptionDays: -1 });
  await openSampleClass(phone, server, owner, "Flatwork class", 2);
  await captureScreenAt(phone, "Barn paused", "classes/detail-barn-paused");
});

test("a client takes a seat and waits for another", async ({ server, openPhone }) => {
  const client = (await server.createSampleBarns())("Emma Ward");
  const phone = await openPhone(client);
  await openSampleClass(phone, server, client, "Flatwork class", 2);
  await phone.page.getByRole("switch").click();
  await captureScreenAt(phone, "2 spots left", "classes/detail-client-open");
  await phone.getButton(/^Take a spot/).click();
  await expect(phone.getButton("Done")).toBeVisible();
  await phone.getButton("Back").click();
  await captureScreenAt(phone, "You’re in this class", "classes/detail-client-seated");
  await openSampleClass(phone, server, client, "Gridwork class", 11);
  await captureScreenAt(phone, "This class is full", "classes/detail-client-full");
  await phone.getButton("Join the waitlist").click();
  await captureScreenAt(phone, "1st on the waitlist", "classes/detail-client-waiting");
});

test("a trainer opens another trainer's class", async ({ server, openPhone }) => {
  const trainer = (await server.createSampleBarns())("Tom Reyes");
  const phone = await openPhone(trainer);
  await openSampleClass(phone, server, trainer, "Flatwork class", 2);
  await captureScreenAt(phone, "Only its trainer", "classes/detail-trainer-read-only");
});

test("the server refuses a class that was created offline", async ({ server, openPhone }) => {
  const barn = await server.createStaffedBarn();
  const date = getNextWeekday(2);
  const phone = await openPhone(barn.trainer);
  await phone.openRoute({ name: "CreateGroupClass", params: { date, start: "10:00" } });
  await phone.getField("Class name").fill("Pony club");
  await captureScreenAt(phone, "Class name", "classes/create-trainer-filled");
  await phone.setAirplaneMode(true);
  await phone.getButton("Create class").click();
  await captureScreenAt(phone, "No riders yet", "classes/detail-trainer-empty");
  await bookOtherClient(server, barn, date, "10:00");
  await phone.setAirplaneMode(false);
  await captureScreenAt(phone, "This class couldn’t be booked", "classes/detail-trainer-conflict");
  await phone.openRoute({ name: "GroupClassDetail", params: { groupClassId: randomUUID() } });
  await captureScreenAt(phone, "This class isn’t here", "classes/detail-trainer-missing");
  await phone.openRoute({ name: "EditGroupClass", params: { groupClassId: randomUUID() } });
  await captureScreenAt(phone, "can’t be changed", "classes/edit-trainer-missing");
});
