import { expect } from "@playwright/test";

import { getBookButton, pickLessonDate } from "../support/booking";
import { setBarnClock } from "../support/clock";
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
  await phone.page.getByRole("radio", { name: "Board" }).click();
  await pickLessonDate(phone, getNextWeekday(2));
  await phone.getButton("Book Kate Ward at 10:30 AM").click();
  await getBookButton(phone).click();

  await expect
    .poll(async () => (await server.pullSnapshot(owner)).bookings)
    .toMatchObject([{ date: getNextWeekday(2), start: "10:30", end: "11:30", state: "booked" }]);
});

test("the Board opens at the current time, and keeps its hours in view when scrolled sideways", async ({
  server,
  openPhone,
}) => {
  const getLogin = await server.createSampleBarns();
  const phone = await openPhone(getLogin("Maple Stables"));
  await setBarnClock(phone, "16:10");

  await phone.page.getByRole("radio", { name: "Board" }).click();
  await phone.page.getByRole("radio", { name: "Horses" }).click();
  await phone.getText("No horse").scrollIntoViewIfNeeded();

  await expect(phone.page.getByLabel(/^Now, 4:1/)).toBeInViewport();
  await expect(phone.page.getByText("4 PM", { exact: true })).toBeInViewport();
  await expect(phone.getText("Atlas")).not.toBeInViewport();
});
