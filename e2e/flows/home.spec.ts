import { expect } from "@playwright/test";

import { openBoard } from "../support/board";
import { getBookButton, getFreeTimes, pickLessonDate } from "../support/booking";
import { getNextWeekday } from "../support/dates";
import { test } from "../support/fixtures";

test("a new owner follows the checklist and books from free time on the Board", async ({
  server,
  openPhone,
}) => {
  const owner = await server.createBarn();
  const phone = await openPhone(owner);

  await phone.getButton(/^Add a trainer/).click();
  await phone.getField("Your name").fill("Kate Ward");
  await phone.getButton("Add me as a trainer").click();
  await phone.getButton(/^Add a client/).click();
  await phone.getField("Rider’s name").fill("Leo Grant");
  await phone.getButton("Add rider").click();
  await openBoard(phone, "Grid");
  await pickLessonDate(phone, getNextWeekday(2));
  // A minute is one pixel high.
  await phone.getButton(/^Book Kate Ward, 9:00/).click({ position: { x: 50, y: 100 } });
  await getBookButton(phone).click();

  await expect
    .poll(async () => (await server.pullSnapshot(owner)).bookings)
    .toMatchObject([{ date: getNextWeekday(2), start: "10:30", end: "11:30", state: "booked" }]);
});

test("Home shows a new booking when its confirmation closes", async ({ server, openPhone }) => {
  const phone = await openPhone((await server.createStaffedBarn()).client);
  await phone.openTab("Lesson");
  await getFreeTimes(phone).last().click();
  await getBookButton(phone).click();

  await phone.getButton("Done").click();

  await expect(phone.getButton(/Next ride/)).toBeVisible();
});
