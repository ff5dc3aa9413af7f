import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { getWeekday, shiftDate } from "@/lib/core/dates";

import { captureScreen, captureScreenAt } from "./capture";
import { pickLessonDate } from "../support/booking";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";
import { buildLesson } from "../support/lessons";

test("a trainer manages a repeating lesson", async ({ server, openPhone }) => {
  const { owner, trainer, client } = await server.createStaffedBarn();
  const venueId = (await server.pullSnapshot(owner)).venues[0]?.id ?? "";
  const date = getNextWeekday(2);
  const seriesId = randomUUID();
  const bookingId = randomUUID();
  const bookings = [0, 7, 14].map((dayCount) =>
    buildLesson(
      { trainer, client },
      {
        id: dayCount === 0 ? bookingId : randomUUID(),
        venueId,
        date: shiftDate(date, dayCount),
        start: "10:00",
        end: "11:00",
        note: "Short stirrups",
        seriesId,
        repeatWeeks: 1,
      },
    ),
  );
  await server.pushMutations(
    owner,
    { type: "createBookings", payload: { bookings } },
    { type: "moveBookings", payload: { moves: [{ bookingId, date: shiftDate(date, 1) }] } },
    { type: "saveVenue", payload: { id: randomUUID(), name: "Round pen", capacity: 2 } },
    { type: "deleteVenue", payload: { venueId } },
  );
  const phone = await openPhone(trainer);

  await phone.openRoute({ name: "BookingDetail", params: { bookingId } });
  await expect(phone.getText("Moved from Tuesday")).toBeVisible();
  await captureScreen(phone, "series/detail-trainer-moved");
  await phone.getButton(/^Every Tuesday/).click();
  await expect(phone.getButton("Choose a venue")).toBeVisible();
  await captureScreen(phone, "series/extend-trainer-venue-deleted");
  await phone.pickOption(/^Venue/, "Round pen");
  await phone.getButton(/^Book \d+ lessons/).click();
  await expect(phone.getText(/^Every week · No end date/)).toBeVisible();
  await captureScreen(phone, "series/confirmation-trainer-open-ended");

  await phone.openRoute({ name: "MoveBooking", params: { bookingId } });
  await phone.getText("This and following").click();
  await phone.pickOption(/^Venue/, "Round pen");
  await pickLessonDate(phone, shiftDate(date, 2));
  await phone.getText("And so on").scrollIntoViewIfNeeded();
  await captureScreen(phone, "series/move-trainer-following");
  await phone.getButton(/^Move \d+ lessons/).click();
  await expect
    .poll(
      async () =>
        new Set(
          (await server.pullSnapshot(client)).bookings.map((booking) => getWeekday(booking.date)),
        ),
    )
    .toEqual(new Set([4]));
});

test("a trainer repeats a class, and moves it past a closed day", async ({ server, openPhone }) => {
  const { owner, trainer } = await server.createStaffedBarn();
  const date = getNextWeekday(2);
  const phone = await openPhone(trainer);
  await phone.openRoute({ name: "CreateGroupClass", params: { date } });
  await phone.getField("Class name").fill("Pony club");
  await phone.page.getByRole("switch", { name: "Repeat" }).click();
  await captureScreenAt(phone, /^No end date/, "series/class-trainer-repeat");
  await phone.getButton(/^Create \d+ classes/).click();
  const findFirstClass = async () =>
    (await server.pullSnapshot(owner)).groupClasses.find((row) => row.date === date);
  await expect.poll(findFirstClass).toBeDefined();

  const closedDates = { startDate: shiftDate(date, 14), endDate: shiftDate(date, 14) };
  await server.pushMutations(owner, {
    type: "saveHoursException",
    payload: { id: randomUUID(), trainerProfileId: null, ...closedDates, ranges: [] },
  });
  const groupClassId = (await findFirstClass())?.id ?? "";
  await phone.openRoute({ name: "EditGroupClass", params: { groupClassId } });
  await phone.getText("This and following").click();
  await phone.pickOption(/Venue$/, /Somewhere off-site/);
  await phone.getField("Where off-site?").fill("County fairground");
  await captureScreenAt(phone, /The barn is closed then/, "series/class-trainer-excluded-date");
  await phone.getButton(/^Save \d+ classes/).click();
  await expect.poll(findFirstClass).toMatchObject({ offSiteText: "County fairground" });
});
