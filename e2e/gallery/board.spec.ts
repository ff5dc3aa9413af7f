import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { captureScreen } from "./capture";
import { pickLessonDate } from "../support/booking";
import { setBarnClock } from "../support/clock";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";

const TABLET_SIZES = [{ width: 1024, height: 768, insets: { top: 24, bottom: 20 } }];
// The printable area of a Letter page, in CSS pixels.
const PAGE_SIZE = { width: 755, height: 995 };

function selectOption({ page }: Phone, name: string) {
  return page.getByRole("radio", { name }).click();
}

async function openBoard(phone: Phone) {
  await setBarnClock(phone, "14:25");
  await selectOption(phone, "Board");
}

test("the Board of a busy barn", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await openBoard(phone);
  await captureScreen(phone, "board/board-barn-tablet", TABLET_SIZES);
  await captureScreen(phone, "board/board-barn-trainers");
  await phone.getButton("Sarah Cole, 1 in training").click();
  await captureScreen(phone, "board/training-days-barn-filled");
  await phone.getButton("Close").click();
  await selectOption(phone, "Venues");
  await captureScreen(phone, "board/board-barn-venues");
  await selectOption(phone, "Horses");
  await phone.getText("Pepper").scrollIntoViewIfNeeded();
  await captureScreen(phone, "board/board-barn-horses");

  await phone.signInAs(getLogin("Sarah Cole"));
  await openBoard(phone);
  await phone.setAirplaneMode(true);
  await captureScreen(phone, "board/board-trainer-offline");

  const clientPhone = await openPhone(getLogin("Emma Ward"));
  await setBarnClock(clientPhone, "14:25");
  await clientPhone.getButton("Venue board").click();
  await captureScreen(clientPhone, "board/venue-board-client-filled");
});

test("the Board with a shared and a blocked venue", async ({ server, openPhone }) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  const otherTrainer = await server.joinBarn(owner, "trainer", "Wilhelmina Featherstonehaugh");
  const otherClient = await server.joinBarn(owner, "client", "Anastasia Montgomery-Fitzgerald");
  await server.sendAs(owner, "POST", `/memberships/${otherTrainer.profileId}/approve`);
  const date = getNextWeekday(2);
  const venue = { id: randomUUID(), name: "Covered ring", capacity: 4, offSite: false };
  const bookings = [
    {
      trainerProfileId: trainer.profileId,
      clientProfileId: client.profileId,
      start: "10:00",
      end: "11:00",
    },
    {
      trainerProfileId: otherTrainer.profileId,
      clientProfileId: otherClient.profileId,
      start: "10:30",
      end: "10:45",
    },
  ].map(
    (lesson) => ({ ...lesson, id: randomUUID(), kind: "lesson", date, venueId: venue.id }) as const,
  );
  const block = {
    id: randomUUID(),
    venueId: venue.id,
    startDate: date,
    start: "11:30",
    endDate: date,
    end: "12:30",
  };
  await server.pushMutations(
    owner,
    { type: "saveVenue", payload: venue },
    { type: "saveVenueBlock", payload: block },
    { type: "createBookings", payload: { bookings } },
  );

  const phone = await openPhone(owner);
  await openBoard(phone);
  await selectOption(phone, "Venues");
  await pickLessonDate(phone, date);
  await captureScreen(phone, "board/board-barn-overlap-long-names");
});

test("the day sheet", async ({ server, openPhone, page }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await openBoard(phone);
  await phone.getButton("Print or share this day").click();
  await captureScreen(phone, "board/day-sheet-barn-options");

  const download = phone.page.waitForEvent("download");
  await phone.getButton("Share as PDF").click();
  await page.setViewportSize(PAGE_SIZE);
  await page.setContent(await readFile(await (await download).path(), "utf8"));
  await page.screenshot({ path: "screenshots/board/day-sheet-barn-printed.png", fullPage: true });
});

test("the Board of a new barn", async ({ server, openPhone }) => {
  const owner = await server.createBarn();
  const phone = await openPhone(owner);
  await openBoard(phone);
  await captureScreen(phone, "board/board-barn-empty");
  await selectOption(phone, "Venues");
  await server.changeAccess(owner, { trialDays: -1 });
  await phone.getText(/^Barn paused/).waitFor();
  await captureScreen(phone, "board/board-barn-paused");
});
