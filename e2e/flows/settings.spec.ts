import { expect } from "@playwright/test";

import { shiftDate } from "@/lib/core/dates";

import { getFreeTimes } from "../support/booking";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { buildLesson } from "../support/lessons";
import type { Phone } from "../support/phone";
import type { Login, Server } from "../support/server";

const READ_ONLY_TEXT = "Your profile is read-only.";
const LESSON_NOTE = "Bring your jumping saddle";

function bookLessonAsTrainer(server: Server, trainer: Login, client: Login, date: string) {
  const lesson = buildLesson({ trainer, client }, { date, note: LESSON_NOTE });
  return server.createBookings(trainer, lesson);
}

async function openSettings(phone: Phone) {
  await phone.getButton("Menu").click();
  await phone.getButton("Settings").click();
}

test("acceptance check 8: an expired member is read-only", async ({ server, openPhone }) => {
  const { trainer, client } = await server.createStaffedBarn();
  await bookLessonAsTrainer(server, trainer, client, shiftDate(getNextWeekday(1), -14));
  await server.changeAccess(client, { trialDays: -40, subscriptionDays: -1 });
  const phone = await openPhone(client);

  await phone.openTab("Lesson");
  await expect(phone.getText("Renew to book again")).toBeVisible();
  await expect(phone.getText(READ_ONLY_TEXT)).toBeVisible();
  await expect(getFreeTimes(phone)).toHaveCount(0);

  await phone.openTab("History");
  await expect(phone.getButton(/Sarah Cole/)).toBeVisible();
});

test("a member who renews can book again", async ({ server, openPhone }) => {
  const { client } = await server.createStaffedBarn();
  await server.changeAccess(client, { trialDays: -1 });
  const phone = await openPhone(client);
  await phone.openTab("Lesson");

  await phone
    .getButton(/^Renew$/)
    .first()
    .click();
  await phone.getButton("Subscribe monthly").click();
  await expect(phone.getText(/^Active until/)).toBeVisible();
  await phone.getButton(/^Back$/).click();

  await expect(getFreeTimes(phone).first()).toBeVisible();
  await expect(phone.getText(READ_ONLY_TEXT)).toBeHidden();
});

test("a barn that renews is no longer paused on a member’s phone", async ({
  server,
  openPhone,
}) => {
  const { owner, client } = await server.createStaffedBarn();
  await server.changeAccess(owner, { trialDays: -1 });
  const clientPhone = await openPhone(client);
  await expect(clientPhone.getText(/^Barn paused\./)).toBeVisible();
  const ownerPhone = await openPhone(owner);

  await ownerPhone
    .getButton(/^Renew$/)
    .first()
    .click();
  await ownerPhone.getButton("Subscribe monthly").click();

  await expect(clientPhone.getText(/^Barn paused\./)).toBeHidden();
});

test("a tapped notification opens its booking under another profile", async ({
  server,
  openPhone,
}) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  const phone = await openPhone(client);
  await phone.signInAs(await server.joinBarn(owner, "client", "Jack Ward"));
  await openSettings(phone);
  await phone.page.getByRole("switch", { name: /^Notifications/ }).click();
  await expect(phone.getText("2 hours before")).toBeVisible();

  await bookLessonAsTrainer(server, trainer, client, getNextWeekday(1));
  await phone.getButton("Dev panel").click();
  await phone.getButton(/10:00/).click();

  await expect(phone.getText(LESSON_NOTE)).toBeVisible();
  await phone.getButton(/^Back$/).click();
  await expect(phone.getButton(/Emma.*Switch profile/)).toBeVisible();
});

test("deleting an account removes it from every phone", async ({ server, openPhone }) => {
  const { client } = await server.createStaffedBarn();
  const phone = await openPhone(client);
  const otherPhone = await openPhone(client);
  await openSettings(phone);

  await phone.getButton("Delete account").click();

  await expect(phone.getText("How will you use it?")).toBeVisible();
  await expect(otherPhone.getText("How will you use it?")).toBeVisible();
});
