import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { getBarnDate, getPastTuesday } from "../support/dates";
import { test } from "../support/fixtures";
import { createLesson } from "../support/lessons";
import type { Phone } from "../support/phone";

/** `date` is in the month on screen, or in the one before it. */
async function showMonth(phone: Phone, date: string) {
  const monthName = new Date(date).toLocaleDateString("en-US", {
    month: "long",
    year: "numeric",
    timeZone: "UTC",
  });
  const previousButton = phone.getButton("Previous month");
  if (!(await previousButton.locator("..").innerText()).includes(monthName))
    await previousButton.click();
}

test("the barn's table, its CSV and the client's phone agree", async ({ openPhone, server }) => {
  const barn = await server.createStaffedBarn();
  const date = getPastTuesday();
  await createLesson(server, barn, { date });
  await createLesson(server, barn, { date, start: "12:00", end: "13:00" });
  const bookingId = await createLesson(server, barn, { date, start: "14:00", end: "15:00" });
  const clientProfileId = barn.client.profileId;
  await server.pushMutations(
    barn.owner,
    { type: "setAttendance", payload: { bookingId, attendance: "noShow" } },
    {
      type: "savePackage",
      payload: {
        id: randomUUID(),
        clientProfileId,
        kind: "lesson",
        bookingCount: 2,
        startDate: date,
      },
    },
  );
  const barnPhone = await openPhone(barn.owner);
  const clientPhone = await openPhone(barn.client);

  await barnPhone.openTab("History");
  await barnPhone.page.getByRole("radio", { name: "By rider" }).click();
  await showMonth(barnPhone, date);
  const csv = await barnPhone.readDownload("Export as a spreadsheet");
  await clientPhone.getText("0 of 2 lessons left").click();
  await showMonth(clientPhone, date);

  await expect(barnPhone.getButton(/Emma Ward/)).toHaveText(/1 to bill2\slessons · 1\sno-show/);
  expect(csv.split("\r\n")[1]).toBe("Emma Ward,2,0,0,1,0,1,0,0,0");
  await expect(clientPhone.getText(/2\slessons · 1\sno-show · 1\sto\sbill/)).toBeVisible();
});

test("a rained-out lesson earns a make-up, which takes three taps to book", async ({
  openPhone,
  server,
}) => {
  const barn = await server.createStaffedBarn();
  const bookingId = await createLesson(server, barn, { seriesId: randomUUID(), repeatWeeks: 1 });
  const clientProfileId = barn.client.profileId;
  const phone = await openPhone(barn.client);
  await server.pushMutations(
    barn.owner,
    {
      type: "saveTuition",
      payload: { id: randomUUID(), clientProfileId, kind: "lesson", startDate: getBarnDate(0) },
    },
    { type: "cancelBookings", payload: { bookingIds: [bookingId], reason: "Rain" } },
  );

  await phone.getButton("Book a make-up").click();
  await phone.page
    .getByRole("radio", { name: /^Private lesson/ })
    .nth(1)
    .click();
  await expect(phone.getText(/^Uses the make-up for/)).toBeVisible();
  await phone.getButton(/^Book .* at /).click();

  await phone.getButton("Done").click();
  await expect(phone.getText(/^Make-up for .* · booked for/)).toBeVisible();
});
