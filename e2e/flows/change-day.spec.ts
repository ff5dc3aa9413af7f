import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { shiftTime } from "@/lib/core/dates";
import type { NewBooking } from "@/types/api.generated";

import { setBarnClock } from "../support/clock";
import { getBarnDate } from "../support/dates";
import { test } from "../support/fixtures";
import { buildLesson } from "../support/lessons";
import type { Phone } from "../support/phone";
import type { Server } from "../support/server";
import { countTaps } from "../support/taps";

/** A barn with a second venue, and two trainers who teach every day. */
async function createBarn(server: Server) {
  const barn = await server.createStaffedBarn();
  const substitute = await server.addTrainer(barn.owner, "Tom Reyes");
  const ringId = randomUUID();
  const weekly = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    start: "09:00",
    end: "18:00",
  }));
  await server.pushMutations(
    barn.owner,
    { type: "saveVenue", payload: { id: ringId, name: "Outdoor ring", capacity: 6 } },
    { type: "saveTrainerHours", payload: { trainerProfileId: barn.trainer.profileId, weekly } },
    { type: "saveTrainerHours", payload: { trainerProfileId: substitute.profileId, weekly } },
  );
  const createLessons = (starts: string[], fields: Partial<NewBooking>) =>
    server.createBookings(
      barn.owner,
      ...starts.map((start) => buildLesson(barn, { ...fields, start, end: shiftTime(start, 60) })),
    );
  return { ...barn, substitute, ringId, createLessons };
}

async function openFromMenu(phone: Phone) {
  await phone.getButton("Menu").click();
  await phone.getButton("Change the day").click();
}

test("a substitute for five lessons takes at most 7 taps", async ({ server, openPhone }) => {
  const { owner, client, substitute, createLessons } = await createBarn(server);
  await createLessons(["09:00", "10:00", "13:00", "14:00", "15:00"], { date: getBarnDate(1) });
  const phone = await openPhone(owner);

  const tapCount = await countTaps(phone, async () => {
    await openFromMenu(phone);
    await phone.pickOption("Days:", "Tomorrow");
    await phone.pickOption("Trainer:", "Sarah Cole");
    await phone.getButton("Give 5 to Tom Reyes").click();
  });

  await expect(phone.getText("The day is changed")).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(7);
  expect((await server.pullSnapshot(substitute)).bookings).toHaveLength(5);
  const { notifications } = await server.pullSnapshot(client);
  expect(notifications.filter(({ body }) => body.includes("with Tom Reyes"))).toHaveLength(1);
});

test("a rained-out afternoon takes at most 7 taps, without signal", async ({
  server,
  openPhone,
}) => {
  const { owner, ringId, createLessons } = await createBarn(server);
  // The phone's clock moves forward only: an edit dated before the lessons would be superseded.
  const date = getBarnDate(1);
  await createLessons(["10:00", "13:00", "14:00", "16:00"], { date, venueId: ringId });
  const phone = await openPhone(owner);
  await setBarnClock(phone, "08:00", date);
  await phone.setAirplaneMode(true);

  const tapCount = await countTaps(phone, async () => {
    await openFromMenu(phone);
    await phone.pickOption("Times:", "Afternoon");
    await phone.pickOption("Venue:", "Outdoor ring");
    await phone.getButton("Move 3 to Main arena").click();
  });
  await expect(phone.getText("Not sent yet")).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getText("The day is changed")).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(7);
  const { bookings } = await server.pullSnapshot(owner);
  expect(bookings.filter(({ venueId }) => venueId === ringId)).toMatchObject([{ start: "10:00" }]);
});

test("a cancelled day is closed, and reaches a client as one message", async ({
  server,
  openPhone,
}) => {
  const { owner, client, createLessons } = await createBarn(server);
  const date = getBarnDate(1);
  await createLessons(["10:00", "14:00"], { date });
  const clientPhone = await openPhone(client);
  const ownerPhone = await openPhone(owner);

  await ownerPhone.openRoute({ name: "ChangeDay", params: { date, action: "cancel" } });
  await ownerPhone.page.getByRole("switch", { name: "Stop new bookings" }).click();
  await ownerPhone.getField("Reason").fill("Snowstorm");
  await ownerPhone.getButton("Cancel 2 lessons").click();

  await clientPhone.getButton("Inbox").click();
  await expect(clientPhone.getText("Reason: Snowstorm")).toHaveText([/cancelled 2 lessons/]);
  expect((await server.pullSnapshot(client)).hoursExceptions).toMatchObject([
    { trainerProfileId: null, startDate: date, endDate: date, ranges: [] },
  ]);
});
