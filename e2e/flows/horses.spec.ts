import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { createHorse, findCalendarDay, getBookButton } from "../support/booking";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { pickPhoto } from "../support/photos";

test("a client adds a horse with a photo and books it a training day", async ({
  server,
  openPhone,
}) => {
  const { trainer, client } = await server.createStaffedBarn();
  const date = getNextWeekday(2);
  const phone = await openPhone(client);

  await phone.getButton("My horses").click();
  await phone.getButton("Add a horse").click();
  await phone.getField("Name").fill("Juniper");
  await phone.getButton("Save horse").click();
  await pickPhoto(phone, "Add a photo");
  await expect(phone.getButton("Change photo")).toBeVisible();
  await phone.getButton("Book training").click();
  await (await findCalendarDay(phone, date)).click();
  await getBookButton(phone).click();

  await expect(phone.getText(/^Booked$/)).toBeVisible();
  expect(await server.pullSnapshot(trainer)).toMatchObject({
    horses: [{ name: "Juniper", photoId: expect.any(String) }],
    bookings: [{ kind: "training", horseName: "Juniper", date }],
  });
});

test("the barn rests a horse and swaps its lessons", async ({ server, openPhone }) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  const horseId = await createHorse(server, owner, "Pepper");
  await createHorse(server, owner, "Clover");
  const date = getNextWeekday(2);
  const lesson = {
    kind: "lesson",
    date,
    horseId,
    trainerProfileId: trainer.profileId,
    clientProfileId: client.profileId,
  };
  const bookings = [
    { ...lesson, id: randomUUID(), start: "10:00", end: "11:00" },
    { ...lesson, id: randomUUID(), start: "14:00", end: "15:00" },
  ];
  await server.sendAs(owner, "POST", "/bookings", { bookings });
  const phone = await openPhone(owner);

  await phone.openRoute({ name: "HorseDetail", params: { horseId } });
  await phone.getButton("Add rest days").click();
  await phone.getButton("Last day").click();
  await (await findCalendarDay(phone, date, "radio")).click();
  await phone.getButton("Save rest").click();
  await phone.getButton("Swap 2 rides and save").click();

  await expect(phone.getText(/^Resting until/)).toBeVisible();
  const expectedLesson = { state: "booked", horseName: "Clover" };
  await expect
    .poll(() => server.pullSnapshot(owner))
    .toMatchObject({
      horseRestPeriods: [{ horseId, endDate: date }],
      bookings: [expectedLesson, expectedLesson],
    });
});
