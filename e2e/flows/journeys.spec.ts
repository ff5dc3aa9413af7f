import { expect } from "@playwright/test";

import { getBookButton, getFreeTimes, pickLessonDate } from "../support/booking";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { submitJoinForm, verifyEmail } from "../support/onboarding";
import type { Phone } from "../support/phone";
import { generateEmail, type Server } from "../support/server";

const MONDAY = 1;

/** Creates a barn from the Welcome screen, and returns the join code that Home shows. */
async function createBarn(phone: Phone, server: Server, name: string) {
  await phone.getButton("I run a barn").click();
  await verifyEmail(phone, server, generateEmail());
  await phone.getField("Barn name").fill(name);
  await phone.page.getByRole("checkbox", { name: "Jumping" }).click();
  await phone.getButton("Create barn").click();
  return phone.getText(/^[A-Z2-9]{3}\W[A-Z2-9]{3}$/).innerText();
}

async function joinAsTrainer(phone: Phone, joinCode: string) {
  await phone.getButton("I’m a trainer").click();
  await submitJoinForm(phone, joinCode, "Sarah Cole");
}

async function joinAsClient(phone: Phone, joinCode: string, displayName: string) {
  await phone.getButton("I ride or own a horse").click();
  await submitJoinForm(phone, joinCode, displayName);
}

async function startNewProfile(phone: Phone) {
  await phone.getButton("Switch profile").click();
  await phone.getButton("Add a profile").click();
}

async function assignTrainer(ownerPhone: Phone, clientName: string, trainerName: string) {
  await ownerPhone.pickOption(`${clientName} needs a trainer`, trainerName);
}

async function bookMondayLesson(phone: Phone, time: RegExp, expectedStatus = /^Booked$/) {
  await phone.openTab("Lesson");
  await pickLessonDate(phone, getNextWeekday(MONDAY));
  await getFreeTimes(phone).filter({ hasText: time }).click();
  await getBookButton(phone).click();
  await expect(phone.getText(expectedStatus).first()).toBeVisible();
  await phone.getButton("Done").click();
}

async function openCombinedSchedule(phone: Phone) {
  await phone.getButton("Switch profile").click();
  await phone.getButton("Everyone’s schedule").click();
}

test("a client of a new barn books a lesson that appears on the trainer's phone", async ({
  openPhone,
  server,
}) => {
  const ownerPhone = await openPhone();
  const trainerPhone = await openPhone();
  const clientPhone = await openPhone();

  const joinCode = await createBarn(ownerPhone, server, "Maple Stables");
  await joinAsTrainer(trainerPhone, joinCode);
  await joinAsClient(clientPhone, joinCode, "Emma Ward");
  await ownerPhone.getButton("Approve").click();
  await assignTrainer(ownerPhone, "Emma Ward", "Sarah Cole");

  await trainerPhone.getButton("Menu").click();
  await trainerPhone.getButton("Lesson hours").click();
  await trainerPhone.getButton(/^Monday hours/).click();
  await trainerPhone.pickTime("Start time", "13:30");
  await trainerPhone.getButton("Update").click();
  await trainerPhone.getButton("Save hours").click();
  await trainerPhone.getButton("Done").click();
  await trainerPhone.getButton(/^Back$/).click();

  await bookMondayLesson(clientPhone, /^1:30/);

  await expect(clientPhone.getText("Jumping with Sarah Cole")).toBeVisible();
  await expect(trainerPhone.getButton(/1:30.*Emma Ward|Emma Ward.*1:30/)).toBeVisible();
});

test("a trainer at two barns sees the lessons of both, and their overlap", async ({
  openPhone,
  server,
}) => {
  const trainerPhone = await openPhone();

  async function joinBarnWithRider(barnName: string, riderName: string) {
    const ownerPhone = await openPhone();
    await joinAsTrainer(trainerPhone, await createBarn(ownerPhone, server, barnName));
    await ownerPhone.getButton("Approve").click();
    await ownerPhone.getButton(/^Add a client/).click();
    await ownerPhone.getField("Rider’s name").fill(riderName);
    await ownerPhone.getButton("Add rider").click();
    await trainerPhone.openTab("Lesson");
    await expect(trainerPhone.getText(riderName)).toBeVisible();
  }

  await joinBarnWithRider("Maple Stables", "Emma Ward");
  await startNewProfile(trainerPhone);
  await joinBarnWithRider("Cedar Ridge", "Leo Grant");
  // Offline, so that the worker cannot mirror the first lesson before the second is booked.
  await trainerPhone.setAirplaneMode(true);
  await bookMondayLesson(trainerPhone, /^10:00/, /^Not sent yet$/);
  await trainerPhone.getButton("Switch profile").click();
  await trainerPhone.page.getByRole("radio", { name: "Sarah Cole", checked: false }).click();
  await bookMondayLesson(trainerPhone, /^10:00/, /^Not sent yet$/);
  await openCombinedSchedule(trainerPhone);

  await expect(trainerPhone.getText("Overlaps a lesson at Maple Stables")).toBeVisible();
  await expect(trainerPhone.getText("Overlaps a lesson at Cedar Ridge")).toBeVisible();
});

test("a parent books for two riders on one phone and sees both lessons", async ({
  openPhone,
  server,
}) => {
  const ownerPhone = await openPhone();
  const joinCode = await createBarn(ownerPhone, server, "Maple Stables");
  await ownerPhone.getButton(/^Add a trainer/).click();
  await ownerPhone.getField("Your name").fill("Kate Hill");
  await ownerPhone.getButton("Add me as a trainer").click();
  const parentPhone = await openPhone();

  await joinAsClient(parentPhone, joinCode, "Emma Ward");
  await assignTrainer(ownerPhone, "Emma Ward", "Kate Hill");
  await bookMondayLesson(parentPhone, /^3:00/);
  await startNewProfile(parentPhone);
  await joinAsClient(parentPhone, joinCode, "Jack Ward");
  await assignTrainer(ownerPhone, "Jack Ward", "Kate Hill");
  await bookMondayLesson(parentPhone, /^4:00/);
  await openCombinedSchedule(parentPhone);

  await expect(parentPhone.getText(/Ward · Maple Stables$/)).toHaveText([/^Emma/, /^Jack/]);
});
