import { randomUUID } from "node:crypto";

import { capturePrintedPage, captureScreen } from "./capture";
import { openBoard, selectBoardOption } from "../support/board";
import { pickLessonDate } from "../support/booking";
import { setBarnClock } from "../support/clock";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { buildLesson } from "../support/lessons";

const TABLET_SIZES = [{ width: 1024, height: 768, insets: { top: 24, bottom: 20 } }];

const VIEWS = ["Grid", "Horses", "Week", "Rides"];

test("the Board of a busy barn", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns({ isBusy: true });
  const phone = await openPhone(getLogin("Maple Stables"));
  await setBarnClock(phone, "14:25");
  await openBoard(phone);
  for (const view of VIEWS) {
    await selectBoardOption(phone, view);
    await captureScreen(phone, `board/${view.toLowerCase()}-barn-filled`);
  }
  await phone.getButton("Add to this day").click();
  await captureScreen(phone, "board/add-menu-barn-filled");
  await phone.getButton("Close").click();
  for (const view of VIEWS) {
    await selectBoardOption(phone, view);
    await captureScreen(phone, `board/${view.toLowerCase()}-barn-tablet`, TABLET_SIZES);
  }
});

test("the Board of a trainer and of a client", async ({ server, openPhone }) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Sarah Cole"));
  await setBarnClock(phone, "14:25");
  await openBoard(phone);
  await phone.setAirplaneMode(true);
  await captureScreen(phone, "board/rides-trainer-offline");
  await selectBoardOption(phone, "Grid");
  await captureScreen(phone, "board/grid-trainer-offline");
  await phone.getButton(/^Sarah Cole, \d+ in training/).click();
  await captureScreen(phone, "board/training-days-trainer-filled");

  const clientPhone = await openPhone(getLogin("Emma Ward"));
  await setBarnClock(clientPhone, "14:25");
  await clientPhone.getButton("Venue board").click();
  await captureScreen(clientPhone, "board/venue-board-client-filled");
});

test("the Board with a shared and a blocked venue", async ({ server, openPhone }) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  const otherTrainer = await server.addTrainer(owner, "Wilhelmina Featherstonehaugh");
  const otherClient = await server.joinBarn(owner, "client", "Anastasia Montgomery-Fitzgerald");
  const date = getNextWeekday(2);
  const venue = { id: randomUUID(), name: "Covered ring", capacity: 4, offSite: false };
  const placement = { date, venueId: venue.id };
  const bookings = [
    buildLesson({ trainer, client }, placement),
    buildLesson(
      { trainer: otherTrainer, client: otherClient },
      { ...placement, start: "10:30", end: "10:45" },
    ),
  ];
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
  await openBoard(phone, "Grid");
  await selectBoardOption(phone, "Venues");
  await pickLessonDate(phone, date);
  await captureScreen(phone, "board/grid-barn-overlap-long-names");
});

for (const [view, period] of [
  ["Rides", "day"],
  ["Week", "week"],
]) {
  test(`the ${period} sheet`, async ({ server, openPhone, page }) => {
    const getLogin = await server.createSampleBarns();
    const phone = await openPhone(getLogin("Maple Stables"));
    await openBoard(phone, view);
    await phone.getButton(`Print or share this ${period}`).click();
    await captureScreen(phone, `board/${period}-sheet-barn-options`);
    await capturePrintedPage(phone, page, `board/${period}-sheet-barn-printed`);
  });
}

test("the Board of a new barn", async ({ server, openPhone }) => {
  const owner = await server.createBarn();
  const phone = await openPhone(owner);
  await openBoard(phone);
  await captureScreen(phone, "board/rides-barn-empty");
  await selectBoardOption(phone, "Horses");
  await server.changeAccess(owner, { trialDays: -1 });
  await phone.getText(/^Barn paused/).waitFor();
  await captureScreen(phone, "board/horses-barn-paused");
});
