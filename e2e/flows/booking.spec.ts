import { expect } from "@playwright/test";

import {
  bookOtherClient,
  createHorse,
  fillTrainingDay,
  findCalendarDay,
  getBookButton,
  getFreeTimes,
  pickLessonDate,
} from "../support/booking";
import { getBarnDate, getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { countTaps } from "../support/taps";

test("acceptance check 5: a time outside the trainer's hours is not offered", async ({
  server,
  openPhone,
}) => {
  const { trainer, client } = await server.createStaffedBarn();
  await server.pushMutations(trainer, {
    type: "saveTrainerHours",
    payload: {
      trainerProfileId: trainer.profileId,
      slotMinutes: 60,
      weekly: [{ weekday: 1, start: "09:00", end: "12:00" }],
    },
  });
  const phone = await openPhone(client);

  await phone.openTab("Lesson");
  await pickLessonDate(phone, getNextWeekday(1));

  await expect(getFreeTimes(phone)).toHaveText(["9:00 AM", "10:00 AM", "11:00 AM"]);
});

test("acceptance check 6: a training day at the trainer's limit is disabled", async ({
  server,
  openPhone,
}) => {
  const barn = await server.createStaffedBarn();
  await createHorse(server, barn.client, "Juniper");
  await fillTrainingDay(server, barn, getNextWeekday(5));
  const phone = await openPhone(barn.client);

  await phone.openTab("Training");

  const friday = await findCalendarDay(phone, getNextWeekday(5));
  await expect(friday).toBeDisabled();
  await expect(friday).toContainText("Full");
});

test("acceptance check 11: a booking made in airplane mode reaches the trainer's phone", async ({
  server,
  openPhone,
}) => {
  const { trainer, client } = await server.createStaffedBarn();
  const trainerPhone = await openPhone(trainer);
  const clientPhone = await openPhone(client);
  await clientPhone.setAirplaneMode(true);
  await clientPhone.openTab("Lesson");
  await pickLessonDate(clientPhone, getNextWeekday(1));
  await getFreeTimes(clientPhone).first().click();
  await getBookButton(clientPhone).click();
  await expect(clientPhone.getText("Not sent yet")).toBeVisible();

  await clientPhone.setAirplaneMode(false);

  await expect(clientPhone.getText(/^Booked$/)).toBeVisible();
  await expect(trainerPhone.getButton(/Emma Ward.*9:00|9:00.*Emma Ward/)).toBeVisible();
});

test("a returning client books in three taps", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Leo Grant"));

  const tapCount = await countTaps(phone, async () => {
    await phone.openTab("Lesson");
    await getFreeTimes(phone).last().click();
    await getBookButton(phone).click();
  });

  await expect(phone.getText(/^Booked$/)).toBeVisible();
  expect(tapCount).toBe(3);
});

test("a time that someone else takes is reported on the open form", async ({
  server,
  openPhone,
}) => {
  const barn = await server.createStaffedBarn();
  const phone = await openPhone(barn.client);
  await phone.openTab("Lesson");
  await pickLessonDate(phone, getNextWeekday(1));
  await getFreeTimes(phone).first().click();

  await bookOtherClient(server, barn, getNextWeekday(1), "09:00");

  await expect(phone.getText("That time was just taken. Pick another.")).toBeVisible();
});

test("a client moves a whole weekly series", async ({ server, openPhone }) => {
  const { client } = await server.createStaffedBarn();
  const listBookings = async () => (await server.pullSnapshot(client)).bookings;
  const phone = await openPhone(client);
  await phone.openTab("Lesson");
  await pickLessonDate(phone, getNextWeekday(1));
  await getFreeTimes(phone).first().click();
  await phone.page.getByRole("switch").click();
  await getBookButton(phone).click();
  await expect(phone.getText(/^Booked$/)).toBeVisible();
  const firstBooking = (await listBookings()).find(({ date }) => date === getNextWeekday(1));

  await phone.openRoute({ name: "MoveBooking", params: { bookingId: firstBooking?.id ?? "" } });
  await phone.getText("This and following").click();
  await getFreeTimes(phone).last().click();
  await phone.getButton("Move 12 lessons").click();

  await expect
    .poll(async () => (await listBookings()).map(({ start }) => start))
    .toEqual(Array(12).fill("16:00"));
});

test("a trainer extends a class with its five regular riders", async ({ server, openPhone }) => {
  const trainer = (await server.createSampleBarns())("Tom Reyes");
  const countSeats = async () =>
    (await server.pullSnapshot(trainer)).bookings.filter(
      ({ groupClassId, state, date }) =>
        groupClassId && state === "booked" && date > getBarnDate(1),
    ).length;
  const initialSeatCount = await countSeats();
  const ponyClub = (await server.pullSnapshot(trainer)).groupClasses.find(
    ({ title }) => title === "Pony club",
  );
  const phone = await openPhone(trainer);

  await phone.openRoute({ name: "ExtendSeries", params: { seriesId: ponyClub?.seriesId ?? "" } });
  await phone.page.getByRole("switch", { name: "No end date" }).click();
  await phone.getButton("Add 12 classes").click();

  await expect.poll(countSeats).toBe(initialSeatCount + 5 * 12);
});
