import { expect } from "@playwright/test";

import { findCalendarDay, getBookButton } from "../support/booking";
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
