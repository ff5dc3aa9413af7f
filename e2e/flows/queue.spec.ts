import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { buildLesson, createLesson } from "../support/lessons";
import { requestEmailCode, submitJoinForm } from "../support/onboarding";
import { generateEmail } from "../support/server";

test("a lesson booked and moved offline is booked although its first time is taken", async ({
  server,
  openPhone,
}) => {
  const barn = await server.createStaffedBarn();
  const phone = await openPhone(barn.client);
  const lesson = buildLesson(barn);
  const move = { bookingId: lesson.id, date: lesson.date, start: "11:15", end: "12:15" };
  await phone.setAirplaneMode(true);
  await phone.enqueueMutations({ type: "createBookings", payload: { bookings: [lesson] } });
  await phone.enqueueMutations({ type: "moveBookings", payload: { moves: [move] } });
  await createLesson(server, barn);

  await phone.setAirplaneMode(false);

  await phone.openRoute({ name: "BookingDetail", params: { bookingId: lesson.id } });
  await expect(phone.getText(/^Booked$/)).toBeVisible();
  await expect(phone.getText(/11:15/)).toBeVisible();
  await expect(phone.getButton(/^Review$/)).toBeHidden();
});

test("a rider renamed after a lost response has the new name", async ({ server, openPhone }) => {
  const { owner, trainer } = await server.createStaffedBarn();
  const phone = await openPhone(owner);
  await phone.openRoute({ name: "AddRider", params: undefined });
  await phone.loseNextResponse("/memberships/riders");
  await phone.getField("Rider’s name").fill("Waltr Brandt");
  await phone.getButton("Add rider").click();
  await expect(phone.getText(/Check your signal/)).toBeVisible();

  await phone.getField("Rider’s name").fill("Walter Brandt");
  await phone.getButton("Add rider").click();

  const trainerPhone = await openPhone(trainer);
  await trainerPhone.openTab("Network");
  await expect(trainerPhone.getText(/Brandt/)).toHaveText("Walter Brandt");
});

test("adding an email succeeds with the same code after a lost response", async ({
  server,
  openPhone,
}) => {
  const { joinCode } = await server.fetchBarn(await server.createBarn());
  const phone = await openPhone();
  await phone.getButton("I ride or own a horse").click();
  await submitJoinForm(phone, joinCode, "Emma Ward");
  await expect(phone.page.getByRole("tablist")).toBeVisible();
  await phone.openRoute({ name: "Email", params: { purpose: "addEmail" } });
  const code = await requestEmailCode(phone, server, generateEmail());
  await phone.loseNextResponse("/account/email");
  await phone.getField("Six-digit code").fill(code);
  await expect(phone.getText(/Check your signal/)).toBeVisible();

  await phone.getButton("Continue").click();

  await expect(phone.getText("Email added")).toBeVisible();
});
