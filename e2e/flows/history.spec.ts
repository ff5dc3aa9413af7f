import { expect } from "@playwright/test";

import { getBookButton, getFreeTimes, pickLessonDate } from "../support/booking";
import { getNextWeekday, getPastTuesday } from "../support/dates";
import { test } from "../support/fixtures";
import { createLesson } from "../support/lessons";
import type { Phone } from "../support/phone";

async function bookTuesdayOffline(phone: Phone) {
  await phone.setAirplaneMode(true);
  await phone.openTab("Lesson");
  await pickLessonDate(phone, getNextWeekday(2));
  await getFreeTimes(phone).filter({ hasText: "10:00 AM" }).click();
  await getBookButton(phone).click();
  await phone.getButton("Done").click();
}

test("acceptance check 7: a client's History does not show another client's booking", async ({
  openPhone,
  server,
}) => {
  const barn = await server.createStaffedBarn();
  const otherClient = await server.joinBarn(barn.owner, "client", "Leo Grant");
  const date = getPastTuesday();
  await createLesson(server, barn, { date });
  await createLesson(server, barn, {
    date,
    clientProfileId: otherClient.profileId,
    start: "14:00",
    end: "15:00",
  });
  const ownPhone = await openPhone(barn.client);
  const otherPhone = await openPhone(otherClient);

  await ownPhone.openTab("History");
  await otherPhone.openTab("History");

  await expect(ownPhone.getButton(/· Sarah Cole/)).toHaveText([/10:00\sAM/]);
  await expect(otherPhone.getButton(/· Sarah Cole/)).toHaveText([/2:00\sPM/]);
});

test("a client's cancellation reaches the trainer's phone with its reason", async ({
  openPhone,
  server,
}) => {
  const barn = await server.createStaffedBarn();
  await createLesson(server, barn);
  const clientPhone = await openPhone(barn.client);
  const trainerPhone = await openPhone(barn.trainer);
  await trainerPhone.openTab("History");

  await clientPhone.getButton(/Next ride/).click();
  await clientPhone.getButton("Cancel booking").click();
  await clientPhone.getField("Reason (optional)").fill("Down with a cold");
  await clientPhone.getButton("Cancel this lesson").click();

  await trainerPhone.getButton(/Emma Ward.*Down with a cold.*Cancelled/).click();
  await expect(trainerPhone.getText("Cancelled by Emma Ward")).toBeVisible();
});

test("the later of two offline bookings of one slot is told why and rebooks", async ({
  openPhone,
  server,
}) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  const laterClient = await server.joinBarn(owner, "client", "Leo Grant");
  await server.pushMutations(owner, {
    type: "assignClientTrainer",
    payload: { clientProfileId: laterClient.profileId, trainerProfileId: trainer.profileId },
  });
  const earlierPhone = await openPhone(client);
  const laterPhone = await openPhone(laterClient);
  const listBookedStarts = async () => {
    const { bookings } = await server.pullSnapshot(trainer);
    const booked = bookings.filter(({ state }) => state === "booked");
    return Object.fromEntries(booked.map(({ start, clientProfileId }) => [clientProfileId, start]));
  };
  await bookTuesdayOffline(earlierPhone);
  await bookTuesdayOffline(laterPhone);

  await earlierPhone.setAirplaneMode(false);
  await expect.poll(listBookedStarts).toEqual({ [client.profileId]: "10:00" });
  await laterPhone.setAirplaneMode(false);
  await laterPhone.getButton(/^Review$/).click();
  await expect(laterPhone.getText("The trainer is already booked then.")).toBeVisible();
  await laterPhone.page.getByRole("radio", { name: /at 11:00 AM/ }).click();
  await getBookButton(laterPhone).click();

  await expect
    .poll(listBookedStarts)
    .toEqual({ [client.profileId]: "10:00", [laterClient.profileId]: "11:00" });
});

async function exportCsvLines(phone: Phone) {
  await phone.openTab("History");
  return (await phone.readDownload("Export as a spreadsheet")).split("\r\n");
}

test("the barn's CSV has what an invoice needs", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const date = getPastTuesday();
  await createLesson(server, barn, { date });
  const bookingId = await createLesson(server, barn, { date, start: "14:00", end: "14:45" });
  await server.pushMutations(barn.owner, {
    type: "setAttendance",
    payload: { bookingId, attendance: "noShow" },
  });

  const lines = await exportCsvLines(await openPhone(barn.owner));

  expect(lines).toEqual([
    "\uFEFFDate,Start,End,Minutes,Type,Status,Client,Trainer,Horse,Category,Class,Venue,Cancelled at,Cancelled by,Reason,Note,Trainer’s note",
    `${date},10:00,11:00,60,Lesson,Completed,Emma Ward,Sarah Cole,,,,,,,,,`,
    `${date},14:00,14:45,45,Lesson,No-show,Emma Ward,Sarah Cole,,,,,,,,,`,
  ]);
});

test("the barn's CSV keeps a name that resembles a formula as text", async ({
  openPhone,
  server,
}) => {
  const barn = await server.createStaffedBarn();
  const client = await server.joinBarn(barn.owner, "client", "=Zoë Hart");
  await createLesson(server, { ...barn, client }, { date: getPastTuesday() });

  const lines = await exportCsvLines(await openPhone(barn.owner));

  expect(lines[1]).toContain(`,"'=Zoë Hart",`);
});
